import { MAX_TITLE_LENGTH } from '@abstract/records/limits';
import type { MapDocument, MapRecord } from '@abstract/records/types';
import type { AppThunk } from '@shared/lib/store/types';
import { normalizeText } from '@shared/lib/text/normalizeText';
import { truncateText } from '@shared/lib/text/truncateText';

import { copyDocument } from '../lib/copyDocument';
import { listInsertChanges } from '../lib/mapDocument';
import { createUpdate, formatTimestamp } from './commands/recordChanges';
import { selectDocument } from './documentSlice';
import { applyRecordChanges, createWriteContext } from './executeCommand';
import { libraryActions, selectMapSummary } from './librarySlice';
import { mergeRecords } from './openMapThunks';

function normalizeTitle(title: string): string {
  return truncateText(normalizeText(title), MAX_TITLE_LENGTH);
}

export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mapRepository }) => {
    try {
      await mapRepository.loadSummaries();
      dispatch(libraryActions.setSummaries(mapRepository.listSummaries()));
    } catch {
      dispatch(libraryActions.updateStatus({ status: 'failed' }));
    }
  };
}

/** Reads a map without opening it. `null` for a missing or unreadable map. */
export function readDocument(
  mapId: string,
): AppThunk<Promise<MapDocument | null>> {
  return async (_dispatch, getState, { mapRepository }) => {
    const document = selectDocument(getState());
    return document?.map.id === mapId
      ? document
      : mapRepository.readDocument(mapId);
  };
}

/** Stores maps with new ids. On a storage failure it rejects and stores none. */
export function addDocuments(
  documents: readonly MapDocument[],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { mapRepository }) => {
    const writes = documents.map(mapRepository.addDocument);
    try {
      await Promise.all(writes);
    } catch (error) {
      await Promise.allSettled(
        documents.map(({ map }) => mapRepository.removeDocument(map.id)),
      );
      throw error;
    }
  };
}

/** Resolves to the id of the copy, or to `null` when the map cannot be read. */
export function duplicateMap(
  mapId: string,
  title: string,
): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, dependencies) => {
    const source = await dispatch(readDocument(mapId));
    if (!source) {
      return null;
    }
    const context = createWriteContext(dependencies);
    const copy = copyDocument(source, context);
    const map = {
      ...copy.map,
      title: normalizeTitle(title),
      createdAt: formatTimestamp(context.time),
      updatedAt: formatTimestamp(context.time),
    };
    dispatch(applyRecordChanges(map.id, listInsertChanges({ ...copy, map })));
    await dependencies.mapRepository.flush();
    return map.id;
  };
}

function updateMapRecord(
  mapId: string,
  createPatch: (timestamp: string) => Partial<MapRecord>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const { mapStore, flush } = dependencies.mapRepository;
    const context = createWriteContext(dependencies);
    const patch = createPatch(formatTimestamp(context.time));
    // Reading the map reveals whether it is unreadable.
    await mapStore
      .readMap(mapId, () => {}, { shouldCache: true })
      .catch(() => {});
    const summary = selectMapSummary(getState(), mapId);
    if (summary?.isUnreadable) {
      if (patch.deletedAt) {
        await mapStore.quarantineMap(mapId);
      }
    } else if (summary?.map) {
      const changes = createUpdate(context, 'maps', summary.map, patch);
      dispatch(applyRecordChanges(mapId, changes));
      // Closes the map if it is open and now deleted, and the reverse.
      await Promise.all([flush(), dispatch(mergeRecords(mapId))]);
    }
  };
}

export function renameMap(
  mapId: string,
  inputTitle: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const title = normalizeTitle(inputTitle);
    await dispatch(updateMapRecord(mapId, () => ({ title })));
  };
}

/** An unreadable map leaves the library at once, and its values stay in storage. */
export const deleteMap = (mapId: string) =>
  updateMapRecord(mapId, deletedAt => ({ deletedAt }));

export const restoreMap = (mapId: string) =>
  updateMapRecord(mapId, () => ({ deletedAt: null }));

export const purgeMap = (mapId: string) =>
  updateMapRecord(mapId, timestamp => ({
    title: '',
    deletedAt: timestamp,
    purgeRequestedAt: timestamp,
  }));
