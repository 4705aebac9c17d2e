import { selectSelectedNodes } from '@entities/editor/model/selectionSelectors';
import { selectAllElements } from '@entities/editor/model/selectionThunks';
import { selectTree } from '@entities/map/model/documentSlice';
import { requestSelectionDeletion } from '@features/edit-node/model/deletionThunks';
import {
  type CaretPosition,
  joinWithNextRow,
  joinWithPreviousRow,
  selectAdjacentRow,
  splitRow,
} from '@features/edit-outline/model/rowThunks';
import { selectRowRange } from '@features/edit-outline/model/selectRowRange';
import type { AppThunk } from '@shared/lib/store/types';
import type { TextRange } from '@shared/lib/text/findInsertedRange';

import type { RowAction } from '../lib/resolveRowKey';

/**
 * Performs `action` in the row of `nodeId`, and returns where the caret goes.
 * `selection` defaults to the end of the text.
 */
export function performRowAction(
  action: RowAction,
  nodeId: string,
  selection?: TextRange,
): AppThunk<CaretPosition | void> {
  return (dispatch, getState) => {
    const node = selectTree(getState())?.nodesById.get(nodeId);
    if (!node) {
      return;
    }
    const hasSelectedRows = selectSelectedNodes(getState()).length > 1;
    const { length } = node.record.text;
    const step = action.endsWith('Previous') ? -1 : 1;

    switch (action) {
      case 'split':
        return dispatch(
          splitRow(node, selection ?? { start: length, end: length }),
        );
      case 'joinPrevious':
      case 'joinNext':
        return hasSelectedRows
          ? dispatch(requestSelectionDeletion())
          : dispatch((step < 0 ? joinWithPreviousRow : joinWithNextRow)(node));
      case 'focusPrevious':
      case 'focusNext':
        return {
          nodeId: selectAdjacentRow(getState(), node, step)?.id ?? nodeId,
        };
      case 'extendPrevious':
      case 'extendNext':
        return dispatch(selectRowRange(node.visibleIndex + step));
      case 'selectAll':
        return dispatch(selectAllElements());
    }
  };
}
