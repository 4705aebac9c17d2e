import type { RecordChange } from '@abstract/records/types';
import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { redoEdit, undoEdit } from '@entities/map/model/history/historyThunks';
import { findJoinTarget } from '@features/edit-outline/lib/findJoinTarget';
import { findRow } from '@features/edit-outline/lib/findRow';
import {
  joinNodes,
  moveOutlineNode,
  splitNode,
  unwrapNode,
} from '@features/edit-outline/model/outlineCommands';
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
    const rowIndex = node.visibleIndex;
    const previousId = findRow(tree.root, rowIndex - 1)?.id ?? nodeId;

    /** Prefers a row that `changes` wrote, then the nearest row that remains. */
    const findCaretAfter = (changes: RecordChange[]) => {
      const nodesById = selectTree(getState())?.nodesById;
      const isVisible = ({ id }: { id: string }) =>
        (nodesById?.get(id)?.visibleIndex ?? -1) >= 0;
      let nearestRow = findRow(tree.root, rowIndex);
      while (nearestRow && !isVisible(nearestRow)) {
        nearestRow = findRow(tree.root, nearestRow.visibleIndex - 1);
      }
      const row =
        changes
          .map(change => change.after)
          .reverse()
          .find(isVisible) ?? nearestRow;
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
        return { nodeId: findRow(tree.root, rowIndex + 1)?.id ?? nodeId };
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
