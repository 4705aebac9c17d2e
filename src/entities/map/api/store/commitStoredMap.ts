import type { KeyValueStorage } from '@shared/services/storage/types';

import { buildManifest } from './manifest';
import { planSegments } from './planSegments';
import {
  getManifestKey,
  getThumbnailKey,
  listSegmentKeys,
} from './storageKeys';
import { createStoredMap } from './storedMap';
import type { StoredMap } from './types';

/**
 * Stores the transaction of `storedMap` in one atomic write, and returns the
 * map as stored. Superseded segments are deleted only after that write.
 */
export async function commitStoredMap(
  storage: KeyValueStorage,
  storedMap: StoredMap,
): Promise<StoredMap> {
  const { mapId } = storedMap;
  const previousKeys = listSegmentKeys(mapId, storedMap.manifest?.layout);
  if (storedMap.transaction.isMapRemoved) {
    await storage.removeMany([
      getManifestKey(mapId),
      getThumbnailKey(mapId),
      ...previousKeys,
    ]);
    return createStoredMap(mapId);
  }

  const { layout, values, logRows } = planSegments(storedMap);
  const manifest = buildManifest(storedMap, layout);
  const keys = listSegmentKeys(mapId, layout);
  const newKeys = keys.slice(keys.length - values.length);
  await storage.setMany({
    ...Object.fromEntries(
      newKeys.map((key, index) => [key, values[index] ?? '']),
    ),
    [getManifestKey(mapId)]: JSON.stringify(manifest),
  });

  const currentKeys = new Set(keys);
  const obsoleteKeys = previousKeys.filter(key => !currentKeys.has(key));
  if (manifest.contentState === 'dropped') {
    obsoleteKeys.push(getThumbnailKey(mapId));
  }
  if (obsoleteKeys.length > 0) {
    // `removeOrphanSegments` deletes what a failure leaves behind.
    await storage.removeMany(obsoleteKeys).catch(() => {});
  }
  return { ...storedMap, manifest, logRows, transaction: { rows: [] } };
}
