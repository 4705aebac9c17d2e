import { editorActions } from '@entities/editor/model/editorSlice';
import { deleteDecorations } from '@entities/map/model/commands/decorationCommands';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { deleteRelation } from '@entities/map/model/commands/relationCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import {
  executeCommand,
  reportRejection,
} from '@entities/map/model/executeCommand';
import {
  selectionActions,
  selectSelectedNode,
  selectSelection,
} from '@entities/map/model/selectionSlice';
import type { AppThunk } from '@shared/lib/store/types';

/** Deletes a decoration or relation at once; a node needs confirmation. */
export function requestSelectionDeletion(): AppThunk {
  return (dispatch, getState) => {
    const element = selectSelection(getState());
    const node = selectSelectedNode(getState());
    if (node?.parent) {
      dispatch(
        editorActions.openDialog({ kind: 'deleteNode', nodeId: node.id }),
      );
    } else if (node) {
      dispatch(reportRejection('rootNode'));
    } else if (element?.kind === 'decoration') {
      dispatch(executeCommand(deleteDecorations([element.id])));
    } else if (element) {
      dispatch(executeCommand(deleteRelation(element.id)));
    }
  };
}

/** Deletes the subtree and selects an adjacent sibling, else the parent. */
export function confirmNodeDeletion(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    const node = selectTree(getState())?.nodesById.get(nodeId);
    dispatch(editorActions.closeDialog());
    if (!node?.parent) {
      return;
    }
    const siblings = node.parent.children;
    const index = siblings.indexOf(node);
    const { id } = siblings[index - 1] ?? siblings[index + 1] ?? node.parent;
    dispatch(executeCommand(deleteNode(nodeId)));
    dispatch(selectionActions.setSelection({ kind: 'node', id }));
    dispatch(
      editorActions.requestViewport({ kind: 'anchor', nodeId: node.parent.id }),
    );
  };
}
