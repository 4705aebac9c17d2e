import { selectHasEverHadPlus } from '@entities/entitlement/model/selectors';
import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import { resetSyncState } from '@entities/map/model/spaceThunks';
import {
  selectMembership,
  selectSpaceFailure,
  selectSyncTarget,
} from '@entities/sync-space/model/selectors';
import type { SyncTarget } from '@entities/sync-space/model/types';
import type { AppDependencies, AppStore } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';

import type { RemoteStore } from '../api/types';
import { createStatusReporter } from './createStatusReporter';
import {
  startSyncEngine,
  type EngineStatus,
  type SyncEngine,
} from './startSyncEngine';
import type { PlusContentPolicy } from './types';

type SyncMessage =
  | { type: 'status'; status: EngineStatus }
  | { type: 'requestStatus' | 'retry' };

const IDLE_STATUS: EngineStatus = {
  phase: 'idle',
  lastSyncedAt: null,
  hasNewerRecords: false,
  progress: null,
};

/** Runs the engine in the leader tab, and shows its status in every tab. */
export function connectSync(
  store: AppStore,
  dependencies: AppDependencies,
  loadRemoteStore: (spaceId: string) => Promise<RemoteStore>,
): void {
  const { services, imageStore, mapRepository } = dependencies;
  const channel = services.tabs.openChannel<SyncMessage>('sync-engine');
  let engine: SyncEngine | null = null;
  let status = IDLE_STATUS;

  const reportStatus = createStatusReporter(store, dependencies, () => {
    engine?.retrySync();
    channel.postMessage({ type: 'retry' });
  });

  function publishStatus(nextStatus: EngineStatus): void {
    status = nextStatus;
    channel.postMessage({ type: 'status', status });
    reportStatus(status);
  }

  function getPlusContentPolicy(target: SyncTarget): PlusContentPolicy {
    if (target.allowsPlusContent) {
      return 'upload';
    }
    // The space allows a buyer's content once the server has verified the purchase.
    return selectHasEverHadPlus(store.getState()) ? 'defer' : 'substitute';
  }

  function restartEngine(target: SyncTarget | null): void {
    engine?.stopSync();
    publishStatus(IDLE_STATUS);
    engine =
      target &&
      startSyncEngine(
        {
          ...dependencies,
          ...target,
          loadRemoteStore: () => loadRemoteStore(target.spaceId),
          getPlusContentPolicy: () => getPlusContentPolicy(target),
        },
        publishStatus,
      );
  }

  channel.subscribe(message => {
    if (message.type === 'status') {
      status = message.status;
      reportStatus(status);
    } else if (message.type === 'retry') {
      engine?.retrySync();
    } else if (engine) {
      channel.postMessage({ type: 'status', status });
    }
  });
  channel.postMessage({ type: 'requestStatus' });

  const refreshStatus = () => reportStatus(status);
  mapRepository.mapStore.subscribe(refreshStatus);
  imageStore.subscribe(refreshStatus);
  // Without the index, every queued image counts as unsent.
  imageStore.loadIndex().then(refreshStatus, () => {});
  watchSelector(store, selectLibraryStatus, refreshStatus);
  watchSelector(store, selectMembership, refreshStatus);
  watchSelector(store, selectSpaceFailure, refreshStatus);

  void services.tabs.waitForLeadership().then(() => {
    watchSelector(store, selectSyncTarget, restartEngine);
    let wasMember = false;
    watchSelector(store, selectMembership, membership => {
      if (wasMember && !membership) {
        // Cursors that a failure leaves behind stay valid for their space.
        store.dispatch(resetSyncState()).catch(() => {});
      }
      wasMember = membership !== null;
    });
  });
}
