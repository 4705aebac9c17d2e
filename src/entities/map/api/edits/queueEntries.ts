import { getFieldTable } from '@abstract/records/fields/fieldTables';
import {
  areValuesEqual,
  type Fields,
} from '@abstract/records/fields/fieldValues';
import type { AnyRecord, WritePriority } from '@abstract/records/types';
import { getVersion } from '@abstract/records/versions';

import { hasNewText, listChangedFields } from '../../lib/recordContent';
import type { QueueEntry } from '../store/types';

const MAX_SENT_VALUES_COUNT = 8;

/** Returns `record` without its tracked changes. Valid only for comparisons. */
export function getBaseRecord(
  record: AnyRecord,
  { baseValues }: { baseValues?: Fields } = {},
): AnyRecord {
  return { ...record, ...baseValues };
}

function computeBaseValues(base: AnyRecord & Fields, record: AnyRecord) {
  return Object.fromEntries(
    listChangedFields(record, base).map(name => [name, base[name] ?? null]),
  );
}

/** Returns `queueEntry` after a local write from `previous` to `record`. */
export function trackChange(
  queueEntry: QueueEntry,
  previous: AnyRecord,
  record: AnyRecord,
  priority: WritePriority,
): QueueEntry {
  const writtenFields = listChangedFields(previous, record);
  const baseValues = computeBaseValues(
    getBaseRecord(previous, queueEntry),
    record,
  );
  const lowPriorityFields = Object.keys(baseValues).filter(
    name =>
      (priority === 'low' || !writtenFields.includes(name)) &&
      (queueEntry.lowPriorityFields?.includes(name) ||
        !(name in queueEntry.baseValues)),
  );
  return {
    ...queueEntry,
    baseValues,
    lowPriorityFields,
    priority: queueEntry.priority && priority,
  };
}

/** Returns `queueEntry` for the time in which a commit of `record` is unconfirmed. */
export function trackCommit(
  { isUnpublished, ...queueEntry }: QueueEntry,
  record: AnyRecord & Fields,
): QueueEntry {
  const { baseValues, sentValues = [] } = queueEntry;
  const values = Object.fromEntries(
    Object.keys(baseValues).map(name => [name, record[name] ?? null]),
  );
  return [{}, ...sentValues].some(other => areValuesEqual(other, values))
    ? queueEntry
    : {
        ...queueEntry,
        sentValues: [...sentValues, values].slice(-MAX_SENT_VALUES_COUNT),
      };
}

/** Returns the entry of `record` once the cloud is known to hold `cloudRecord`. */
export function rebaseQueueEntry(
  { noteIds, lowPriorityFields: previousFields }: QueueEntry,
  cloudRecord: AnyRecord,
  record: AnyRecord,
): QueueEntry {
  const table = getFieldTable(record);
  const baseValues = computeBaseValues(cloudRecord, record);
  const changedFields = Object.keys(baseValues);
  const lowPriorityFields = changedFields.filter(
    name => previousFields?.includes(name) || table[name]?.priority === 'low',
  );
  return {
    baseVersion: getVersion(cloudRecord),
    baseValues,
    lowPriorityFields,
    priority:
      lowPriorityFields.length === changedFields.length ? 'low' : undefined,
    noteIds,
  };
}

/** True when `record` shows text that no space has acknowledged. */
export function hasUnsentText(
  record: AnyRecord,
  queueEntry: QueueEntry | undefined,
): boolean {
  const isNew = !!queueEntry && !queueEntry.baseVersion && !queueEntry.origin;
  return hasNewText(
    record,
    isNew ? undefined : getBaseRecord(record, queueEntry),
  );
}
