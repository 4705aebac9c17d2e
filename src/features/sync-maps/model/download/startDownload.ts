import { COLLECTION_NAMES } from '@abstract/records/constants';
import type { CollectionName } from '@abstract/records/types';
import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';
import type { RecordKey } from '@entities/map/api/store/types';
import type { Cursors } from '@entities/map/api/syncState';

import type { CloudRecords, RemoteStore } from '../../api/types';
import { areCursorsRecent, updateAwaitedUpload } from '../merge/firstUploads';
import { reconcileMap } from '../merge/reconcileMap';
import type { SyncSession } from '../SyncSession';
import { checkSchema1Uploads } from './checkSchema1Uploads';
import { storeCloudEntries } from './storeCloudEntries';
import { CURSOR_OVERLAP_MS, watchCollection } from './watchCollection';

function canResume(session: SyncSession, cursors: Cursors, serverTime: number) {
  return (
    areCursorsRecent(cursors, serverTime) &&
    !session
      .listManifests()
      .some(
        ({ contentState, needsFullDownload }) =>
          contentState === 'downloading' || needsFullDownload,
      )
  );
}

function reconcileMaps(session: SyncSession, cloudKeys: Set<RecordKey>) {
  const { spaceId } = session.options;
  const mapIds = session
    .listManifests()
    .flatMap(manifest => (manifest.spaceId === spaceId ? manifest.mapId : []));
  return session.updateMaps(mapIds, (storedMap, context) =>
    reconcileMap(storedMap, cloudKeys, context),
  );
}

function expireAwaitedUploads(session: SyncSession) {
  const mapIds = session
    .listManifests()
    .flatMap(({ mapId, awaitedUpload }) => (awaitedUpload ? mapId : []));
  return session.updateMaps(mapIds, storedMap =>
    updateAwaitedUpload(storedMap, session.serverTime),
  );
}

/**
 * Stores the changes of the space until the session stops, and resolves once
 * this device is up to date. Without usable cursors it downloads everything:
 * settled records in pages, and the rest through the listeners.
 */
export async function startDownload(
  session: SyncSession,
  remoteStore: RemoteStore,
): Promise<void> {
  const state = await session.openState();
  // The cursors of an older schema have passed content that it could not read.
  const storedCursors =
    state.schemaVersion === RECORD_SCHEMA_VERSION && state.cursors;
  const serverTime = await remoteStore.getServerTime();
  session.serverTime = serverTime;
  const settledRange = {
    sinceTime: 0,
    beforeTime: serverTime - CURSOR_OVERLAP_MS,
  };
  const isResumed =
    !!storedCursors && canResume(session, storedCursors, serverTime);
  const cursors = isResumed
    ? storedCursors
    : (Object.fromEntries(
        COLLECTION_NAMES.map(name => [name, serverTime]),
      ) as Cursors);
  const interruptedCollections = new Set<CollectionName>();
  const cloudKeys = new Set<RecordKey>();
  let stage: 'fetching' | 'reconciling' | 'listening' = isResumed
    ? 'listening'
    : 'fetching';
  let totalCount = 0;

  async function storeRecords({
    entries,
    keys,
    hasNewerRecords,
  }: CloudRecords): Promise<void> {
    if (hasNewerRecords) {
      await session.updateState({ hasNewerRecords });
      session.reportActivity({ hasNewerRecords });
    }
    if (stage !== 'listening') {
      keys.forEach(key => cloudKeys.add(key));
    }
    await storeCloudEntries(
      session,
      remoteStore,
      entries,
      () => stage === 'fetching',
    );
    if (stage === 'fetching' && totalCount > 0) {
      const completedCount = Math.min(cloudKeys.size, totalCount);
      session.reportActivity({
        progress: { direction: 'download', completedCount, totalCount },
      });
    }
  }

  const storeCursors = () =>
    session.completeTransfer({ cursors: { ...cursors } });

  async function downloadCollection(collection: CollectionName): Promise<void> {
    if (!isResumed) {
      await remoteStore.fetchRecords(collection, settledRange, storeRecords);
    }
    await watchCollection(session, remoteStore, {
      collection,
      cursor: cursors[collection],
      storeRecords,
      async storeCursor(cursor) {
        cursors[collection] = cursor;
        if (stage === 'listening') {
          await storeCursors();
        }
      },
      setInterrupted(isInterrupted) {
        interruptedCollections[isInterrupted ? 'add' : 'delete'](collection);
        session.reportActivity({
          isInterrupted: interruptedCollections.size > 0,
        });
      },
    });
  }

  if (!isResumed) {
    await session.updateState({
      cursors: null,
      schemaVersion: RECORD_SCHEMA_VERSION,
      hasNewerRecords: false,
    });
    session.reportActivity({ hasNewerRecords: false });
    await checkSchema1Uploads(session, remoteStore);
    const counts = await Promise.all(
      COLLECTION_NAMES.map(name => remoteStore.countRecords(name, 0)),
    );
    totalCount = counts.reduce((sum, count) => sum + count);
  }
  await expireAwaitedUploads(session);
  // Map records come first, since they decide whose content is kept.
  session.isContentDownloadPending = !isResumed;
  await downloadCollection('maps');
  session.isContentDownloadPending = false;
  await Promise.all(
    COLLECTION_NAMES.filter(name => name !== 'maps').map(downloadCollection),
  );
  if (!isResumed) {
    stage = 'reconciling';
    // Waits for a running merge, which may still add a loading map.
    await session.updateState({});
    await reconcileMaps(session, cloudKeys);
    stage = 'listening';
    cloudKeys.clear();
    await storeCursors();
  }
}
