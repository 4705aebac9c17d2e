import {
  addVector,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  ORIGIN,
  subtractPoints,
} from './points';
import type { CubicCurve, Point } from './types';

const CURVE_SAMPLE_SPACING = 11;
const LINE_SAMPLE_SPACING = 17;
const CORNER_LENGTH = 8;
/** Bounds the cost of a very long line. */
const MAX_SEGMENT_COUNT = 64;

function countSegments(length: number, spacing: number): number {
  return Math.max(2, Math.min(MAX_SEGMENT_COUNT, Math.round(length / spacing)));
}

function samplePoints(
  segmentCount: number,
  getPoint: (progress: number) => Point,
): Point[] {
  const points: Point[] = [];
  for (let index = 0; index <= segmentCount; index++) {
    points.push(getPoint(index / segmentCount));
  }
  return points;
}

export function getCurvePoint(curve: CubicCurve, progress: number): Point {
  const remainder = 1 - progress;
  const weight0 = remainder * remainder * remainder;
  const weight1 = 3 * remainder * remainder * progress;
  const weight2 = 3 * remainder * progress * progress;
  const weight3 = progress * progress * progress;
  return {
    x:
      weight0 * curve[0].x +
      weight1 * curve[1].x +
      weight2 * curve[2].x +
      weight3 * curve[3].x,
    y:
      weight0 * curve[0].y +
      weight1 * curve[1].y +
      weight2 * curve[2].y +
      weight3 * curve[3].y,
  };
}

/** Returns the distance along `points` to each of them. */
export function listArcLengths(points: readonly Point[]): number[] {
  let length = 0;
  let previous = points[0] ?? ORIGIN;
  return points.map(point => {
    length += getDistance(previous, point);
    previous = point;
    return length;
  });
}

export function getPolylineLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1] as Point, points[index] as Point);
  }
  return length;
}

export function countCurveSegments(curve: CubicCurve): number {
  return countSegments(getPolylineLength(curve), CURVE_SAMPLE_SPACING);
}

export function sampleCurve(
  curve: CubicCurve,
  segmentCount = countCurveSegments(curve),
): Point[] {
  return samplePoints(segmentCount, progress => getCurvePoint(curve, progress));
}

export function sampleLine(start: Point, end: Point): Point[] {
  const vector = subtractPoints(end, start);
  return samplePoints(
    countSegments(getDistance(start, end), LINE_SAMPLE_SPACING),
    progress => addVector(start, vector, progress),
  );
}

/** Returns up to `maxCount` sections. They meet in the middle of a segment, as a spline's curves do. */
export function splitPolyline(
  points: readonly Point[],
  maxCount: number,
): Point[][] {
  const count = Math.max(1, Math.min(maxCount, points.length - 1));
  const sections: Point[][] = [[]];
  points.forEach((point, index) => {
    if (index * count >= sections.length * points.length) {
      const joint = getMidpoint(points[index - 1] as Point, point);
      sections.at(-1)?.push(joint);
      sections.push([joint]);
    }
    sections.at(-1)?.push(point);
  });
  return sections;
}

/** Concatenates polylines, each of which starts where the preceding one ends. */
export function joinPolylines(polylines: readonly Point[][]): Point[] {
  return polylines.reduce((joined, points) => joined.concat(points.slice(1)));
}

/** Returns the unit normal of a polyline at its point `index`. */
export function getNormal(points: readonly Point[], index: number): Point {
  const tangent = getDirection(
    points[Math.max(0, index - 1)] as Point,
    points[Math.min(points.length - 1, index + 1)] as Point,
  );
  return { x: -tangent.y, y: tangent.x };
}

export function getDistanceToPolyline(
  point: Point,
  points: readonly Point[],
): number {
  return points.reduce((minDistance, start, index) => {
    const end = points[index + 1] ?? start;
    const direction = getDirection(start, end);
    const projection = getDotProduct(subtractPoints(point, start), direction);
    const nearestPoint = addVector(
      start,
      direction,
      Math.max(0, Math.min(getDistance(start, end), projection)),
    );
    return Math.min(minDistance, getDistance(point, nearestPoint));
  }, Infinity);
}

/** Adds points near the ends of long segments, so that smoothing keeps corners. */
export function subdividePolyline(points: readonly Point[]): Point[] {
  const subdivided: Point[] = [];
  points.forEach((point, index) => {
    subdivided.push(point);
    const next = points[index + 1];
    if (next && getDistance(point, next) >= 3 * CORNER_LENGTH) {
      const direction = getDirection(point, next);
      subdivided.push(
        addVector(point, direction, CORNER_LENGTH),
        addVector(next, direction, -CORNER_LENGTH),
      );
    }
  });
  return subdivided;
}
