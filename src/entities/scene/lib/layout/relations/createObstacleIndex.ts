import { inflateRect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { listSubtreesInRect } from '../queries/findNodes';
import type { SceneNode } from '../types';

export type Obstacle = Rect & { cost: number };

/**
 * Returns the obstacles in the square of `sideLength` about (`x`, `y`), and some
 * others near it. The costliest come first.
 */
export type ObstacleIndex = (
  x: number,
  y: number,
  sideLength: number,
) => readonly Obstacle[];

/** The filled cells of an index, by level, column and row. */
export type ObstacleCells = Map<number, Map<number, Obstacle[]>>[];

const MIN_CELL_SIZE = 128;
/** The part of its size by which a cell overlaps each neighbour. */
const CELL_OVERLAP_RATIO = 1 / 4;
/** A smaller cell is filled from the cell that contains it. */
const MIN_SEARCHED_CELL_SIZE = 512;

/** Appends the `candidates` in `area`. Unlike `rectsIntersect`, V8 can specialize it for one object shape. */
function appendObstacles(
  obstacles: Obstacle[],
  candidates: Obstacle[],
  { x: left, y: top, width: areaWidth, height: areaHeight }: Rect,
): Obstacle[] {
  for (const obstacle of candidates) {
    const { x, y, width, height } = obstacle;
    if (
      y < top + areaHeight &&
      top < y + height &&
      x < left + areaWidth &&
      left < x + width
    ) {
      obstacles.push(obstacle);
    }
  }
  return obstacles;
}

/** Removes the cells that intersect `area`. */
export function removeCells(cells: ObstacleCells, area: Rect): void {
  cells.forEach((columns, level) => {
    const size = MIN_CELL_SIZE * 2 ** level;
    const { x, y, width, height } = inflateRect(
      area,
      size * CELL_OVERLAP_RATIO,
    );
    const isInRange = (index: number, start: number, length: number) =>
      index * size < start + length && start < (index + 1) * size;
    columns.forEach((rows, column) => {
      if (isInRange(column, x, width)) {
        rows.forEach((_, row) => isInRange(row, y, height) && rows.delete(row));
      }
    });
  });
}

/**
 * Returns a loose quadtree whose cells are filled when they are first read. Each
 * cell overlaps its neighbours, so that one cell answers a query. The obstacles
 * of a node must lie within `margin` of its `subtreeBounds`.
 */
export function createObstacleIndex(
  root: SceneNode,
  margin: number,
  listNodeObstacles: (node: SceneNode) => Obstacle[],
  cells: ObstacleCells = [],
): ObstacleIndex {
  const obstaclesByNode = new Map<SceneNode, Obstacle[]>();

  const searchTree = (area: Rect) => {
    const obstacles: Obstacle[] = [];
    for (const node of listSubtreesInRect(root, inflateRect(area, margin))) {
      let ownObstacles = obstaclesByNode.get(node);
      if (!ownObstacles) {
        obstaclesByNode.set(node, (ownObstacles = listNodeObstacles(node)));
      }
      appendObstacles(obstacles, ownObstacles, area);
    }
    return obstacles.sort((first, second) => second.cost - first.cost);
  };

  const fillCell = (level: number, column: number, row: number) => {
    const size = MIN_CELL_SIZE * 2 ** level;
    const area = inflateRect(
      { x: column * size, y: row * size, width: size, height: size },
      size * CELL_OVERLAP_RATIO,
    );
    return size >= MIN_SEARCHED_CELL_SIZE
      ? searchTree(area)
      : appendObstacles([], getCell(level + 1, column >> 1, row >> 1), area);
  };

  const getCell = (level: number, column: number, row: number): Obstacle[] => {
    const columns = (cells[level] ??= new Map());
    let rows = columns.get(column);
    if (!rows) {
      columns.set(column, (rows = new Map<number, Obstacle[]>()));
    }
    let cell = rows.get(row);
    if (!cell) {
      rows.set(row, (cell = fillCell(level, column, row)));
    }
    return cell;
  };

  // Consecutive segments of a line mostly share a cell.
  let last = { level: -1, column: 0, row: 0, cell: [] as Obstacle[] };
  return (x, y, sideLength) => {
    let level = 0;
    let size = MIN_CELL_SIZE;
    for (; size < 2 * sideLength; size *= 2) {
      level++;
    }
    const column = Math.floor(x / size) | 0;
    const row = Math.floor(y / size) | 0;
    if (level !== last.level || column !== last.column || row !== last.row) {
      last = { level, column, row, cell: getCell(level, column, row) };
    }
    return last.cell;
  };
}
