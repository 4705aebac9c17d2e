import type { Point } from './types';

export const ORIGIN: Point = { x: 0, y: 0 };

/** Returns `point + vector * factor`. */
export function addVector(point: Point, vector: Point, factor = 1): Point {
  'worklet';
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

export function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y };
}

/** Several times faster than `Math.hypot`. */
export function getLength(x: number, y: number): number {
  'worklet';
  return Math.sqrt(x * x + y * y);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return getLength(first.x - second.x, first.y - second.y);
}

/** Returns the unit vector from `start` to `end`, or (1, 0) when they are equal. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return distance === 0
    ? { x: 1, y: 0 }
    : { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

export function rotateVector({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts `[x0, y0, x1, y1, ...]` to points. */
export function unpackPoints(coordinates: ArrayLike<number>): Point[] {
  const points: Point[] = [];
  for (let index = 1; index < coordinates.length; index += 2) {
    points.push({ x: coordinates[index - 1] ?? 0, y: coordinates[index] ?? 0 });
  }
  return points;
}

export function packPoints(points: readonly Point[]): number[] {
  const coordinates = [];
  for (const { x, y } of points) {
    coordinates.push(x, y);
  }
  return coordinates;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}
