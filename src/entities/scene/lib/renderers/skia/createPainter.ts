import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { createCache } from '@shared/lib/createCache';

import { translateRect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import {
  DRAWING_PASSES,
  type Drawable,
  type LayerContent,
  type Shape,
} from '../../shapes/types';
import { drawContent, type PassParts } from './drawContent';
import { drawShapes } from './drawShapes';
import { recordPicture } from './recordPicture';
import type { TexturedDrawable } from './types';

export type Painter = {
  drawContent: (canvas: SkCanvas, region: Rect, content: LayerContent) => void;
  dispose: () => void;
};

/** An image is not recorded, because its picture would keep an evicted texture in memory. */
type Segment = { picture: SkPicture } | { shape: Shape };
type Segments = PassParts<Segment[]>;

const PICTURE_CACHE_CAPACITY = 1_200;

function recordDrawable({
  position,
  bounds,
  opacity,
  image,
  createShapes,
}: Drawable): Segments {
  const shapesByPass = createShapes();
  const localBounds = translateRect(bounds, { x: -position.x, y: -position.y });
  const recordShapes = (shapes: Shape[]) => ({
    picture: recordPicture(localBounds, canvas =>
      drawShapes(canvas, shapes, opacity),
    ),
  });
  const segments: Segments = {};
  for (const pass of DRAWING_PASSES) {
    const shapes = shapesByPass[pass];
    if (shapes?.length) {
      segments[pass] = image
        ? shapes.map(shape =>
            'image' in shape ? { shape } : recordShapes([shape]),
          )
        : [recordShapes(shapes)];
    }
  }
  return segments;
}

function drawSegments(
  canvas: SkCanvas,
  segments: Segment[],
  { opacity, texture }: TexturedDrawable,
): void {
  for (const segment of segments) {
    if ('picture' in segment) {
      canvas.drawPicture(segment.picture);
    } else {
      drawShapes(canvas, [segment.shape], opacity, texture);
    }
  }
}

/** Keeps the pictures of recent drawables, so that one that only moves is not rebuilt. */
export function createPainter(): Painter {
  // A picture that is evicted during a call can still be needed by that call.
  const evictedPictures: SkPicture[] = [];
  const disposeEvictedPictures = () =>
    evictedPictures.splice(0).forEach(picture => picture.dispose());
  const cache = createCache<Segments>(PICTURE_CACHE_CAPACITY, segments => {
    for (const segment of Object.values(segments).flat()) {
      if ('picture' in segment) {
        evictedPictures.push(segment.picture);
      }
    }
  });
  return {
    drawContent(canvas, region, content) {
      drawContent(canvas, region, content, {
        cache,
        createParts: recordDrawable,
        drawPart: drawSegments,
      });
      disposeEvictedPictures();
    },
    dispose() {
      cache.clear();
      disposeEvictedPictures();
    },
  };
}
