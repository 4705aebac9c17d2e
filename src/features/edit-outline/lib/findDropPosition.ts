import {
  isInSubtree,
  listAncestorNodes,
  type TreeNode,
} from '@abstract/records/tree';

import type { NodePosition } from './findMovePosition';

export type DropPosition = NodePosition & {
  /** Index of the row that the insertion line is drawn above. */
  rowIndex: number;
  depth: number;
};

/**
 * Resolves a drop of `node` above `rows[requestedIndex]`. The depth is the
 * valid one nearest to `requestedDepth`.
 */
export function findDropPosition(
  rows: TreeNode[],
  node: TreeNode,
  requestedIndex: number,
  requestedDepth: number,
): DropPosition | undefined {
  const isDraggedRow = (index: number) => {
    const row = rows[index];
    return row !== undefined && isInSubtree(row, node);
  };
  let rowIndex = Math.max(1, Math.min(requestedIndex, rows.length));
  let nextIndex = rowIndex;
  while (isDraggedRow(rowIndex - 1)) {
    rowIndex--;
  }
  while (isDraggedRow(nextIndex)) {
    nextIndex++;
  }
  const previousRow = rows[rowIndex - 1];
  if (!previousRow) {
    return undefined;
  }
  const depth = Math.max(
    rows[nextIndex]?.depth ?? 1,
    Math.min(requestedDepth, previousRow.depth + 1),
  );
  const nodesByDepth = [
    previousRow,
    ...listAncestorNodes(previousRow),
  ].reverse();
  const parent = nodesByDepth[depth - 1];
  return (
    parent && {
      parentId: parent.id,
      index:
        parent.children
          .filter(child => child !== node)
          .findIndex(child => child === nodesByDepth[depth]) + 1,
      rowIndex,
      depth,
    }
  );
}
