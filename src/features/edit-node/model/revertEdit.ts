import {
  type ElementReference,
  findVisibleAncestor,
  listAncestorNodes,
  type MapTree,
  type TreeNode,
} from '@abstract/records/tree';
import type { RecordChange } from '@abstract/records/types';
import {
  editorActions,
  selectEditedElement,
  selectTextEdit,
} from '@entities/editor/model/editorSlice';
import {
  selectInsertionPoint,
  selectPrimaryElement,
  selectSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import type { InsertionPoint } from '@entities/editor/model/types';
import { selectTree } from '@entities/map/model/documentSlice';
import { TEXT_FIELDS } from '@entities/map/model/editableText';
import type { HistoryDirection } from '@entities/map/model/history/historySlice';
import {
  redoEdit,
  selectLastStep,
  undoEdit,
  undoPartOfStep,
} from '@entities/map/model/history/historyThunks';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { selectInputText } from './textEditThunks';

/**
 * Returns the only edited node, the root of a restored subtree, or the parent
 * of a deleted one.
 */
function findChangedNode(
  changes: RecordChange[],
  tree: MapTree | null,
): ElementReference | null {
  const nodeChanges = changes.filter(change => change.collection === 'nodes');
  const record = nodeChanges.find(
    ({ before, after }) =>
      nodeChanges.length === 1 ||
      (before?.deletedAt !== after.deletedAt &&
        tree?.nodesById.has(after.parentId ?? '')),
  )?.after;
  const id = record?.deletedAt ? record.parentId : record?.id;
  return id ? { kind: 'node', id } : null;
}

/** Returns `previousNode` in `tree`, or its nearest ancestor that is drawn. */
function findVisibleNode(tree: MapTree, previousNode: TreeNode): TreeNode {
  const liveNode =
    [previousNode, ...listAncestorNodes(previousNode)]
      .map(({ id }) => tree.nodesById.get(id))
      .find(Boolean) ?? tree.root;
  return findVisibleAncestor(liveNode);
}

/** Returns where the subtree that contained `previousNode` was, if `tree` lacks it. */
function findVacatedPoint(
  tree: MapTree,
  previousNode: TreeNode,
): InsertionPoint | undefined {
  const node = [previousNode, ...listAncestorNodes(previousNode)]
    .filter(({ id }) => !tree.nodesById.has(id))
    .at(-1);
  return node?.parent
    ? { parentId: node.parent.id, index: node.parent.children.indexOf(node) }
    : undefined;
}

/** The selected node. In a run of undone adds, the node that `changes` delete. */
function selectCurrentNode(state: RootState, changes: RecordChange[]) {
  const deletion =
    selectInsertionPoint(state) &&
    changes.find(
      ({ collection, after }) => collection === 'nodes' && after.deletedAt,
    );
  return deletion
    ? selectTree(state)?.nodesById.get(deletion.after.id)
    : selectSelectedNode(state);
}

/**
 * Adding an element and typing its text are one step, whose key is the
 * element's id. While the edit is open, the text is undone first.
 */
function undoTypingOfNewElement(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const element = selectEditedElement(getState());
    const step = selectLastStep(getState(), 'undo');
    if (
      !element ||
      !selectInputText(getState()) ||
      step?.historyKey !== element.id ||
      step.changes.every(({ before }) => before)
    ) {
      return false;
    }
    dispatch(
      undoPartOfStep(
        TEXT_FIELDS[element.kind].createCommand(element.id, ''),
        element.id,
      ),
    );
    return true;
  };
}

/**
 * Undoes or redoes a step and shows its effect. An edit stays open while its
 * element is drawn, and typing never moves on to another node.
 */
export function revertEdit(direction: HistoryDirection): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    const changes =
      direction === 'undo' && dispatch(undoTypingOfNewElement())
        ? []
        : dispatch(direction === 'undo' ? undoEdit() : redoEdit());
    const tree = selectTree(getState());
    const element = findChangedNode(changes, tree);
    if (element) {
      dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
    }
    const previousNode = selectCurrentNode(previousState, changes);
    const visibleNode =
      tree && previousNode && findVisibleNode(tree, previousNode);
    if (visibleNode && visibleNode.id !== previousNode.id) {
      const point = findVacatedPoint(tree, previousNode);
      dispatch(editorActions.closeTextEdit());
      dispatch(
        selectionActions.setInsertionPoint(
          point?.parentId === visibleNode.id
            ? point
            : { parentId: visibleNode.id },
        ),
      );
    } else if (
      selectTextEdit(getState()) &&
      !selectPrimaryElement(getState())
    ) {
      dispatch(editorActions.closeTextEdit());
    }
  };
}
