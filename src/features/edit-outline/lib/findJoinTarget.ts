import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import { isUnreferencedLeaf } from '@entities/map/lib/isUnreferencedLeaf';

/**
 * Returns the parent or sibling in the row above `node`, when the two can
 * become one node without the loss of any text or other record.
 */
export function findJoinTarget(
  tree: MapTree,
  node: TreeNode,
): TreeNode | undefined {
  const target = tree.nodes[tree.nodes.indexOf(node) - 1];
  const canJoin =
    target &&
    (target === node.parent || target.parent === node.parent) &&
    target.record.text.length + node.record.text.length <=
      MAX_NODE_TEXT_LENGTH &&
    (isUnreferencedLeaf(tree, node) || isUnreferencedLeaf(tree, target));
  return canJoin ? target : undefined;
}
