import type { MapTree, TreeNode } from '@abstract/records/tree';

/** Returns true when deleting `node` would delete no other record. */
export function isUnreferencedLeaf(
  { relations }: MapTree,
  node: TreeNode,
): boolean {
  return (
    node.parent !== null &&
    node.children.length === 0 &&
    node.decorations.length === 0 &&
    !relations.some(
      ({ fromNodeId, toNodeId }) =>
        fromNodeId === node.id || toNodeId === node.id,
    )
  );
}
