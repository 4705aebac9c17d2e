import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import type { HistoryDirection } from '@entities/map/model/history/historySlice';
import { redoEdit, undoEdit } from '@entities/map/model/history/historyThunks';
import type { AppThunk } from '@shared/lib/store/types';

import { findRow } from '../lib/findRow';

/** Undoes or redoes a step, and selects a row that it wrote, else the nearest that remains. */
export function revertRowEdit(direction: HistoryDirection): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    const previousRoot = selectTree(previousState)?.root;
    const changes = dispatch(direction === 'undo' ? undoEdit() : redoEdit());
    const nodesById = selectTree(getState())?.nodesById;
    const isVisible = ({ id }: { id: string }) =>
      (nodesById?.get(id)?.visibleIndex ?? -1) >= 0;
    let nearestRow = selectSelectedNode(previousState) ?? undefined;
    while (nearestRow && !isVisible(nearestRow)) {
      nearestRow =
        previousRoot && findRow(previousRoot, nearestRow.visibleIndex - 1);
    }
    const row =
      changes
        .map(change => change.after)
        .reverse()
        .find(isVisible) ?? nearestRow;
    if (row) {
      dispatch(selectionActions.setNode(row.id));
    }
  };
}
