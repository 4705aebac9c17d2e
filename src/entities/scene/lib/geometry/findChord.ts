import type { Point } from './types';

/** Returns the x interval in which the horizontal line at `y` crosses the convex `polygon`. */
export function findChord(
  polygon: readonly Point[],
  y: number,
): [number, number] | null {
  const crossings: number[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] as Point;
    if (start.y < y !== end.y < y) {
      const progress = (y - start.y) / (end.y - start.y);
      crossings.push(start.x + (end.x - start.x) * progress);
    }
  });
  return crossings.length > 0
    ? [Math.min(...crossings), Math.max(...crossings)]
    : null;
}
