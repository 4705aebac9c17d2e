import type { RelationRecord } from '@abstract/records/types';

import {
  addVector,
  getDirection,
  getDistance,
  getMidpoint,
  subtractPoints,
} from '../../geometry/points';
import { getRectCenter } from '../../geometry/rects';
import type { CubicCurve, Point, Rect } from '../../geometry/types';

const END_GAP = 6;
/** Moving both control points by this multiple of a vector moves the curve's middle by that vector. */
export const CONTROL_FACTOR = 4 / 3;
const MIN_CONTROL_INSET = -0.3;

/** Returns `null` when the layout chooses the route. */
export function getControlOffset({
  controlOffsetX: x,
  controlOffsetY: y,
}: RelationRecord): Point | null {
  return x === undefined && y === undefined ? null : { x: x ?? 0, y: y ?? 0 };
}

export function getControlOrigin(fromNode: Rect, toNode: Rect): Point {
  return getMidpoint(getRectCenter(fromNode), getRectCenter(toNode));
}

/** The control points spread as the bend deepens, which keeps the curve close to a circular arc. */
function createCurve(start: Point, middle: Point, end: Point): CubicCurve {
  const chord = subtractPoints(end, start);
  const chordMiddle = getMidpoint(start, end);
  const bend = subtractPoints(middle, chordMiddle);
  const depthRatio =
    getDistance(middle, chordMiddle) / Math.max(1, getDistance(start, end));
  const inset = Math.max(
    MIN_CONTROL_INSET,
    1 / 3 - CONTROL_FACTOR * depthRatio ** 2,
  );
  return [
    start,
    addVector(addVector(start, chord, inset), bend, CONTROL_FACTOR),
    addVector(addVector(end, chord, -inset), bend, CONTROL_FACTOR),
    end,
  ];
}

function getExitPoint(node: Rect, target: Point): Point {
  const center = getRectCenter(node);
  const direction = getDirection(center, target);
  return addVector(
    center,
    direction,
    Math.min(
      (node.width / 2 + END_GAP) / Math.abs(direction.x),
      (node.height / 2 + END_GAP) / Math.abs(direction.y),
    ),
  );
}

/** Returns the curve between the edges of two nodes whose middle is at `controlOffset`. */
export function routeBentRelation(
  fromNode: Rect,
  toNode: Rect,
  controlOffset: Point,
): CubicCurve {
  const middle = addVector(getControlOrigin(fromNode, toNode), controlOffset);
  const [, startControl, endControl] = createCurve(
    getRectCenter(fromNode),
    middle,
    getRectCenter(toNode),
  );
  return createCurve(
    getExitPoint(fromNode, startControl),
    middle,
    getExitPoint(toNode, endControl),
  );
}
