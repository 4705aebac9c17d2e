import type { Contour } from './types';

export const EMPTY_CONTOUR: Contour = [];

/** A copy of its used part has no spare capacity, unlike an array that has grown. */
const mergeBuffer: number[] = [];

export function getContourEnd(contour: Contour): number {
  return contour[contour.length - 2] as number;
}

/** Returns the least distance between two ports at which facing contours do not overlap. */
export function getSeparation(after: Contour, before: Contour): number {
  let separation = -Infinity;
  let afterIndex = 0;
  let beforeIndex = 0;
  while (afterIndex < after.length && beforeIndex < before.length) {
    const afterEnd = after[afterIndex] as number;
    const beforeEnd = before[beforeIndex] as number;
    separation = Math.max(
      separation,
      (after[afterIndex + 1] as number) + (before[beforeIndex + 1] as number),
    );
    afterIndex += afterEnd <= beforeEnd ? 2 : 0;
    beforeIndex += beforeEnd <= afterEnd ? 2 : 0;
  }
  return separation;
}

function containsContour(
  base: Contour,
  added: Contour,
  extentOffset: number,
): boolean {
  let baseIndex = 0;
  let addedIndex = 0;
  while (baseIndex < base.length && addedIndex < added.length) {
    if (
      (added[addedIndex + 1] as number) + extentOffset >
      (base[baseIndex + 1] as number)
    ) {
      return false;
    }
    const endDifference =
      (base[baseIndex] as number) - (added[addedIndex] as number);
    baseIndex += endDifference <= 0 ? 2 : 0;
    addedIndex += endDifference >= 0 ? 2 : 0;
  }
  return addedIndex === added.length;
}

/** Returns the envelope of `base` and of `added` with its extents raised by `extentOffset`. */
export function mergeContours(
  base: Contour,
  added: Contour,
  extentOffset: number,
): Contour {
  if (containsContour(base, added, extentOffset)) {
    return base;
  }
  let length = 0;
  let baseIndex = 0;
  let addedIndex = 0;
  while (baseIndex < base.length || addedIndex < added.length) {
    const hasBase = baseIndex < base.length;
    const hasAdded = addedIndex < added.length;
    const baseEnd = hasBase ? (base[baseIndex] as number) : Infinity;
    const addedEnd = hasAdded ? (added[addedIndex] as number) : Infinity;
    const end = Math.min(baseEnd, addedEnd);
    const extent = Math.max(
      hasBase ? (base[baseIndex + 1] as number) : -Infinity,
      hasAdded ? (added[addedIndex + 1] as number) + extentOffset : -Infinity,
    );
    if (length === 0 || mergeBuffer[length - 1] !== extent) {
      length += 2;
    }
    mergeBuffer[length - 2] = end;
    mergeBuffer[length - 1] = extent;
    baseIndex += baseEnd === end ? 2 : 0;
    addedIndex += addedEnd === end ? 2 : 0;
  }
  return mergeBuffer.slice(0, length);
}

/** Moves the steps along the growth direction. The first one still starts at 0. */
export function shiftContour(contour: Contour, distance: number): Contour {
  return distance === 0
    ? contour
    : contour.map((value, index) => (index % 2 ? value : value + distance));
}

/** Replaces the steps from number `maxStepCount` on by one that contains them. */
export function limitContour(contour: Contour, maxStepCount: number): Contour {
  if (contour.length <= 2 * maxStepCount) {
    return contour;
  }
  const limited = contour.slice(0, 2 * maxStepCount - 2);
  let extent = -Infinity;
  for (let index = limited.length + 1; index < contour.length; index += 2) {
    extent = Math.max(extent, contour[index] as number);
  }
  limited.push(getContourEnd(contour), extent);
  return limited;
}
