import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import type { CollectionName, RecordEntry } from '@abstract/records/types';
import { compareVersions } from '@abstract/records/versions';
import { keepLosingText } from '@entities/map/api/edits/keepLosingText';
import { rebaseQueueEntry } from '@entities/map/api/edits/queueEntries';
import {
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { StoredMap } from '@entities/map/api/store/types';
import { mergeRecord } from '@entities/map/lib/mergeRecord';
import { computePatch } from '@entities/map/lib/recordContent';
import { createUpdate } from '@entities/map/model/commands/recordChanges';
import type { WriteContext } from '@entities/map/model/commands/types';

import { prepareMerge, type Conflict } from './prepareMerge';

/**
 * Merges a queued record with its cloud copy. Unless the result is that copy,
 * it stays queued, as a version that is newer than it.
 */
export function resolveConflict(
  storedMap: StoredMap,
  conflict: Conflict,
  context: WriteContext,
): void {
  const { cloudEntry, queueEntry } = conflict;
  const { collection, record: cloud } = cloudEntry;
  const { base, local, remote } = prepareMerge(conflict, {
    deviceId: context.deviceId,
    schemaVersion: storedMap.schemaVersion,
    copyStartTime: storedMap.copyStartTime ?? Infinity,
  });
  const result = mergeRecord(base, local, remote, queueEntry.lowPriorityFields);
  const newer = compareVersions(local, cloud) > 0 ? conflict.local : cloud;
  // At low priority, the result keeps the time of the last edit in it.
  const [change] = createUpdate<CollectionName>(
    context,
    collection,
    newer,
    computePatch(newer, result.record),
    'low',
  );
  const record = change?.after ?? newer;
  if (!areValuesEqual(record, conflict.local)) {
    putRecord(storedMap, { collection, record } as RecordEntry);
  }
  setQueueEntry(
    storedMap,
    getRecordKey(cloudEntry),
    record === cloud ? null : rebaseQueueEntry(queueEntry, cloud, record),
  );
  result.losingTexts.forEach(text =>
    keepLosingText(storedMap, collection, text),
  );
}
