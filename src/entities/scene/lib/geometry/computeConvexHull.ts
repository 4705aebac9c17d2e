import type { Point } from './types';

function isClockwiseTurn(start: Point, middle: Point, end: Point): boolean {
  return (
    (middle.x - start.x) * (end.y - start.y) >
    (middle.y - start.y) * (end.x - start.x)
  );
}

function computeChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length > 1 &&
      !isClockwiseTurn(chain.at(-2) as Point, chain.at(-1) as Point, point)
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Returns the vertices clockwise on the screen, by the monotone chain algorithm. */
export function computeConvexHull(points: readonly Point[]): Point[] {
  const sortedPoints = [...points].sort(
    (first, second) => first.x - second.x || first.y - second.y,
  );
  return [
    ...computeChain(sortedPoints),
    ...computeChain(sortedPoints.reverse()),
  ];
}
