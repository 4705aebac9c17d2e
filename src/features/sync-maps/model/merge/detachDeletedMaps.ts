import { replaceWithDeletedCopy } from '@entities/map/api/replaceWithDeletedCopy';
import type { MapStore } from '@entities/map/api/store/MapStore';

import type { MergeContext } from '../types';
import { hasUnsentDeletion } from './deletionConflicts';

/**
 * Runs when the device joins space `spaceId`. A deletion made before that
 * applies only to this device's copy, so it must not remove the space's copy.
 */
export function detachDeletedMaps(
  mapStore: MapStore,
  spaceId: string,
  context: MergeContext,
): Promise<void> {
  const mapIds = mapStore
    .listReadableManifests()
    .filter(manifest => manifest.spaceId !== null && manifest.map?.deletedAt)
    .map(({ mapId }) => mapId);
  return mapStore.updateReadableMaps(mapIds, async storedMap => {
    const isDeletionLocal =
      storedMap.spaceId === spaceId
        ? hasUnsentDeletion(storedMap)
        : !!storedMap.map?.deletedAt;
    // A pending change can be a restoration, followed by edits.
    if (
      isDeletionLocal &&
      context.listPendingChanges(storedMap.mapId).length === 0
    ) {
      await replaceWithDeletedCopy(storedMap, context);
    }
  });
}
