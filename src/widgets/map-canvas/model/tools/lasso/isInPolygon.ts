import type { Point } from '@entities/scene/lib/geometry/types';

/** Uses the non-zero winding rule, so a lasso may circle `point` twice. */
export function isInPolygon({ x, y }: Point, polygon: Point[]): boolean {
  let windingNumber = 0;
  polygon.forEach((end, index) => {
    const start = polygon.at(index - 1) ?? end;
    const direction = Number(end.y > y) - Number(start.y > y);
    const crossingX =
      start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    if (direction !== 0 && crossingX > x) {
      windingNumber += direction;
    }
  });
  return windingNumber !== 0;
}
