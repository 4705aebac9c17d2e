import type { Outline } from '@abstract/records/outline';
import { selectHasEverHadPlus } from '@entities/entitlement/model/selectors';
import { reportRejection } from '@entities/map/model/executeCommand';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import type { ClipboardContent } from '@shared/services/clipboard/types';
import { showToast } from '@shared/ui/showToast';

import { hasPlusStickers, substituteFreeStickers } from '../lib/plusStickers';
import { pasteOutline } from './pasteOutline';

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

/** Parses `content` and pastes it on node `nodeId` as one undo step. */
export function pasteContent(
  nodeId: string,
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
          onPress: () => dispatch(pasteOutline(nodeId, { ...outline, nodes })),
        },
      });
    } else {
      dispatch(pasteOutline(nodeId, outline));
    }
  };
}
