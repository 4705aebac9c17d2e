import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';
import { readSyncState } from '@entities/map/api/syncState';
import type { SyncStatus } from '@entities/sync-space/model/types';
import { createRetryTimer } from '@shared/lib/createRetryTimer';

import { getErrorReason, RemoteError } from '../api/types';
import { MAX_RETRY_DELAY_MS } from './constants';
import { createStallMonitor } from './createStallMonitor';
import { SyncSession } from './SyncSession';
import type { SessionActivity, SyncOptions } from './types';

/** A transfer of fewer records ends before a progress bar could be read. */
const MIN_PROGRESS_RECORD_COUNT = 100;

const PHASE_BY_FAILURE = {
  unreachable: 'offline',
  denied: 'denied',
  refused: 'retrying',
  failed: 'retrying',
} as const;

const STOPPED_ACTIVITY = {
  isDownloaded: false,
  isUploading: false,
  isInterrupted: false,
  imagePhase: 'synced' as const,
  progress: null,
};

export type EngineStatus = Omit<SyncStatus, 'unsentCount' | 'hasArrivingMaps'>;

export type SyncEngine = {
  /** Reconnects at once, without waiting for the backoff. */
  retrySync: () => void;
  stopSync: () => void;
};

/** Syncs the maps of this device with one space, whenever the device is online. */
export function startSyncEngine(
  options: SyncOptions,
  onStatus: (status: EngineStatus) => void,
): SyncEngine {
  const { access, spaceId, services } = options;
  const retryTimer = createRetryTimer(restartSession, MAX_RETRY_DELAY_MS);
  const stallMonitor = createStallMonitor({
    onStall: () => publishStatus('offline'),
    onTimeout: timeoutMs =>
      session?.reportError(
        new RemoteError('unreachable', `no progress for ${timeoutMs} ms`),
      ),
  });
  let session: SyncSession | null = null;
  let isOnline = true;
  let isStopped = false;
  let activity: SessionActivity = {
    ...STOPPED_ACTIVITY,
    failure: null,
    lastSyncedAt: null,
    hasNewerRecords: false,
  };

  function getPhase(): SyncStatus['phase'] {
    if (access === 'hidden') {
      return 'idle';
    }
    if (!isOnline || activity.isInterrupted) {
      return 'offline';
    }
    if (activity.failure) {
      return PHASE_BY_FAILURE[activity.failure];
    }
    return activity.isDownloaded && !activity.isUploading
      ? activity.imagePhase
      : 'syncing';
  }

  function publishStatus(phase: SyncStatus['phase']): void {
    const { lastSyncedAt, hasNewerRecords, progress } = activity;
    if (!isStopped) {
      const isLarge = (progress?.totalCount ?? 0) >= MIN_PROGRESS_RECORD_COUNT;
      onStatus({
        phase,
        lastSyncedAt,
        hasNewerRecords,
        progress: isLarge ? progress : null,
      });
    }
  }

  function updateActivity(patch: Partial<SessionActivity>): void {
    if (
      activity.failure &&
      activity.isInterrupted &&
      patch.isInterrupted === false &&
      session
    ) {
      // The server is reachable again, so an upload need not wait for its backoff.
      return retrySync();
    }
    activity = { ...activity, ...patch };
    const { isDownloaded, isUploading, isInterrupted } = activity;
    const phase = getPhase();
    if (phase === 'synced') {
      retryTimer.reset();
      stallMonitor.resetTimeout();
    }
    stallMonitor.reportProgress(
      session !== null && !isInterrupted && (!isDownloaded || isUploading),
    );
    publishStatus(phase);
  }

  async function runSession(currentSession: SyncSession): Promise<void> {
    const [transfers, remoteStore] = await Promise.all([
      import('./transfers'),
      options.loadRemoteStore(),
      options.mapRepository.loadSummaries(),
      options.imageStore.loadIndex(),
    ]);
    await transfers.startDownload(currentSession, remoteStore);
    currentSession.reportActivity({ progress: null });
    if (access === 'readWrite') {
      transfers.startUpload(currentSession, remoteStore);
    }
    transfers.startImageTransfers(currentSession, remoteStore);
    currentSession.reportActivity({ isDownloaded: true, failure: null });
  }

  function stopSession(): void {
    retryTimer.cancel();
    stallMonitor.reportProgress(false);
    session?.stopSession();
    session = null;
  }

  function restartSession(): void {
    stopSession();
    updateActivity(STOPPED_ACTIVITY);
    if (isOnline && !isStopped && access !== 'hidden') {
      session = new SyncSession(options, {
        onActivity: updateActivity,
        onExpire: restartSession,
        onError(error) {
          stopSession();
          retryTimer.schedule();
          updateActivity({
            ...STOPPED_ACTIVITY,
            failure: getErrorReason(error),
          });
        },
      });
      stallMonitor.reportProgress(true);
      runSession(session).catch(session.reportError);
    }
  }

  function retrySync(): void {
    retryTimer.reset();
    activity.failure = null;
    restartSession();
  }

  readSyncState(services.storage).then(
    state => {
      if (state?.spaceId === spaceId) {
        updateActivity({
          lastSyncedAt: activity.lastSyncedAt ?? state.lastSyncedAt,
          hasNewerRecords:
            !!state.hasNewerRecords &&
            state.schemaVersion === RECORD_SCHEMA_VERSION,
        });
      }
    },
    // The session reports a storage failure.
    () => {},
  );
  const unsubscribe = services.network.subscribe(isNowOnline => {
    if (isNowOnline !== isOnline || !session) {
      isOnline = isNowOnline;
      retrySync();
    }
  });

  return {
    retrySync,
    stopSync() {
      isStopped = true;
      unsubscribe();
      stopSession();
    },
  };
}
