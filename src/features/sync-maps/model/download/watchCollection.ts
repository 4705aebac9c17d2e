import type { CollectionName } from '@abstract/records/types';

import type {
  CloudRecords,
  CloudSnapshot,
  RemoteStore,
  TimeRange,
} from '../../api/types';
import type { SyncSession } from '../SyncSession';
import { subscribeWithLimit } from './subscribeWithLimit';

/** `syncedAt` is the time of the request, so commits appear out of its order. */
export const CURSOR_OVERLAP_MS = 5 * 60_000;

type Parameters = {
  collection: CollectionName;
  cursor: number;
  storeRecords: (records: CloudRecords) => Promise<void>;
  /** Every record synced more than `CURSOR_OVERLAP_MS` before `cursor` is stored. */
  storeCursor: (cursor: number) => Promise<void>;
  setInterrupted: (isInterrupted: boolean) => void;
};

/**
 * Stores the changes of a collection until the session stops. Resolves when a
 * snapshot from the server has been stored.
 *
 * A listener with too many records is replaced by one that starts after them.
 * The part of the overlap that it skips is a gap, which holds the stored cursor
 * back, and is fetched once no late commit can appear in it.
 */
export function watchCollection(
  session: SyncSession,
  remoteStore: RemoteStore,
  parameters: Parameters,
): Promise<void> {
  const { collection, storeRecords, storeCursor, setInterrupted } = parameters;
  session.assertRunning();
  return new Promise(resolve => {
    const timeoutsByGap = new Map<TimeRange, ReturnType<typeof setTimeout>>();
    let { cursor } = parameters;
    let latestSyncedAt = session.serverTime;
    let lastGapEndTime = 0;
    let lastTask = Promise.resolve();
    let unsubscribe: (() => void) | null = null;

    const getSinceTime = () =>
      Math.max(cursor - CURSOR_OVERLAP_MS, lastGapEndTime);

    function enqueueTask(task: () => Promise<void>): void {
      lastTask = lastTask.then(task).catch(session.reportError);
    }

    /** The cursor is stored after the snapshots that were received before it. */
    function advanceCursor(time: number): void {
      cursor = Math.max(cursor, time);
      const resumeCursor = Math.min(
        cursor,
        ...[...timeoutsByGap.keys()].map(
          gap => gap.sinceTime + CURSOR_OVERLAP_MS,
        ),
      );
      enqueueTask(() => storeCursor(resumeCursor).then(resolve));
    }

    function handleSnapshot(snapshot: CloudSnapshot): void {
      enqueueTask(() => {
        setInterrupted(snapshot.state === 'interrupted');
        return storeRecords(snapshot);
      });
      latestSyncedAt = Math.max(latestSyncedAt, snapshot.latestSyncedAt);
      if (snapshot.state === 'current') {
        advanceCursor(latestSyncedAt);
      }
    }

    async function fetchGap(gap: TimeRange): Promise<void> {
      await remoteStore.fetchRecords(collection, gap, storeRecords);
      timeoutsByGap.delete(gap);
      advanceCursor(gap.beforeTime + CURSOR_OVERLAP_MS);
    }

    function skipRecords(lastSyncedAt: number): void {
      const gap = {
        sinceTime: getSinceTime(),
        beforeTime: Math.floor(lastSyncedAt) + 1,
      };
      if (gap.sinceTime < gap.beforeTime) {
        lastGapEndTime = gap.beforeTime;
        timeoutsByGap.set(
          gap,
          setTimeout(() => {
            fetchGap(gap).catch(session.reportError);
          }, CURSOR_OVERLAP_MS),
        );
      }
      setListening(true);
    }

    function setListening(isListening: boolean): void {
      unsubscribe?.();
      unsubscribe =
        isListening && !session.isStopped
          ? subscribeWithLimit(session, remoteStore, {
              collection,
              sinceTime: getSinceTime(),
              onSnapshot: handleSnapshot,
              onLimitExceeded: skipRecords,
            })
          : null;
    }

    setListening(true);
    session.listeningEmitter.subscribe(setListening);
    session.subscribeToStop(() => {
      setListening(false);
      timeoutsByGap.forEach(timeout => clearTimeout(timeout));
    });
  });
}
