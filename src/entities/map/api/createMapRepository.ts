import { createEmitter } from '@shared/lib/createEmitter';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { listRecordEntries } from '../lib/mapDocument';
import { createThumbnailCache } from './createThumbnailCache';
import type { WriteQueue } from './edits/createWriteQueue';
import {
  buildLatestDocument,
  getLatestMapRecord,
  listUnsavedChanges,
} from './edits/pendingChanges';
import { isDownloadIncomplete } from './store/manifest';
import type { MapStore } from './store/MapStore';
import { createStoredMap, putRecord, removeStoredMap } from './store/storedMap';
import type { StoredMap } from './store/types';
import type { DocumentSnapshot, MapRepository, MapSummary } from './types';

const UNKNOWN_TIMESTAMP = new Date(0).toISOString();

export function createMapRepository(
  storage: KeyValueStorage,
  mapStore: MapStore,
  writeQueue: WriteQueue,
): MapRepository {
  const summaryEmitter = createEmitter<string>();
  mapStore.subscribe(({ mapId }) => summaryEmitter.emit(mapId));

  function getSummary(mapId: string): MapSummary | null {
    const manifest = mapStore.manifests.get(mapId);
    const isUnreadable = mapStore.unreadableMapIds.has(mapId);
    const map = getLatestMapRecord(
      manifest,
      listUnsavedChanges(manifest, writeQueue.listPendingChanges(mapId)),
    );
    if (map ? map.purgeRequestedAt : !isUnreadable) {
      return null;
    }
    return {
      id: mapId,
      title: map?.title ?? '',
      updatedAt: manifest?.updatedAt ?? map?.updatedAt ?? UNKNOWN_TIMESTAMP,
      deletedAt: map?.deletedAt ?? null,
      revision: manifest?.revision ?? 0,
      isLoading: !!manifest && isDownloadIncomplete(manifest),
      isUnreadable,
      map,
    };
  }

  const buildDocument = (storedMap: StoredMap) =>
    buildLatestDocument(
      storedMap,
      writeQueue.listPendingChanges(storedMap.mapId),
    );

  function buildSnapshot(storedMap: StoredMap): DocumentSnapshot {
    const document = buildDocument(storedMap);
    if (!document || document.map.deletedAt) {
      return { status: 'notFound' };
    }
    return storedMap.manifest && isDownloadIncomplete(storedMap.manifest)
      ? { status: 'loading' }
      : { status: 'ready', document };
  }

  return {
    mapStore,
    ...createThumbnailCache(storage, mapStore),
    flush: writeQueue.flush,
    listPendingChanges: writeQueue.listPendingChanges,
    getSaveStatus: writeQueue.getStatus,
    subscribeToSaveStatus: writeQueue.subscribeToStatus,

    saveChanges(mapId, changes) {
      writeQueue.enqueueChanges(mapId, changes);
      if (changes.some(change => change.collection === 'maps')) {
        summaryEmitter.emit(mapId);
      }
    },
    addDocument: document =>
      mapStore.updateMap(document.map.id, storedMap =>
        listRecordEntries(document).forEach(entry =>
          putRecord(storedMap, entry),
        ),
      ),
    removeDocument: mapId => mapStore.updateMap(mapId, removeStoredMap),

    loadSummaries: () => mapStore.loadManifests(),
    listSummaries: () =>
      [
        ...new Set([
          ...mapStore.manifests.keys(),
          ...mapStore.unreadableMapIds,
          ...writeQueue.listMapIds(),
        ]),
      ].flatMap(mapId => getSummary(mapId) ?? []),
    subscribeToSummaries: listener =>
      summaryEmitter.subscribe(mapId => listener(mapId, getSummary(mapId))),

    readDocument: mapId =>
      mapStore
        .readMap(mapId, buildDocument)
        // A map that was never stored consists of its pending changes.
        .catch(() => buildDocument(createStoredMap(mapId))),
    readSnapshot: (mapId, onSnapshot) =>
      mapStore
        .readMap(mapId, storedMap => onSnapshot(buildSnapshot(storedMap)), {
          shouldCache: true,
        })
        .catch(() => {
          const snapshot = buildSnapshot(createStoredMap(mapId));
          onSnapshot(
            snapshot.status === 'ready' ? snapshot : { status: 'unreadable' },
          );
        }),
  };
}
