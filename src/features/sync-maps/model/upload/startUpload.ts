import type { RecordKey } from '@entities/map/api/store/types';
import { createRetryTimer } from '@shared/lib/createRetryTimer';

import type { RemoteErrorReason, RemoteStore } from '../../api/types';
import { MAX_RETRY_DELAY_MS } from '../constants';
import type { SyncSession } from '../SyncSession';
import {
  listUnsentMapIds,
  MAX_REFUSAL_COUNT,
  uploadQueue,
} from './uploadQueue';

/** The first edit is sent at once; keystrokes after it share a write. */
const UPLOAD_INTERVAL_MS = 400;

/** Uploads the queue now and after every stored change, until the session stops. */
export function startUpload(
  session: SyncSession,
  remoteStore: RemoteStore,
): void {
  const refusedKeys = new Set<RecordKey>();
  /** `backoff` waits for the retry timer; `busy` covers a pass and its interval. */
  let state: 'idle' | 'busy' | 'backoff' = 'idle';
  let isRequested = false;
  let failure: RemoteErrorReason | null = null;
  let intervalTimeout: ReturnType<typeof setTimeout> | undefined;

  const retryTimer = createRetryTimer(() => {
    [...refusedKeys]
      .slice(0, MAX_REFUSAL_COUNT)
      .forEach(key => refusedKeys.delete(key));
    isRequested = true;
    if (state !== 'busy') {
      runPass().catch(session.reportError);
    }
  }, MAX_RETRY_DELAY_MS);

  async function runPass(): Promise<void> {
    state = 'busy';
    isRequested = false;
    session.reportActivity({ isUploading: true });
    failure = await uploadQueue(session, remoteStore, refusedKeys);
    await session.completeTransfer();
    session.assertRunning();
    retryTimer[failure ? 'schedule' : 'reset']();
    if (failure && failure !== 'refused') {
      state = 'backoff';
    } else {
      intervalTimeout = setTimeout(() => {
        state = 'idle';
        if (isRequested) {
          requestPass();
        }
      }, UPLOAD_INTERVAL_MS);
    }
    session.reportActivity({ isUploading: false, progress: null, failure });
  }

  function requestPass(): void {
    isRequested = true;
    // A pass also clears a failure whose records were dequeued by a download.
    if (state === 'idle' && (failure || listUnsentMapIds(session).length > 0)) {
      runPass().catch(session.reportError);
    }
  }

  session.assertRunning();
  const unsubscribe =
    session.options.mapRepository.mapStore.subscribe(requestPass);
  session.subscribeToStop(() => {
    unsubscribe();
    retryTimer.cancel();
    clearTimeout(intervalTimeout);
  });
  requestPass();
}
