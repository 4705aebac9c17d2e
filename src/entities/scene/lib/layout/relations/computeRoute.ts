import {
  getDistance,
  getDotProduct,
  getMidpoint,
  ORIGIN,
  subtractPoints,
} from '../../geometry/points';
import {
  getCurvePoint,
  getPolylineLength,
  sampleCurve,
  splitPolyline,
} from '../../geometry/polylines';
import {
  extendRect,
  getBoundingRect,
  inflateRect,
  unionRects,
} from '../../geometry/rects';
import type { CubicCurve, Point, Rect, Size } from '../../geometry/types';
import type { TextStyle } from '../../text/types';
import { getConnectorDirection } from '../connectors';
import { orientVector } from '../nodeGeometry';
import type { RelationRoute, Scene, SceneNode } from '../types';
import {
  createObstacleProbe,
  type ObstacleProbe,
  sampleProbedLine,
} from './createObstacleProbe';
import { listDetours, MAX_CONTROL_REACH } from './listDetours';
import { NODE_COST } from './obstacles';
import {
  FALLBACK_LABEL_ANCHORS,
  positionRelationLabel,
} from './positionRelationLabel';
import { getControlOrigin, routeBentRelation } from './routeBentRelation';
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
/** Between more distant nodes a free curve is rare, so only its ends avoid obstacles. */
const MAX_NEAR_DISTANCE = 1600;
const END_RATIO = 1 / 8;
/** Per pixel of distance between the nodes, and per pixel that the curve lies further out. */
const OUTWARD_COST_RATE = 1 / 400;
const CORRIDOR_SECTION_LENGTH = 70;

/** All coordinates are relative to the corner of the relation's first node. */
export type RouteResult = {
  route: RelationRoute;
  /** The areas that determine the cost of `route`, and its two nodes. */
  corridorRects: Rect[];
  /** The obstacles that made other routes more expensive. */
  obstacleRects: Rect[];
  /** Contains `corridorRects` and `obstacleRects`. */
  dependencyBounds: Rect;
};

type CurveResult = { curve: CubicCurve; corridorRects: Rect[] };

function listCorridorRects(curve: CubicCurve): Rect[] {
  const points = sampleProbedLine(curve);
  return splitPolyline(
    points,
    Math.ceil(getPolylineLength(points) / CORRIDOR_SECTION_LENGTH),
  ).map(getBoundingRect);
}

function findNearCurve(
  probe: ObstacleProbe,
  fromNode: SceneNode,
  toNode: SceneNode,
): CurveResult {
  const positionLabel = (curve: CubicCurve) =>
    positionRelationLabel(probe, curve, TYPICAL_LABEL_SIZE);
  const cheapestCurve = routeRelation(fromNode, toNode, (curve, costLimit) => {
    const cost = probe.getCurveCost(curve, costLimit);
    return cost > costLimit
      ? cost
      : cost + LABEL_COST_FACTOR * positionLabel(curve).cost;
  });
  const detour = probe.isCurveFree(cheapestCurve)
    ? undefined
    : listDetours(fromNode, toNode, probe.isSegmentFree).find(
        curve =>
          probe.isCurveFree(curve) &&
          getMinCurvatureRadius(curve) >= MIN_DETOUR_RADIUS,
      );
  return {
    curve: detour ?? cheapestCurve,
    corridorRects: [
      positionLabel(cheapestCurve).rect,
      ...listCorridorRects(cheapestCurve),
      ...(detour ? listCorridorRects(detour) : []),
    ],
  };
}

function getGrowthVector(node: SceneNode): Point {
  return orientVector({ x: 1, y: 0 }, getConnectorDirection(node));
}

/** The middle of the curve bows towards the root, where labels are sparser. */
function findDistantCurve(
  probe: ObstacleProbe,
  fromNode: SceneNode,
  toNode: SceneNode,
): CurveResult {
  const outward = getMidpoint(
    getGrowthVector(fromNode),
    getGrowthVector(toNode),
  );
  const center = getControlOrigin(fromNode, toNode);
  const costRate = OUTWARD_COST_RATE * getDistance(fromNode, toNode);
  const curve = routeRelation(
    fromNode,
    toNode,
    (candidate, costLimit) =>
      probe.getCurveCost(candidate, costLimit, END_RATIO),
    candidate => {
      const bow = subtractPoints(getCurvePoint(candidate, 0.5), center);
      return (
        costRate * Math.max(0, MAX_CONTROL_REACH + getDotProduct(bow, outward))
      );
    },
  );
  const points = sampleProbedLine(curve);
  const endPointCount = Math.ceil((points.length - 1) * END_RATIO) + 1;
  return {
    curve,
    corridorRects: [
      getBoundingRect(points.slice(0, endPointCount)),
      getBoundingRect(points.slice(-endPointCount)),
    ],
  };
}

function findCurve(
  probe: ObstacleProbe,
  fromNode: SceneNode,
  toNode: SceneNode,
  controlOffset: Point | null,
): CurveResult {
  if (controlOffset) {
    const curve = routeBentRelation(fromNode, toNode, controlOffset);
    return { curve, corridorRects: [] };
  }
  return getDistance(fromNode, toNode) > MAX_NEAR_DISTANCE
    ? findDistantCurve(probe, fromNode, toNode)
    : findNearCurve(probe, fromNode, toNode);
}

export function computeRoute(
  scene: Pick<Scene, 'root' | 'textEngine' | 'layoutStyle'>,
  fromNode: SceneNode,
  toNode: SceneNode,
  label = '',
  controlOffset: Point | null = null,
): RouteResult {
  const probe = createObstacleProbe(scene, fromNode);
  const localFromNode = { ...fromNode, ...ORIGIN };
  const localToNode = { ...toNode, ...subtractPoints(toNode, fromNode) };
  const { curve, corridorRects } = findCurve(
    probe,
    localFromNode,
    localToNode,
    controlOffset,
  );
  const points = sampleCurve(curve);

  const labelSize = scene.textEngine.measureText(label, RELATION_TEXT_STYLE);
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
  corridorRects.push(
    inflateRect(localFromNode, 0),
    inflateRect(localToNode, 0),
    labelBounds,
  );
  const obstacleRects = probe.listHitRects();
  return {
    route: { curve, labelBounds, bounds },
    corridorRects,
    obstacleRects,
    dependencyBounds: [...corridorRects, ...obstacleRects].reduce(extendRect, {
      ...labelBounds,
    }),
  };
}
