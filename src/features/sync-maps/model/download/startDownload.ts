import { DAY_MS } from '@abstract/entitlement/constants';
import { COLLECTION_NAMES } from '@abstract/records/constants';
import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import type { CollectionName } from '@abstract/records/types';
import type { RecordKey } from '@entities/map/api/store/types';
import type { Cursors } from '@entities/map/api/syncState';

import type { CloudRecords, RemoteStore } from '../../api/types';
import { reconcileMap } from '../merge/reconcileMap';
import type { SyncSession } from '../SyncSession';
import { storeCloudEntries } from './storeCloudEntries';
import { CURSOR_OVERLAP_MS, watchCollection } from './watchCollection';

/** Beyond this age, the server may have purged a tombstone after the cursor. */
const MAX_CURSOR_AGE_MS = (TOMBSTONE_RETENTION_DAYS - 1) * DAY_MS;

function canResume(session: SyncSession, cursors: Cursors, serverTime: number) {
  return (
    serverTime - Math.min(...Object.values(cursors)) < MAX_CURSOR_AGE_MS &&
    !session
      .listManifests()
      .some(({ contentState }) => contentState === 'downloading')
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

/**
 * Stores the changes of the space until the session stops, and resolves once
 * this device is up to date. Without usable cursors it downloads everything:
 * settled records in pages, and the rest through the listeners.
 */
export async function startDownload(
  session: SyncSession,
  remoteStore: RemoteStore,
): Promise<void> {
  const { cursors: storedCursors } = await session.openState();
  const serverTime = await remoteStore.getServerTime();
  const settledTime = serverTime - CURSOR_OVERLAP_MS;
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

  async function storeRecords({ entries, keys }: CloudRecords): Promise<void> {
    if (stage !== 'listening') {
      keys.forEach(key => cloudKeys.add(key));
    }
    await storeCloudEntries(session, entries, () => stage === 'fetching');
    if (stage === 'fetching' && totalCount > 0) {
      const completedCount = Math.min(cloudKeys.size, totalCount);
      session.reportActivity({
        progress: { direction: 'download', completedCount, totalCount },
      });
    }
  }

  async function storeCursors(): Promise<void> {
    const lastSyncedAt = session.options.services.clock.getTime();
    await session.updateState({ cursors: { ...cursors }, lastSyncedAt });
    session.reportActivity({ lastSyncedAt });
  }

  async function downloadCollection(collection: CollectionName): Promise<void> {
    if (!isResumed) {
      await remoteStore.fetchRecords(collection, settledTime, storeRecords);
    }
    await watchCollection(session, remoteStore, {
      collection,
      cursor: cursors[collection],
      async storeSnapshot(snapshot, cursor) {
        interruptedCollections[
          snapshot.state === 'interrupted' ? 'add' : 'delete'
        ](collection);
        session.reportActivity({
          isInterrupted: interruptedCollections.size > 0,
        });
        await storeRecords(snapshot);
        if (snapshot.state === 'current') {
          cursors[collection] = Math.max(cursor, serverTime);
          if (stage === 'listening') {
            await storeCursors();
          }
        }
      },
    });
  }

  if (!isResumed) {
    await session.updateState({ cursors: null });
    const counts = await Promise.all(
      COLLECTION_NAMES.map(name => remoteStore.countRecords(name)),
    );
    totalCount = counts.reduce((sum, count) => sum + count);
  }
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
