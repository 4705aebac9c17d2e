import { getMapKey } from '@entities/map/api/store/storedMap';

import type { CloudEntry, RemoteStore } from '../../api/types';
import { mergeCloudEntries } from '../merge/mergeCloudEntries';
import type { SyncSession } from '../SyncSession';

/** A map that first appears in a full download is loading until that ends. */
export async function storeCloudEntries(
  session: SyncSession,
  remoteStore: RemoteStore,
  entries: CloudEntry[],
  isFullDownloadRunning: () => boolean,
): Promise<void> {
  const entriesByMapId = new Map<string, CloudEntry[]>();
  for (const entry of session.omitSentEntries(entries)) {
    const mapId =
      entry.collection === 'maps' ? entry.record.id : entry.record.mapId;
    const mapEntries = entriesByMapId.get(mapId) ?? [];
    mapEntries.push(entry);
    entriesByMapId.set(mapId, mapEntries);
  }
  // Content can cancel an unsent deletion, unless its author has deleted the
  // map too. Listeners report in any order, so that Map record is read first.
  for (const { mapId, map, unsentCount } of session.listManifests()) {
    const mapEntries = entriesByMapId.get(mapId);
    if (mapEntries && map?.deletedAt && unsentCount > 0) {
      mapEntries.unshift(
        ...(await remoteStore.readRecords([getMapKey(mapId)])),
      );
    }
  }
  session.assertRunning();
  if (entriesByMapId.size > 0) {
    await session.updateMaps(entriesByMapId.keys(), (storedMap, context) => {
      if (!storedMap.manifest && isFullDownloadRunning()) {
        storedMap.contentState = 'downloading';
      }
      const mapEntries = entriesByMapId.get(storedMap.mapId) ?? [];
      return mergeCloudEntries(storedMap, mapEntries, context);
    });
  }
}
