import {
  addVector,
  getDirection,
  getDotProduct,
  getMidpoint,
  rotateVector,
  subtractPoints,
} from '../../geometry/points';
import { getCurvePoint } from '../../geometry/polylines';
import { createCenteredRect } from '../../geometry/rects';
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
  const chordCenter = getMidpoint(curve[0], curve[3]);
  const point = getCurvePoint(curve, progress);
  const normal = rotateVector(
    getDirection(point, getCurvePoint(curve, progress + 0.01)),
    Math.PI / 2,
  );
  const distance =
    gap +
    (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
  const outward = getDotProduct(normal, subtractPoints(point, chordCenter));
  return (outward < 0 ? [-distance, distance] : [distance, -distance]).map(
    offset => createCenteredRect(addVector(point, normal, offset), size),
  );
}

/** Returns the first of the cheapest areas at `anchors`. */
export function positionRelationLabel(
  probe: ObstacleProbe,
  curve: CubicCurve,
  size: Size,
  anchors = PREFERRED_LABEL_ANCHORS,
): { rect: Rect; cost: number } {
  let best: { rect: Rect; cost: number } | undefined;
  for (const anchor of anchors) {
    for (const rect of listLabelRects(curve, size, anchor)) {
      const cost = probe.getAreaCost(rect);
      if (cost === 0) {
        return { rect, cost };
      }
      best = best && best.cost <= cost ? best : { rect, cost };
    }
  }
  return best as { rect: Rect; cost: number };
}
