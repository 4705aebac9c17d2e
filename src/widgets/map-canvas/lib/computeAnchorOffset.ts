import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import { getInputPort } from '@entities/scene/lib/layout/nodeGeometry';
import type { Point, Scene, SceneNode } from '@entities/scene/model/types';

function getAnchorPoint(node: SceneNode): Point {
  return node.parent ? getInputPort(node) : getRectCenter(node);
}

function findVisibleNode(scene: Scene, previousNode: SceneNode): SceneNode {
  let node = previousNode;
  while (node.parent && !scene.nodesById.has(node.id)) {
    node = node.parent;
  }
  return scene.nodesById.get(node.id) ?? scene.root;
}

/**
 * Returns the vector from `previousNode`, of an earlier scene, to the same node
 * in `scene`, or to its nearest visible ancestor there.
 */
export function computeAnchorOffset(
  previousNode: SceneNode,
  scene: Scene,
): Point {
  return subtractPoints(
    getAnchorPoint(findVisibleNode(scene, previousNode)),
    getAnchorPoint(previousNode),
  );
}
