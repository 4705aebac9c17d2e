import type { Point, Rect, Scene, SceneNode } from '../../model/types';
import { getDistanceToRect, rectsIntersect } from '../geometry/rects';

export type NodePredicate = (node: SceneNode) => boolean;

/** Returns the nodes under `root` in pre-order, without the subtrees that fail `isIncluded`. */
export function listSceneNodes(
  root: SceneNode,
  isIncluded: NodePredicate = () => true,
): SceneNode[] {
  const nodes: SceneNode[] = [];
  const visitNode = (node: SceneNode) => {
    if (isIncluded(node)) {
      nodes.push(node);
      node.children.forEach(visitNode);
    }
  };
  visitNode(root);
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

/** Skips the subtrees of excluded nodes. Returns the root when it is excluded. */
export function findNearestNode(
  { root }: Pick<Scene, 'root'>,
  point: Point,
  isExcluded?: NodePredicate,
): SceneNode {
  let nearestNode = root;
  let minDistance = Infinity;
  const visitNode = (node: SceneNode) => {
    if (isExcluded?.(node)) {
      return;
    }
    const distance = getDistanceToRect(point, node);
    if (distance <= minDistance) {
      minDistance = distance;
      nearestNode = node;
    }
    const candidates = node.children
      .map(child => ({
        child,
        lowerBound: getDistanceToRect(point, child.subtreeBounds),
      }))
      .sort((first, second) => first.lowerBound - second.lowerBound);
    for (const { child, lowerBound } of candidates) {
      if (lowerBound <= minDistance) {
        visitNode(child);
      }
    }
  };
  visitNode(root);
  return nearestNode;
}
