import { computeConvexHull } from '../geometry/computeConvexHull';
import { addVector, rotateVector } from '../geometry/points';
import { getBoundingRect, inflateRect, unionRects } from '../geometry/rects';
import type { Point } from '../geometry/types';
import { getBadgeRect, getOutputPortOffset } from './nodeGeometry';
import { limitContour } from './packing/contours';
import type { SubtreeMetrics } from './types';

/** The distance from a subtree to the cusps of its boundary. */
const BOUNDARY_PADDING = 10;
export const MAX_SCALLOP_HEIGHT = 10;

const PADDING_VECTORS = Array.from({ length: 8 }, (_, index) =>
  rotateVector({ x: BOUNDARY_PADDING, y: 0 }, ((index + 0.5) * Math.PI) / 4),
);

const hullCache = new WeakMap<SubtreeMetrics, Point[]>();

function listOwnCorners({ subtree, box, style, direction }: SubtreeMetrics) {
  const rects = [{ x: 0, y: 0, width: box.width, height: box.height }];
  if (subtree.record.collapsed && subtree.descendantCount > 0) {
    const port = getOutputPortOffset(box, style, direction, false);
    rects.push(getBadgeRect(port, direction, subtree.descendantCount));
  }
  return rects.flatMap(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y },
    { x, y: y + height },
    { x: x + width, y: y + height },
  ]);
}

function computeHull(metrics: SubtreeMetrics): Point[] {
  const hull = computeConvexHull(
    listOwnCorners(metrics).concat(
      metrics.childPositions.flatMap(position =>
        getSubtreeHull(position.block).map(point => addVector(point, position)),
      ),
    ),
  );
  return metrics.subtree.record.hasBoundary
    ? computeConvexHull(
        hull.flatMap(point =>
          PADDING_VECTORS.map(vector =>
            addVector(point, vector, metrics.hasInnerBoundary ? 2 : 1),
          ),
        ),
      )
    : hull;
}

/** Returns the hull of a subtree and its boundaries, relative to the corner of its box. */
export function getSubtreeHull(root: SubtreeMetrics): Point[] {
  const pendingMetrics = hullCache.has(root) ? [] : [root];
  // The iteration also visits the descendants that it adds.
  for (const { childPositions } of pendingMetrics) {
    for (const { block } of childPositions) {
      if (!hullCache.has(block)) {
        pendingMetrics.push(block);
      }
    }
  }
  pendingMetrics
    .reverse()
    .forEach(metrics => hullCache.set(metrics, computeHull(metrics)));
  return hullCache.get(root) ?? [];
}

/** Extends complete `metrics` by the boundary of its node. */
export function reserveBoundary(metrics: SubtreeMetrics): void {
  const margin =
    BOUNDARY_PADDING * (metrics.hasInnerBoundary ? 2 : 1) + MAX_SCALLOP_HEIGHT;
  for (const side of ['contourBefore', 'contourAfter'] as const) {
    metrics[side] = limitContour(metrics[side], 1).map(value => value + margin);
  }
  metrics.bounds = unionRects(
    metrics.bounds,
    inflateRect(getBoundingRect(getSubtreeHull(metrics)), MAX_SCALLOP_HEIGHT),
  );
}
