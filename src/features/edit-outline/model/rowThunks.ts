import type { TreeNode } from '@abstract/records/tree';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { unwrapNodes } from '@entities/map/model/commands/unwrapNodes';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { executeRestructuring } from '@entities/map/model/reportDeletions';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import type { TextRange } from '@shared/lib/text/findInsertedRange';

import { findRow } from '../lib/findRow';
import { joinNodes, splitNode } from './outlineCommands';

/** `caretIndex` defaults to the end of the text. */
export type CaretPosition = { nodeId: string; caretIndex?: number };

/** Returns where the caret goes, or `undefined` when nothing changed. */
type RowThunk = AppThunk<CaretPosition | undefined>;

export function selectAdjacentRow(
  state: RootState,
  node: TreeNode,
  step: -1 | 1,
): TreeNode | undefined {
  const tree = selectTree(state);
  return tree ? findRow(tree.root, node.visibleIndex + step) : undefined;
}

/**
 * Returns the previous sibling, when the undo history shows that `node` was
 * split from its text. That sibling's children lie between the two rows.
 */
function selectSplitOrigin(
  state: RootState,
  node: TreeNode,
): TreeNode | undefined {
  const sibling = node.parent?.children[node.parent.children.indexOf(node) - 1];
  const step = state.history[node.record.mapId]?.undo.find(
    ({ historyKey }) => historyKey === node.id,
  );
  const isSplit = step?.changes.some(
    change =>
      change.collection === 'nodes' &&
      change.after.id === sibling?.id &&
      change.after.text !== change.before?.text,
  );
  return isSplit ? sibling : undefined;
}

export function splitRow(node: TreeNode, selection: TextRange): RowThunk {
  return dispatch => {
    const newNodeId = createId();
    const result = dispatch(
      executeCommand(splitNode(node.id, selection, newNodeId), newNodeId),
    );
    if (!result.isApplied) {
      dispatch(selectionActions.setAddRejection(result.reason));
      return undefined;
    }
    const isInsertedBefore =
      selection.start === 0 &&
      selection.end < node.record.text.length &&
      node.parent;
    return { nodeId: isInsertedBefore ? node.id : newNodeId, caretIndex: 0 };
  };
}

function joinRows(first?: TreeNode, second?: TreeNode): RowThunk {
  return (dispatch, getState) => {
    if (
      !first ||
      !second ||
      !dispatch(executeRestructuring(joinNodes(first.id, second.id))).isApplied
    ) {
      return undefined;
    }
    const { id } = selectTree(getState())?.nodesById.get(first.id) ?? second;
    return { nodeId: id, caretIndex: first.record.text.length };
  };
}

/** An empty row is only deleted, and its children move up. */
export function joinWithPreviousRow(node: TreeNode): RowThunk {
  return (dispatch, getState) => {
    const previousRow = selectAdjacentRow(getState(), node, -1);
    if (node.record.text || !previousRow) {
      return dispatch(
        joinRows(selectSplitOrigin(getState(), node) ?? previousRow, node),
      );
    }
    dispatch(executeRestructuring(unwrapNodes([node.id])));
    return { nodeId: previousRow.id };
  };
}

export function joinWithNextRow(node: TreeNode): RowThunk {
  return (dispatch, getState) => {
    const nextSibling =
      node.parent?.children[node.parent.children.indexOf(node) + 1];
    const isSplit = nextSibling && selectSplitOrigin(getState(), nextSibling);
    return dispatch(
      joinRows(
        node,
        isSplit ? nextSibling : selectAdjacentRow(getState(), node, 1),
      ),
    );
  };
}
