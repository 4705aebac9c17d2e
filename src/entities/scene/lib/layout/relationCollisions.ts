import type { CubicCurve, Rect, Scene, Size } from '../../model/types';
import {
  addVector,
  getDirection,
  getDistance,
  rotateVector,
} from '../geometry/points';
import { getCurvePoint, sampleCurve } from '../geometry/polylines';
import {
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
  inflateRect,
  rectsIntersect,
} from '../geometry/rects';
import { listSubtreesInRect } from '../queries/findNodes';
import { getConnectorBounds } from './connectorRoutes';

export type Obstacles = Pick<Scene, 'root' | 'decorations'>;

// Costs are in pixels of curve length.
const NODE_COST = 400;
const DECORATION_COST = 90;
const CONNECTOR_COST = 16;
const LABEL_COST_FACTOR = 2;
const CLEARANCE = 5;
const LABEL_GAP = 7;
const LABEL_POSITIONS = [0.5, 0.35, 0.65];

function getAreaCost({ root, decorations }: Obstacles, rect: Rect): number {
  const area = inflateRect(rect, CLEARANCE);
  const nodes = listSubtreesInRect(root, area);
  if (nodes.some(node => rectsIntersect(node, area))) {
    return NODE_COST;
  }
  if (decorations.some(({ bounds }) => rectsIntersect(bounds, area))) {
    return DECORATION_COST;
  }
  return nodes.some(
    node =>
      node.parent &&
      rectsIntersect(getConnectorBounds(node.parent, node), area),
  )
    ? CONNECTOR_COST
    : 0;
}

/** Prefers the middle of the curve's outer side. */
export function positionRelationLabel(
  obstacles: Obstacles,
  curve: CubicCurve,
  size: Size,
): { rect: Rect; cost: number } {
  const chordCenter = getRectCenter(getBoundingRect([curve[0], curve[3]]));
  return LABEL_POSITIONS.flatMap(progress => {
    const point = getCurvePoint(curve, progress);
    const normal = rotateVector(
      getDirection(point, getCurvePoint(curve, progress + 0.01)),
      Math.PI / 2,
    );
    const distance =
      LABEL_GAP +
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
  })
    .map(rect => ({ rect, cost: getAreaCost(obstacles, rect) }))
    .reduce((best, candidate) =>
      candidate.cost < best.cost ? candidate : best,
    );
}

/** Sums what `curve` and its label would cover, and stops above `costLimit`. */
export function getCollisionCost(
  obstacles: Obstacles,
  curve: CubicCurve,
  labelSize: Size,
  costLimit: number,
): number {
  let cost = 0;
  for (const { x, y } of sampleCurve(curve)) {
    cost += getAreaCost(obstacles, { x, y, width: 0, height: 0 });
    if (cost > costLimit) {
      return cost;
    }
  }
  return (
    cost +
    LABEL_COST_FACTOR * positionRelationLabel(obstacles, curve, labelSize).cost
  );
}
