import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import type {
  CollectionName,
  RecordByCollection,
  RecordEntry,
  WritePriority,
} from '@abstract/records/types';
import { getVersion } from '@abstract/records/versions';

import { getChangeEntry } from '../../lib/mapDocument';
import { createUpdate } from '../../model/commands/recordChanges';
import type { WriteContext } from '../../model/commands/types';
import {
  findStoredEntry,
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '../store/storedMap';
import type { QueueEntry, StoredMap } from '../store/types';
import { trackChange } from './queueEntries';

type WriteOptions = { hasNewId?: boolean; priority?: WritePriority };

/** Writes a record made on this device, with its queue entry if the map syncs. */
export function writeLocalRecord(
  storedMap: StoredMap,
  entry: RecordEntry,
  { hasNewId, priority }: WriteOptions = {},
): void {
  if (storedMap.spaceId !== null) {
    const key = getRecordKey(entry);
    const previous = findStoredEntry(storedMap, key)?.record;
    const storedEntry = storedMap.queue.get(key);
    let queueEntry: QueueEntry = storedEntry ?? {
      baseVersion: previous ? getVersion(previous) : null,
      baseValues: {},
      priority,
      ...(hasNewId && !previous && { isUnpublished: true }),
      // The space can still hold the tombstone of a record that was purged here.
      ...(!hasNewId && !previous && { hasUntrackedChanges: true }),
    };
    if (previous && !queueEntry.isUnpublished) {
      queueEntry = trackChange(queueEntry, previous, entry.record, priority);
    }
    if (!areValuesEqual(queueEntry, storedEntry)) {
      setQueueEntry(storedMap, key, queueEntry);
    }
  }
  putRecord(storedMap, entry);
}

/** Applies `patch` to `record` as a local write. */
export function updateLocalRecord<Name extends CollectionName>(
  storedMap: StoredMap,
  context: WriteContext,
  collection: Name,
  record: RecordByCollection[Name],
  patch: Partial<RecordByCollection[Name]>,
  priority?: WritePriority,
): void {
  createUpdate(context, collection, record, patch, priority).forEach(change =>
    writeLocalRecord(storedMap, getChangeEntry(change), change),
  );
}
