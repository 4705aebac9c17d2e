import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { drawPaper } from './drawPaper';
import { drawShapes } from './drawShapes';
import { recordPicture } from './recordPicture';
import type { Rect } from '../../model/types';
import { createCache } from '../createCache';
import { translateRect } from '../geometry/rects';
import {
  DRAWING_PASSES,
  type Drawable,
  type DrawingPass,
  type LayerContent,
} from '../shapes/types';

export type Painter = {
  drawContent: (canvas: SkCanvas, region: Rect, content: LayerContent) => void;
  dispose: () => void;
};

type Pictures = Partial<Record<DrawingPass, SkPicture>>;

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
  const cache = createCache<Pictures>(PICTURE_CACHE_CAPACITY, pictures =>
    DRAWING_PASSES.forEach(pass => pictures[pass]?.dispose()),
  );
  return {
    drawContent(canvas, region, { paper, drawables }) {
      if (paper) {
        drawPaper(canvas, paper, region);
      }
      for (const pass of DRAWING_PASSES) {
        for (const drawable of drawables) {
          const picture = cache.getOrCreate(drawable.key, () =>
            recordDrawable(drawable),
          )[pass];
          if (picture) {
            canvas.save();
            canvas.translate(drawable.position.x, drawable.position.y);
            canvas.drawPicture(picture);
            canvas.restore();
          }
        }
      }
    },
    dispose: cache.clear,
  };
}
