import {
  selectAddRejection,
  selectSelectedNode,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { toggleElementSelection } from '@entities/editor/model/selectionThunks';
import { selectTree } from '@entities/map/model/documentSlice';
import { reportRejection } from '@entities/map/model/executeCommand';
import { typeElementText } from '@entities/map/model/typeElementText';
import { pasteTextChange } from '@features/copy-node/model/pasteThunks';
import { selectRowRange } from '@features/edit-outline/model/selectRowRange';
import type { AppThunk } from '@shared/lib/store/types';
import type { TextChange } from '@shared/lib/text/describeTextChange';

/** Applies the new content of a row's input, as typing or as a paste. */
export function changeRowText(
  nodeId: string,
  change: TextChange,
  historyKey?: string,
): AppThunk {
  return (dispatch, getState) => {
    const rejection = selectAddRejection(getState());
    if (rejection) {
      dispatch(reportRejection(rejection));
      return;
    }
    if (selectSelection(getState()).elements.length !== 1) {
      dispatch(selectionActions.setNode(nodeId));
    }
    if (!dispatch(pasteTextChange(change))) {
      dispatch(
        typeElementText({ kind: 'node', id: nodeId }, change.text, historyKey),
      );
    }
  };
}

export type RowClickEvent = Record<
  'ctrlKey' | 'metaKey' | 'shiftKey',
  boolean
> & { preventDefault: () => void };

/** Mod toggles the row, and Shift extends the selection to it from another row. */
export function handleRowClick(nodeId: string, event: RowClickEvent): AppThunk {
  return (dispatch, getState) => {
    const node = selectTree(getState())?.nodesById.get(nodeId);
    if (event.ctrlKey || event.metaKey) {
      event.preventDefault();
      dispatch(toggleElementSelection({ kind: 'node', id: nodeId }));
    } else if (
      event.shiftKey &&
      node &&
      node !== selectSelectedNode(getState())
    ) {
      event.preventDefault();
      dispatch(selectRowRange(node.visibleIndex));
    } else {
      dispatch(selectionActions.setNode(nodeId));
    }
  };
}
