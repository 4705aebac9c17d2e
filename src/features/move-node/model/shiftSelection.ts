import {
  editorActions,
  selectIsEditingText,
  selectIsOutlineOpen,
} from '@entities/editor/model/editorSlice';
import {
  selectInsertionPoint,
  selectSelectedIds,
  selectSelectedNode,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import {
  findShiftTarget,
  listSiblingRuns,
  type ShiftDirection,
  type SiblingArrangement,
} from '@entities/map/lib/findShiftTarget';
import { shiftNodes } from '@entities/map/model/commands/shiftNodes';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { executeRestructuring } from '@entities/map/model/reportDeletions';
import type { AppThunk, RootState } from '@shared/lib/store/types';

function selectArrangement(state: RootState): SiblingArrangement {
  if (selectIsOutlineOpen(state)) {
    return 'rows';
  }
  return selectOpenMap(state)?.layout === 'balanced' ? 'sides' : 'column';
}

export function selectCanShiftSelection(
  state: RootState,
  direction: ShiftDirection,
): boolean {
  const arrangement = selectArrangement(state);
  return listSiblingRuns(selectTopLevelNodes(state), arrangement).some(run =>
    findShiftTarget(run, direction, arrangement),
  );
}

/** Moves the selected nodes by one level, or past the sibling that is displayed next. */
export function shiftSelection(direction: ShiftDirection): AppThunk {
  return (dispatch, getState) => {
    const { nodeIds } = selectSelectedIds(getState());
    dispatch(
      executeRestructuring(
        shiftNodes(nodeIds, direction, selectArrangement(getState())),
      ),
    );
    const node = selectSelectedNode(getState());
    if (node?.parent) {
      dispatch(
        editorActions.requestViewport({
          kind: 'reveal',
          element: { kind: 'node', id: node.id },
        }),
      );
      if (selectIsEditingText(getState()) && selectInsertionPoint(getState())) {
        dispatch(selectionActions.setAddTarget(node.parent.id));
      }
    }
  };
}
