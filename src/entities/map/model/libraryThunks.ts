import { MAX_TITLE_LENGTH } from '@abstract/records/limits';
import type { MapDocument, MapRecord } from '@abstract/records/types';
import type { AppThunk } from '@shared/lib/store/types';
import { normalizeText } from '@shared/lib/text/normalizeText';
import { truncateText } from '@shared/lib/text/truncateText';

import {
  MIN_STAGED_MAP_COUNT,
  readLaunchMapIds,
  writeLaunchMapIds,
} from '../api/launchMapIds';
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

/** Lets the first cards paint before the other manifests are read. */
const FULL_LOAD_DELAY_MS = 150;

/** A large library shows its first screen while its status is still `loading`. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mapRepository, services }) => {
    try {
      const launchMapIds = await readLaunchMapIds(services.storage);
      if (launchMapIds.length > 0) {
        await mapRepository.loadSummaries(launchMapIds);
        dispatch(
          libraryActions.updateSummaries(
            mapRepository
              .listSummaries()
              .map(summary => ({ mapId: summary.id, summary })),
          ),
        );
        await new Promise<void>(resolve =>
          setTimeout(resolve, FULL_LOAD_DELAY_MS),
        );
      }
      await mapRepository.loadSummaries();
      const summaries = mapRepository.listSummaries();
      dispatch(libraryActions.setSummaries(summaries));
      if (launchMapIds.length > 0 && summaries.length < MIN_STAGED_MAP_COUNT) {
        writeLaunchMapIds(services.storage, []);
      }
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
    try {
      await mapRepository.addDocuments(documents);
    } catch (error) {
      await Promise.allSettled(
        documents.map(({ map }) => mapRepository.removeDocument(map.id)),
      );
      throw error;
    }
  };
}

/** Stores a copy of `source` as a new map, and resolves to its id. */
export function duplicateDocument(
  source: MapDocument,
  title: string,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, dependencies) => {
    const context = createWriteContext(dependencies);
    const copy = copyDocument(source, context);
    const { isPinned, ...fields } = copy.map;
    const map = {
      ...fields,
      title: normalizeTitle(title),
      createdAt: formatTimestamp(context.time),
      updatedAt: formatTimestamp(context.time),
    };
    dispatch(applyRecordChanges(map.id, listInsertChanges({ ...copy, map })));
    await dependencies.mapRepository.flush();
    return map.id;
  };
}

/** Resolves to the id of the copy, or to `null` when the map cannot be read. */
export function duplicateMap(
  mapId: string,
  title: string,
): AppThunk<Promise<string | null>> {
  return async dispatch => {
    const source = await dispatch(readDocument(mapId));
    return source && dispatch(duplicateDocument(source, title));
  };
}

/** Patches the Map record of each of `mapIds`. The library shows all changes at once. */
export function updateMapRecords(
  mapIds: readonly string[],
  createPatch: (timestamp: string) => Partial<MapRecord>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const { mapStore, flush } = dependencies.mapRepository;
    const context = createWriteContext(dependencies);
    const patch = createPatch(formatTimestamp(context.time));
    for (const mapId of mapIds) {
      // Reading the map reveals whether it is unreadable.
      await mapStore
        .readMap(mapId, () => {}, { shouldCache: true })
        .catch(() => {});
      if (patch.deletedAt && mapStore.unreadableMapIds.has(mapId)) {
        await mapStore.quarantineMap(mapId);
      }
    }
    for (const mapId of mapIds) {
      const summary = selectMapSummary(getState(), mapId);
      if (summary?.map && !summary.isUnreadable) {
        const changes = createUpdate(context, 'maps', summary.map, patch);
        dispatch(applyRecordChanges(mapId, changes));
      }
    }
    // Closes a map that is open and now deleted, and the reverse.
    await Promise.all([
      flush(),
      ...mapIds.map(mapId => dispatch(mergeRecords(mapId))),
    ]);
  };
}

export function renameMap(
  mapId: string,
  inputTitle: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const title = normalizeTitle(inputTitle);
    await dispatch(updateMapRecords([mapId], () => ({ title })));
  };
}

/** An unreadable map leaves the library at once, and its values stay in storage. */
export const deleteMap = (...mapIds: string[]) =>
  updateMapRecords(mapIds, deletedAt => ({ deletedAt }));

export const restoreMap = (...mapIds: string[]) =>
  updateMapRecords(mapIds, () => ({ deletedAt: null }));

export const purgeMap = (...mapIds: string[]) =>
  updateMapRecords(mapIds, timestamp => ({
    title: '',
    deletedAt: timestamp,
    purgeRequestedAt: timestamp,
  }));

export function dismissDataLoss(mapId: string): AppThunk {
  return (_dispatch, _getState, { mapRepository }) => {
    // After a failure the notice stays.
    mapRepository.mapStore
      .updateMap(mapId, storedMap => {
        storedMap.dataLoss = undefined;
      })
      .catch(() => {});
  };
}
