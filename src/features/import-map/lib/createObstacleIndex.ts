import type { Rect } from '@entities/scene/model/types';

const CELL_SIZE = 128;
const ROW_KEY_STRIDE = 0x4000;

type Obstacle = { rect: Rect; weight: number; lastQueryId: number };

function getOverlapArea(first: Rect, second: Rect): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) -
    Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) -
    Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

function visitCells(
  { x, y, width, height }: Rect,
  visit: (cellKey: number) => void,
): void {
  for (
    let row = Math.floor(y / CELL_SIZE);
    row * CELL_SIZE <= y + height;
    row++
  ) {
    for (
      let column = Math.floor(x / CELL_SIZE);
      column * CELL_SIZE <= x + width;
      column++
    ) {
      visit(row * ROW_KEY_STRIDE + column);
    }
  }
}

/** A spatial hash of weighted rectangles. */
export function createObstacleIndex() {
  const obstaclesByCell = new Map<number, Obstacle[]>();
  let queryId = 0;
  return {
    addObstacle(rect: Rect, weight: number): void {
      const obstacle = { rect, weight, lastQueryId: 0 };
      visitCells(rect, cellKey => {
        const obstacles = obstaclesByCell.get(cellKey) ?? [];
        obstacles.push(obstacle);
        obstaclesByCell.set(cellKey, obstacles);
      });
    },
    /** Returns the weighted area of the obstacles that `rect` covers. */
    measureOverlap(rect: Rect): number {
      let overlap = 0;
      queryId++;
      visitCells(rect, cellKey =>
        obstaclesByCell.get(cellKey)?.forEach(obstacle => {
          if (obstacle.lastQueryId !== queryId) {
            obstacle.lastQueryId = queryId;
            overlap += getOverlapArea(rect, obstacle.rect) * obstacle.weight;
          }
        }),
      );
      return overlap;
    },
  };
}
