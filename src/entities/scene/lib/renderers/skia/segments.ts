import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';

import { DRAWING_PASSES, type Shape } from '../../shapes/types';
import type { DrawableDefinition } from '../defineDrawable';
import { drawShapes } from './drawShapes';
import { recordPicture } from './recordPicture';
import type { PassParts } from './types';

/** An image is not recorded, because its picture would keep an evicted texture in memory. */
type Segment = { picture: SkPicture } | { shape: Shape; opacity?: number };

export type Segments = PassParts<Segment[]>;

const isImageShape = (shape: Shape) => 'image' in shape;

export function recordSegments({
  bounds,
  opacity,
  shapesByPass,
}: DrawableDefinition): Segments {
  const recordShapes = (shapes: Shape[]) => ({
    picture: recordPicture(bounds, canvas =>
      drawShapes(canvas, shapes, opacity),
    ),
  });
  const segments: Segments = {};
  for (const pass of DRAWING_PASSES) {
    const shapes = shapesByPass[pass];
    if (shapes?.length) {
      segments[pass] = shapes.some(isImageShape)
        ? shapes.map(shape =>
            isImageShape(shape) ? { shape, opacity } : recordShapes([shape]),
          )
        : [recordShapes(shapes)];
    }
  }
  return segments;
}

export function drawSegments(
  canvas: SkCanvas,
  segments: Segment[],
  { texture }: { texture?: SkImage },
): void {
  for (const segment of segments) {
    if ('picture' in segment) {
      canvas.drawPicture(segment.picture);
    } else {
      drawShapes(canvas, [segment.shape], segment.opacity, texture);
    }
  }
}

export function disposeSegments(segments: Segments): void {
  for (const segment of Object.values(segments).flat()) {
    if ('picture' in segment) {
      segment.picture.dispose();
    }
  }
}
