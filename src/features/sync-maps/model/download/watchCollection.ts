import type { CollectionName } from '@abstract/records/types';

import type { CloudSnapshot, RemoteStore } from '../../api/types';
import type { SyncSession } from '../SyncSession';

/** `syncedAt` is the time of the request, so commits appear out of its order. */
export const CURSOR_OVERLAP_MS = 5 * 60_000;
/** A listener slows down with the number of records that its query matches. */
const MAX_SETTLED_RECORD_COUNT = 500;

type Parameters = {
  collection: CollectionName;
  cursor: number;
  /** Called for one snapshot at a time, with the cursor that is valid after it. */
  storeSnapshot: (snapshot: CloudSnapshot, cursor: number) => Promise<void>;
};

/**
 * Stores the changes of a collection until the session stops. Resolves when a
 * snapshot from the server has been stored.
 */
export function watchCollection(
  session: SyncSession,
  remoteStore: RemoteStore,
  { collection, cursor: initialCursor, storeSnapshot }: Parameters,
): Promise<void> {
  session.assertRunning();
  return new Promise(resolve => {
    let cursor = initialCursor;
    let latestSyncedAt = initialCursor;
    let lastTask = Promise.resolve();
    let unsubscribe: (() => void) | null = null;
    let recordCount = 0;
    /** Once the cursor passes it, a new query matches far fewer records. */
    let renewalTime = Infinity;

    async function handleSnapshot(snapshot: CloudSnapshot): Promise<void> {
      latestSyncedAt = Math.max(latestSyncedAt, snapshot.latestSyncedAt);
      cursor = snapshot.state === 'current' ? latestSyncedAt : cursor;
      await storeSnapshot(snapshot, cursor);
      if (snapshot.state === 'current') {
        resolve();
      }
      recordCount += snapshot.keys.length;
      if (recordCount > MAX_SETTLED_RECORD_COUNT) {
        recordCount = 0;
        renewalTime = latestSyncedAt + CURSOR_OVERLAP_MS;
      } else if (cursor > renewalTime && unsubscribe) {
        renewalTime = Infinity;
        setListening(true);
      }
    }

    function enqueueSnapshot(snapshot: CloudSnapshot): void {
      lastTask = lastTask
        .then(() => handleSnapshot(snapshot))
        .catch(session.reportError);
    }

    function setListening(isListening: boolean): void {
      unsubscribe?.();
      unsubscribe =
        isListening && !session.isStopped
          ? remoteStore.subscribe(
              collection,
              cursor - CURSOR_OVERLAP_MS,
              enqueueSnapshot,
              session.reportError,
            )
          : null;
    }

    setListening(true);
    session.listeningEmitter.subscribe(setListening);
    session.subscribeToStop(() => setListening(false));
  });
}
