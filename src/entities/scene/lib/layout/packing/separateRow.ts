import { addVector, ORIGIN } from '../../geometry/points';
import type { Point } from '../../geometry/types';
import type { Volume } from './bodyTrees';
import { findClearDistance } from './findClearDistance';
import { separateBlocks } from './separateBlocks';
import type { BlockPosition } from './types';

/**
 * Moves blocks outwards from the middle of their row until no text is hidden.
 * A block in the very middle takes the shorter way.
 */
export function separateRow(
  positions: readonly BlockPosition[],
  obstacles: readonly Volume[],
  forward: Point,
): void {
  const backward = addVector(ORIGIN, forward, -1);
  const middle = positions[(positions.length - 1) / 2];
  const startsForward =
    middle !== undefined &&
    findClearDistance(middle, obstacles, forward) <=
      findClearDistance(middle, obstacles, backward);
  const ordered = startsForward ? positions : [...positions].reverse();
  const pivotIndex = Math.floor(positions.length / 2);
  const firstHalf = ordered.slice(pivotIndex);
  separateBlocks(firstHalf, obstacles, startsForward ? forward : backward);
  separateBlocks(
    ordered.slice(0, pivotIndex).reverse(),
    [...obstacles, ...firstHalf],
    startsForward ? backward : forward,
  );
}
