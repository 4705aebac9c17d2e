import type { Point, Rect } from '../../model/types';
import { getDistance, ORIGIN, packPoints } from './points';
import { getNormal, getPolylineLength } from './polylines';

/** The values of Skia's `PathVerb`. */
export const PATH_VERB = { move: 0, line: 1, quad: 2, cubic: 4, close: 5 };

/** Each verb is followed by its coordinates. */
export type PathCommands = number[];

/** Indexed by verb. */
const COORDINATE_COUNTS = [2, 2, 4, 5, 6, 0];
/** Distance from a corner to the cubic control points that round it, per radius. */
const CORNER_CONTROL_RATIO = 0.4477;

/** Returns the index after the command whose verb is at `verbIndex`. */
export function getCommandEnd(
  commands: PathCommands,
  verbIndex: number,
): number {
  'worklet';
  return (
    verbIndex + 1 + (COORDINATE_COUNTS[commands[verbIndex] as number] ?? 0)
  );
}

/** Returns one array per command. */
export function splitCommands(commands: PathCommands): number[][] {
  'worklet';
  const commandList = [];
  for (let index = 0; index < commands.length;) {
    const endIndex = getCommandEnd(commands, index);
    commandList.push(commands.slice(index, endIndex));
    index = endIndex;
  }
  return commandList;
}

/**
 * Appends the quadratic B-spline of `[x0, y0, x1, y1, ...]`, from the first
 * point to the last. A straight line joins it to the existing `commands`.
 */
export function appendSpline(
  commands: PathCommands,
  coordinates: readonly number[],
): PathCommands {
  'worklet';
  const lastIndex = coordinates.length - 2;
  for (let index = 0; index <= lastIndex; index += 2) {
    const x = coordinates[index] as number;
    const y = coordinates[index + 1] as number;
    if (index === 0) {
      commands.push(commands.length ? PATH_VERB.line : PATH_VERB.move, x, y);
    }
    if (index === lastIndex) {
      commands.push(PATH_VERB.line, x, y);
    } else if (index > 0) {
      commands.push(
        PATH_VERB.quad,
        x,
        y,
        (x + (coordinates[index + 2] as number)) / 2,
        (y + (coordinates[index + 3] as number)) / 2,
      );
    }
  }
  return commands;
}

export function createSmoothPath(points: readonly Point[]): PathCommands {
  return appendSpline([], packPoints(points));
}

/** Returns a closed path with smooth `edges` and a straight line between each two. */
export function createOutlinePath(edges: readonly Point[][]): PathCommands {
  const commands: PathCommands = [];
  edges.forEach(points => appendSpline(commands, packPoints(points)));
  commands.push(PATH_VERB.close);
  return commands;
}

export function createPolygonPath(points: readonly Point[]): PathCommands {
  return [
    ...points.flatMap(({ x, y }, index) => [
      index === 0 ? PATH_VERB.move : PATH_VERB.line,
      x,
      y,
    ]),
    PATH_VERB.close,
  ];
}

/** Returns the outline of a line of varying width with round ends. */
export function createRibbonPath(
  points: readonly Point[],
  getWidth: (distance: number, length: number) => number,
): PathCommands {
  const length = getPolylineLength(points);
  const leftEdge: number[] = [];
  // Holds y before x, because it is reversed.
  const rightEdge: number[] = [];
  let distance = 0;
  let previous = points[0] ?? ORIGIN;
  for (let index = 0; index < points.length; index++) {
    const point = points[index] as Point;
    distance += getDistance(previous, point);
    previous = point;
    const radius = getWidth(distance, length) / 2;
    const normal = getNormal(points, index);
    const dx = normal.x * radius;
    const dy = normal.y * radius;
    const { x, y } = point;
    if (index === 0) {
      leftEdge.push(x - dy, y + dx, x - dy + dx, y + dx + dy);
      rightEdge.push(y + dx, x - dy, y + dx - dy, x - dy - dx);
    }
    leftEdge.push(x + dx, y + dy);
    rightEdge.push(y - dy, x - dx);
    if (index === points.length - 1) {
      leftEdge.push(x + dy + dx, y - dx + dy);
      rightEdge.push(y - dx - dy, x + dy - dx);
    }
  }
  return appendSpline([], leftEdge.concat(rightEdge.reverse()));
}

export function createRoundedRectPath(
  { x, y, width, height }: Rect,
  radius: number,
): PathCommands {
  const { move, line, cubic, close } = PATH_VERB;
  const right = x + width;
  const bottom = y + height;
  const inset = radius * CORNER_CONTROL_RATIO;
  return [
    [move, x + radius, y],
    [line, right - radius, y],
    [cubic, right - inset, y, right, y + inset, right, y + radius],
    [line, right, bottom - radius],
    [
      cubic,
      right,
      bottom - inset,
      right - inset,
      bottom,
      right - radius,
      bottom,
    ],
    [line, x + radius, bottom],
    [cubic, x + inset, bottom, x, bottom - inset, x, bottom - radius],
    [line, x, y + radius],
    [cubic, x, y + inset, x + inset, y, x + radius, y],
    [close],
  ].flat();
}
