import { ORIGIN } from '../../geometry/points';
import { getContourEnd, getSeparation, shiftContour } from './contours';
import type { Block, BlockPosition, Contour } from './types';

export function createBlockPosition<Type extends Block>(
  block: Type,
  manualOffset = ORIGIN,
): BlockPosition<Type> {
  return {
    block,
    x: 0,
    y: 0,
    manualOffset,
    crossOffset: 0,
    displacement: ORIGIN,
    spine: null,
  };
}

export function hasManualOffset({ manualOffset }: BlockPosition): boolean {
  return manualOffset.x !== 0 || manualOffset.y !== 0;
}

export function hasManualPositions(position: BlockPosition): boolean {
  return position.block.hasManualPositions || hasManualOffset(position);
}

/** Extends `parent` so that it contains the blocks at `positions`. */
export function encloseBlocks(
  parent: Block,
  positions: readonly BlockPosition[],
): void {
  let { x: left, y: top } = parent.bounds;
  let right = left + parent.bounds.width;
  let bottom = top + parent.bounds.height;
  for (const position of positions) {
    const { x, y, width, height } = position.block.bounds;
    left = Math.min(left, x + position.x);
    top = Math.min(top, y + position.y);
    right = Math.max(right, x + position.x + width);
    bottom = Math.max(bottom, y + position.y + height);
    parent.hasManualPositions ||= hasManualPositions(position);
  }
  parent.bounds = {
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
  };
}

/**
 * Increases the distances between consecutive `crossOffset` values until the
 * contours are `gap` apart, when each block is moved forward by its `advances` entry.
 */
export function stackBlocks(
  positions: readonly BlockPosition[],
  gap: number,
  advances?: readonly number[],
): void {
  // The contours that no later one covers, from the longest to the shortest.
  const exposedContours: Contour[] = [];
  const exposedOffsets: number[] = [];
  let exposedCount = 0;
  let shift = 0;
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index] as BlockPosition;
    const advance = advances?.[index] ?? 0;
    const before = shiftContour(position.block.contourBefore, advance);
    const after = shiftContour(position.block.contourAfter, advance);
    const end = getContourEnd(after);
    for (let level = exposedCount - 1; level >= 0; level--) {
      const contour = exposedContours[level] as Contour;
      const minOffset =
        (exposedOffsets[level] as number) +
        getSeparation(contour, before) +
        gap;
      shift = Math.max(shift, minOffset - position.crossOffset);
      exposedCount = getContourEnd(contour) <= end ? level : exposedCount;
    }
    position.crossOffset += shift;
    exposedContours[exposedCount] = after;
    exposedOffsets[exposedCount++] = position.crossOffset;
  }
}
