import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Point } from '@entities/scene/lib/geometry/types';
import { getInputPort } from '@entities/scene/lib/layout/nodeGeometry';
import { findVisibleNode } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

function getAnchorPoint(node: SceneNode): Point {
  return node.treeNode.depth > 0 ? getInputPort(node) : getRectCenter(node);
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
