import type { Contour } from './types';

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

/** Returns the envelope of two contours. */
export function mergeContours(first: Contour, second: Contour): Contour {
  let length = 0;
  const addStep = (end: number, extent: number) => {
    if (length === 0 || mergeBuffer[length - 1] !== extent) {
      length += 2;
    }
    mergeBuffer[length - 2] = end;
    mergeBuffer[length - 1] = extent;
  };
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const firstEnd = first[firstIndex] as number;
    const secondEnd = second[secondIndex] as number;
    addStep(
      Math.min(firstEnd, secondEnd),
      Math.max(
        first[firstIndex + 1] as number,
        second[secondIndex + 1] as number,
      ),
    );
    firstIndex += firstEnd <= secondEnd ? 2 : 0;
    secondIndex += secondEnd <= firstEnd ? 2 : 0;
  }
  const isFirstLonger = firstIndex < first.length;
  const longer = isFirstLonger ? first : second;
  for (
    let index = isFirstLonger ? firstIndex : secondIndex;
    index < longer.length;
    index += 2
  ) {
    addStep(longer[index] as number, longer[index + 1] as number);
  }
  return mergeBuffer.slice(0, length);
}

/** Moves the steps along the growth direction. The first one still starts at 0. */
export function shiftContour(contour: Contour, distance: number): Contour {
  return contour.map((value, index) => (index % 2 ? value : value + distance));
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
