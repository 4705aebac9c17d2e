import { isTombstoneExpired } from '../lib/isTombstoneExpired';
import { listContentEntries } from '../lib/mapDocument';
import type { WriteContext } from '../model/commands/types';
import { purgeRecords } from './edits/purgeRecords';
import type { MapStore } from './store/MapStore';
import { dropContent, getRecordKey, removeStoredMap } from './store/storedMap';
import type { StoredMap } from './store/types';

/**
 * Removes the records and maps that were deleted over 30 days ago, except
 * those still queued for `currentSpaceId`.
 */
export async function purgeTombstones(
  mapStore: MapStore,
  currentSpaceId: string | null,
  context: WriteContext,
): Promise<void> {
  const isExpired = (deletedAt: string | null) =>
    isTombstoneExpired(deletedAt, context.time);
  const isSynced = ({ spaceId }: Pick<StoredMap, 'spaceId'>) =>
    spaceId !== null && spaceId === currentSpaceId;

  function purgeMapTombstones(storedMap: StoredMap): void {
    if (storedMap.map && !isExpired(storedMap.map.deletedAt)) {
      const entries = listContentEntries(storedMap).filter(
        entry =>
          isExpired(entry.record.deletedAt) &&
          !(isSynced(storedMap) && storedMap.queue.has(getRecordKey(entry))),
      );
      purgeRecords(storedMap, entries, context);
    } else if (!isSynced(storedMap)) {
      removeStoredMap(storedMap);
    } else if (storedMap.map && storedMap.queue.size === 0) {
      // The cloud keeps the map longer. If another device restores it, the
      // remaining manifest shows that the content must be downloaded again.
      dropContent(storedMap);
      storedMap.map = null;
    }
  }

  for (const manifest of [...mapStore.manifests.values()]) {
    const { mapId, map, oldestTombstoneAt } = manifest;
    if (
      map
        ? isExpired(map.deletedAt) || isExpired(oldestTombstoneAt)
        : !isSynced(manifest)
    ) {
      // A failure leaves the map as it is until the next launch.
      await mapStore.updateMap(mapId, purgeMapTombstones).catch(() => {});
    }
  }
}
