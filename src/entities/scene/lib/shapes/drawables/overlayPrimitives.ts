import { createSmoothPath } from '../../geometry/paths';
import { ORIGIN } from '../../geometry/points';
import { getBoundingRect, inflateRect } from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import type { Drawable, PathShape, Shape } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';

export type LineStyle = Omit<PathShape, 'path'> & { opacity?: number };

/** Overlay shapes are few and small, so their content serves as the key. */
export function createDrawable(bounds: Rect, shapes: Shape[]): Drawable {
  return {
    key: JSON.stringify(shapes),
    position: ORIGIN,
    bounds: inflateRect(bounds, PAINT_MARGIN),
    createShapes: () => ({ foreground: shapes }),
  };
}

export function createLine(points: Point[], style: LineStyle): Drawable {
  return createDrawable(getBoundingRect(points), [
    { path: createSmoothPath(points), ...style },
  ]);
}
