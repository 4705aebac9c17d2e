import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Rect } from '../../model/types';
import { createCache } from '../createCache';
import { translateRect } from '../geometry/rects';
import {
  DRAWING_PASSES,
  type Drawable,
  type LayerContent,
} from '../shapes/types';
import { drawContent, type PassParts } from './drawContent';
import { drawShapes } from './drawShapes';
import { recordPicture } from './recordPicture';

export type Painter = {
  drawContent: (canvas: SkCanvas, region: Rect, content: LayerContent) => void;
  dispose: () => void;
};

type Pictures = PassParts<SkPicture>;

const PICTURE_CACHE_CAPACITY = 1_200;

function recordDrawable({
  position,
  bounds,
  opacity,
  createShapes,
}: Drawable): Pictures {
  const shapesByPass = createShapes();
  const localBounds = translateRect(bounds, { x: -position.x, y: -position.y });
  const pictures: Pictures = {};
  for (const pass of DRAWING_PASSES) {
    const shapes = shapesByPass[pass];
    if (shapes?.length) {
      pictures[pass] = recordPicture(localBounds, canvas =>
        drawShapes(canvas, shapes, opacity),
      );
    }
  }
  return pictures;
}

/** Keeps the pictures of recent drawables, so that one that only moves is not rebuilt. */
export function createPainter(): Painter {
  // A picture that is evicted during a call can still be needed by that call.
  const evictedPictures: SkPicture[] = [];
  const disposeEvictedPictures = () =>
    evictedPictures.splice(0).forEach(picture => picture.dispose());
  const cache = createCache<Pictures>(PICTURE_CACHE_CAPACITY, pictures =>
    evictedPictures.push(...Object.values(pictures)),
  );
  return {
    drawContent(canvas, region, content) {
      drawContent(canvas, region, content, {
        cache,
        createParts: recordDrawable,
        drawPart: (target, picture) => target.drawPicture(picture),
      });
      disposeEvictedPictures();
    },
    dispose() {
      cache.clear();
      disposeEvictedPictures();
    },
  };
}
