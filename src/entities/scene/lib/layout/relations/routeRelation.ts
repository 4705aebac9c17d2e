import {
  addVector,
  getDirection,
  getDistance,
  getDotProduct,
  ORIGIN,
  rotateVector,
} from '../../geometry/points';
import { getPolylineLength, sampleCurve } from '../../geometry/polylines';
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

function createCurve(
  start: Port,
  end: Port,
  { reachFactor, chordWeight }: Bend,
): CubicCurve {
  const chord = getDirection(start.point, end.point);
  const perpendicular = rotateVector(chord, Math.PI / 2);
  const sideways = getDotProduct(
    addVector(start.normal, end.normal),
    perpendicular,
  );
  const distance = getDistance(start.point, end.point);
  const reach =
    reachFactor *
    Math.min(MAX_BASE_REACH, 22 * Math.abs(sideways) + 0.33 * distance);
  const loopRatio =
    (Math.abs(sideways) / 2) * Math.max(0, 1 - distance / MAX_LOOP_DISTANCE);
  const endWeight = chordWeight + (LOOP_CHORD_WEIGHT - chordWeight) * loopRatio;
  // Both ends are biased to the same side, so that facing ports are joined by an arc.
  const sideBias = addVector(ORIGIN, perpendicular, sideways > 0 ? 0.5 : -0.5);
  const getControlPoint = ({ point, normal }: Port, weight: number) =>
    addVector(
      point,
      getDirection(
        ORIGIN,
        addVector(addVector(normal, sideBias), chord, weight),
      ),
      reach,
    );
  return [
    start.point,
    getControlPoint(start, endWeight),
    getControlPoint(end, -endWeight),
    end.point,
  ];
}

export function getMinCurvatureRadius(curve: CubicCurve): number {
  const points = sampleCurve(curve);
  return points.reduce((minRadius, point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) {
      return minRadius;
    }
    const directionChange = getDistance(
      getDirection(previous, point),
      getDirection(point, next),
    );
    return Math.min(
      minRadius,
      getDistance(previous, next) / 2 / (directionChange + Number.EPSILON),
    );
  }, Infinity);
}

/** Returns the curve between the edges of two nodes with the least length plus `getCollisionCost`. */
export function routeRelation(
  fromNode: SceneNode,
  toNode: SceneNode,
  getCollisionCost: (curve: CubicCurve, costLimit: number) => number,
): CubicCurve {
  const endPorts = listPorts(toNode, 'to');
  const candidates = listPorts(fromNode, 'from')
    .flatMap(start =>
      endPorts.flatMap(end =>
        BENDS.map(bend => {
          const curve = createCurve(start, end, bend);
          const length =
            (getPolylineLength(curve) + getDistance(start.point, end.point)) /
            2;
          const shortfall = Math.max(0, MIN_PREFERRED_LENGTH - length);
          return {
            curve,
            cost: length + start.cost + end.cost + SHORTFALL_COST * shortfall,
          };
        }),
      ),
    )
    .sort((first, second) => first.cost - second.cost);

  let minCost = Infinity;
  for (const candidate of candidates) {
    if (candidate.cost < minCost) {
      candidate.cost +=
        RADIUS_SHORTFALL_COST *
        Math.max(
          0,
          MIN_PREFERRED_RADIUS - getMinCurvatureRadius(candidate.curve),
        );
      candidate.cost += getCollisionCost(
        candidate.curve,
        minCost - candidate.cost,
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
  return createCurve(
    start,
    { point, normal: getDirection(point, start.point), cost: 0 },
    SLIGHT_BEND,
  );
}
