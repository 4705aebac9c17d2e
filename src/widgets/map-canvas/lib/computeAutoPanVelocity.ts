import { inflateRect } from '@entities/scene/lib/geometry/rects';
import type { Point, Rect } from '@entities/scene/lib/geometry/types';

import { clampValue } from './viewportMath';

const EDGE_WIDTH = 24;
/** The pointer depth in the edge zone at which the speed is highest. */
const MAX_EDGE_DEPTH = 48;
const MAX_SPEED = 0.8;

/** Returns the pan velocity, in pixels per millisecond, for a dragging pointer. */
export function computeAutoPanVelocity(point: Point, area: Rect): Point {
  const { x, y, width, height } = inflateRect(area, -EDGE_WIDTH);
  const getSpeed = (value: number, min: number, max: number) =>
    MAX_SPEED *
    clampValue((clampValue(value, min, max) - value) / MAX_EDGE_DEPTH, -1, 1);
  return {
    x: getSpeed(point.x, x, x + width),
    y: getSpeed(point.y, y, y + height),
  };
}
