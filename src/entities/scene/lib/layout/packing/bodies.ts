import type { Point, Rect } from '../../geometry/types';
import type { Body } from './types';

/** The gap that remains between two bodies after one has moved off the other. */
export const BODY_CLEARANCE = 8;

/** Tests `first`, moved by (`x`, `y`), against `second`. */
type BodyTest = (first: Body, second: Body, x: number, y: number) => boolean;

/** True when `first`, moved by (`x`, `y`), is less than `gap` from `second`. */
export function isWithinGap(
  first: Rect,
  second: Rect,
  x: number,
  y: number,
  gap: number,
): boolean {
  return (
    first.y + y < second.y + second.height + gap &&
    second.y < first.y + y + first.height + gap &&
    first.x + x < second.x + second.width + gap &&
    second.x < first.x + x + first.width + gap
  );
}

/** Starts a movement. */
export const areColliding: BodyTest = (first, second, x, y) =>
  (first.isExclusive === true &&
    second.isExclusive === true &&
    isWithinGap(first.cover, second.cover, x, y, 0)) ||
  (first.text !== null && isWithinGap(first.text, second.cover, x, y, 0)) ||
  (second.text !== null && isWithinGap(first.cover, second.text, x, y, 0));

/** Continues a movement. */
export const lacksClearance: BodyTest = (first, second, x, y) =>
  (first.text !== null || second.text !== null) &&
  isWithinGap(first.cover, second.cover, x, y, BODY_CLEARANCE);

/** Returns the whole distance along unit vector `direction` that takes `moving` clear of `fixed`. */
export function getExitDistance(
  moving: Rect,
  fixed: Rect,
  direction: Point,
): number {
  const overlapX =
    direction.x > 0
      ? fixed.x + fixed.width - moving.x
      : moving.x + moving.width - fixed.x;
  const overlapY =
    direction.y > 0
      ? fixed.y + fixed.height - moving.y
      : moving.y + moving.height - fixed.y;
  return Math.max(
    1,
    Math.ceil(
      Math.min(
        direction.x
          ? (overlapX + BODY_CLEARANCE) / Math.abs(direction.x)
          : Infinity,
        direction.y
          ? (overlapY + BODY_CLEARANCE) / Math.abs(direction.y)
          : Infinity,
      ),
    ),
  );
}
