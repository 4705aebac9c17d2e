import { addVector, subtractPoints } from '../geometry/points';
import { getBoundingRect, getRectCenter, inflateRect } from '../geometry/rects';
import type { Point, Rect } from '../geometry/types';
import {
  getInputPort,
  getLoopPoint,
  getOutputPort,
  isRoot,
  orientVector,
} from './nodeGeometry';
import { SPINE_INDENT } from './packing/leafColumns';
import type { Spine } from './packing/types';
import { getRadialPort } from './radialConnectors';
import { TRUNK_EXIT_LENGTH } from './trunks';
import type { GrowthDirection, SceneNode } from './types';

/** Determines a connector's shape. Its end point is the origin. */
export type Connector = {
  start: Point;
  /** The direction in which the connector leaves the parent. */
  direction: GrowthDirection;
  startsAtRoot: boolean;
  isRadial: boolean;
  trunkOffset: number | null;
  spine: Spine | null;
};

/** A root connector starts this far inside the loop, whose fill covers its end. */
const ROOT_INSET = 7;

export function getConnectorDirection(node: SceneNode): GrowthDirection {
  return node.spine ? 'down' : node.direction;
}

/** Returns the top of the spine section of a leaf whose input port is `port`. */
export function getSpineTop(
  { length, startsAtParent }: Spine,
  port: Point,
): Point {
  return {
    x: port.x - SPINE_INDENT,
    y: port.y - length - (startsAtParent ? 0 : SPINE_INDENT),
  };
}

/** Returns the point at which the connector reaches `node` or its spine section. */
function getArrivalPoint(node: SceneNode): Point {
  const port = getInputPort(node);
  return node.spine ? getSpineTop(node.spine, port) : port;
}

/** A spine that lies under the underline of `parent` starts on that line. */
function getBranchStart(parent: SceneNode, node: SceneNode): Point {
  const port = getOutputPort(parent, getConnectorDirection(node));
  if (!node.spine) {
    return port;
  }
  const top = getArrivalPoint(node);
  if (!node.spine.startsAtParent) {
    return top;
  }
  const isUnderParent =
    node.trunkOffset === null &&
    top.x > parent.x &&
    top.x < parent.x + parent.width;
  return isUnderParent ? { x: top.x, y: port.y } : port;
}

export function getConnectorBounds(parent: SceneNode, node: SceneNode): Rect {
  const { trunkOffset, spine } = node;
  let start = getBranchStart(parent, node);
  if (trunkOffset) {
    const y = trunkOffset - Math.sign(trunkOffset) * TRUNK_EXIT_LENGTH;
    start = addVector(
      start,
      orientVector({ x: 0, y }, getConnectorDirection(node)),
    );
  } else if (isRoot(parent) && spine?.startsAtParent !== false) {
    start = getRectCenter(parent);
  }
  const end = getInputPort(node);
  return getBoundingRect(
    spine ? [start, getSpineTop(spine, end), end] : [start, end],
  );
}

/** The angle grows ever more slowly with distance, so far branches stay apart. */
function getRootPort(
  root: SceneNode,
  end: Point,
  direction: GrowthDirection,
): Point {
  const { y } = orientVector(
    subtractPoints(end, getRectCenter(root)),
    direction,
  );
  const spread = Math.log1p(Math.abs(y) / 110);
  const halfExtent = (direction === 'down' ? root.width : root.height) / 2;
  // On a large root, the port must not lie beyond the child.
  const maxAngle = Math.asin(Math.min(1, (0.65 * Math.abs(y)) / halfExtent));
  const angle =
    Math.sign(y) * Math.min(maxAngle, (1.5 * spread) / (spread + 1));
  const radius = orientVector(
    { x: Math.cos(angle), y: Math.sin(angle) },
    direction,
  );
  return getLoopPoint(
    inflateRect(root, -ROOT_INSET),
    Math.atan2(radius.y, radius.x),
  );
}

export function getConnector(parent: SceneNode, node: SceneNode): Connector {
  const { trunkOffset, spine } = node;
  const direction = getConnectorDirection(node);
  const startsAtRoot =
    isRoot(parent) && trunkOffset === null && spine?.startsAtParent !== false;
  const isRadial = startsAtRoot && parent.style.hasRadialPorts === true;
  const getPort = isRadial ? getRadialPort : getRootPort;
  const start = startsAtRoot
    ? getPort(parent, getArrivalPoint(node), direction)
    : getBranchStart(parent, node);
  return {
    start: subtractPoints(start, getInputPort(node)),
    direction,
    startsAtRoot,
    isRadial,
    trunkOffset,
    spine,
  };
}
