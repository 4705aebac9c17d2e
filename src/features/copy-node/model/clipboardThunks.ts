import { MAX_NODE_DEPTH } from '@abstract/records/limits';
import type { TreeNode } from '@abstract/records/tree';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import {
  executeCommand,
  reportRejection,
} from '@entities/map/model/executeCommand';
import { selectionActions } from '@entities/map/model/selectionSlice';
import { i18n } from '@shared/lib/i18n/i18n';
import { serializeIndentedText } from '@shared/lib/outline/text/serializeIndentedText';
import type { AppThunk } from '@shared/lib/store/types';
import type { ClipboardContent } from '@shared/services/clipboard/types';
import { showToast } from '@shared/ui/showToast';

import { extractOutline } from '../lib/extractOutline';
import { getLastCopy, recordLastCopy, restoreAppData } from './lastCopy';
import { pasteContent } from './pasteContent';

export type ClipboardOperation = 'copy' | 'cut';

/** Only a sync merge creates such a subtree, and every paste would reject it. */
function exceedsDepthLimit({ parent, subtree }: TreeNode): boolean {
  return subtree.levelCount - (parent ? 0 : 1) > MAX_NODE_DEPTH;
}

/** Returns the subtree's clipboard content, or `null` when `operation` is rejected. */
export function captureNode(
  nodeId: string,
  operation: ClipboardOperation,
): AppThunk<ClipboardContent | null> {
  return (dispatch, getState, { services }) => {
    const tree = selectTree(getState());
    const node = tree?.nodesById.get(nodeId);
    if (!tree || !node) {
      return null;
    }
    if (exceedsDepthLimit(node)) {
      dispatch(reportRejection('nodeDepthLimit'));
      return null;
    }
    const content = {
      text: serializeIndentedText(node),
      appData: JSON.stringify(extractOutline(tree, node)),
    };
    if (operation === 'cut') {
      if (!dispatch(executeCommand(deleteNode(nodeId))).isApplied) {
        return null;
      }
      dispatch(
        selectionActions.setSelection(
          node.parent && { kind: 'node', id: node.parent.id },
        ),
      );
    }
    recordLastCopy(services.clipboard, content);
    return content;
  };
}

function writeNode(
  nodeId: string,
  operation: ClipboardOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const content = dispatch(captureNode(nodeId, operation));
    if (!content) {
      return;
    }
    try {
      await services.clipboard.writeText(content.text);
      showToast({
        message: i18n.t(`transfer:clipboard.completed.${operation}`),
      });
    } catch {
      showToast({ message: i18n.t('transfer:clipboard.writeDenied') });
    }
  };
}

export const copyNode = (nodeId: string) => writeNode(nodeId, 'copy');
export const cutNode = (nodeId: string) => writeNode(nodeId, 'cut');

/** Pastes `text` that a text field received from the clipboard. */
export function pasteText(
  nodeId: string,
  text: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { clipboard } }) =>
    dispatch(pasteContent(nodeId, restoreAppData(clipboard, { text })));
}

export function pasteIntoNode(nodeId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clipboard } }) => {
    const content = await clipboard.readText().then(
      text => restoreAppData(clipboard, { text }),
      () => getLastCopy(clipboard),
    );
    if (content) {
      await dispatch(pasteContent(nodeId, content));
    } else {
      showToast({
        message: i18n.t('transfer:clipboard.readDenied'),
        tone: 'error',
      });
    }
  };
}
