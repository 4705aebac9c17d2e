import { ORIGIN } from '../../geometry/points';
import { extendRect, translateRect } from '../../geometry/rects';
import {
  EMPTY_CONTOUR,
  getSeparation,
  mergeContours,
  shiftContour,
} from './contours';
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
  const bounds = { ...parent.bounds };
  for (const position of positions) {
    extendRect(bounds, translateRect(position.block.bounds, position));
    parent.hasManualPositions ||= hasManualPositions(position);
  }
  parent.bounds = bounds;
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
  let contour = EMPTY_CONTOUR;
  let shift = 0;
  positions.forEach((position, index) => {
    const { contourBefore, contourAfter } = position.block;
    const advance = advances?.[index] ?? 0;
    const minOffset =
      getSeparation(contour, shiftContour(contourBefore, advance)) + gap;
    shift = Math.max(shift, minOffset - position.crossOffset);
    position.crossOffset += shift;
    contour = mergeContours(
      contour,
      shiftContour(contourAfter, advance),
      position.crossOffset,
    );
  });
}
