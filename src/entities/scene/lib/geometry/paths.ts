import { getDistance, ORIGIN, packPoints } from './points';
import { getNormal, getPolylineLength } from './polylines';
import type { Point, Rect } from './types';

/**
 * The quadratic B-spline of the points `[x0, y0, x1, y1, ...]`, from the first
 * to the last. It passes through the midpoints of the points between those.
 */
export type Spline = number[];

/** Within a contour, a straight line joins each spline to the next. */
export type Path = { splines: Spline[]; isClosed: boolean }[];

/** Distance from a corner to the two control points that round it, per radius. */
const CORNER_CONTROL_RATIO = 2 - Math.SQRT2;
/** A ribbon starts and ends at its first tip, and has four corners. */
const RIBBON_CAP_POINT_COUNT = 6;

export function createSmoothPath(points: readonly Point[]): Path {
  return [{ splines: [packPoints(points)], isClosed: false }];
}

/** Returns a closed path with smooth `edges` and a straight line between each two. */
export function createOutlinePath(edges: readonly Point[][]): Path {
  return [{ splines: edges.map(packPoints), isClosed: true }];
}

export function createPolygonPath(
  points: readonly Point[],
  isClosed = true,
): Path {
  return [{ splines: points.map(({ x, y }) => [x, y]), isClosed }];
}

/** Returns the outline of a line of varying width with round ends. */
export function createRibbonPath(
  points: readonly Point[],
  getWidth: (distance: number, length: number, index: number) => number,
): Path {
  const length = getPolylineLength(points);
  const spline = new Array<number>(
    2 * (2 * points.length + RIBBON_CAP_POINT_COUNT),
  );
  // The left edge fills `spline` forwards, and the right edge backwards.
  let leftIndex = 0;
  let rightIndex = spline.length;
  const addEdgePoints = (x: number, y: number, dx: number, dy: number) => {
    spline[leftIndex++] = x + dx;
    spline[leftIndex++] = y + dy;
    spline[--rightIndex] = y - dy;
    spline[--rightIndex] = x - dx;
  };
  let distance = 0;
  let previous = points[0] ?? ORIGIN;
  for (let index = 0; index < points.length; index++) {
    const point = points[index] as Point;
    distance += getDistance(previous, point);
    previous = point;
    const radius = getWidth(distance, length, index) / 2;
    const normal = getNormal(points, index);
    const dx = normal.x * radius;
    const dy = normal.y * radius;
    const { x, y } = point;
    if (index === 0) {
      addEdgePoints(x - dy, y + dx, 0, 0);
      addEdgePoints(x - dy, y + dx, dx, dy);
    }
    addEdgePoints(x, y, dx, dy);
    if (index === points.length - 1) {
      addEdgePoints(x + dy, y - dx, dx, dy);
    }
  }
  return [{ splines: [spline], isClosed: false }];
}

export function createRoundedRectPath(
  { x, y, width, height }: Rect,
  radius: number,
): Path {
  const inset = radius * CORNER_CONTROL_RATIO;
  // Runs from the vertical side of the corner to the horizontal one.
  const createCorner = (corner: Point, xSign: number, ySign: number) => [
    { x: corner.x, y: corner.y + ySign * radius },
    { x: corner.x, y: corner.y + ySign * inset },
    { x: corner.x + xSign * inset, y: corner.y },
    { x: corner.x + xSign * radius, y: corner.y },
  ];
  return createOutlinePath([
    createCorner({ x: x + width, y }, -1, 1).reverse(),
    createCorner({ x: x + width, y: y + height }, -1, -1),
    createCorner({ x, y: y + height }, 1, -1).reverse(),
    createCorner({ x, y }, 1, 1),
  ]);
}
