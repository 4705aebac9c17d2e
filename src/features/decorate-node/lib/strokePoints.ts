import { MAX_STROKE_POINT_COUNT } from '@abstract/records/limits';
import type { StrokeRecord, StrokeTool } from '@abstract/records/types';
import {
  addVector,
  getDistance,
  subtractPoints,
} from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';
import { NEUTRAL_PRESSURE } from '@entities/scene/lib/layout/strokeStyles';

/** A pointer position in map space. Only a stylus reports `pressure`. */
export type StrokePoint = Point & { pressure?: number };

/** Returns parts that each fit one stroke record, and share their end points. */
export function splitStrokePoints(points: StrokePoint[]): StrokePoint[][] {
  const parts: StrokePoint[][] = [];
  let startIndex = 0;
  do {
    parts.push(points.slice(startIndex, startIndex + MAX_STROKE_POINT_COUNT));
    startIndex += MAX_STROKE_POINT_COUNT - 1;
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

/** Returns the record fields that hold `points`, relative to `origin`. */
export function encodeStrokePoints(
  points: StrokePoint[],
  origin: Point,
  strokeTool: StrokeTool,
): Pick<StrokeRecord, 'points' | 'pressures'> {
  const hasPressure =
    strokeTool === 'pen' && points.some(({ pressure }) => pressure);
  return {
    points: points.flatMap(({ x, y }) => [
      roundCoordinate(x - origin.x),
      roundCoordinate(y - origin.y),
    ]),
    pressures: hasPressure
      ? points.map(
          ({ pressure = NEUTRAL_PRESSURE }) =>
            Math.round(Math.min(1, pressure) * 100) / 100,
        )
      : undefined,
  };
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

/** Returns points along a polyline that are about `spacing` apart, and both its ends. */
export function resamplePolyline(points: Point[], spacing: number): Point[] {
  const samples = points.slice(0, 1);
  for (const point of points) {
    const previous = samples.at(-1) ?? point;
    if (getDistance(previous, point) >= spacing || point === points.at(-1)) {
      samples.push(...sampleSegment(previous, point, spacing).slice(1));
    }
  }
  return samples;
}
