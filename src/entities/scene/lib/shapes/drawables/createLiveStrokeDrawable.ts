import { ORIGIN, unpackPoints } from '../../geometry/points';
import {
  getBoundingRect,
  inflateRect,
  rectsIntersect,
} from '../../geometry/rects';
import type { LiveStroke } from '../overlayTypes';
import { createStrokeShape } from '../strokeShapes';
import type { Drawable } from '../types';

/** A new point changes an outline only within this distance of the last two segments. */
const INFLUENCE_RADIUS = 32;

/** A region keeps its key while the stroke grows elsewhere. */
export function createLiveStrokeDrawable(stroke: LiveStroke): Drawable {
  const points = unpackPoints(stroke.points);
  const influenceBounds = points.map((_point, index) =>
    inflateRect(
      getBoundingRect(points.slice(Math.max(0, index - 2), index + 1)),
      INFLUENCE_RADIUS,
    ),
  );
  const getPrefixKey = (lastIndex: number) =>
    JSON.stringify([
      stroke.strokeTool,
      stroke.color,
      stroke.strokeWidth,
      stroke.pressures?.[lastIndex],
      lastIndex,
      points[0],
      points[lastIndex],
    ]);
  return {
    key: getPrefixKey(points.length - 1),
    position: ORIGIN,
    bounds: inflateRect(getBoundingRect(points), INFLUENCE_RADIUS),
    createShapes: () => ({ foreground: [createStrokeShape(stroke)] }),
    getRegionKey(region) {
      const lastIndex = influenceBounds.reduce(
        (foundIndex, bounds, index) =>
          rectsIntersect(bounds, region) ? index : foundIndex,
        -1,
      );
      return lastIndex < 0 ? null : getPrefixKey(lastIndex);
    },
  };
}
