import { MAX_STROKE_COORDINATE_COUNT } from '@abstract/records/limits';
import {
  addVector,
  getDistance,
  subtractPoints,
} from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/model/types';

const MAX_POINT_COUNT = MAX_STROKE_COORDINATE_COUNT / 2;
/** In map pixels. Points this close together add no visible detail. */
const MIN_POINT_DISTANCE = 2;

function simplifyPoints(points: Point[]): Point[] {
  let previousPoint: Point | undefined;
  return points.filter((point, index) => {
    const isKept =
      !previousPoint ||
      index === points.length - 1 ||
      getDistance(point, previousPoint) >= MIN_POINT_DISTANCE;
    previousPoint = isKept ? point : previousPoint;
    return isKept;
  });
}

/**
 * Returns point lists that each fit one stroke record. A list over the limit is
 * simplified first, then split into parts that share their end points.
 */
export function splitStrokePoints(inputPoints: Point[]): Point[][] {
  const points =
    inputPoints.length > MAX_POINT_COUNT
      ? simplifyPoints(inputPoints)
      : inputPoints;
  const parts: Point[][] = [];
  let startIndex = 0;
  do {
    parts.push(points.slice(startIndex, startIndex + MAX_POINT_COUNT));
    startIndex += MAX_POINT_COUNT - 1;
  } while (startIndex < points.length - 1);
  return parts;
}

export function computeCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

export const roundCoordinate = (value: number) => Math.round(value * 10) / 10;

/** Returns `[x0, y0, x1, y1, ...]` relative to `origin`. */
export function flattenPoints(points: Point[], origin: Point): number[] {
  return points.flatMap(({ x, y }) => [
    roundCoordinate(x - origin.x),
    roundCoordinate(y - origin.y),
  ]);
}

/** Returns points from `start` to `end` that are at most `maxDistance` apart. */
export function sampleSegment(
  start: Point,
  end: Point,
  maxDistance: number,
): Point[] {
  const stepCount = Math.max(
    1,
    Math.ceil(getDistance(start, end) / maxDistance),
  );
  return Array.from({ length: stepCount + 1 }, (_value, index) =>
    addVector(start, subtractPoints(end, start), index / stepCount),
  );
}
