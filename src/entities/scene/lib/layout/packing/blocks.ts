import { ORIGIN } from '../../geometry/points';
import { getContourEnd, getSeparation } from './contours';
import type { Block, BlockPosition } from './types';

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
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index] as BlockPosition;
    const { bounds } = position.block;
    const x = bounds.x + position.x;
    const y = bounds.y + position.y;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + bounds.width);
    bottom = Math.max(bottom, y + bounds.height);
    parent.hasManualPositions ||= hasManualPositions(position);
  }
  parent.bounds = {
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
  };
}

type StackedBlock = {
  block: Pick<Block, 'contourBefore' | 'contourAfter'>;
  crossOffset: number;
};

/** Increases the distances between consecutive `crossOffset` values until the contours are `gap` apart. */
export function stackBlocks(
  positions: readonly StackedBlock[],
  gap: number,
): void {
  // The blocks that no later one covers, from the longest to the shortest.
  const exposedPositions = positions.slice();
  let exposedCount = 1;
  let shift = 0;
  for (let index = 1; index < positions.length; index++) {
    const position = positions[index] as StackedBlock;
    const { contourBefore, contourAfter } = position.block;
    const end = getContourEnd(contourAfter);
    for (let level = exposedCount - 1; level >= 0; level--) {
      const { block, crossOffset } = exposedPositions[level] as StackedBlock;
      const minOffset =
        crossOffset + getSeparation(block.contourAfter, contourBefore) + gap;
      shift = Math.max(shift, minOffset - position.crossOffset);
      exposedCount =
        getContourEnd(block.contourAfter) <= end ? level : exposedCount;
    }
    position.crossOffset += shift;
    exposedPositions[exposedCount++] = position;
  }
}
