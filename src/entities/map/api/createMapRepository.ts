import type { MapDocument } from '@abstract/records/types';
import { createEmitter } from '@shared/lib/createEmitter';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { listInsertChanges, listRecordEntries } from '../lib/mapDocument';
import { createThumbnailCache } from './createThumbnailCache';
import type { WriteQueue } from './edits/createWriteQueue';
import {
  buildLatestDocument,
  getLatestDataLoss,
  getLatestMapRecord,
  listUnsavedChanges,
} from './edits/pendingEdits';
import { getEditTimestamp } from './store/editTime';
import { isDownloadIncomplete } from './store/manifest';
import type { MapStore } from './store/MapStore';
import { scanStoredMaps } from './store/scanStoredMaps';
import { createStoredMap, putRecord, removeStoredMap } from './store/storedMap';
import type { StoredMap } from './store/types';
import type { DocumentSnapshot, MapRepository, MapSummary } from './types';

const UNKNOWN_TIMESTAMP = new Date(0).toISOString();

function createNewStoredMap(document: MapDocument): StoredMap {
  const storedMap = createStoredMap(document.map.id);
  listRecordEntries(document).forEach(entry => putRecord(storedMap, entry));
  return storedMap;
}

export function createMapRepository(
  storage: KeyValueStorage,
  mapStore: MapStore,
  writeQueue: WriteQueue,
): MapRepository {
  const summaryEmitter = createEmitter<string[]>();
  const changedMapIds = new Set<string>();
  let provisionalDocument: MapDocument | null = null;

  function reportSummaryChange(mapId: string): void {
    if (changedMapIds.size === 0) {
      void Promise.resolve().then(() => {
        const mapIds = [...changedMapIds];
        changedMapIds.clear();
        summaryEmitter.emit(mapIds);
      });
    }
    changedMapIds.add(mapId);
  }
  mapStore.subscribe(({ mapId }) => reportSummaryChange(mapId));

  function getSummary(mapId: string): MapSummary | null {
    const manifest = mapStore.manifests.get(mapId);
    const isUnreadable = mapStore.unreadableMapIds.has(mapId);
    const pendingEdits = writeQueue.listPendingEdits(mapId);
    const map = getLatestMapRecord(
      manifest,
      listUnsavedChanges(manifest, pendingEdits),
    );
    if (map ? map.purgeRequestedAt : !isUnreadable) {
      return null;
    }
    return {
      id: mapId,
      title: map?.title ?? '',
      updatedAt: manifest
        ? getEditTimestamp(manifest)
        : (map?.updatedAt ?? UNKNOWN_TIMESTAMP),
      deletedAt: map?.deletedAt ?? null,
      revision: manifest?.revision ?? 0,
      isLoading: !!manifest && isDownloadIncomplete(manifest),
      isArriving: !!manifest?.awaitedUpload,
      isUnreadable,
      dataLoss: getLatestDataLoss(manifest, pendingEdits),
      expiry: manifest?.expiry,
      dueCalendar: manifest?.dueCalendar,
      map,
    };
  }

  const buildDocument = (storedMap: StoredMap) =>
    storedMap.mapId === provisionalDocument?.map.id
      ? provisionalDocument
      : buildLatestDocument(
          storedMap,
          writeQueue.listPendingEdits(storedMap.mapId),
        );

  const readDocument = (mapId: string) =>
    mapStore
      .readMap(mapId, buildDocument)
      // A map that was never stored consists of its pending edits.
      .catch(() => buildDocument(createStoredMap(mapId)));

  function buildSnapshot(storedMap: StoredMap): DocumentSnapshot {
    const document = buildDocument(storedMap);
    if (!document || document.map.deletedAt) {
      return {
        status: 'notFound',
        replacementMapId: storedMap.replacementMapId,
      };
    }
    return storedMap.manifest && isDownloadIncomplete(storedMap.manifest)
      ? { status: 'loading' }
      : { status: 'ready', document };
  }

  return {
    mapStore,
    ...createThumbnailCache(storage, mapStore),
    flush: writeQueue.flush,
    listPendingEdits: writeQueue.listPendingEdits,
    getSaveStatus: writeQueue.getStatus,
    subscribeToSaveStatus: writeQueue.subscribeToStatus,

    saveChanges(mapId, changes) {
      if (mapId === provisionalDocument?.map.id && changes.length > 0) {
        writeQueue.enqueueChanges(
          mapId,
          listInsertChanges(provisionalDocument),
        );
        provisionalDocument = null;
        reportSummaryChange(mapId);
      }
      writeQueue.enqueueChanges(mapId, changes);
      if (changes.some(change => change.collection === 'maps')) {
        reportSummaryChange(mapId);
      }
    },
    addDocument: document => mapStore.addMaps([createNewStoredMap(document)]),
    addDocuments: documents =>
      mapStore.addMaps(documents.map(createNewStoredMap)),
    setProvisionalDocument(document) {
      provisionalDocument = document;
    },
    removeDocument: mapId => mapStore.updateMap(mapId, removeStoredMap),

    loadSummaries: mapIds => mapStore.loadManifests(mapIds),
    listSummaries: () =>
      [
        ...new Set([
          ...mapStore.manifests.keys(),
          ...mapStore.unreadableMapIds,
          ...writeQueue.listMapIds(),
        ]),
      ].flatMap(mapId => getSummary(mapId) ?? []),
    subscribeToSummaries: listener =>
      summaryEmitter.subscribe(mapIds =>
        listener(mapIds.map(mapId => ({ mapId, summary: getSummary(mapId) }))),
      ),

    readDocument,
    async scanDocuments(mapIds, visitDocument) {
      const manifests = mapIds.map(mapId =>
        writeQueue.listPendingEdits(mapId).length === 0
          ? mapStore.manifests.get(mapId)
          : undefined,
      );
      const decodeDocument = await scanStoredMaps(
        storage,
        manifests.flatMap(manifest => manifest ?? []),
      );
      for (const [index, mapId] of mapIds.entries()) {
        const manifest = manifests[index];
        const document =
          (manifest && decodeDocument(manifest)) ?? (await readDocument(mapId));
        if (document) {
          visitDocument(document);
        }
      }
    },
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
