import { ORIGIN, subtractPoints } from '../geometry/points';
import { sampleCurve } from '../geometry/polylines';
import { getRectCenter, inflateRect } from '../geometry/rects';
import type { Point } from '../geometry/types';
import { getLoopPoint, orientVector } from './nodeGeometry';
import type { GrowthDirection, SceneNode } from './types';

/** Half the width of a trunk, so that the root covers its round end. */
const PORT_INSET = 23;
/** The angle of the outermost port on one side, in radians. */
const MAX_PORT_ANGLE = 1.2;
const MIN_END_HANDLE_LENGTH = 40;
const MAX_BEND_LENGTH = 170;

/** Returns the port that faces `end`. The ports of distant siblings stay apart. */
export function getRadialPort(
  root: SceneNode,
  end: Point,
  direction: GrowthDirection,
): Point {
  const offset = subtractPoints(end, getRectCenter(root));
  const { x, y } = orientVector(
    { x: offset.x / root.width, y: offset.y / root.height },
    direction,
  );
  const crossDistance = Math.abs(orientVector(offset, direction).y);
  const maxCrossDistance = root.children.reduce(
    (distance, sibling) =>
      direction === 'down' || sibling.direction === direction
        ? Math.max(distance, Math.abs(sibling.crossOffset))
        : distance,
    crossDistance || 1,
  );
  const maxAngle =
    x > 0
      ? MAX_PORT_ANGLE * (crossDistance / maxCrossDistance) ** 0.7
      : Math.PI;
  const angle = Math.max(-maxAngle, Math.min(maxAngle, Math.atan2(y, x)));
  const radius = orientVector(
    { x: Math.cos(angle), y: Math.sin(angle) },
    direction,
  );
  return getLoopPoint(
    inflateRect(root, -PORT_INSET),
    Math.atan2(radius.y, radius.x),
  );
}

/** Returns an arch from the origin that reaches `end` in the direction of the x axis. */
export function routeRadialCurve(end: Point): Point[] {
  const { x, y } = end;
  const bendLength = Math.min(0.45 * Math.abs(y), MAX_BEND_LENGTH);
  return sampleCurve([
    ORIGIN,
    { x: 0.22 * x, y: y - Math.sign(y) * bendLength },
    { x: x - Math.max(0.66 * x, MIN_END_HANDLE_LENGTH), y },
    end,
  ]);
}
