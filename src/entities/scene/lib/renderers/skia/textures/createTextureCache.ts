import type { SkImage } from '@shopify/react-native-skia';
import { shallowEqual } from 'react-redux';

import type { ImageReader, NodeImage } from '@abstract/records/images';

import type { Size } from '../../../geometry/types';
import type { Drawable } from '../../../shapes/types';
import type { TexturedDrawable } from '../types';
import { loadTexture } from './loadTexture';
import {
  countTextureBytes,
  MAX_TEXTURE_BYTE_COUNT,
  planTextures,
} from './planTextures';

/** `texture` is `null` for a missing image. */
type Entry = { size: Size; texture: SkImage | null };

export type TextureSource = {
  /** The result is valid until the next task, which may dispose a texture. */
  attachTextures: (drawables: Drawable[]) => TexturedDrawable[];
};

/** Holds decoded images within `MAX_TEXTURE_BYTE_COUNT`. */
export function createTextureCache(
  imageStore: ImageReader | undefined,
  onChange?: () => void,
) {
  /** Ordered from least to most recently loaded. */
  const entries = new Map<string, Entry>();
  let plan = new Map<string, Size>();
  let loading = Promise.resolve();
  let invalidationCount = 0;

  function removeEntry(imageId: string): void {
    entries.get(imageId)?.texture?.dispose();
    entries.delete(imageId);
  }

  /** Evicts the unplanned entries, then the oversized ones. The plan itself always fits. */
  function reserveBytes(size: Size): void {
    const imageIds = [...entries.keys()];
    for (const imageId of [
      ...imageIds.filter(id => !plan.has(id)),
      ...imageIds.filter(id => plan.has(id) && isStale(id)),
    ]) {
      const sizes = Array.from(entries.values(), entry => entry.size);
      if (countTextureBytes([size, ...sizes]) <= MAX_TEXTURE_BYTE_COUNT) {
        return;
      }
      removeEntry(imageId);
    }
  }

  function isStale(imageId: string): boolean {
    return !shallowEqual(entries.get(imageId)?.size, plan.get(imageId));
  }

  async function loadPlannedTextures(): Promise<void> {
    const findRequest = () => [...plan].find(([imageId]) => isStale(imageId));
    for (let request = findRequest(); request; request = findRequest()) {
      const [imageId, size] = request;
      const previousCount = invalidationCount;
      const texture = await loadTexture(imageStore, imageId, size);
      if (
        shallowEqual(plan.get(imageId), size) &&
        (texture ?? previousCount === invalidationCount)
      ) {
        removeEntry(imageId);
        reserveBytes(size);
        entries.set(imageId, { size, texture });
        onChange?.();
      } else {
        texture?.dispose();
      }
    }
  }

  const attachTextures: TextureSource['attachTextures'] = drawables =>
    entries.size === 0
      ? drawables
      : drawables.map(drawable => {
          const entry = drawable.image && entries.get(drawable.image.id);
          return entry?.texture
            ? {
                ...drawable,
                key: `${drawable.key} ${entry.size.width}`,
                texture: entry.texture,
              }
            : drawable;
        });

  return {
    attachTextures,
    /** Loads `images` in order, instead of those of the previous call. Never rejects. */
    loadTextures(images: NodeImage[], scale: number): Promise<void> {
      plan = planTextures(images, scale);
      return (loading = loading.then(loadPlannedTextures));
    },
    /** Loads an image again after it was stored. */
    invalidateTexture(imageId: string): void {
      invalidationCount++;
      removeEntry(imageId);
      loading = loading.then(loadPlannedTextures);
    },
    clear(): void {
      plan = new Map();
      [...entries.keys()].forEach(removeEntry);
    },
  };
}
