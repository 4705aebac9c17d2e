import type { KeyValueStorage } from '@shared/services/storage/types';

import { appendToVersionLog } from '../versions/appendToVersionLog';
import { listVersionKeys } from '../versions/versionLog';
import { buildManifest } from './manifest';
import { planSegments } from './planSegments';
import {
  getManifestKey,
  getThumbnailKey,
  listSegmentKeys,
} from './storageKeys';
import { createStoredMap } from './storedMap';
import type { StoredMap } from './types';

/** `entries` are the values that store the transaction of `storedMap`. */
export function planCommit(storedMap: StoredMap, time: number) {
  const { mapId } = storedMap;
  const { layout, values, logRows } = planSegments(storedMap);
  const manifest = buildManifest(storedMap, layout, time);
  const keys = listSegmentKeys(mapId, layout);
  const newKeys = keys.slice(keys.length - values.length);
  const entries: Record<string, string> = {
    ...storedMap.transaction.copiedValues,
    ...Object.fromEntries(
      newKeys.map((key, index) => [key, values[index] ?? '']),
    ),
    [getManifestKey(mapId)]: JSON.stringify(manifest),
  };
  return { manifest, logRows, keys, entries };
}

type CommitTarget = {
  storage: KeyValueStorage;
  writeEntries: KeyValueStorage['setMany'];
};

/** Writes the transaction with its version rows, or else without any version. */
async function writeCommit(
  { writeEntries }: CommitTarget,
  storedMap: StoredMap,
  time: number,
) {
  const versionEntries = appendToVersionLog(storedMap, time);
  let commit = planCommit(storedMap, time);
  try {
    await writeEntries({ ...versionEntries, ...commit.entries });
  } catch (error) {
    if (Object.keys(versionEntries).length === 0) {
      throw error;
    }
    storedMap.versionLog = undefined;
    commit = planCommit(storedMap, time);
    await writeEntries(commit.entries);
  }
  return commit;
}

/**
 * Stores the transaction of `storedMap` in one atomic write, and returns the
 * map as stored. Superseded segments are deleted only after that write.
 */
export async function commitStoredMap(
  target: CommitTarget,
  storedMap: StoredMap,
  time: number,
): Promise<StoredMap> {
  const { storage } = target;
  const { mapId, damagedKeys = [] } = storedMap;
  const previousLog = storedMap.manifest?.versionLog;
  const previousKeys = listSegmentKeys(mapId, storedMap.manifest?.layout);
  if (storedMap.transaction.isMapRemoved) {
    await storage.removeMany([
      getManifestKey(mapId),
      getThumbnailKey(mapId),
      ...previousKeys,
      ...listVersionKeys(mapId, previousLog),
      ...damagedKeys,
    ]);
    return createStoredMap(mapId);
  }

  const { manifest, logRows, keys } = await writeCommit(
    target,
    storedMap,
    time,
  );
  const currentKeys = new Set(keys);
  const obsoleteKeys = previousKeys.filter(key => !currentKeys.has(key));
  if (manifest.contentState === 'dropped') {
    obsoleteKeys.push(getThumbnailKey(mapId), ...damagedKeys);
  } else if (storedMap.transaction.copiedValues) {
    // A repair restarts `revision`, by which a thumbnail is identified.
    obsoleteKeys.push(getThumbnailKey(mapId));
  }
  if (manifest.versionLog?.startIndex !== previousLog?.startIndex) {
    obsoleteKeys.push(...listVersionKeys(mapId, previousLog));
  }
  if (obsoleteKeys.length > 0) {
    // `removeOrphanSegments` deletes what a failure leaves behind.
    await storage.removeMany(obsoleteKeys).catch(() => {});
  }
  return { ...storedMap, manifest, logRows, transaction: { rows: [] } };
}
