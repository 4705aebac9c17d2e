import { inflateRect, translateRect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getConnectorBounds } from '../connectors';
import type { SceneNode } from '../types';
import {
  createObstacleIndex,
  type Obstacle,
  type ObstacleCells,
  type ObstacleIndex,
  removeCells,
} from './createObstacleIndex';

// Costs are in pixels of curve length.
export const NODE_COST = 400;
const DECORATION_COST = 90;
const NODE_PROXIMITY_COST = 20;
const CONNECTOR_COST = 16;
const MIN_CLEARANCE = 5;
/** Covers the width and wobble of the line. */
const LABEL_MARGIN = 3;

const indexCache = new WeakMap<
  SceneNode,
  {
    obstacleIndex: ObstacleIndex;
    obstacleCells: ObstacleCells;
    labelIndex: ObstacleIndex;
  }
>();

function createObstacle(rect: Rect, cost: number, margin = MIN_CLEARANCE) {
  const { x, y, width, height } = inflateRect(rect, margin);
  return { cost, x, y, width, height };
}

function listNodeObstacles(node: SceneNode, clearance: number): Obstacle[] {
  const obstacles = node.metrics.bodies.map(({ cover }, index) =>
    index === 0
      ? createObstacle(node, NODE_COST)
      : createObstacle(translateRect(cover, node), DECORATION_COST),
  );
  obstacles.push(createObstacle(node, NODE_PROXIMITY_COST, clearance));
  if (node.parent) {
    obstacles.push(
      createObstacle(getConnectorBounds(node.parent, node), CONNECTOR_COST),
    );
  }
  return obstacles;
}

/** Returns the areas of the label, badge and notes of `node` that no line may cross. */
function listNodeLabels(node: SceneNode): Obstacle[] {
  const { box, bodies } = node.metrics;
  const labels: Obstacle[] = [];
  bodies.forEach(({ cover, text }, index) => {
    const labelRect = node.parent ? box.contentRect : cover;
    const rect = index === 0 ? labelRect : text;
    if (rect) {
      labels.push(
        createObstacle(translateRect(rect, node), NODE_COST, LABEL_MARGIN),
      );
    }
  });
  return labels;
}

function createIndexes(
  root: SceneNode,
  clearance: number,
  obstacleCells: ObstacleCells,
) {
  const indexes = {
    obstacleIndex: createObstacleIndex(
      root,
      clearance,
      node => listNodeObstacles(node, clearance),
      obstacleCells,
    ),
    obstacleCells,
    labelIndex: createObstacleIndex(root, LABEL_MARGIN, listNodeLabels),
  };
  indexCache.set(root, indexes);
  return indexes;
}

/** All routes of the layout of `root` share these indexes. */
export function getObstacleIndexes(root: SceneNode, clearance: number) {
  return indexCache.get(root) ?? createIndexes(root, clearance, []);
}

/**
 * Transfers the obstacle cells outside `changedBounds` from `previousRoot` to
 * `root`, so that a route positions no nodes far from an edit. The label index
 * starts empty, since its labels are compared by identity.
 */
export function transferObstacles(
  previousRoot: SceneNode,
  root: SceneNode,
  clearance: number,
  changedBounds: Rect | null,
): void {
  const cells = indexCache.get(previousRoot)?.obstacleCells;
  if (cells) {
    indexCache.delete(previousRoot);
    if (changedBounds) {
      removeCells(cells, changedBounds);
    }
    createIndexes(root, clearance, cells);
  }
}
