import { isTombstoneExpired } from '../lib/isTombstoneExpired';
import { listContentEntries } from '../lib/mapDocument';
import { getPurgeTime, type TombstoneExpiry } from '../lib/tombstoneExpiry';
import type { WriteContext } from '../model/commands/types';
import { purgeRecords } from './edits/purgeRecords';
import type { MapStore } from './store/MapStore';
import { dropContent, getRecordKey, removeStoredMap } from './store/storedMap';
import type { Manifest, StoredMap } from './store/types';

/** Describes the map's own tombstone, or else the oldest one in it. */
function observeExpiry(
  { map, oldestTombstoneAt, expiry }: Manifest,
  time: number,
): TombstoneExpiry | undefined {
  const deletedAt = map?.deletedAt ?? oldestTombstoneAt;
  if (!deletedAt || !isTombstoneExpired(deletedAt, time)) {
    return undefined;
  }
  return expiry?.deletedAt === deletedAt && expiry.observedTime <= time
    ? expiry
    : { deletedAt, observedTime: time };
}

/**
 * Removes the records and maps that two launches found deleted over 30 days
 * ago, except those still queued for `currentSpaceId`.
 */
export async function purgeTombstones(
  mapStore: MapStore,
  currentSpaceId: string | null,
  context: WriteContext,
): Promise<void> {
  const isSynced = ({ spaceId }: Pick<StoredMap, 'spaceId'>) =>
    spaceId !== null && spaceId === currentSpaceId;
  const isDue = (expiry?: TombstoneExpiry) =>
    !!expiry && context.time >= getPurgeTime(expiry);

  function purgeMapTombstones(storedMap: StoredMap): void {
    const { map, manifest } = storedMap;
    const expiry = manifest ? observeExpiry(manifest, context.time) : undefined;
    storedMap.expiry = expiry;
    if (map && !isDue(expiry)) {
      return;
    }
    if (expiry && map?.deletedAt === null) {
      const entries = listContentEntries(storedMap).filter(
        entry =>
          isTombstoneExpired(entry.record.deletedAt, expiry.observedTime) &&
          !(isSynced(storedMap) && storedMap.queue.has(getRecordKey(entry))),
      );
      purgeRecords(storedMap, entries, context);
    } else if (!isSynced(storedMap)) {
      removeStoredMap(storedMap);
    } else if (map && storedMap.queue.size === 0) {
      // The cloud keeps the map longer. If another device restores it, the
      // remaining manifest shows that the content must be downloaded again.
      dropContent(storedMap);
      storedMap.map = null;
    }
  }

  for (const manifest of [...mapStore.manifests.values()]) {
    const expiry = observeExpiry(manifest, context.time);
    if (
      manifest.map
        ? expiry !== manifest.expiry || isDue(expiry)
        : !isSynced(manifest)
    ) {
      // A failure leaves the map as it is until the next launch.
      await mapStore
        .updateMap(manifest.mapId, purgeMapTombstones)
        .catch(() => {});
    }
  }
}
