import {
  editorActions,
  selectEditedElement,
} from '@entities/editor/model/editorSlice';
import {
  addChildNode,
  addSiblingNode,
} from '@entities/map/model/commands/insertNodes';
import type { MapCommand } from '@entities/map/model/commands/types';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import {
  selectionActions,
  selectSelectedNode,
} from '@entities/map/model/selectionSlice';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

export function selectEditedNode(state: RootState) {
  const element = selectEditedElement(state);
  return element && selectTree(state)?.nodesById.get(element.id);
}

/**
 * Adds a node and opens it for typing; both are one undo step. Selects node
 * `selectedNodeId`, by default the new one.
 */
function insertAndEditNode(
  createCommand: (nodeId: string) => MapCommand,
  selectedNodeId?: string,
): AppThunk {
  return dispatch => {
    const nodeId = createId();
    if (!dispatch(executeCommand(createCommand(nodeId), nodeId)).isApplied) {
      return;
    }
    dispatch(
      selectionActions.setSelection({
        kind: 'node',
        id: selectedNodeId ?? nodeId,
      }),
    );
    dispatch(
      editorActions.openTextEdit({
        element: { kind: 'node', id: nodeId },
        historyKey: nodeId,
        draftText: null,
      }),
    );
  };
}

/** The selection stays on the parent, so repeated calls add siblings. */
export function addChildToSelection(): AppThunk {
  return (dispatch, getState) => {
    const parent =
      selectSelectedNode(getState()) ?? selectTree(getState())?.root;
    if (parent) {
      dispatch(
        insertAndEditNode(
          nodeId => addChildNode({ nodeId, parentId: parent.id }),
          parent.id,
        ),
      );
    }
  };
}

/** Adds a child to the edited node, else to the selected one. */
export function addChildToActiveNode(
  selectionTarget: 'parent' | 'child',
): AppThunk {
  return (dispatch, getState) => {
    const parentId = (
      selectEditedNode(getState()) ?? selectSelectedNode(getState())
    )?.id;
    if (!parentId) {
      dispatch(editorActions.closeTextEdit());
      return;
    }
    dispatch(
      insertAndEditNode(
        nodeId => addChildNode({ nodeId, parentId }),
        selectionTarget === 'parent' ? parentId : undefined,
      ),
    );
  };
}

/** The root has no siblings, so it gets a child. */
export function addSiblingToSelection(): AppThunk {
  return (dispatch, getState) => {
    const node = selectSelectedNode(getState());
    dispatch(
      node?.parent
        ? insertAndEditNode(nodeId =>
            addSiblingNode({ nodeId, siblingId: node.id }),
          )
        : addChildToActiveNode('child'),
    );
  };
}

/** Adds a node after the parent of the edited node, and selects their parent. */
export function addSiblingToEditedParent(): AppThunk {
  return (dispatch, getState) => {
    const sibling = selectEditedNode(getState())?.parent;
    if (sibling?.parent) {
      dispatch(
        insertAndEditNode(
          nodeId => addSiblingNode({ nodeId, siblingId: sibling.id }),
          sibling.parent.id,
        ),
      );
    }
  };
}
