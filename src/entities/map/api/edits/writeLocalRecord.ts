import type {
  CollectionName,
  RecordByCollection,
  RecordEntry,
} from '@abstract/records/types';
import type { RecordVersion } from '@abstract/records/versions';

import { getChangeEntry } from '../../lib/mapDocument';
import { getLiveText } from '../../lib/recordContent';
import { createUpdate } from '../../model/commands/recordChanges';
import type { WriteContext } from '../../model/commands/types';
import {
  findStoredEntry,
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '../store/storedMap';
import type { StoredMap } from '../store/types';

export function getVersion({ updatedAt, updatedBy }: RecordVersion) {
  return { updatedAt, updatedBy };
}

/** Writes a record made on this device, with its queue entry if the map syncs. */
export function writeLocalRecord(
  storedMap: StoredMap,
  entry: RecordEntry,
  { hasNewId = false } = {},
): void {
  if (storedMap.spaceId !== null) {
    const key = getRecordKey(entry);
    const previous = findStoredEntry(storedMap, key)?.record;
    const queueEntry = storedMap.queue.get(key);
    const isFirstTextEdit =
      queueEntry?.replacedText === undefined &&
      getLiveText(previous) !== getLiveText(entry.record);
    if (!queueEntry || isFirstTextEdit) {
      setQueueEntry(storedMap, key, {
        baseVersion: previous ? getVersion(previous) : null,
        ...(hasNewId && !previous && { isUnpublished: true }),
        ...queueEntry,
        ...(isFirstTextEdit && { replacedText: getLiveText(previous) }),
      });
    }
  }
  putRecord(storedMap, entry);
}

/** Applies `patch` to `record` as a local edit. `time: 0` makes it incidental. */
export function updateLocalRecord<Name extends CollectionName>(
  storedMap: StoredMap,
  context: WriteContext,
  collection: Name,
  record: RecordByCollection[Name],
  patch: Partial<RecordByCollection[Name]>,
): void {
  createUpdate(context, collection, record, patch).forEach(change =>
    writeLocalRecord(storedMap, getChangeEntry(change)),
  );
}
