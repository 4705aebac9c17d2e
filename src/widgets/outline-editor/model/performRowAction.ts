import type { RecordChange } from '@abstract/records/types';
import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { redoEdit, undoEdit } from '@entities/map/model/history/historyThunks';
import { findJoinTarget } from '@features/edit-outline/lib/findJoinTarget';
import {
  joinNodes,
  moveOutlineNode,
  splitNode,
  unwrapNode,
} from '@features/edit-outline/model/outlineCommands';
import { selectOutlineRows } from '@features/edit-outline/model/selectOutlineRows';
import { createId } from '@shared/lib/createId';
import type { AppThunk } from '@shared/lib/store/types';

import type { RowAction } from '../lib/resolveRowKey';

/** `caretIndex` defaults to the end of the text. */
export type CaretPosition = { nodeId: string; caretIndex?: number };

/** Performs `action` at the caret, and returns where the caret goes. */
export function performRowAction(
  action: Exclude<RowAction, 'close'>,
  caret: CaretPosition,
): AppThunk<CaretPosition | undefined> {
  return (dispatch, getState) => {
    const { nodeId, caretIndex } = caret;
    const tree = selectTree(getState());
    const node = tree?.nodesById.get(nodeId);
    if (!tree || !node) {
      return undefined;
    }
    const rows = selectOutlineRows(getState());
    const rowIndex = rows.indexOf(node);
    const previousId = rows[rowIndex - 1]?.id ?? nodeId;

    /** Prefers a row that `changes` wrote, then the nearest row that remains. */
    const findCaretAfter = (changes: RecordChange[]) => {
      const rowIds = new Set(selectOutlineRows(getState()).map(row => row.id));
      const row = [
        ...changes.map(change => change.after).reverse(),
        ...rows.slice(0, rowIndex + 1).reverse(),
      ].find(({ id }) => rowIds.has(id));
      return row && { nodeId: row.id };
    };

    switch (action) {
      case 'split': {
        const { text } = node.record;
        const newNodeId = createId();
        const { isApplied } = dispatch(
          executeCommand(
            splitNode(nodeId, caretIndex ?? text.length, newNodeId),
          ),
        );
        const isInsertedBefore = caretIndex === 0 && text !== '' && node.parent;
        return isApplied && !isInsertedBefore
          ? { nodeId: newNodeId, caretIndex: 0 }
          : caret;
      }
      case 'join': {
        const target = findJoinTarget(tree, node);
        if (!target) {
          return undefined;
        }
        const result = dispatch(executeCommand(joinNodes(target.id, nodeId)));
        const joinedCaret = result.isApplied
          ? findCaretAfter(result.changes)
          : undefined;
        return (
          joinedCaret && {
            ...joinedCaret,
            caretIndex: target.record.text.length,
          }
        );
      }
      case 'remove':
        if (node.parent) {
          dispatch(executeCommand(unwrapNode(nodeId)));
        }
        return { nodeId: previousId };
      case 'focusPrevious':
        return { nodeId: previousId };
      case 'focusNext':
        return { nodeId: rows[rowIndex + 1]?.id ?? nodeId };
      case 'toggleCollapsed':
        if (node.children.length > 0) {
          dispatch(
            executeCommand(collapseNode(nodeId, !node.record.collapsed)),
          );
        }
        return undefined;
      case 'undo':
        return findCaretAfter(dispatch(undoEdit()));
      case 'redo':
        return findCaretAfter(dispatch(redoEdit()));
      default:
        dispatch(executeCommand(moveOutlineNode(nodeId, action)));
        return caret;
    }
  };
}
