import type {
  GrowthDirection,
  Point,
  Rect,
  SceneNode,
} from '../../model/types';
import { addVector, ORIGIN, subtractPoints } from '../geometry/points';
import { joinPolylines, sampleCurve, sampleLine } from '../geometry/polylines';
import { getBoundingRect, getRectCenter, inflateRect } from '../geometry/rects';
import { getInputPort, getLoopPoint, getOutputPort } from './nodeGeometry';

/** Determines a connector's shape. Its end point is the origin. */
export type Connector = {
  start: Point;
  direction: GrowthDirection;
  startsAtRoot: boolean;
  trunkOffset: number | null;
};

const MAX_ROOT_FAN_COUNT = 12;
const MAX_FAN_SPREAD = 120;
const TRUNK_POSITION_RATIO = 0.45;
const TRUNK_ENTRY_LENGTH = 28;
const TRUNK_EXIT_LENGTH = 34;
const TRUNK_MIN_OFFSET = TRUNK_ENTRY_LENGTH + TRUNK_EXIT_LENGTH;
const MAX_ROOT_BEND_LENGTH = 420;
/** A root connector starts this far inside the loop, whose fill covers its end. */
const ROOT_INSET = 7;

/**
 * Puts widely spread siblings on one trunk. Each draws only the part beyond
 * the preceding sibling, so a viewport intersects few connectors.
 */
export function assignTrunkOffsets(
  siblings: (SceneNode & { crossOffset: number })[],
  spread: number,
): void {
  const isRootLevel = siblings[0]?.treeNode.depth === 1;
  if (
    isRootLevel
      ? siblings.length <= MAX_ROOT_FAN_COUNT
      : spread <= MAX_FAN_SPREAD
  ) {
    return;
  }
  const trunkNodes = siblings.filter(
    ({ treeNode: { record } }) => record.offsetX === 0 && record.offsetY === 0,
  );
  for (const outwardNodes of [
    trunkNodes.filter(node => node.crossOffset < 0).reverse(),
    trunkNodes.filter(node => node.crossOffset >= 0),
  ]) {
    let trunkOffset = 0;
    for (const node of outwardNodes) {
      node.trunkOffset = trunkOffset;
      if (Math.abs(node.crossOffset) > TRUNK_MIN_OFFSET) {
        trunkOffset = node.crossOffset;
      }
    }
  }
}

/** Converts between map axes and axes in which x is the growth direction. Self-inverse. */
function orientVector({ x, y }: Point, direction: GrowthDirection): Point {
  if (direction === 'down') {
    return { x: y, y: x };
  }
  return { x: direction === 'right' ? x : -x, y };
}

export function getConnectorBounds(parent: SceneNode, node: SceneNode): Rect {
  const { direction, trunkOffset } = node;
  const port = getOutputPort(parent, direction);
  let start = parent.parent ? port : getRectCenter(parent);
  if (trunkOffset) {
    const y = trunkOffset - Math.sign(trunkOffset) * TRUNK_EXIT_LENGTH;
    start = addVector(port, orientVector({ x: 0, y }, direction));
  }
  return getBoundingRect([start, getInputPort(node)]);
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
  const { direction, trunkOffset } = node;
  const end = getInputPort(node);
  const startsAtRoot = !parent.parent && trunkOffset === null;
  const start = startsAtRoot
    ? getRootPort(parent, end, direction)
    : getOutputPort(parent, direction);
  return {
    start: subtractPoints(start, end),
    direction,
    startsAtRoot,
    trunkOffset,
  };
}

function routeRootCurve({ x, y }: Point): Point[] {
  const bendLength = Math.sign(y) * Math.min(Math.abs(y), MAX_ROOT_BEND_LENGTH);
  const aim = { x: 0.4 * x, y: y - 0.62 * bendLength };
  const bendStart = addVector(ORIGIN, aim, y && (y - bendLength) / aim.y);
  const bend = sampleCurve([
    bendStart,
    aim,
    { x: x - Math.max(0.58 * x, 30), y },
    { x, y },
  ]);
  return bendStart.y === 0
    ? bend
    : joinPolylines([sampleLine(ORIGIN, bendStart), bend]);
}

function sampleCorner(start: Point, corner: Point, end: Point): Point[] {
  const getControlPoint = (point: Point) =>
    addVector(point, subtractPoints(corner, point), 0.62);
  return sampleCurve([
    start,
    getControlPoint(start),
    getControlPoint(end),
    end,
  ]);
}

function routeTrunk(end: Point, trunkOffset: number): Point[][] {
  const sign = Math.sign(end.y);
  const x = end.x * TRUNK_POSITION_RATIO;
  const entry = { x, y: sign * TRUNK_ENTRY_LENGTH };
  const junction = { x, y: end.y - sign * TRUNK_EXIT_LENGTH };
  return [
    trunkOffset === 0
      ? joinPolylines([
          sampleCorner(ORIGIN, { x, y: 0 }, entry),
          sampleLine(entry, junction),
        ])
      : sampleLine({ x, y: trunkOffset - sign * TRUNK_EXIT_LENGTH }, junction),
    sampleCorner(junction, { x, y: end.y }, end),
  ];
}

function routeFromOrigin(
  end: Point,
  { startsAtRoot, trunkOffset }: Connector,
): Point[][] {
  if (startsAtRoot) {
    return [routeRootCurve(end)];
  }
  if (trunkOffset !== null && Math.abs(end.y) > TRUNK_MIN_OFFSET) {
    return routeTrunk(end, trunkOffset);
  }
  const reach = Math.max(end.x * 0.55, Math.min(40, 30 - end.x));
  return [
    sampleCurve([
      ORIGIN,
      { x: reach * 0.9, y: 0 },
      { x: end.x - reach * 1.1, y: end.y },
      end,
    ]),
  ];
}

/** Returns consecutive polylines. Other connectors join at their shared points. */
export function routeConnector(connector: Connector, end: Point): Point[][] {
  const { direction } = connector;
  const start = addVector(end, connector.start);
  return routeFromOrigin(
    orientVector(subtractPoints(end, start), direction),
    connector,
  ).map(points =>
    points.map(point => addVector(start, orientVector(point, direction))),
  );
}
