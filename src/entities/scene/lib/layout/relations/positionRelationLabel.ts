import {
  addVector,
  getDirection,
  getDistance,
  rotateVector,
} from '../../geometry/points';
import { getCurvePoint } from '../../geometry/polylines';
import {
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
} from '../../geometry/rects';
import type { CubicCurve, Rect, Size } from '../../geometry/types';
import type { ObstacleProbe } from './createObstacleProbe';

type LabelAnchor = { progress: number; gap: number };

export const MAX_LABEL_GAP = 48;

const PREFERRED_LABEL_ANCHORS: LabelAnchor[] = [0.5, 0.35, 0.65].map(
  progress => ({
    progress,
    gap: 7,
  }),
);
export const FALLBACK_LABEL_ANCHORS: LabelAnchor[] = [
  7,
  24,
  MAX_LABEL_GAP,
].flatMap(gap =>
  [0.5, 0.42, 0.58, 0.35, 0.65, 0.25, 0.75, 0.15, 0.85].map(progress => ({
    progress,
    gap,
  })),
);

/** Returns the areas on both sides of `curve`, the outer one first. */
function listLabelRects(
  curve: CubicCurve,
  size: Size,
  { progress, gap }: LabelAnchor,
): Rect[] {
  const chordCenter = getRectCenter(getBoundingRect([curve[0], curve[3]]));
  const point = getCurvePoint(curve, progress);
  const normal = rotateVector(
    getDirection(point, getCurvePoint(curve, progress + 0.01)),
    Math.PI / 2,
  );
  const distance =
    gap +
    (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
  return [
    addVector(point, normal, distance),
    addVector(point, normal, -distance),
  ]
    .sort(
      (first, second) =>
        getDistance(second, chordCenter) - getDistance(first, chordCenter),
    )
    .map(center => createCenteredRect(center, size));
}

/** Returns the first of the cheapest areas at `anchors`. */
export function positionRelationLabel(
  probe: ObstacleProbe,
  curve: CubicCurve,
  size: Size,
  anchors = PREFERRED_LABEL_ANCHORS,
): { rect: Rect; cost: number } {
  const rects = anchors.flatMap(anchor => listLabelRects(curve, size, anchor));
  return rects.reduce(
    (best, rect) => {
      const cost = best.cost > 0 ? probe.getAreaCost(rect) : Infinity;
      return cost < best.cost ? { rect, cost } : best;
    },
    { rect: rects[0] as Rect, cost: Infinity },
  );
}
