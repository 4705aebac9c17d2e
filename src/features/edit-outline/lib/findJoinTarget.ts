import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import { isUnreferencedLeaf } from '@entities/map/lib/isUnreferencedLeaf';

import { findSibling } from './findMovePosition';

/**
 * Returns the parent or sibling in the row above `node`, when the two can
 * become one node without the loss of any text or other record.
 */
export function findJoinTarget(
  tree: MapTree,
  node: TreeNode,
): TreeNode | undefined {
  const previousSibling = findSibling(node, -1);
  const target = previousSibling ?? node.parent;
  const canJoin =
    target &&
    !previousSibling?.descendantCount &&
    target.record.text.length + node.record.text.length <=
      MAX_NODE_TEXT_LENGTH &&
    (isUnreferencedLeaf(tree, node) || isUnreferencedLeaf(tree, target));
  return canJoin ? target : undefined;
}
