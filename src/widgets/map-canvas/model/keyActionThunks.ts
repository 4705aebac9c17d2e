import { dismissEditorMode } from '@entities/editor/model/dismissEditorMode';
import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import {
  applyToSelectedNode,
  selectionActions,
  selectSelectedNode,
  selectSelection,
} from '@entities/map/model/selectionSlice';
import { decorateSelectedNode } from '@features/decorate-node/model/decorateSelectedNode';
import {
  addChildToActiveNode,
  addSiblingToSelection,
} from '@features/edit-node/model/addNodeThunks';
import { toggleNodeCollapse } from '@features/edit-node/model/collapseThunks';
import { requestSelectionDeletion } from '@features/edit-node/model/deletionThunks';
import { revertEdit } from '@features/edit-node/model/revertEdit';
import { editSelection } from '@features/edit-node/model/textEditThunks';
import { pickRelationEnd } from '@features/link-nodes/model/relationThunks';
import { reorderSelectedNode } from '@features/move-node/model/moveThunks';
import {
  coverLastNode,
  revealNextNode,
} from '@features/study-map/model/studyThunks';
import type { AppThunk } from '@shared/lib/store/types';

import type { SimpleKeyAction } from '../lib/resolveKeyAction';
import {
  cycleAttachments,
  selectAndRevealElement,
  selectReferenceNode,
} from './navigationThunks';

/** Applies the active tool to the selected node; with no tool, adds a sibling. */
const activateSelection: AppThunk = (dispatch, getState) => {
  const node = selectSelectedNode(getState());
  const { kind } = selectTool(getState());
  if (!selectSelection(getState())) {
    const root = selectReferenceNode(getState());
    if (root) {
      dispatch(selectAndRevealElement({ kind: 'node', id: root.id }));
    }
  } else if (!node) {
    dispatch(editSelection());
  } else if (kind === 'relation') {
    dispatch(pickRelationEnd(node.id));
  } else if (kind === 'select' || kind === 'marker') {
    dispatch(addSiblingToSelection());
  } else {
    dispatch(decorateSelectedNode());
  }
};

export const KEY_ACTION_THUNKS: Record<SimpleKeyAction, AppThunk> = {
  activateSelection,
  addChild: addChildToActiveNode('child'),
  editText: editSelection(),
  replaceText: editSelection(''),
  deleteSelection: requestSelectionDeletion(),
  moveBackward: reorderSelectedNode(-1),
  moveForward: reorderSelectedNode(1),
  selectPreviousAttachment: cycleAttachments(-1),
  selectNextAttachment: cycleAttachments(1),
  undo: revertEdit('undo'),
  redo: revertEdit('redo'),
  revealNext: revealNextNode(),
  coverLast: coverLastNode(),
  finishText: dispatch => dispatch(editorActions.closeTextEdit()),
  openFind: dispatch => dispatch(editorActions.setFindOpen(true)),
  openExport: dispatch =>
    dispatch(editorActions.openDialog({ kind: 'export' })),
  openShortcuts: dispatch =>
    dispatch(editorActions.openDialog({ kind: 'shortcuts' })),
  fitMap: dispatch => dispatch(editorActions.requestViewport({ kind: 'fit' })),
  toggleCollapse: applyToSelectedNode(toggleNodeCollapse),
  dismiss(dispatch) {
    if (!dispatch(dismissEditorMode())) {
      dispatch(selectionActions.setSelection(null));
    }
  },
};
