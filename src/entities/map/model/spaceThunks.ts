import type { AppThunk } from '@shared/lib/store/types';

import { abandonDownloads } from '../api/abandonDownloads';
import { replaceWithDeletedCopy } from '../api/replaceWithDeletedCopy';
import { listUnsentImageIds } from '../api/store/manifestImages';
import type { MapStore } from '../api/store/MapStore';
import { removeStoredMap } from '../api/store/storedMap';
import { SYNC_LOCK_NAME, writeSyncState } from '../api/syncState';
import { isPlusEntry } from '../lib/isPlusEntry';
import { listRecordEntries } from '../lib/mapDocument';
import { createWriteContext } from './executeCommand';

/** Drops the cursors, then runs `updateMaps` with every manifest loaded, without sync. */
export function resetSyncState(
  updateMaps?: (mapStore: MapStore) => Promise<void>,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { mapRepository, services }) =>
    services.tabs.runExclusive(SYNC_LOCK_NAME, async () => {
      await writeSyncState(services.storage, null);
      await mapRepository.flush();
      await mapRepository.loadSummaries();
      await abandonDownloads(mapRepository.mapStore);
      await updateMaps?.(mapRepository.mapStore);
    });
}

/** Removes, without tombstones, each map of which `spaceId` has acknowledged every edit and image. */
export function removeSyncedMaps(spaceId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { imageStore, mapRepository }) =>
    dispatch(
      resetSyncState(mapStore =>
        mapStore.updateReadableMaps(mapStore.manifests.keys(), storedMap => {
          if (
            storedMap.spaceId === spaceId &&
            storedMap.queue.size === 0 &&
            listUnsentImageIds(storedMap.manifest, imageStore).length === 0 &&
            mapRepository.listPendingEdits(storedMap.mapId).length === 0
          ) {
            removeStoredMap(storedMap);
          }
        }),
      ),
    );
}

/** Moves every map to Recently deleted, as a local-only copy. */
export function replaceLocalMaps(): AppThunk<Promise<void>> {
  return (dispatch, _getState, dependencies) =>
    dispatch(
      resetSyncState(mapStore => {
        const context = {
          ...createWriteContext(dependencies),
          addDocument: dependencies.mapRepository.addDocument,
        };
        const mapIds = new Map(
          mapStore
            .listReadableManifests()
            .map(({ mapId }) => [mapId, context.createId()]),
        );
        return mapStore.updateReadableMaps(
          mapStore.manifests.keys(),
          storedMap => replaceWithDeletedCopy(storedMap, context, mapIds),
        );
      }),
    );
}

/** Counts the maps in Recently deleted that have no cloud copy. */
export function countLocalOnlyDeletedMaps(): AppThunk<number> {
  return (_dispatch, _getState, { mapRepository }) =>
    mapRepository.mapStore
      .listReadableManifests()
      .filter(({ spaceId, map }) => spaceId === null && map?.deletedAt).length;
}

/** Resolves to whether a live map shows Plus paper or a Plus sticker. */
export function detectPlusContent(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { mapRepository }) => {
    for (const { id, deletedAt } of mapRepository.listSummaries()) {
      const document = !deletedAt && (await mapRepository.readDocument(id));
      if (
        document &&
        listRecordEntries(document).some(
          entry => !entry.record.deletedAt && isPlusEntry(entry),
        )
      ) {
        return true;
      }
    }
    return false;
  };
}
