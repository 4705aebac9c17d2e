import { getDistanceToRect, rectsIntersect } from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import type { Scene, SceneNode } from '../types';

export type NodePredicate = (node: SceneNode) => boolean;

/** Returns the nodes under `root` in pre-order, without the subtrees that fail `isIncluded`. */
export function listSceneNodes(
  root: SceneNode,
  isIncluded: NodePredicate = () => true,
): SceneNode[] {
  const nodes: SceneNode[] = [];
  // A sync merge can make a tree too deep for recursion.
  const stack = [root];
  for (let node = stack.pop(); node; node = stack.pop()) {
    if (isIncluded(node)) {
      nodes.push(node);
      const { children } = node;
      for (let index = children.length - 1; index >= 0; index--) {
        stack.push(children[index] as SceneNode);
      }
    }
  }
  return nodes;
}

/** Returns, in pre-order, the nodes under `root` whose subtree intersects `rect`. */
export function listSubtreesInRect(root: SceneNode, rect: Rect): SceneNode[] {
  return listSceneNodes(root, node => rectsIntersect(node.subtreeBounds, rect));
}

/** Returns, in pre-order, the nodes whose box intersects `rect`. */
export function listNodesInRect(
  { root }: Pick<Scene, 'root'>,
  rect: Rect,
): SceneNode[] {
  return listSubtreesInRect(root, rect).filter(node =>
    rectsIntersect(node, rect),
  );
}

type LinkedNode = { id: string; parent: LinkedNode | null };

/** Returns the scene's node for `startNode`, or for its nearest visible ancestor. */
export function findVisibleNode(
  { root, nodesById }: Pick<Scene, 'root' | 'nodesById'>,
  startNode: LinkedNode,
): SceneNode {
  let node = startNode;
  while (node.parent && !nodesById.has(node.id)) {
    node = node.parent;
  }
  return nodesById.get(node.id) ?? root;
}

/** Skips the subtrees of excluded nodes. Returns the root when it is excluded. */
export function findNearestNode(
  { root }: Pick<Scene, 'root'>,
  point: Point,
  isExcluded?: NodePredicate,
): SceneNode {
  let nearestNode = root;
  let minDistance = Infinity;
  const stack = [{ node: root, lowerBound: 0 }];
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { node, lowerBound } = entry;
    if (lowerBound > minDistance || isExcluded?.(node)) {
      continue;
    }
    const distance = getDistanceToRect(point, node);
    if (distance <= minDistance) {
      minDistance = distance;
      nearestNode = node;
    }
    node.children
      .map(child => ({
        node: child,
        lowerBound: getDistanceToRect(point, child.subtreeBounds),
      }))
      .sort((first, second) => first.lowerBound - second.lowerBound)
      .reverse()
      .forEach(candidate => stack.push(candidate));
  }
  return nearestNode;
}
