import type { TreeNode } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  selectSelectedIds,
  selectSelectedNodes,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { selectRemainingNode } from '@entities/editor/model/selectionThunks';
import { deleteElements } from '@entities/map/model/commands/deleteElements';
import { unwrapNodes } from '@entities/map/model/commands/unwrapNodes';
import { executeCommand } from '@entities/map/model/executeCommand';
import { executeRestructuring } from '@entities/map/model/reportDeletions';
import type { AppThunk } from '@shared/lib/store/types';

/** Moves the selection on from `deletedNode`, and keeps its parent still on the screen. */
function leaveDeletedNode(
  deletedNode: TreeNode,
  candidates: TreeNode[],
): AppThunk {
  return dispatch => {
    dispatch(selectRemainingNode(deletedNode, candidates));
    dispatch(
      editorActions.requestViewport({
        kind: 'anchor',
        nodeId: deletedNode.parent?.id,
      }),
    );
  };
}

/** Deletes the selection, and selects an adjacent sibling, else the parent. */
export function deleteSelection(): AppThunk {
  return (dispatch, getState) => {
    const [node] = selectTopLevelNodes(getState());
    dispatch(editorActions.closeDialog());
    const { isApplied } = dispatch(
      executeCommand(deleteElements(selectSelectedIds(getState()))),
    );
    if (isApplied && node?.parent) {
      const siblings = node.parent.children;
      dispatch(
        leaveDeletedNode(
          node,
          siblings.slice(Math.max(0, siblings.indexOf(node) - 1)),
        ),
      );
    }
  };
}

/** Deletes decorations and relations at once; a node needs confirmation. */
export function requestSelectionDeletion(): AppThunk {
  return (dispatch, getState) => {
    if (selectTopLevelNodes(getState())[0]?.parent) {
      dispatch(editorActions.openDialog({ kind: 'deleteSelection' }));
    } else {
      dispatch(deleteSelection());
    }
  };
}

/** Deletes each selected node, and moves its children up into its position. */
export function unwrapSelection(): AppThunk {
  return (dispatch, getState) => {
    const [firstNode] = selectTopLevelNodes(getState());
    const nodeIds = selectSelectedNodes(getState())
      .filter(node => node.parent ?? node === firstNode)
      .map(({ id }) => id);
    const { isApplied } = dispatch(executeRestructuring(unwrapNodes(nodeIds)));
    if (isApplied && firstNode?.parent) {
      dispatch(editorActions.closeTextEdit());
      dispatch(leaveDeletedNode(firstNode, firstNode.children));
    }
  };
}
