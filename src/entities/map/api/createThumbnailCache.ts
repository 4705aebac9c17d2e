import type { KeyValueStorage } from '@shared/services/storage/types';

import type { MapStore } from './store/MapStore';
import { getThumbnailKey } from './store/storageKeys';
import type { MapRepository, Thumbnail } from './types';

/** A data URI is ASCII, so this keeps the value below 1 MB. */
const MAX_VALUE_LENGTH = 900_000;

/** A thumbnail can be drawn again, so every failure is a cache miss. */
export function createThumbnailCache(
  storage: KeyValueStorage,
  mapStore: MapStore,
): Pick<MapRepository, 'readThumbnail' | 'writeThumbnail'> {
  return {
    readThumbnail: mapId =>
      storage
        .getItem(getThumbnailKey(mapId))
        .then(value => JSON.parse(value ?? 'null') as Thumbnail | null)
        .catch(() => null),

    async writeThumbnail(mapId, thumbnail) {
      const value = JSON.stringify(thumbnail);
      if (
        mapStore.manifests.get(mapId)?.hasRoot &&
        value.length <= MAX_VALUE_LENGTH
      ) {
        await storage.setItem(getThumbnailKey(mapId), value).catch(() => {});
      }
    },
  };
}
