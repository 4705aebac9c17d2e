import { getBoundingRect } from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';

/** Each block has a fixed cost, so it may include this share of other cells. */
const MAX_EXCESS_RATIO = 0.45;

/**
 * Covers `cells` with few disjoint blocks of at most `maxCellCount` cells.
 * Coordinates are column and row indexes.
 */
export function partitionCells(cells: Point[], maxCellCount: number): Rect[] {
  if (cells.length === 0) {
    return [];
  }
  const block = getBoundingRect(cells);
  const cellCount = ++block.width * ++block.height;
  if (
    cellCount <= maxCellCount &&
    cellCount - cells.length <= cellCount * MAX_EXCESS_RATIO
  ) {
    return [block];
  }
  const isInFirstHalf = ({ x, y }: Point) =>
    block.width > block.height
      ? x < block.x + block.width / 2
      : y < block.y + block.height / 2;
  return [
    ...partitionCells(cells.filter(isInFirstHalf), maxCellCount),
    ...partitionCells(
      cells.filter(cell => !isInFirstHalf(cell)),
      maxCellCount,
    ),
  ];
}
