import {
  type ElementReference,
  listAncestorNodes,
} from '@abstract/records/tree';
import type { RecordChange } from '@abstract/records/types';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import type { HistoryDirection } from '@entities/map/model/history/historySlice';
import { redoEdit, undoEdit } from '@entities/map/model/history/historyThunks';
import {
  selectionActions,
  selectSelectedNode,
} from '@entities/map/model/selectionSlice';
import type { AppThunk } from '@shared/lib/store/types';

/** Returns the node that a step restored or edited, when it is the only one. */
function findChangedNode(changes: RecordChange[]): ElementReference | null {
  const [change, otherChange] = changes.filter(
    ({ collection }) => collection === 'nodes',
  );
  return change && !otherChange && !change.after.deletedAt
    ? { kind: 'node', id: change.after.id }
    : null;
}

/** Undoes or redoes a step, shows its effect and keeps a live node selected. */
export function revertEdit(direction: HistoryDirection): AppThunk {
  return (dispatch, getState) => {
    const previousNode = selectSelectedNode(getState());
    dispatch(editorActions.closeTextEdit());
    const element = findChangedNode(
      dispatch(direction === 'undo' ? undoEdit() : redoEdit()),
    );
    if (element) {
      dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
    }
    if (previousNode && !selectSelectedNode(getState())) {
      const tree = selectTree(getState());
      const ancestor = listAncestorNodes(previousNode).find(({ id }) =>
        tree?.nodesById.has(id),
      );
      dispatch(
        selectionActions.setSelection(
          ancestor ? { kind: 'node', id: ancestor.id } : null,
        ),
      );
    }
  };
}
