import type { Point } from './types';

/** Returns the x interval in which the horizontal line at `y` crosses the convex `polygon`. */
export function findChord(
  polygon: readonly Point[],
  y: number,
): [number, number] | null {
  let left = Infinity;
  let right = -Infinity;
  let start = polygon.at(-1) as Point;
  for (let index = 0; index < polygon.length; index++) {
    const end = polygon[index] as Point;
    if (start.y < y !== end.y < y) {
      const progress = (y - start.y) / (end.y - start.y);
      const x = start.x + (end.x - start.x) * progress;
      left = Math.min(left, x);
      right = Math.max(right, x);
    }
    start = end;
  }
  return left <= right ? [left, right] : null;
}
