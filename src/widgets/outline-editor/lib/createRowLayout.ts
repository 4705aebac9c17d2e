import type { MapTree } from '@abstract/records/tree';
import { findPartitionIndex } from '@shared/lib/findPartitionIndex';

import { MIN_ROW_HEIGHT } from './rowMetrics';

/**
 * Positions the visible nodes of `tree` as rows, without listing them. A row
 * that is not in `heightsByNodeId` has `MIN_ROW_HEIGHT`.
 */
export function createRowLayout(
  tree: MapTree | null,
  heightsByNodeId: ReadonlyMap<string, number>,
) {
  const rowCount = tree?.root.subtree.visibleNodeCount ?? 0;
  const measuredRows = [...heightsByNodeId]
    .map(([nodeId, height]) => ({
      rowIndex: tree?.nodesById.get(nodeId)?.visibleIndex ?? -1,
      height,
    }))
    .filter(({ rowIndex }) => rowIndex >= 0)
    .sort((first, second) => first.rowIndex - second.rowIndex);
  let extraHeight = 0;
  const cumulativeExtraHeights = measuredRows.map(
    ({ height }) => (extraHeight += height - MIN_ROW_HEIGHT),
  );

  const getRowOffset = (rowIndex: number) => {
    const precedingCount = findPartitionIndex(
      measuredRows.length,
      index => (measuredRows[index]?.rowIndex ?? 0) < rowIndex,
    );
    return (
      rowIndex * MIN_ROW_HEIGHT +
      (cumulativeExtraHeights[precedingCount - 1] ?? 0)
    );
  };

  return {
    contentHeight: getRowOffset(rowCount),
    getRowOffset,
    getRowHeight: (nodeId: string) =>
      heightsByNodeId.get(nodeId) ?? MIN_ROW_HEIGHT,
    /** Returns 0 above the first row, and the row count below the last. */
    findRowIndex: (offset: number) =>
      findPartitionIndex(rowCount, index => getRowOffset(index + 1) <= offset),
  };
}
