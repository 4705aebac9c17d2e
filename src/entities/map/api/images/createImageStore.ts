import type { ImageReader } from '@abstract/records/images';
import { createEmitter } from '@shared/lib/createEmitter';

import type { StorageServices } from '../types';
import {
  COPIED_IMAGES_KEY,
  IMAGE_PREFIX,
  listStoredImageIds,
  type ImageList,
} from './imageKeys';

type ImageChange = { imageId: string; isStored: boolean };

/** Immutable images, shared by every map that names their id. */
export type ImageStore = ImageReader & {
  /** Must resolve before a node refers to `imageId`. */
  writeImage: (imageId: string, dataUri: string) => Promise<void>;
  removeImages: (imageIds: string[]) => Promise<void>;
  /** Reads which images exist. Until then `isImageMissing` is false. */
  loadIndex: () => Promise<void>;
  isImageMissing: (imageId: string) => boolean;
  /** Keeps the images on the clipboard for a day, even without a map. Replaces the previous ones. */
  retainCopiedImages: (imageIds: string[]) => Promise<void>;
};

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    imageStore: ImageStore;
  }
}

export function createImageStore(
  { clock, storage, tabs }: StorageServices,
  prepareStorage: () => Promise<void>,
  writeEntries: StorageServices['storage']['setMany'],
): ImageStore {
  const emitter = createEmitter<string>();
  const channel = tabs.openChannel<ImageChange>('images');
  const existenceById = new Map<string, boolean>();
  let isIndexLoaded = false;

  function applyChange({ imageId, isStored }: ImageChange): void {
    existenceById.set(imageId, isStored);
    if (isStored) {
      emitter.emit(imageId);
    }
  }
  function publishChange(change: ImageChange): void {
    channel.postMessage(change);
    applyChange(change);
  }
  channel.subscribe(applyChange);

  return {
    subscribe: emitter.subscribe,
    isImageMissing: imageId => isIndexLoaded && !existenceById.get(imageId),

    async loadIndex() {
      for (const imageId of listStoredImageIds(await storage.getAllKeys())) {
        existenceById.set(imageId, existenceById.get(imageId) ?? true);
      }
      isIndexLoaded = true;
    },

    async readImage(imageId) {
      const dataUri = await storage.getItem(IMAGE_PREFIX + imageId);
      // A tab can close between its write and its announcement.
      if (dataUri !== null) {
        existenceById.set(imageId, true);
      }
      return dataUri;
    },

    async writeImage(imageId, dataUri) {
      await prepareStorage();
      await writeEntries({ [IMAGE_PREFIX + imageId]: dataUri });
      publishChange({ imageId, isStored: true });
    },

    async removeImages(imageIds) {
      await prepareStorage();
      await storage.removeMany(imageIds.map(id => IMAGE_PREFIX + id));
      imageIds.forEach(imageId => publishChange({ imageId, isStored: false }));
    },

    retainCopiedImages(imageIds) {
      const list: ImageList = { imageIds, time: clock.getTime() };
      return imageIds.length > 0
        ? storage.setItem(COPIED_IMAGES_KEY, JSON.stringify(list))
        : storage.removeItem(COPIED_IMAGES_KEY);
    },
  };
}
