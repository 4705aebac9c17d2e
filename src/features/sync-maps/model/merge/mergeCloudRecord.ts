import type { RecordEntry } from '@abstract/records/types';
import {
  compareVersions,
  type RecordVersion,
} from '@abstract/records/versions';
import { getVersion } from '@entities/map/api/edits/writeLocalRecord';
import {
  findStoredEntry,
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { RecordKey, StoredMap } from '@entities/map/api/store/types';
import { areRecordsEqual, getLiveText } from '@entities/map/lib/recordContent';
import type { WriteContext } from '@entities/map/model/commands/types';

import { resolveConflict } from './resolveConflict';

/** Returns the last known cloud version of a record. */
export function findBaseVersion(
  storedMap: StoredMap,
  key: RecordKey,
): RecordVersion | null {
  const queueEntry = storedMap.queue.get(key);
  return queueEntry
    ? queueEntry.baseVersion
    : (findStoredEntry(storedMap, key)?.record ?? null);
}

/** Positive when `cloudEntry` is newer than the last known cloud version. */
export function compareWithBase(
  storedMap: StoredMap,
  cloudEntry: RecordEntry,
): number {
  const baseVersion = findBaseVersion(storedMap, getRecordKey(cloudEntry));
  return baseVersion ? compareVersions(cloudEntry.record, baseVersion) : 1;
}

/** Merges one downloaded record. Idempotent. */
export function mergeCloudRecord(
  storedMap: StoredMap,
  cloudEntry: RecordEntry,
  context: WriteContext,
): void {
  const key = getRecordKey(cloudEntry);
  const localEntry = findStoredEntry(storedMap, key);
  const queueEntry = storedMap.queue.get(key);
  if (
    !localEntry ||
    compareVersions(localEntry.record, cloudEntry.record) === 0
  ) {
    // Two devices can create one conflict note at different offsets.
    if (!localEntry || !areRecordsEqual(localEntry.record, cloudEntry.record)) {
      putRecord(storedMap, cloudEntry);
    }
    setQueueEntry(storedMap, key, null);
    return;
  }
  const order = compareWithBase(storedMap, cloudEntry);
  if (order < 0) {
    // A late delivery, or a purged record that was uploaded again: the next
    // transaction reads the cloud copy and tells which.
    setQueueEntry(storedMap, key, { ...queueEntry, baseVersion: null });
  } else if (order > 0 && queueEntry) {
    resolveConflict(storedMap, { localEntry, cloudEntry, queueEntry }, context);
  } else if (order > 0) {
    putRecord(storedMap, cloudEntry);
  }
}

/** Dequeues `sentEntry`, or makes it the base of the edits made since it was sent. */
export function acknowledgeRecord(
  storedMap: StoredMap,
  sentEntry: RecordEntry,
): void {
  const key = getRecordKey(sentEntry);
  const localEntry = findStoredEntry(storedMap, key);
  const queueEntry = storedMap.queue.get(key);
  if (
    !localEntry ||
    !queueEntry ||
    compareWithBase(storedMap, sentEntry) <= 0
  ) {
    return;
  }
  if (compareVersions(localEntry.record, sentEntry.record) === 0) {
    return setQueueEntry(storedMap, key, null);
  }
  const sentText = getLiveText(sentEntry.record);
  setQueueEntry(storedMap, key, {
    ...queueEntry,
    baseVersion: getVersion(sentEntry.record),
    replacedText:
      sentText === getLiveText(localEntry.record) ? undefined : sentText,
  });
}
