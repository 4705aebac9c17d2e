import type { Point, Rect } from '../../model/types';
import { addVector, ORIGIN } from './points';
import { listArcLengths, listNormals } from './polylines';

/** The values of Skia's `PathVerb`. */
export const PATH_VERB = { move: 0, line: 1, quad: 2, cubic: 4, close: 5 };

/** Each command is a verb followed by its coordinates. */
export type PathCommands = number[][];

/** Distance from a corner to the cubic control points that round it, per radius. */
const CORNER_CONTROL_RATIO = 0.4477;

/** Returns the quadratic B-spline of `points`, from the first to the last. */
export function createSmoothPath(points: readonly Point[]): PathCommands {
  'worklet';
  const commands: PathCommands = [];
  points.forEach(({ x, y }, index) => {
    const next = points[index + 1];
    if (index === 0) {
      commands.push([PATH_VERB.move, x, y]);
    } else if (next) {
      commands.push([PATH_VERB.quad, x, y, (x + next.x) / 2, (y + next.y) / 2]);
    }
    if (!next) {
      commands.push([PATH_VERB.line, x, y]);
    }
  });
  return commands;
}

/** Returns a closed path with smooth `edges` and a straight line between each two. */
export function createOutlinePath(edges: readonly Point[][]): PathCommands {
  const commands = edges
    .flatMap(createSmoothPath)
    .map((command, index) =>
      index > 0 && command[0] === PATH_VERB.move
        ? [PATH_VERB.line, ...command.slice(1)]
        : command,
    );
  return [...commands, [PATH_VERB.close]];
}

export function createPolygonPath(points: readonly Point[]): PathCommands {
  return [
    ...points.map(({ x, y }, index) => [
      index === 0 ? PATH_VERB.move : PATH_VERB.line,
      x,
      y,
    ]),
    [PATH_VERB.close],
  ];
}

/** Returns the outline of a line of varying width with round ends. */
export function createRibbonPath(
  points: readonly Point[],
  getWidth: (distance: number, length: number) => number,
): PathCommands {
  const arcLengths = listArcLengths(points);
  const normals = listNormals(points);
  const lastIndex = points.length - 1;
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  points.forEach((point, index) => {
    const normal = normals[index] ?? ORIGIN;
    const radius =
      getWidth(arcLengths[index] ?? 0, arcLengths[lastIndex] ?? 0) / 2;
    const addEdgePoints = (center: Point) => {
      leftEdge.push(addVector(center, normal, radius));
      rightEdge.push(addVector(center, normal, -radius));
    };
    if (index === 0) {
      const tip = addVector(point, { x: -normal.y, y: normal.x }, radius);
      leftEdge.push(tip);
      rightEdge.push(tip);
      addEdgePoints(tip);
    }
    addEdgePoints(point);
    if (index === lastIndex) {
      addEdgePoints(addVector(point, { x: normal.y, y: -normal.x }, radius));
    }
  });
  return createSmoothPath(leftEdge.concat(rightEdge.reverse()));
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
  ];
}
