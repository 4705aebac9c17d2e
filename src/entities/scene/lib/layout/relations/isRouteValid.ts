import { ORIGIN, subtractPoints } from '../../geometry/points';
import {
  areRectsEqual,
  containsRect,
  rectsIntersect,
  translateRect,
} from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import type { RouteResult } from './computeRoute';
import type { AreaPair, LayoutChanges } from './findLayoutChanges';

function intersectsAny(rects: Rect[], rect: Rect | null): boolean {
  return rect !== null && rects.some(other => rectsIntersect(other, rect));
}

/**
 * True when a new search would find `result` again, after the relation's first
 * node has moved from `previousOrigin` to `origin`.
 */
export function isRouteValid(
  { corridorRects, obstacleRects, dependencyBounds }: RouteResult,
  previousOrigin: Point,
  origin: Point,
  { changedAreas, unchangedAreas, changedBounds }: LayoutChanges,
): boolean {
  const previousBounds = translateRect(dependencyBounds, previousOrigin);
  const bounds = translateRect(dependencyBounds, origin);
  const affectsRoute = ({ previousRect, rect }: AreaPair) => {
    if (
      !(previousRect && rectsIntersect(previousRect, previousBounds)) &&
      !(rect && rectsIntersect(rect, bounds))
    ) {
      return false;
    }
    const before =
      previousRect &&
      translateRect(previousRect, subtractPoints(ORIGIN, previousOrigin));
    const after = rect && translateRect(rect, subtractPoints(ORIGIN, origin));
    if (before && after && areRectsEqual(before, after)) {
      return false;
    }
    const isVacated = !(before && after && containsRect(after, before));
    return (
      intersectsAny(corridorRects, before) ||
      intersectsAny(corridorRects, after) ||
      (isVacated && intersectsAny(obstacleRects, before))
    );
  };
  if (!areRectsEqual(previousBounds, bounds)) {
    return (
      !changedAreas.some(affectsRoute) && !unchangedAreas.some(affectsRoute)
    );
  }
  if (!changedBounds || !rectsIntersect(changedBounds, bounds)) {
    return true;
  }
  // Most of the bounds of a long route is neither corridor nor obstacle.
  const localBounds = translateRect(
    changedBounds,
    subtractPoints(ORIGIN, origin),
  );
  return !(
    (intersectsAny(corridorRects, localBounds) ||
      intersectsAny(obstacleRects, localBounds)) &&
    changedAreas.some(affectsRoute)
  );
}
