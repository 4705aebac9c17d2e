import { intersectRects, scaleRect } from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import type { TexturedContent } from '../skia/types';
import {
  containsCell,
  getGridKey,
  getGridRect,
  listGridPoints,
} from './gridRects';

/** Returns the content of a region. Changed content needs a new function. */
export type LayerSource = (region: Rect) => TexturedContent;

type Cell = Point & {
  /** The last source against which `signature` was checked. */
  source: LayerSource;
  /** Names the paper, then each drawable with its position. */
  signature: string[];
};

/**
 * Records what each square cell of a layer shows, to find the cells that an
 * edit changes. `cellExtent` is in map space; other coordinates are cell indexes.
 */
export function createDamageTracker(cellExtent: number) {
  const cells = new Map<number, Cell>();

  const createCells = (
    block: Rect,
    source: LayerSource,
    { paper, drawables }: TexturedContent,
  ): Cell[] => {
    const paperKey = JSON.stringify(paper);
    const blockCells = listGridPoints(block).map(({ x, y }) => ({
      x,
      y,
      source,
      signature: paper ? [paperKey] : [],
    }));
    for (const { key, position, bounds, clip, getRegionKey } of drawables) {
      const entry = `${position.x} ${position.y} ${key}${clip ? JSON.stringify(clip) : ''}`;
      for (const { x, y } of listGridPoints(
        intersectRects(block, getGridRect(bounds, cellExtent)),
      )) {
        const cellEntry = getRegionKey
          ? getRegionKey(scaleRect({ x, y, width: 1, height: 1 }, cellExtent))
          : entry;
        if (cellEntry) {
          blockCells[(y - block.y) * block.width + x - block.x]?.signature.push(
            cellEntry,
          );
        }
      }
    }
    return blockCells;
  };

  return {
    isChecked: (point: Point, source: LayerSource): boolean =>
      cells.get(getGridKey(point))?.source === source,
    /** Records `content` for `block`, and returns the cells that it changes. */
    recordContent(
      block: Rect,
      source: LayerSource,
      content: TexturedContent,
    ): Cell[] {
      return createCells(block, source, content).filter(cell => {
        const key = getGridKey(cell);
        const signature = cells.get(key)?.signature ?? [];
        cells.set(key, cell);
        return (
          signature.length !== cell.signature.length ||
          signature.some((entry, index) => entry !== cell.signature[index])
        );
      });
    },
    /** Makes the cells outside `block` empty and unchecked, and returns them. */
    retainCells(block: Rect): Point[] {
      const removedCells = [...cells.values()].filter(
        cell => !containsCell(block, cell),
      );
      removedCells.forEach(cell => cells.delete(getGridKey(cell)));
      return removedCells;
    },
  };
}
