import type { Point, Rect } from '../../geometry/types';

const MAX_COLUMN_COUNT = 2 ** 26;

/** Returns the columns and rows of the grid squares of side `extent` that `rect` touches. */
export function getGridRect(rect: Rect, extent: number): Rect {
  const x = Math.floor(rect.x / extent);
  const y = Math.floor(rect.y / extent);
  return {
    x,
    y,
    width: Math.ceil((rect.x + rect.width) / extent) - x,
    height: Math.ceil((rect.y + rect.height) / extent) - y,
  };
}

export function containsCell(block: Rect, { x, y }: Point): boolean {
  return (
    x >= block.x &&
    y >= block.y &&
    x < block.x + block.width &&
    y < block.y + block.height
  );
}

export function listGridPoints({ x, y, width, height }: Rect): Point[] {
  const points = [];
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    for (let columnIndex = 0; columnIndex < width; columnIndex++) {
      points.push({ x: x + columnIndex, y: y + rowIndex });
    }
  }
  return points;
}

export function getGridKey({ x, y }: Point): number {
  return y * MAX_COLUMN_COUNT + x;
}
