import { isDownloadIncomplete } from './store/manifest';
import type { MapStore } from './store/MapStore';
import { removeStoredMap } from './store/storedMap';

/**
 * Ends the downloads from a space that the device has left. A map keeps what
 * has arrived; one without a root could never be opened, and is removed.
 */
export function abandonDownloads(mapStore: MapStore): Promise<void> {
  return mapStore.updateReadableMaps(
    mapStore
      .listReadableManifests()
      .filter(
        manifest => isDownloadIncomplete(manifest) || manifest.awaitedUpload,
      )
      .map(({ mapId }) => mapId),
    storedMap => {
      storedMap.contentState = 'complete';
      storedMap.awaitedUpload = undefined;
      if (!storedMap.manifest?.hasRoot) {
        removeStoredMap(storedMap);
      }
    },
  );
}
