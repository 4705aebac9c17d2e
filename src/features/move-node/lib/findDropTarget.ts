import { listAncestorNodes } from '@abstract/records/tree';
import type { NodeSide } from '@abstract/records/types';
import {
  getDistanceToRect,
  getRectCenter,
  inflateRect,
  unionRects,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect } from '@entities/scene/lib/geometry/types';
import { listNodesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

/** Distance from another node within which a drop goes onto or beside it. */
const ADJACENT_DISTANCE = 18;
/** Distance from a sibling within which a drop reorders. */
const REORDER_DISTANCE = 90;
/** The central part of a node, across the growth direction, that re-parents. */
const REPARENT_SIZE_RATIO = 0.7;
/** Distance above or below the root children within which a drop changes the side. */
const SIDE_CHANGE_DISTANCE = 180;
const MARKER_GAP = 6;

export type DropTarget = {
  parentId: string;
  /** Index among the parent's other children. Absent for a drop onto the parent. */
  index?: number;
  side?: NodeSide;
  insertionMarker?: { start: Point; end: Point };
};

/** Siblings are stacked along `cross`; their descendants extend along `main`. */
function getAxes({ direction }: SceneNode) {
  return direction === 'down'
    ? ({
        main: 'y',
        mainSize: 'height',
        cross: 'x',
        crossSize: 'width',
      } as const)
    : ({
        main: 'x',
        mainSize: 'width',
        cross: 'y',
        crossSize: 'height',
      } as const);
}

function findClosestNode(
  nodes: SceneNode[],
  point: Point,
  maxDistance: number,
) {
  let closestNode: SceneNode | null = null;
  let minDistance = maxDistance;
  for (const node of nodes) {
    const distance = getDistanceToRect(point, node);
    if (distance <= minDistance) {
      closestNode = node;
      minDistance = distance;
    }
  }
  return closestNode;
}

function getSideAt({ root }: Scene, point: Point): NodeSide | undefined {
  if (root.metrics.layout !== 'balanced') {
    return undefined;
  }
  return point.x < getRectCenter(root).x ? 'L' : 'R';
}

function createSiblingTarget(
  scene: Scene,
  node: SceneNode,
  sibling: SceneNode,
  point: Point,
): DropTarget {
  const { main, mainSize, cross, crossSize } = getAxes(sibling);
  const parent = sibling.parent ?? scene.root;
  const isAfter = point[cross] > getRectCenter(sibling)[cross];
  const start = { x: sibling.x, y: sibling.y };
  start[cross] += isAfter ? sibling[crossSize] + MARKER_GAP : -MARKER_GAP;
  return {
    parentId: parent.id,
    index:
      parent.children.filter(child => child !== node).indexOf(sibling) +
      Number(isAfter),
    side: getSideAt(scene, point) && sibling.treeNode.side,
    insertionMarker: {
      start,
      end: { ...start, [main]: start[main] + sibling[mainSize] },
    },
  };
}

/** True when `target` changes the order of the nodes in `column`. */
function changesOrder(
  node: SceneNode,
  column: SceneNode[],
  { index = 0 }: DropTarget,
): boolean {
  const children = node.parent?.children ?? [];
  const currentIndex = children.indexOf(node);
  return children
    .filter(child => child !== node)
    .slice(Math.min(index, currentIndex), Math.max(index, currentIndex))
    .some(child => column.includes(child));
}

/** False above and below the root, and far from the height of its children. */
function isBesideRoot({ root }: Scene, point: Point): boolean {
  const { y, height } = inflateRect(
    root.children.reduce<Rect>(unionRects, root),
    SIDE_CHANGE_DISTANCE,
  );
  return (
    Math.abs(point.x - getRectCenter(root).x) > root.width / 2 &&
    point.y >= y &&
    point.y <= y + height
  );
}

/**
 * Returns the position in the tree that `node` takes when it is dropped with
 * the pointer at `point`, or `null` when it only keeps its displacement.
 * `draggedIds` has `node` and the other nodes that move with it.
 */
export function findDropTarget(
  scene: Scene,
  node: SceneNode,
  point: Point,
  draggedIds: ReadonlySet<string>,
): DropTarget | null {
  const side = getSideAt(scene, point);
  const adjacentNode = findClosestNode(
    listNodesInRect(
      scene,
      inflateRect({ ...point, width: 0, height: 0 }, ADJACENT_DISTANCE),
    ).filter(
      ({ treeNode }) =>
        ![treeNode, ...listAncestorNodes(treeNode)].some(({ id }) =>
          draggedIds.has(id),
        ),
    ),
    point,
    ADJACENT_DISTANCE,
  );
  if (adjacentNode) {
    const { cross, crossSize } = getAxes(adjacentNode);
    const isOnNode =
      Math.abs(point[cross] - getRectCenter(adjacentNode)[cross]) <=
      (adjacentNode[crossSize] * REPARENT_SIZE_RATIO) / 2;
    if (isOnNode || !adjacentNode.parent) {
      return {
        parentId: adjacentNode.id,
        side,
        ...(adjacentNode === node.parent && {
          index: adjacentNode.children.indexOf(node),
        }),
      };
    }
    if (adjacentNode.parent !== node.parent) {
      return createSiblingTarget(scene, node, adjacentNode, point);
    }
  }

  const columnSide = node.parent === scene.root ? side : undefined;
  const column = (node.parent?.children ?? []).filter(
    child =>
      !draggedIds.has(child.id) &&
      (!columnSide || child.treeNode.side === columnSide),
  );
  if (columnSide && columnSide !== node.treeNode.side) {
    if (
      !isBesideRoot(scene, point) &&
      !findClosestNode(column, point, ADJACENT_DISTANCE)
    ) {
      return null;
    }
    const sibling = findClosestNode(column, point, Infinity);
    return sibling
      ? createSiblingTarget(scene, node, sibling, point)
      : { parentId: scene.root.id, side };
  }

  const { main, mainSize } = getAxes(node);
  const sibling = findClosestNode(column, point, REORDER_DISTANCE);
  const isInColumn =
    sibling &&
    Math.abs(point[main] - getRectCenter(sibling)[main]) <=
      Math.max(sibling[mainSize], node[mainSize]) / 2 + ADJACENT_DISTANCE;
  const target = isInColumn && createSiblingTarget(scene, node, sibling, point);
  return target && changesOrder(node, column, target) ? target : null;
}
