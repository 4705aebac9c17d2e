import type { ImageKey, RemoteImageStore } from '../../api/types';
import type { SyncSession } from '../SyncSession';

/**
 * Copies an image to whichever of the device and the space lacks it. It stays
 * `unsent` if the space is read-only, and is `missing` if both lack it.
 */
export async function transferImage(
  session: SyncSession,
  remoteStore: RemoteImageStore,
  key: ImageKey,
): Promise<'synced' | 'unsent' | 'missing'> {
  const { access, imageStore, mapRepository } = session.options;
  const { mapId, imageId } = key;
  const localUri = await imageStore.readImage(imageId);
  const uri = localUri ?? (await remoteStore.readImage(key));
  const needsUpload = localUri !== null && !(await remoteStore.hasImage(key));
  session.assertRunning();
  if (needsUpload && access !== 'readWrite') {
    return 'unsent';
  }
  if (needsUpload) {
    await remoteStore
      .writeImage(key, localUri)
      .catch(async (error: unknown) => {
        // Another device may have sent the same image meanwhile.
        if (!(await remoteStore.hasImage(key))) {
          throw error;
        }
      });
  } else if (uri && !localUri) {
    await imageStore.writeImage(imageId, uri);
  }

  const isUnsent = uri === null;
  const { unsentImageIds } = mapRepository.mapStore.manifests.get(mapId) ?? {};
  if (isUnsent !== Boolean(unsentImageIds?.includes(imageId))) {
    await session.updateMaps([mapId], storedMap => {
      storedMap.unsentImageIds = (storedMap.unsentImageIds ?? [])
        .filter(
          id => id !== imageId && storedMap.manifest?.imageIds?.includes(id),
        )
        .concat(isUnsent ? imageId : []);
    });
  }
  return isUnsent ? 'missing' : 'synced';
}
