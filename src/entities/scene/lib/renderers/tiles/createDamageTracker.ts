import { intersectRects, scaleRect, unionRects } from '../../geometry/rects';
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

/** `key` names the paper, or a drawable with its position. */
type Entry = { key: string; bounds: Rect };

type Cell = Point & {
  /** The last source against which `signature` was checked. */
  source: LayerSource;
  /** In drawing order. */
  signature: Entry[];
};

/** `damage` is in map space, and can extend beyond the cell. */
export type ChangedCell = Point & { damage: Rect; isEmpty: boolean };

/** Returns the bounds of the entries that only one list has, or that changed their order. */
function findDamage(previous: Entry[], next: Entry[]): Rect | undefined {
  if (
    previous.length === next.length &&
    previous.every(({ key }, index) => key === next[index]?.key)
  ) {
    return undefined;
  }
  const previousIndexes = new Map(
    previous.map(({ key }, index) => [key, index]),
  );
  const damagedRects: Rect[] = [];
  const damageEntries = (entries: Entry[]) =>
    entries.forEach(({ bounds }) => damagedRects.push(bounds));
  /** The entries of `previous` before it are matched or damaged. */
  let startIndex = 0;
  for (const entry of next) {
    const index = previousIndexes.get(entry.key) ?? -1;
    if (index < startIndex) {
      damageEntries([entry]);
    } else {
      damageEntries(previous.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  damageEntries(previous.slice(startIndex));
  return damagedRects.reduce(unionRects);
}

/**
 * Records what each square cell of a layer shows, to find the parts that an
 * edit changes. `cellExtent` is in map space; other coordinates are cell indexes.
 */
export function createDamageTracker(cellExtent: number) {
  const cells = new Map<number, Cell>();

  const createCells = (
    block: Rect,
    source: LayerSource,
    { paper, drawables }: TexturedContent,
  ): Cell[] => {
    const paperEntry = {
      key: JSON.stringify(paper),
      bounds: scaleRect(block, cellExtent),
    };
    const blockCells = listGridPoints(block).map(({ x, y }) => ({
      x,
      y,
      source,
      signature: paper ? [paperEntry] : [],
    }));
    for (const { key, position, bounds, clip, getRegionKey } of drawables) {
      const placedKey = `${position.x} ${position.y} ${key}${clip ? JSON.stringify(clip) : ''}`;
      for (const { x, y } of listGridPoints(
        intersectRects(block, getGridRect(bounds, cellExtent)),
      )) {
        const cellKey = getRegionKey
          ? getRegionKey(scaleRect({ x, y, width: 1, height: 1 }, cellExtent))
          : placedKey;
        if (cellKey) {
          blockCells[(y - block.y) * block.width + x - block.x]?.signature.push(
            { key: cellKey, bounds },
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
    ): ChangedCell[] {
      return createCells(block, source, content).flatMap(cell => {
        const { x, y, signature } = cell;
        const key = getGridKey(cell);
        const damage = findDamage(cells.get(key)?.signature ?? [], signature);
        cells.set(key, cell);
        return damage ? { x, y, damage, isEmpty: signature.length === 0 } : [];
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
