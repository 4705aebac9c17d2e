import {
  addVector,
  getDirection,
  getDistance,
  getDotProduct,
  getLength,
} from '../../geometry/points';
import {
  countCurveSegments,
  getCurvePoint,
  getPolylineLength,
} from '../../geometry/polylines';
import type { CubicCurve, Point } from '../../geometry/types';
import type { SceneNode } from '../types';
import { listPorts, type Port } from './relationPorts';

/** `chordWeight` turns each end from its port's normal towards the other end. */
type Bend = { reachFactor: number; chordWeight: number };

const SLIGHT_BEND: Bend = { reachFactor: 1, chordWeight: 0.6 };
const BENDS = [
  SLIGHT_BEND,
  { reachFactor: 1.2, chordWeight: 0.1 },
  { reachFactor: 1.9, chordWeight: 0.1 },
  { reachFactor: 2.8, chordWeight: 0 },
];
const MAX_BASE_REACH = 170;
/** The ends diverge between close ports on one side, where they would form a cusp. */
const LOOP_CHORD_WEIGHT = -0.4;
const MAX_LOOP_DISTANCE = 160;
/** A shorter arrow is mostly arrowhead. */
const MIN_PREFERRED_LENGTH = 80;
const SHORTFALL_COST = 7;
/** A tighter bend looks like a corner. */
const MIN_PREFERRED_RADIUS = 24;
const RADIUS_SHORTFALL_COST = 12;

/** Returns the curve of each of `bends` between two ports. */
function listCurves(start: Port, end: Port, bends: Bend[]): CubicCurve[] {
  const chord = getDirection(start.point, end.point);
  const perpendicular = { x: -chord.y, y: chord.x };
  const sideways = getDotProduct(
    addVector(start.normal, end.normal),
    perpendicular,
  );
  const distance = getDistance(start.point, end.point);
  const baseReach = Math.min(
    MAX_BASE_REACH,
    22 * Math.abs(sideways) + 0.33 * distance,
  );
  const loopRatio =
    (Math.abs(sideways) / 2) * Math.max(0, 1 - distance / MAX_LOOP_DISTANCE);
  // Both ends are biased to the same side, so that facing ports are joined by an arc.
  const sideBias = sideways > 0 ? 0.5 : -0.5;
  const getControlPoint = (
    { point, normal }: Port,
    weight: number,
    reach: number,
  ) => {
    const x = normal.x + sideBias * perpendicular.x + weight * chord.x;
    const y = normal.y + sideBias * perpendicular.y + weight * chord.y;
    const scale = reach / (getLength(x, y) || 1);
    return { x: point.x + x * scale, y: point.y + y * scale };
  };
  return bends.map(({ reachFactor, chordWeight }) => {
    const weight = chordWeight + (LOOP_CHORD_WEIGHT - chordWeight) * loopRatio;
    const reach = reachFactor * baseReach;
    return [
      start.point,
      getControlPoint(start, weight, reach),
      getControlPoint(end, -weight, reach),
      end.point,
    ];
  });
}

/** Tests the points of `sampleCurve`. It runs too often to allocate them. */
export function getMinCurvatureRadius(curve: CubicCurve): number {
  const segmentCount = countCurveSegments(curve);
  let minRadius = Infinity;
  let { x: startX, y: startY } = curve[0];
  let previousDx = 0;
  let previousDy = 0;
  for (let step = 1; step <= segmentCount; step++) {
    const { x, y } = getCurvePoint(curve, step / segmentCount);
    const dx = x - startX;
    const dy = y - startY;
    const length = getLength(dx, dy);
    const previousLength = getLength(previousDx, previousDy);
    if (length > 0 && previousLength > 0) {
      const turn = getLength(
        dx / length - previousDx / previousLength,
        dy / length - previousDy / previousLength,
      );
      const chordLength = getLength(dx + previousDx, dy + previousDy);
      minRadius = Math.min(minRadius, chordLength / 2 / turn);
    }
    startX = x;
    startY = y;
    previousDx = dx;
    previousDy = dy;
  }
  return minRadius;
}

/** Returns the curve between the edges of two nodes with the least sum of its length and both costs. */
export function routeRelation(
  fromNode: SceneNode,
  toNode: SceneNode,
  getCollisionCost: (curve: CubicCurve, costLimit: number) => number,
  getShapeCost: (curve: CubicCurve) => number = () => 0,
): CubicCurve {
  const endPorts = listPorts(toNode, 'to');
  const candidates: { curve: CubicCurve; cost: number }[] = [];
  for (const start of listPorts(fromNode, 'from')) {
    for (const end of endPorts) {
      const distance = getDistance(start.point, end.point);
      for (const curve of listCurves(start, end, BENDS)) {
        const length = (getPolylineLength(curve) + distance) / 2;
        const shortfall = Math.max(0, MIN_PREFERRED_LENGTH - length);
        candidates.push({
          curve,
          cost:
            length +
            start.cost +
            end.cost +
            SHORTFALL_COST * shortfall +
            getShapeCost(curve),
        });
      }
    }
  }
  candidates.sort((first, second) => first.cost - second.cost);

  let minCost = Infinity;
  for (const candidate of candidates) {
    if (candidate.cost < minCost) {
      candidate.cost += getCollisionCost(
        candidate.curve,
        minCost - candidate.cost,
      );
    }
    if (candidate.cost < minCost) {
      candidate.cost +=
        RADIUS_SHORTFALL_COST *
        Math.max(
          0,
          MIN_PREFERRED_RADIUS - getMinCurvatureRadius(candidate.curve),
        );
      minCost = Math.min(minCost, candidate.cost);
    }
  }
  return candidates.reduce((best, candidate) =>
    candidate.cost < best.cost ? candidate : best,
  ).curve;
}

/** Returns the curve of a relation whose end follows the pointer. */
export function routeRelationToPoint(
  fromNode: SceneNode,
  point: Point,
): CubicCurve {
  const getCost = (port: Port) => getDistance(port.point, point) + port.cost;
  const start = listPorts(fromNode, 'from').reduce((best, port) =>
    getCost(port) < getCost(best) ? port : best,
  );
  const end = { point, normal: getDirection(point, start.point), cost: 0 };
  return listCurves(start, end, [SLIGHT_BEND])[0] as CubicCurve;
}
