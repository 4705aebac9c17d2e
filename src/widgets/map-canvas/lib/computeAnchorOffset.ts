import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import { getInputPort } from '@entities/scene/lib/layout/nodeGeometry';
import { findVisibleNode } from '@entities/scene/lib/queries/findNodes';
import type { Point, Scene, SceneNode } from '@entities/scene/model/types';

function getAnchorPoint(node: SceneNode): Point {
  return node.parent ? getInputPort(node) : getRectCenter(node);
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
