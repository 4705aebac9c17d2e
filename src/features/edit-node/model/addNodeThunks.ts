import type { TreeNode } from '@abstract/records/tree';
import {
  editorActions,
  selectEditedElement,
  selectTextEdit,
} from '@entities/editor/model/editorSlice';
import {
  selectInsertionPoint,
  selectSelectedNode,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import type { InsertionPoint } from '@entities/editor/model/types';
import { addChildNode } from '@entities/map/model/commands/insertNodes';
import { moveNode } from '@entities/map/model/commands/moveCommands';
import type { MapCommand } from '@entities/map/model/commands/types';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeRestructuring } from '@entities/map/model/reportDeletions';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { insertParentNode } from '../lib/insertParentNode';

export function selectEditedNode(state: RootState) {
  const element = selectEditedElement(state);
  return element && selectTree(state)?.nodesById.get(element.id);
}

/** The root has no siblings, so the point is its first or last child. */
function getSiblingPoint(
  node: TreeNode,
  position: 'before' | 'after',
): InsertionPoint {
  const { id, parent } = node;
  return parent
    ? {
        parentId: parent.id,
        index: parent.children.indexOf(node) + Number(position === 'after'),
      }
    : { parentId: id, index: position === 'before' ? 0 : undefined };
}

/**
 * Adds a node and opens it for typing; both are one undo step. Node
 * `addTargetId` remains the target of Add.
 */
function insertAndEditNode(
  createCommand: (nodeId: string) => MapCommand,
  addTargetId?: string,
): AppThunk {
  return dispatch => {
    const nodeId = createId();
    const result = dispatch(
      executeRestructuring(createCommand(nodeId), nodeId),
    );
    if (!result.isApplied) {
      dispatch(editorActions.closeTextEdit());
      dispatch(selectionActions.setAddRejection(result.reason));
      return;
    }
    dispatch(
      editorActions.openTextEdit({
        element: { kind: 'node', id: nodeId },
        historyKey: nodeId,
        draftText: null,
      }),
    );
    if (addTargetId) {
      dispatch(selectionActions.setAddTarget(addTargetId));
    }
  };
}

export function addNodeAt(
  point: InsertionPoint,
  addTargetId?: string,
): AppThunk {
  return insertAndEditNode(
    nodeId => addChildNode({ nodeId, ...point }),
    addTargetId,
  );
}

/** The parent stays the target, so repeated calls add siblings. */
export function addChildToSelection(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const parentId =
      selectInsertionPoint(state)?.parentId ??
      (selectSelectedNode(state) ?? selectTree(state)?.root)?.id;
    if (parentId) {
      dispatch(addNodeAt({ parentId }, parentId));
    }
  };
}

/** Adds a child to the selected node. `addTarget` is the target of the next Add. */
export function addChildToActiveNode(addTarget: 'parent' | 'child'): AppThunk {
  return (dispatch, getState) => {
    const parentId = selectSelectedNode(getState())?.id;
    if (parentId) {
      dispatch(
        addNodeAt({ parentId }, addTarget === 'parent' ? parentId : undefined),
      );
    } else {
      dispatch(editorActions.closeTextEdit());
    }
  };
}

export function addSiblingToSelection(
  position: 'before' | 'after' = 'after',
): AppThunk {
  return (dispatch, getState) => {
    const node = selectSelectedNode(getState());
    if (node) {
      // "Above" holds only on the same side of the root.
      const side = position === 'before' && node.parent ? node.side : undefined;
      dispatch(
        insertAndEditNode(nodeId =>
          addChildNode({
            nodeId,
            side,
            precedesSibling: position === 'before',
            ...getSiblingPoint(node, position),
          }),
        ),
      );
    }
  };
}

/** Continues at the insertion point, else after the selected node. */
export function addNextNode(): AppThunk {
  return (dispatch, getState) => {
    const point = selectInsertionPoint(getState());
    dispatch(point ? addNodeAt(point) : addSiblingToSelection());
  };
}

/** Continues typing after the parent of the edited node. An empty node moves there. */
export function addSiblingToEditedParent(): AppThunk {
  return (dispatch, getState) => {
    const node = selectEditedNode(getState());
    const textEdit = selectTextEdit(getState());
    if (!textEdit || !node?.parent?.parent) {
      return;
    }
    const point = getSiblingPoint(node.parent, 'after');
    if (node.record.text || node.descendantCount > 0) {
      dispatch(addNodeAt(point, point.parentId));
      return;
    }
    dispatch(
      executeRestructuring(
        moveNode({ nodeId: node.id, ...point }),
        textEdit.historyKey,
      ),
    );
    dispatch(selectionActions.setAddTarget(point.parentId));
    dispatch(
      editorActions.requestViewport({
        kind: 'focus',
        element: textEdit.element,
      }),
    );
  };
}

export function insertParentOfSelection(): AppThunk {
  return (dispatch, getState) => {
    const [firstId, ...otherIds] = selectTopLevelNodes(getState()).map(
      ({ id }) => id,
    );
    if (firstId) {
      dispatch(
        insertAndEditNode(nodeId =>
          insertParentNode(nodeId, [firstId, ...otherIds]),
        ),
      );
    }
  };
}
