import { DAY_MS } from '@abstract/entitlement/constants';
import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import type { FirstUpload, StoredMap } from '@entities/map/api/store/types';
import type { Cursors } from '@entities/map/api/syncState';
import { isPlusEntry } from '@entities/map/lib/isPlusEntry';
import { listContentEntries } from '@entities/map/lib/mapDocument';

import type { CloudEntry } from '../../api/types';
import { queueAllRecords } from './attachMap';

/** Beyond this age, the server may have purged a tombstone that was written since. */
export const MAX_UNPURGED_AGE_MS = (TOMBSTONE_RETENTION_DAYS - 1) * DAY_MS;

/** Differs from the first upload of every Map document. */
export const UNKNOWN_UPLOAD: FirstUpload = { recordCount: 0, startTime: 0 };

/** True when the server still has every tombstone that was written after `cursors`. */
export function areCursorsRecent(
  cursors: Cursors,
  serverTime: number,
): boolean {
  return serverTime - Math.min(...Object.values(cursors)) < MAX_UNPURGED_AGE_MS;
}

/** Tombstones can expire and Plus content can be held back, so neither is counted. */
export function describeFirstUpload(
  storedMap: StoredMap,
  serverTime: number,
): FirstUpload {
  const entries = listContentEntries(storedMap).filter(
    entry => !entry.record.deletedAt && !isPlusEntry(entry),
  );
  return { recordCount: entries.length, startTime: serverTime };
}

/**
 * Another first upload means that the map expired in the space and a joining
 * device uploaded its own copy, which invalidates every base version.
 */
export function trackFirstUpload(
  storedMap: StoredMap,
  { firstUpload }: CloudEntry,
): void {
  if (storedMap.firstUpload !== undefined) {
    if (storedMap.firstUpload?.startTime === firstUpload?.startTime) {
      return;
    }
    queueAllRecords(storedMap, 'low');
  }
  storedMap.firstUpload = firstUpload ?? null;
}

/** Ends the wait for a first upload that is whole, or whose count is out of date. */
export function updateAwaitedUpload(
  storedMap: StoredMap,
  serverTime: number,
): void {
  const { awaitedUpload, nodes, decorations, relations } = storedMap;
  if (
    awaitedUpload &&
    (nodes.size + decorations.size + relations.size >=
      awaitedUpload.recordCount ||
      serverTime - awaitedUpload.startTime > MAX_UNPURGED_AGE_MS)
  ) {
    storedMap.awaitedUpload = undefined;
  }
}
