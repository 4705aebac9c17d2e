import { sampleCurve } from '../../geometry/polylines';
import { getBoundingRect, inflateRect, unionRects } from '../../geometry/rects';
import type { CubicCurve, Point, Rect, Size } from '../../geometry/types';
import type { TextStyle } from '../../text/types';
import type { RelationRoute, Scene, SceneNode } from '../types';
import {
  createObstacleProbe,
  NODE_COST,
  type ObstacleProbe,
  splitIntoBatches,
} from './createObstacleProbe';
import { listDetours } from './listDetours';
import {
  FALLBACK_LABEL_ANCHORS,
  positionRelationLabel,
} from './positionRelationLabel';
import { routeBentRelation } from './routeBentRelation';
import { getMinCurvatureRadius, routeRelation } from './routeRelation';

export const RELATION_TEXT_STYLE: TextStyle = {
  fontSize: 18,
  lineHeight: 22,
  maxWidth: 170,
};

/** Routing assumes this label size, so that typing a label does not move the curve. */
const TYPICAL_LABEL_SIZE: Size = { width: 90, height: 22 };
const LABEL_COST_FACTOR = 2;
const ARROWHEAD_MARGIN = 10;
const MIN_DETOUR_RADIUS = 16;

export type RouteResult = {
  route: RelationRoute;
  /** The areas that determine the cost of `route`. */
  corridorRects: Rect[];
  /** The obstacles that made other routes more expensive. */
  obstacleRects: Rect[];
};

function findCheapestCurve(
  probe: ObstacleProbe,
  fromNode: SceneNode,
  toNode: SceneNode,
): CubicCurve {
  return routeRelation(fromNode, toNode, (curve, costLimit) => {
    const cost = probe.getLineCost(sampleCurve(curve), costLimit);
    return cost > costLimit
      ? cost
      : cost +
          LABEL_COST_FACTOR *
            positionRelationLabel(probe, curve, TYPICAL_LABEL_SIZE).cost;
  });
}

export function computeRoute(
  {
    root,
    textEngine,
    layoutStyle,
  }: Pick<Scene, 'root' | 'textEngine' | 'layoutStyle'>,
  fromNode: SceneNode,
  toNode: SceneNode,
  label = '',
  controlOffset: Point | null = null,
): RouteResult {
  const probe = createObstacleProbe(root, layoutStyle.relationClearance);
  const isFree = (points: Point[]) =>
    probe.listCrossedLabels(points, 1).length === 0;
  const preferredCurve = controlOffset
    ? routeBentRelation(fromNode, toNode, controlOffset)
    : findCheapestCurve(probe, fromNode, toNode);
  const detour =
    controlOffset !== null || isFree(sampleCurve(preferredCurve))
      ? undefined
      : listDetours(fromNode, toNode, isFree).find(
          candidate =>
            isFree(sampleCurve(candidate)) &&
            getMinCurvatureRadius(candidate) >= MIN_DETOUR_RADIUS,
        );
  const curve = detour ?? preferredCurve;
  const points = sampleCurve(curve);
  const crossedLabels = probe.listCrossedLabels(points);

  const labelSize = textEngine.measureText(label, RELATION_TEXT_STYLE);
  const preferredLabel = positionRelationLabel(probe, curve, labelSize);
  const labelBounds =
    preferredLabel.cost < NODE_COST
      ? preferredLabel.rect
      : positionRelationLabel(probe, curve, labelSize, FALLBACK_LABEL_ANCHORS)
          .rect;
  const bounds = unionRects(
    inflateRect(getBoundingRect(points), ARROWHEAD_MARGIN),
    labelBounds,
  );
  return {
    route: { curve, crossedLabels, labelBounds, bounds },
    obstacleRects: [...probe.hitRects],
    corridorRects: [
      labelBounds,
      positionRelationLabel(probe, preferredCurve, TYPICAL_LABEL_SIZE).rect,
      ...[...new Set([preferredCurve, curve])]
        .map(sampleCurve)
        .flatMap(splitIntoBatches)
        .map(getBoundingRect),
    ],
  };
}
