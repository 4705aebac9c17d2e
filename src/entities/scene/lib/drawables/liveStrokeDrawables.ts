import type { LiveStroke, Rect } from '../../model/types';
import { ORIGIN, unpackPoints } from '../geometry/points';
import {
  getBoundingRect,
  inflateRect,
  rectsIntersect,
} from '../geometry/rects';
import { createStrokeShape } from '../shapes/decorationShapes';
import type { Drawable } from '../shapes/types';

/** A new point changes a stroke's outline only within this distance of its end. */
const INFLUENCE_RADIUS = 32;

/**
 * Returns the prefix of `stroke` up to its last segment near `region`, so that
 * the region is not drawn again while the stroke grows elsewhere.
 */
export function listLiveStrokeDrawables(
  stroke: LiveStroke,
  region: Rect,
): Drawable[] {
  const area = inflateRect(region, INFLUENCE_RADIUS);
  const points = unpackPoints(stroke.points);
  while (
    points.length > 0 &&
    !rectsIntersect(getBoundingRect(points.slice(-2)), area)
  ) {
    points.pop();
  }
  if (points.length === 0) {
    return [];
  }
  const prefix = {
    ...stroke,
    points: stroke.points.slice(0, 2 * points.length),
  };
  return [
    {
      key: JSON.stringify([
        stroke.strokeTool,
        stroke.color,
        points.length,
        points[0],
        points.at(-1),
      ]),
      position: ORIGIN,
      bounds: inflateRect(getBoundingRect(points), INFLUENCE_RADIUS),
      createShapes: () => ({ foreground: [createStrokeShape(prefix)] }),
    },
  ];
}
