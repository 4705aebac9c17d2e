import { getVersion } from '@abstract/records/versions';
import { replaceWithDeletedCopy } from '@entities/map/api/replaceWithDeletedCopy';
import type { MapStore } from '@entities/map/api/store/MapStore';
import { getMapKey, setQueueEntry } from '@entities/map/api/store/storedMap';

import type { MergeContext } from '../types';

/**
 * Runs when the device joins space `spaceId`. A deletion made before that
 * applies only to the copy on its own side, so it must not remove the other.
 */
export function prepareJoin(
  mapStore: MapStore,
  spaceId: string,
  context: MergeContext,
): Promise<void> {
  const mapIds = mapStore
    .listReadableManifests()
    .filter(
      manifest =>
        manifest.spaceId === spaceId ||
        (manifest.spaceId !== null && manifest.map?.deletedAt),
    )
    .map(({ mapId }) => mapId);
  return mapStore.updateReadableMaps(mapIds, async storedMap => {
    const { map, mapId, queue } = storedMap;
    const key = getMapKey(mapId);
    if (map?.deletedAt === null) {
      // A queue entry of normal priority outranks the space's deletion.
      setQueueEntry(storedMap, key, {
        baseVersion: getVersion(map),
        baseValues: {},
        ...queue.get(key),
        priority: undefined,
      });
    } else if (
      map &&
      (storedMap.spaceId !== spaceId || queue.has(key)) &&
      // A pending edit can be a restoration, followed by others.
      context.listPendingEdits(mapId).length === 0
    ) {
      await replaceWithDeletedCopy(storedMap, context);
    }
  });
}
