import { addVector, ORIGIN, subtractPoints } from '../geometry/points';
import { joinPolylines, sampleCurve, sampleLine } from '../geometry/polylines';
import type { Point } from '../geometry/types';
import { type Connector, getSpineTop } from './connectors';
import { orientVector } from './nodeGeometry';
import { SPINE_INDENT } from './packing/leafColumns';
import { routeRadialCurve } from './radialConnectors';
import {
  TRUNK_ENTRY_LENGTH,
  TRUNK_EXIT_LENGTH,
  TRUNK_MIN_OFFSET,
} from './trunks';

const TRUNK_POSITION_RATIO = 0.45;
const MAX_ROOT_BEND_LENGTH = 420;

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
  { startsAtRoot, isRadial, trunkOffset }: Connector,
): Point[][] {
  if (startsAtRoot) {
    return [isRadial ? routeRadialCurve(end) : routeRootCurve(end)];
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

function routeBetween(
  connector: Connector,
  start: Point,
  end: Point,
): Point[][] {
  const { direction } = connector;
  return routeFromOrigin(
    orientVector(subtractPoints(end, start), direction),
    connector,
  ).map(points =>
    points.map(point => addVector(start, orientVector(point, direction))),
  );
}

/** Returns consecutive polylines. Other connectors join at their shared points. */
export function routeConnector(connector: Connector, end: Point): Point[][] {
  const { spine } = connector;
  const start = addVector(end, connector.start);
  if (!spine) {
    return routeBetween(connector, start, end);
  }
  const top = getSpineTop(spine, end);
  const junction = { x: top.x, y: end.y - SPINE_INDENT };
  const corner = sampleCorner(junction, { x: top.x, y: end.y }, end);
  return start.x === top.x
    ? [sampleLine(start, junction), corner]
    : [
        ...routeBetween(connector, start, top),
        sampleLine(top, junction),
        corner,
      ];
}
