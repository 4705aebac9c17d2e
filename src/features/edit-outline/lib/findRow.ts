import type { TreeNode } from '@abstract/records/tree';
import { findPartitionIndex } from '@shared/lib/findPartitionIndex';

function findChildAtRow(
  { children }: TreeNode,
  rowIndex: number,
): TreeNode | undefined {
  const nextIndex = findPartitionIndex(
    children.length,
    index => (children[index] as TreeNode).visibleIndex <= rowIndex,
  );
  return children[nextIndex - 1];
}

/** Returns the node whose `visibleIndex` is `rowIndex`. */
export function findRow(
  root: TreeNode,
  rowIndex: number,
): TreeNode | undefined {
  if (rowIndex < 0 || rowIndex >= root.subtree.visibleNodeCount) {
    return undefined;
  }
  let node: TreeNode | undefined = root;
  while (node && node.visibleIndex !== rowIndex) {
    node = findChildAtRow(node, rowIndex);
  }
  return node;
}
