import type { SkCanvas } from '@shopify/react-native-skia';

import { createCache } from '@shared/lib/createCache';

import type { Rect } from '../../geometry/types';
import { defineDrawable, DEFINITION_CACHE_CAPACITY } from '../defineDrawable';
import { listCachedValues } from '../listCachedValues';
import { drawContent } from './drawContent';
import {
  disposeSegments,
  drawSegments,
  recordSegments,
  type Segments,
} from './segments';
import type { TexturedContent } from './types';

export type Painter = {
  drawContent: (
    canvas: SkCanvas,
    region: Rect,
    content: TexturedContent,
  ) => void;
  dispose: () => void;
};

/** Keeps the pictures of recent drawables, so that one that only moves is not rebuilt. */
export function createPainter(): Painter {
  // A picture that is evicted during a call can still be needed by that call.
  const evictedSegments: Segments[] = [];
  const disposeEvictedSegments = () =>
    evictedSegments.splice(0).forEach(disposeSegments);
  const cache = createCache<Segments>(DEFINITION_CACHE_CAPACITY, segments =>
    evictedSegments.push(segments),
  );
  return {
    drawContent(canvas, region, content) {
      const segments = listCachedValues(content.drawables, cache, drawable =>
        recordSegments(defineDrawable(drawable)),
      );
      drawContent(canvas, region, content, segments, drawSegments);
      disposeEvictedSegments();
    },
    dispose() {
      cache.clear();
      disposeEvictedSegments();
    },
  };
}
