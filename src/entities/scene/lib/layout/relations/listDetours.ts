import { addVector, getDistance, rotateVector } from '../../geometry/points';
import type { CubicCurve, Point } from '../../geometry/types';
import type { SceneNode } from '../types';
import { listPorts } from './relationPorts';

type LineTest = (start: Point, end: Point) => boolean;

/** No control point of any relation is farther than this from its port. */
export const MAX_CONTROL_REACH = 630;

const CONTROL_REACHES = [110, 300, MAX_CONTROL_REACH];
const CONTROL_ANGLES = [-0.9, 0, 0.9];
const MAX_DETOUR_COUNT = 400;
/** A curve leaves a port only in a direction that is free for this length. */
const LEAD_LENGTH = 24;

function listCurveEnds(node: SceneNode, end: 'from' | 'to', isFree: LineTest) {
  return listPorts(node, end).flatMap(({ point, normal, cost }) =>
    CONTROL_ANGLES.map(angle => rotateVector(normal, angle))
      .filter(direction =>
        isFree(point, addVector(point, direction, LEAD_LENGTH)),
      )
      .flatMap(direction =>
        CONTROL_REACHES.map(reach => ({
          point,
          control: addVector(point, direction, reach),
          cost: cost + reach,
        })),
      ),
  );
}

/** Returns wide and asymmetric curves between two nodes, shortest first. */
export function listDetours(
  fromNode: SceneNode,
  toNode: SceneNode,
  isFree: LineTest,
): CubicCurve[] {
  const ends = listCurveEnds(toNode, 'to', isFree);
  const candidates: { curve: CubicCurve; cost: number }[] = [];
  for (const start of listCurveEnds(fromNode, 'from', isFree)) {
    for (const end of ends) {
      candidates.push({
        curve: [start.point, start.control, end.control, end.point],
        cost: start.cost + getDistance(start.control, end.control) + end.cost,
      });
    }
  }
  return candidates
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_DETOUR_COUNT)
    .map(({ curve }) => curve);
}
