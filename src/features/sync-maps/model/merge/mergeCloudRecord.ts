import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import type { RecordEntry } from '@abstract/records/types';
import {
  compareVersions,
  getVersion,
  type RecordVersion,
} from '@abstract/records/versions';
import { rebaseQueueEntry } from '@entities/map/api/edits/queueEntries';
import {
  findStoredEntry,
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { RecordKey, StoredMap } from '@entities/map/api/store/types';
import type { WriteContext } from '@entities/map/model/commands/types';

import type { CloudEntry } from '../../api/types';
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

/** Makes the next upload compare a stored record with its cloud copy. */
export function queueVerification(storedMap: StoredMap, key: RecordKey): void {
  const record = findStoredEntry(storedMap, key)?.record;
  if (record && !storedMap.queue.has(key)) {
    setQueueEntry(storedMap, key, {
      baseVersion: getVersion(record),
      baseValues: {},
      priority: 'low',
    });
  }
}

/** Merges one downloaded record. Idempotent. */
export function mergeCloudRecord(
  storedMap: StoredMap,
  cloudEntry: CloudEntry,
  context: WriteContext,
): void {
  const key = getRecordKey(cloudEntry);
  const local = findStoredEntry(storedMap, key)?.record;
  const queueEntry = storedMap.queue.get(key);
  if (local && compareWithBase(storedMap, cloudEntry) < 0) {
    // A late delivery, or a purged record that was uploaded again: the next
    // transaction reads the cloud copy and tells which.
    queueVerification(storedMap, key);
  } else if (local && queueEntry) {
    resolveConflict(storedMap, { local, cloudEntry, queueEntry }, context);
  } else if (!areValuesEqual(local, cloudEntry.record)) {
    putRecord(storedMap, cloudEntry);
  }
}

/** For a record whose cloud copy does not descend from its base version. */
export function discardBaseVersion(storedMap: StoredMap, key: RecordKey): void {
  const queueEntry = storedMap.queue.get(key);
  if (queueEntry) {
    setQueueEntry(storedMap, key, {
      ...queueEntry,
      baseVersion: null,
      hasUntrackedChanges: true,
    });
  }
}

/** Dequeues `sentEntry`, or makes it the base of the edits made since it was sent. */
export function acknowledgeRecord(
  storedMap: StoredMap,
  sentEntry: CloudEntry,
): void {
  if (sentEntry.collection === 'maps') {
    storedMap.firstUpload ??= sentEntry.firstUpload ?? null;
  }
  const key = getRecordKey(sentEntry);
  const local = findStoredEntry(storedMap, key)?.record;
  const queueEntry = storedMap.queue.get(key);
  if (local && queueEntry && compareWithBase(storedMap, sentEntry) >= 0) {
    setQueueEntry(
      storedMap,
      key,
      compareVersions(local, sentEntry.record) === 0
        ? null
        : rebaseQueueEntry(queueEntry, sentEntry.record, local),
    );
  }
}
