import { listAncestorNodes, type TreeNode } from '@abstract/records/tree';

import { findRow } from './findRow';

export type DropPosition = {
  parentId: string;
  /** Among the parent's children without the dragged node. */
  index: number;
  /** Index of the row that the insertion line is drawn above. */
  rowIndex: number;
  depth: number;
};

/**
 * Resolves a drop of `node` above row `requestedIndex`. The depth is the
 * valid one nearest to `requestedDepth`.
 */
export function findDropPosition(
  root: TreeNode,
  node: TreeNode,
  requestedIndex: number,
  requestedDepth: number,
): DropPosition | undefined {
  const clampedIndex = Math.max(
    1,
    Math.min(requestedIndex, root.subtree.visibleNodeCount),
  );
  const endIndex = node.visibleIndex + node.subtree.visibleNodeCount;
  const isAtDraggedRows =
    clampedIndex >= node.visibleIndex && clampedIndex <= endIndex;
  const rowIndex = isAtDraggedRows ? node.visibleIndex : clampedIndex;
  const nextIndex = isAtDraggedRows ? endIndex : clampedIndex;
  const previousRow = findRow(root, rowIndex - 1);
  if (!previousRow) {
    return undefined;
  }
  const depth = Math.max(
    findRow(root, nextIndex)?.depth ?? root.depth + 1,
    Math.min(requestedDepth, previousRow.depth + 1),
  );
  const nodesByDepth = [
    previousRow,
    ...listAncestorNodes(previousRow),
  ].reverse();
  const parent = nodesByDepth[depth - root.depth - 1];
  return (
    parent && {
      parentId: parent.id,
      index:
        parent.children
          .filter(child => child !== node)
          .findIndex(child => child === nodesByDepth[depth - root.depth]) + 1,
      rowIndex,
      depth,
    }
  );
}
