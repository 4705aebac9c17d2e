import { addVector, subtractPoints } from './points';
import type { Point, Rect } from './types';

/** Returns the interval of progress from `start` to `end` that lies inside `rect`, if any. */
export function clipSegment(
  start: Point,
  end: Point,
  rect: Rect,
): [number, number] | null {
  const dx = end.x - start.x || Number.EPSILON;
  const dy = end.y - start.y || Number.EPSILON;
  const left = (rect.x - start.x) / dx;
  const right = (rect.x + rect.width - start.x) / dx;
  const top = (rect.y - start.y) / dy;
  const bottom = (rect.y + rect.height - start.y) / dy;
  const entry = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const exit = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  return entry < exit ? [entry, exit] : null;
}

/** Returns the sections of the polyline `points` that lie outside `rect`. */
export function subtractRect(points: readonly Point[], rect: Rect): Point[][] {
  let section = points.slice(0, 1);
  const sections = [section];
  points.slice(1).forEach((end, index) => {
    const start = points[index] as Point;
    const interval = clipSegment(start, end, rect);
    if (!interval) {
      section.push(end);
      return;
    }
    const [entry, exit] = interval;
    const vector = subtractPoints(end, start);
    if (entry > 0) {
      section.push(addVector(start, vector, entry));
    }
    section = exit < 1 ? [addVector(start, vector, exit), end] : [end];
    sections.push(section);
  });
  return sections.filter(({ length }) => length > 1);
}
