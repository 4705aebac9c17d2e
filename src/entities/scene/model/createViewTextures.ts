import { Dimensions } from 'react-native';

import type { ImageReader } from '@abstract/records/images';

import { getVisibleRect, inflateRect } from '../lib/geometry/rects';
import type { Viewport } from '../lib/geometry/types';
import { listImagesInRect } from '../lib/layout/queries/listImagesInRect';
import type { Scene } from '../lib/layout/types';
import {
  createTextureCache,
  type TextureSource,
} from '../lib/renderers/skia/textures/createTextureCache';

/** Images within this screen distance of the window load before they show. */
export const PRELOAD_MARGIN = 320;
/** Textures that load within this time share one repaint. */
const REPAINT_DELAY_MS = 40;

/** Loads the images around a viewport. The snapshot changes when a repaint is due. */
export function createViewTextures(imageStore: ImageReader) {
  let listener: (() => void) | undefined;
  let repaintTimeout: ReturnType<typeof setTimeout> | undefined;
  const cache = createTextureCache(imageStore, () => {
    repaintTimeout ??= setTimeout(() => {
      repaintTimeout = undefined;
      snapshot = { ...snapshot };
      listener?.();
    }, REPAINT_DELAY_MS);
  });
  let snapshot: TextureSource = { attachTextures: cache.attachTextures };

  return {
    getSnapshot: () => snapshot,
    subscribe: (onChange: () => void) => {
      listener = onChange;
      const unsubscribe = imageStore.subscribe(imageId =>
        cache.invalidateTexture(imageId),
      );
      return () => {
        listener = undefined;
        unsubscribe();
        cache.clear();
      };
    },
    setView: (scene: Scene, viewport: Viewport) => {
      const window = Dimensions.get('window');
      const region = inflateRect(
        getVisibleRect(viewport, window),
        PRELOAD_MARGIN / viewport.zoom,
      );
      void cache.loadTextures(
        listImagesInRect(scene, region),
        viewport.zoom * window.scale,
      );
    },
  };
}
