import type { CollectionName } from '@abstract/records/types';
import type { RecordKey } from '@entities/map/api/store/types';

import type { CloudSnapshot, RemoteStore } from '../../api/types';
import { MAX_LISTENER_RECORD_COUNT } from '../constants';
import type { SyncSession } from '../SyncSession';

/** A bulk upload counts as finished after this long without a new record. */
const IDLE_DELAY_MS = 1500;

type Parameters = {
  collection: CollectionName;
  sinceTime: number;
  onSnapshot: (snapshot: CloudSnapshot) => void;
  /** The listener has too many records, and is not behind the server up to `latestSyncedAt`. */
  onLimitExceeded: (latestSyncedAt: number) => void;
};

/** Subscribes to a collection, and reports when to replace the listener. */
export function subscribeWithLimit(
  session: SyncSession,
  remoteStore: RemoteStore,
  { collection, sinceTime, onSnapshot, onLimitExceeded }: Parameters,
): () => void {
  const keys = new Set<RecordKey>();
  let latestSyncedAt = 0;
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancelCheck(): void {
    clearTimeout(idleTimeout);
    idleTimeout = undefined;
  }

  /** On a slow stream, a pause does not mean that every commit has arrived. */
  async function checkRecordCount(checkedSyncedAt: number): Promise<void> {
    const timeout = idleTimeout;
    const cloudCount = await remoteStore.countRecords(collection, sinceTime);
    if (timeout === idleTimeout) {
      cancelCheck();
      if (cloudCount <= keys.size) {
        onLimitExceeded(checkedSyncedAt);
      }
    }
  }

  function handleSnapshot(snapshot: CloudSnapshot): void {
    const previousCount = keys.size;
    snapshot.keys.forEach(key => keys.add(key));
    latestSyncedAt = Math.max(latestSyncedAt, snapshot.latestSyncedAt);
    if (snapshot.state !== 'current' || keys.size > previousCount) {
      cancelCheck();
    }
    if (snapshot.state === 'current' && keys.size > MAX_LISTENER_RECORD_COUNT) {
      const checkedSyncedAt = latestSyncedAt;
      idleTimeout ??= setTimeout(() => {
        checkRecordCount(checkedSyncedAt).catch(session.reportError);
      }, IDLE_DELAY_MS);
    }
    onSnapshot(snapshot);
  }

  const unsubscribe = remoteStore.subscribe(
    collection,
    sinceTime,
    handleSnapshot,
    session.reportError,
  );
  return () => {
    cancelCheck();
    unsubscribe();
  };
}
