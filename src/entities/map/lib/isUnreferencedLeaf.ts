import type { MapTree, TreeNode } from '@abstract/records/tree';

import { listOptionalValues } from './listOptionalValues';

/** Returns true when deleting `node` would delete nothing but its text. */
export function isUnreferencedLeaf(
  { relations }: MapTree,
  node: TreeNode,
): boolean {
  return (
    node.parent !== null &&
    node.children.length === 0 &&
    node.decorations.length === 0 &&
    listOptionalValues(node.record).length === 0 &&
    !relations.some(
      ({ fromNodeId, toNodeId }) =>
        fromNodeId === node.id || toNodeId === node.id,
    )
  );
}
