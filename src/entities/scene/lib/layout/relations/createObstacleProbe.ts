import { clipSegment } from '../../geometry/clipping';
import {
  getBoundingRect,
  inflateRect,
  rectsIntersect,
  translateRect,
} from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import { getConnectorBounds } from '../connectors';
import { listSubtreesInRect } from '../queries/findNodes';
import type { SceneNode } from '../types';

type Obstacle = { rect: Rect; cost: number };

// Costs are in pixels of curve length.
export const NODE_COST = 400;
const DECORATION_COST = 90;
const NODE_PROXIMITY_COST = 20;
const CONNECTOR_COST = 16;
const MIN_CLEARANCE = 5;
/** Covers the width and wobble of the line. */
const LABEL_MARGIN = 3;
/** The number of line segments that share one search of the tree. */
const BATCH_SEGMENT_COUNT = 6;

const obstacleCache = new WeakMap<SceneNode, Obstacle[]>();
const protectedRectCache = new WeakMap<SceneNode, Rect[]>();

function listNodeObstacles(node: SceneNode, clearance: number): Obstacle[] {
  const createObstacle = (
    rect: Rect,
    cost: number,
    margin = MIN_CLEARANCE,
  ) => ({
    rect: inflateRect(rect, margin),
    cost,
  });
  const obstacles = obstacleCache.get(node) ?? [
    createObstacle(node, NODE_COST),
    createObstacle(node, NODE_PROXIMITY_COST, clearance),
    ...node.metrics.bodies
      .slice(1)
      .map(({ cover }) =>
        createObstacle(translateRect(cover, node), DECORATION_COST),
      ),
    ...(node.parent
      ? [createObstacle(getConnectorBounds(node.parent, node), CONNECTOR_COST)]
      : []),
  ];
  obstacleCache.set(node, obstacles);
  return obstacles;
}

/** Returns the areas of the label, badge and notes of `node` that no line may cross. */
function listProtectedRects(node: SceneNode): Rect[] {
  const { box, bodies } = node.metrics;
  const rects =
    protectedRectCache.get(node) ??
    bodies
      .flatMap(({ cover, text }, index) => {
        const labelRect = node.parent ? box.contentRect : cover;
        return index === 0 ? labelRect : (text ?? []);
      })
      .map(rect => inflateRect(translateRect(rect, node), LABEL_MARGIN));
  protectedRectCache.set(node, rects);
  return rects;
}

export function splitIntoBatches(points: Point[]): Point[][] {
  return Array.from(
    { length: Math.ceil((points.length - 1) / BATCH_SEGMENT_COUNT) },
    (_, index) =>
      points.slice(
        index * BATCH_SEGMENT_COUNT,
        (index + 1) * BATCH_SEGMENT_COUNT + 1,
      ),
  );
}

export type ObstacleProbe = ReturnType<typeof createObstacleProbe>;

/** Prices what lines and areas would cover, and records the obstacles that it finds. */
export function createObstacleProbe(root: SceneNode, clearance: number) {
  const hitRects = new Set<Rect>();

  const listObstacles = (area: Rect) => {
    const obstacles: Obstacle[] = [];
    for (const node of listSubtreesInRect(root, inflateRect(area, clearance))) {
      for (const obstacle of listNodeObstacles(node, clearance)) {
        if (rectsIntersect(obstacle.rect, area)) {
          obstacles.push(obstacle);
        }
      }
    }
    return obstacles.sort((first, second) => second.cost - first.cost);
  };
  const recordHit = (obstacle: Obstacle | undefined) => {
    if (obstacle) {
      hitRects.add(obstacle.rect);
    }
    return obstacle?.cost ?? 0;
  };

  return {
    hitRects,
    getAreaCost: (area: Rect) => recordHit(listObstacles(area)[0]),

    /** Sums the highest cost of each segment, and stops above `costLimit`. */
    getLineCost(points: Point[], costLimit: number): number {
      let cost = 0;
      for (const batch of splitIntoBatches(points)) {
        const obstacles = listObstacles(getBoundingRect(batch));
        batch.slice(1).forEach((end, index) => {
          cost += recordHit(
            obstacles.find(({ rect }) =>
              clipSegment(batch[index] as Point, end, rect),
            ),
          );
        });
        if (cost > costLimit) {
          break;
        }
      }
      return cost;
    },

    /** Returns the protected areas that the line crosses, and stops at `maxCount`. */
    listCrossedLabels(points: Point[], maxCount = Infinity): Rect[] {
      const labels = new Set<Rect>();
      for (const batch of splitIntoBatches(points)) {
        const area = inflateRect(getBoundingRect(batch), LABEL_MARGIN);
        for (const rect of listSubtreesInRect(root, area).flatMap(
          listProtectedRects,
        )) {
          if (
            rectsIntersect(rect, area) &&
            batch
              .slice(1)
              .some((end, index) =>
                clipSegment(batch[index] as Point, end, rect),
              )
          ) {
            labels.add(rect);
            hitRects.add(rect);
          }
        }
        if (labels.size >= maxCount) {
          break;
        }
      }
      return [...labels];
    },
  };
}
