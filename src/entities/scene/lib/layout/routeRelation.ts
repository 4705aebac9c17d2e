import { getCollapseBadgeRect } from './nodeGeometry';
import type { CubicCurve, Point, SceneNode } from '../../model/types';
import {
  addVector,
  getDirection,
  getDistance,
  ORIGIN,
  rotateVector,
} from '../geometry/points';
import { getPolylineLength, sampleCurve } from '../geometry/polylines';
import { getRectCenter, inflateRect, unionRects } from '../geometry/rects';
import { listNodesInRect } from '../queries/findNodes';

/** Costs are in pixels of curve length. */
type Port = { point: Point; normal: Point; cost: number };

const SIDE_NORMALS = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  down: { x: 0, y: 1 },
  up: { x: 0, y: -1 },
};
const PORT_GAP = 6;
/** Separates two opposite relations between the same nodes. */
const PORT_SHIFT = 4;
const OCCUPIED_PORT_COST = 170;
const COLLISION_COST = 150;
const LABEL_CLEARANCE = 5;
const REACH_FACTORS = [1, 1.8, 3];
const MAX_BASE_REACH = 170;

/** No control point is farther than this from the box of its node. */
export const MAX_RELATION_REACH = MAX_BASE_REACH * Math.max(...REACH_FACTORS);

function listPorts(node: SceneNode, shift: number): Port[] {
  const box = inflateRect(
    unionRects(node, getCollapseBadgeRect(node) ?? node),
    PORT_GAP,
  );
  const center = getRectCenter(box);
  const growth = SIDE_NORMALS[node.direction];
  return Object.values(SIDE_NORMALS).map(normal => {
    const facesParent =
      node.parent !== null && normal.x * growth.x + normal.y * growth.y < 0;
    const facesChildren = node.children.some(
      child => SIDE_NORMALS[child.direction] === normal,
    );
    return {
      point: {
        x: center.x + (normal.x * box.width) / 2 + normal.y * shift,
        y: center.y + (normal.y * box.height) / 2 + normal.x * shift,
      },
      normal,
      cost: facesParent || facesChildren ? OCCUPIED_PORT_COST : 0,
    };
  });
}

function createCurve(start: Port, end: Port, reachFactor: number): CubicCurve {
  const distance = getDistance(start.point, end.point);
  const reach = reachFactor * Math.min(MAX_BASE_REACH, 24 + 0.32 * distance);
  const chord = getDirection(start.point, end.point);
  const perpendicular = rotateVector(chord, Math.PI / 2);
  const normalSum = addVector(start.normal, end.normal);
  // Both ends lean to the same side, so that facing ports are joined by an arc.
  const lean =
    normalSum.x * perpendicular.x + normalSum.y * perpendicular.y > 0
      ? 0.4
      : -0.4;
  const getControlPoint = ({ point, normal }: Port, chordWeight: number) =>
    addVector(
      point,
      getDirection(
        ORIGIN,
        addVector(addVector(normal, chord, chordWeight), perpendicular, lean),
      ),
      reach,
    );
  return [
    start.point,
    getControlPoint(start, 0.6),
    getControlPoint(end, -0.6),
    end.point,
  ];
}

/** Returns the short curve between the edges of two nodes that crosses the fewest labels. */
export function routeRelation(
  root: SceneNode,
  fromNode: SceneNode,
  toNode: SceneNode,
): CubicCurve {
  const endPorts = listPorts(toNode, -PORT_SHIFT);
  const candidates = listPorts(fromNode, PORT_SHIFT)
    .flatMap(start =>
      endPorts.flatMap(end =>
        REACH_FACTORS.map(reachFactor => {
          const curve = createCurve(start, end, reachFactor);
          const shortfall = Math.max(
            0,
            36 - getDistance(start.point, end.point),
          );
          return {
            curve,
            cost:
              getPolylineLength(curve) + start.cost + end.cost + 8 * shortfall,
          };
        }),
      ),
    )
    .sort((first, second) => first.cost - second.cost);

  const isNearLabel = (point: Point) =>
    listNodesInRect(
      { root },
      inflateRect({ ...point, width: 0, height: 0 }, LABEL_CLEARANCE),
    ).length > 0;

  let minCost = Infinity;
  for (const candidate of candidates) {
    if (candidate.cost < minCost) {
      candidate.cost +=
        COLLISION_COST *
        sampleCurve(candidate.curve).filter(isNearLabel).length;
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
  const start = listPorts(fromNode, PORT_SHIFT).reduce((nearest, port) =>
    getDistance(port.point, point) + port.cost <
    getDistance(nearest.point, point) + nearest.cost
      ? port
      : nearest,
  );
  return createCurve(
    start,
    { point, normal: getDirection(point, start.point), cost: 0 },
    1,
  );
}
