import type { ElementReference } from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';
import type { AppThunk } from '@shared/lib/store/types';

import { keepDraftRecord } from '../lib/keepDraftRecord';
import { listInsertChanges } from '../lib/mapDocument';
import { assignNotebook } from '../lib/notebooks';
import { shareRecords } from '../lib/shareRecords';
import { listTextConflicts } from '../lib/textConflicts';
import { createSupersededDeletion } from './commands/conflictCommands';
import {
  createDocument,
  type DocumentContent,
} from './commands/createDocument';
import { documentActions } from './documentSlice';
import { applyRecordChanges, createWriteContext } from './executeCommand';
import { selectOpenNotebook } from './notebookSelectors';

/** Deletes the conflict notes of this device's texts that the user has typed over. */
function deleteHalfTypedNotes(): AppThunk {
  return (dispatch, getState, dependencies) => {
    const { document, replacedTexts } = getState().openMap;
    if (!document || !replacedTexts) {
      return;
    }
    const context = createWriteContext(dependencies);
    const changes = listTextConflicts(document.decorations.values())
      .filter(
        ({ source, text, notes: [note] }) =>
          source?.recordId === replacedTexts.recordId &&
          note.updatedBy === context.deviceId &&
          replacedTexts.texts.includes(text),
      )
      .flatMap(conflict => createSupersededDeletion(context, conflict));
    if (changes.length > 0) {
      dispatch(applyRecordChanges(document.map.id, changes));
    }
  };
}

/** Updates the open map with what other tabs and devices have stored. */
export function mergeRecords(mapId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { mapRepository }) => {
    if (getState().openMap.mapId !== mapId) {
      return;
    }
    await mapRepository.readSnapshot(mapId, snapshot => {
      const { mapId: openMapId, document, draftElement } = getState().openMap;
      if (openMapId !== mapId) {
        return;
      }
      if (snapshot.status !== 'ready') {
        // An open document outlives a read failure, so that it can be exported.
        if (!document || snapshot.status === 'notFound') {
          dispatch(documentActions.setStatus({ mapId, ...snapshot }));
        }
        return;
      }
      const mergedDocument = document
        ? shareRecords(
            document,
            draftElement
              ? keepDraftRecord(document, snapshot.document, draftElement)
              : snapshot.document,
          )
        : snapshot.document;
      dispatch(documentActions.setDocument(mergedDocument));
      dispatch(deleteHalfTypedNotes());
    });
  };
}

export function openMap(mapId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { mapRepository }) => {
    if (getState().openMap.document?.map.id !== mapId) {
      mapRepository.mapStore.requestVersion(mapId, 'edit');
      if (getState().openMap.mapId !== mapId) {
        dispatch(documentActions.closeDocument());
      }
      dispatch(documentActions.setStatus({ mapId, status: 'loading' }));
      await dispatch(mergeRecords(mapId));
    }
  };
}

export function closeMap(mapId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().openMap.mapId === mapId) {
      dispatch(documentActions.closeDocument());
    }
  };
}

/**
 * Opens a new map in the open notebook, without waiting for storage. A
 * provisional map is stored, listed and synced only from its first change.
 */
export function openNewDocument(
  newDocument: MapDocument,
  { isProvisional = false } = {},
): AppThunk<string> {
  return (dispatch, getState, { mapRepository }) => {
    const document = assignNotebook(
      newDocument,
      selectOpenNotebook(getState()),
    );
    if (isProvisional) {
      mapRepository.setProvisionalDocument(document);
    } else {
      mapRepository.saveChanges(document.map.id, listInsertChanges(document));
    }
    dispatch(documentActions.setDocument(document));
    return document.map.id;
  };
}

export function createMap(
  content?: DocumentContent,
  options?: { isProvisional: boolean },
): AppThunk<string> {
  return (dispatch, _getState, dependencies) =>
    dispatch(
      openNewDocument(
        createDocument(createWriteContext(dependencies), content),
        options,
      ),
    );
}

/**
 * Keeps outside changes away from the record of `element` until the returned
 * function is called. An edit made meanwhile is rebased when it is stored.
 */
export function protectDraft(element: ElementReference): AppThunk<() => void> {
  return (dispatch, getState) => {
    dispatch(documentActions.setDraftElement(element));
    return () => {
      const { mapId, draftElement, hasDeferredChanges } = getState().openMap;
      if (draftElement === element) {
        dispatch(documentActions.setDraftElement(null));
      }
      if (mapId && hasDeferredChanges) {
        void dispatch(mergeRecords(mapId));
      }
    };
  };
}
