import type { MapTree } from '@abstract/records/tree';

import type { Scene, SceneNode } from '../../model/types';

/** A look-up positions only the nodes along the path from `root`. */
export function createNodeIndex(
  tree: MapTree,
  root: SceneNode,
): Scene['nodesById'] {
  const nodesById = new Map([[root.id, root]]);
  const findNode = (nodeId: string): SceneNode | undefined => {
    const parent = !nodesById.has(nodeId) && tree.nodesById.get(nodeId)?.parent;
    if (parent) {
      findNode(parent.id)?.children.forEach(node =>
        nodesById.set(node.id, node),
      );
    }
    return nodesById.get(nodeId);
  };
  return { get: findNode, has: nodeId => findNode(nodeId) !== undefined };
}
