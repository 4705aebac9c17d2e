import {
  editorActions,
  selectEditedElement,
} from '@entities/editor/model/editorSlice';
import {
  selectInsertionPoint,
  selectPrimaryElement,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import type { CopiedOutline } from '@entities/map/lib/extractOutline';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { setNodeText } from '@entities/map/model/commands/nodeCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { createId } from '@shared/lib/createId';
import type { AppThunk } from '@shared/lib/store/types';

import { insertAtNode } from '../lib/insertAtNode';
import { insertDecorations } from '../lib/insertDecorations';
import { listInsertedElements } from '../lib/listInsertedElements';
import { planPaste } from './planPaste';

export type PasteTarget = {
  nodeId: string;
  /** The node's text without the selected part, which the paste replaces. */
  remainingText?: string;
};

/**
 * Pastes as one undo step. The selection and an open edit stay on the target,
 * or move to the last of the nodes that replace it.
 */
export function pasteOutline(
  { nodeId, remainingText }: PasteTarget,
  copiedOutline: CopiedOutline,
): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    const { outline, historyKey } = planPaste(previousState, copiedOutline);
    const command = combineCommands(
      ...(remainingText === undefined
        ? []
        : [setNodeText(nodeId, remainingText)]),
      insertDecorations(nodeId, outline.decorations),
      insertAtNode(nodeId, outline),
    );
    // After a lapse, saved Plus stickers can still be moved by cut and paste.
    const result = dispatch(
      executeCommand(command, historyKey, { copiesSavedContent: true }),
    );
    if (
      !result.isApplied ||
      selectPrimaryElement(previousState)?.id !== nodeId
    ) {
      return;
    }
    const id = selectTree(getState())?.nodesById.has(nodeId)
      ? nodeId
      : listInsertedElements(result.changes)
          .filter(({ kind }) => kind === 'node')
          .at(-1)?.id;
    const addTargetId = selectInsertionPoint(previousState)?.parentId;
    if (id && selectEditedElement(previousState)) {
      dispatch(
        editorActions.openTextEdit({
          element: { kind: 'node', id },
          historyKey: createId(),
          draftText: null,
        }),
      );
      if (addTargetId) {
        dispatch(selectionActions.setAddTarget(addTargetId));
      }
    } else if (id) {
      dispatch(selectionActions.setNode(id));
    }
  };
}
