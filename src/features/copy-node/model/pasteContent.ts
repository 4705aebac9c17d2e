import { parseLinkUrl } from '@abstract/records/links';
import { selectHasEverHadPlus } from '@entities/entitlement/model/selectors';
import type { CopiedOutline } from '@entities/map/lib/extractOutline';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { selectDocument } from '@entities/map/model/documentSlice';
import {
  executeCommand,
  reportRejection,
} from '@entities/map/model/executeCommand';
import { cacheLoader } from '@shared/lib/cacheLoader';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { i18n } from '@shared/lib/i18n/i18n';
import { formatOmissions } from '@shared/lib/outline/formatOmissions';
import type { ParsedOutline } from '@shared/lib/outline/types';
import type { AppThunk } from '@shared/lib/store/types';
import type { ClipboardContent } from '@shared/services/clipboard/types';
import { showToast } from '@shared/ui/showToast';

import { hasPlusStickers, substituteFreeStickers } from '../lib/plusStickers';
import { pasteOutline, type PasteTarget } from './pasteOutline';

const loadParser = cacheLoader(() => import('../lib/parseClipboardContent'));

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

/** Pastes `content` on `target` as one undo step. A URL is attached to a node that has text. */
export function pasteContent(
  target: PasteTarget,
  content: ClipboardContent,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const linkUrl = !content.appData && parseLinkUrl(content.text);
    if (linkUrl && selectDocument(getState())?.nodes.get(target.nodeId)?.text) {
      dispatch(executeCommand(updateNode(target.nodeId, { linkUrl })));
      return;
    }
    let outline: CopiedOutline & Partial<ParsedOutline>;
    try {
      const { parseClipboardContent } = await loadParser();
      outline = parseClipboardContent(content);
    } catch (error) {
      return dispatch(reportPasteFailure(error));
    }

    if (outline.nodes.length === 0 && !outline.decorations?.length) {
      showToast({ message: i18n.t('transfer:clipboard.empty') });
    } else if (hasPlusStickers(outline) && !selectHasEverHadPlus(getState())) {
      showToast({
        message: i18n.t('transfer:clipboard.plusNotice'),
        scope: 'editing',
        action: {
          label: i18n.t('transfer:clipboard.pasteAnyway'),
          onPress: () =>
            dispatch(pasteOutline(target, substituteFreeStickers(outline))),
        },
      });
    } else {
      const previousDocument = selectDocument(getState());
      dispatch(pasteOutline(target, outline));
      if (
        outline.omissions?.length &&
        selectDocument(getState()) !== previousDocument
      ) {
        showToast({ message: formatOmissions(outline.omissions) });
      }
    }
  };
}
