import type { Outline } from '@abstract/records/outline';
import { selectHasEverHadPlus } from '@entities/entitlement/model/selectors';
import { insertOutline } from '@entities/map/model/commands/insertNodes';
import { getLiveNode } from '@entities/map/model/commands/recordChanges';
import type { MapCommand } from '@entities/map/model/commands/types';
import {
  executeCommand,
  reportRejection,
} from '@entities/map/model/executeCommand';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import type { ClipboardContent } from '@shared/services/clipboard/types';
import { showToast } from '@shared/ui/showToast';

import { hasPlusStickers, substituteFreeStickers } from '../lib/plusStickers';

function pasteOutline(parentId: string, outline: Outline) {
  const command: MapCommand = context => {
    const { markerColor } = getLiveNode(context, parentId);
    // A colour equal to the parent's is inherited, so it follows later changes.
    const nodes = outline.nodes.map(node =>
      node.markerColor === markerColor ? { ...node, markerColor: null } : node,
    );
    return insertOutline({ parentId, outline: { ...outline, nodes } })(context);
  };
  // After a lapse, saved Plus stickers can still be moved by cut and paste.
  return executeCommand(command, undefined, { copiesSavedContent: true });
}

function reportPasteFailure(error: unknown): AppThunk {
  return dispatch => {
    const reason = error instanceof ParseError && error.reason;
    if (reason === 'nodeCountLimit' || reason === 'nodeDepthLimit') {
      dispatch(reportRejection(reason));
    } else {
      showToast({
        message: i18n.t('transfer:clipboard.pasteFailed'),
        tone: 'error',
      });
    }
  };
}

/** Adds `content` under node `parentId` as one undo step. */
export function pasteContent(
  parentId: string,
  content: ClipboardContent,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let outline: Outline;
    try {
      const { parseClipboardContent } =
        await import('../lib/parseClipboardContent');
      outline = parseClipboardContent(content);
    } catch (error) {
      return dispatch(reportPasteFailure(error));
    }

    if (outline.nodes.length === 0) {
      showToast({ message: i18n.t('transfer:clipboard.empty') });
    } else if (
      outline.nodes.some(hasPlusStickers) &&
      !selectHasEverHadPlus(getState())
    ) {
      const nodes = outline.nodes.map(substituteFreeStickers);
      showToast({
        message: i18n.t('transfer:clipboard.plusNotice'),
        action: {
          label: i18n.t('transfer:clipboard.pasteAnyway'),
          onPress: () =>
            dispatch(pasteOutline(parentId, { ...outline, nodes })),
        },
      });
    } else {
      dispatch(pasteOutline(parentId, outline));
    }
  };
}
