import type { TreeNode } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  selectSelectedIds,
  selectSelectedNodes,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { deleteElements } from '@entities/map/model/commands/deleteElements';
import { unwrapNodes } from '@entities/map/model/commands/unwrapNodes';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { executeRestructuring } from '@entities/map/model/reportDeletions';
import type { AppThunk } from '@shared/lib/store/types';

/** Selects the first of `candidates` that is still live, else `parent`. */
function selectRemainingNode(
  parent: TreeNode,
  candidates: TreeNode[],
): AppThunk {
  return (dispatch, getState) => {
    const nodesById = selectTree(getState())?.nodesById;
    const node = candidates.find(({ id }) => nodesById?.has(id)) ?? parent;
    dispatch(selectionActions.setNode(node.id));
    dispatch(
      editorActions.requestViewport({ kind: 'anchor', nodeId: parent.id }),
    );
  };
}

/** Deletes the selection, and selects an adjacent sibling, else the parent. */
export function deleteSelection(): AppThunk {
  return (dispatch, getState) => {
    const [node] = selectTopLevelNodes(getState());
    dispatch(editorActions.closeDialog());
    dispatch(executeCommand(deleteElements(selectSelectedIds(getState()))));
    if (node?.parent) {
      const siblings = node.parent.children;
      dispatch(
        selectRemainingNode(
          node.parent,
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
      dispatch(selectRemainingNode(firstNode.parent, firstNode.children));
    }
  };
}
