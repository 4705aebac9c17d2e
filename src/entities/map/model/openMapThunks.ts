import type { ElementReference } from '@abstract/records/tree';
import type { MapDocument, RecordEntry } from '@abstract/records/types';
import type { AppThunk } from '@shared/lib/store/types';

import { getTree } from '../lib/buildTree';
import {
  applyRecordEntries,
  findRecord,
  listInsertChanges,
} from '../lib/mapDocument';
import { shareRecords } from '../lib/shareRecords';
import {
  createDocument,
  type DocumentContent,
} from './commands/createDocument';
import { documentActions } from './documentSlice';
import { createWriteContext } from './executeCommand';
import { selectionActions } from './selectionSlice';

/** Returns `stored` with the displayed version of the record being typed into. */
function keepDraftRecord(
  displayed: MapDocument,
  stored: MapDocument,
  { kind, id }: ElementReference,
): MapDocument {
  const collection = `${kind}s` as const;
  const record = findRecord(displayed, collection, id);
  if (!record) {
    return stored;
  }
  const entries = [{ collection, record } as RecordEntry];
  const { title } = displayed.map;
  const isTitleLinked =
    'parentId' in record &&
    record.parentId === null &&
    record.text === title &&
    stored.nodes.get(id)?.text === stored.map.title;
  if (isTitleLinked) {
    entries.push({ collection: 'maps', record: { ...stored.map, title } });
  }
  return applyRecordEntries(stored, entries);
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
    });
  };
}

export function openMap(mapId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().openMap.document?.map.id !== mapId) {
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

/** Opens a new map with its root selected, without waiting for storage. */
export function createMap(content?: DocumentContent): AppThunk<string> {
  return (dispatch, _getState, dependencies) => {
    const document = createDocument(createWriteContext(dependencies), content);
    dependencies.mapRepository.saveChanges(
      document.map.id,
      listInsertChanges(document),
    );
    dispatch(documentActions.setDocument(document));
    dispatch(
      selectionActions.setSelection({
        kind: 'node',
        id: getTree(document).root.id,
      }),
    );
    return document.map.id;
  };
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
