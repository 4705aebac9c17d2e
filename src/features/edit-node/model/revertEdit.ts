import {
  type ElementReference,
  listAncestorNodes,
  type MapTree,
  type TreeNode,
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
  return (
    listAncestorNodes(liveNode)
      .filter(({ record }) => record.collapsed)
      .at(-1) ?? liveNode
  );
}

/** Undoes or redoes a step, shows its effect and keeps a visible node selected. */
export function revertEdit(direction: HistoryDirection): AppThunk {
  return (dispatch, getState) => {
    const previousNode = selectSelectedNode(getState());
    dispatch(editorActions.closeTextEdit());
    const changes = dispatch(direction === 'undo' ? undoEdit() : redoEdit());
    const tree = selectTree(getState());
    const element = findChangedNode(changes, tree);
    if (element) {
      dispatch(editorActions.requestViewport({ kind: 'reveal', element }));
    }
    const visibleNode =
      tree && previousNode && findVisibleNode(tree, previousNode);
    if (visibleNode && visibleNode.id !== previousNode.id) {
      dispatch(
        selectionActions.setSelection({ kind: 'node', id: visibleNode.id }),
      );
    }
  };
}
