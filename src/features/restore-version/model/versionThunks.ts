import { MAX_TITLE_LENGTH } from '@abstract/records/limits';
import { addsPlusContent } from '@abstract/records/plusContent';
import type { MapDocument, RecordChange } from '@abstract/records/types';
import { editorActions } from '@entities/editor/model/editorSlice';
import { exitFocus } from '@entities/editor/model/focusThunks';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { duplicateDocument } from '@entities/map/model/libraryThunks';
import { showUndoToast } from '@entities/map/model/reportDeletions';
import { formatDate } from '@shared/lib/i18n/formatDate';
import { getLanguage, i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import { restoreDocument } from '../lib/restoreDocument';

/** After a lapse, saved stickers return as they do in a paste, but Plus paper cannot be chosen again. */
function applyPaperGate(document: MapDocument): AppThunk<MapDocument> {
  return (_dispatch, getState, { canAddPlusContent }) => {
    const before = selectOpenMap(getState());
    if (
      !before ||
      canAddPlusContent(getState()) ||
      !addsPlusContent({ collection: 'maps', before, after: document.map })
    ) {
      return document;
    }
    const { paperType, paperColor } = before;
    return { ...document, map: { ...document.map, paperType, paperColor } };
  };
}

function revealRestoredNode(changes: RecordChange[]): AppThunk {
  return dispatch => {
    const id = changes.find(
      ({ collection, before }) => collection === 'nodes' && before?.deletedAt,
    )?.after.id;
    if (id) {
      const element = { kind: 'node', id } as const;
      dispatch(editorActions.requestViewport({ kind: 'follow', element }));
    }
  };
}

/** Saves the open map as a version, then restores `versionDocument` as one undo step. */
export function restoreVersion(
  versionDocument: MapDocument,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { mapRepository }) => {
    const mapId = versionDocument.map.id;
    await mapRepository.flush();
    if (
      mapRepository.listPendingEdits(mapId).length > 0 ||
      selectOpenMap(getState())?.id !== mapId
    ) {
      showToast({ message: i18n.t('versions:restore.unsaved'), tone: 'error' });
      return;
    }
    dispatch(exitFocus());
    const document = dispatch(applyPaperGate(versionDocument));
    const result = dispatch(
      executeCommand(restoreDocument(document), undefined, {
        copiesSavedContent: true,
      }),
    );
    if (result.isApplied) {
      // The write of the command is asynchronous, so the request precedes it.
      mapRepository.mapStore.requestVersion(mapId, 'restore');
      dispatch(editorActions.closeDialog());
      dispatch(revealRestoredNode(result.changes));
      const key = document === versionDocument ? 'done' : 'doneWithoutPaper';
      dispatch(
        showUndoToast(i18n.t(`versions:restore.${key}`), result.changes),
      );
    }
  };
}

export function openVersionCopy(
  versionDocument: MapDocument,
  versionTime: number,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const title = versionDocument.map.title || i18n.t('common:untitledMap');
    const copyTitle = i18n.t('versions:copy.title', {
      title,
      date: formatDate(versionTime, getLanguage()),
    });
    const document = dispatch(applyPaperGate(versionDocument));
    const copyId = await dispatch(
      duplicateDocument(
        document,
        copyTitle.length > MAX_TITLE_LENGTH ? title : copyTitle,
      ),
    );
    dispatch(editorActions.closeDialog());
    dispatch(editorActions.requestMap(copyId));
    if (document !== versionDocument) {
      showToast({ message: i18n.t('versions:copy.withoutPaper') });
    }
  };
}
