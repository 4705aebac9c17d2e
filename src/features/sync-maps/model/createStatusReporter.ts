import { shallowEqual } from 'react-redux';

import {
  libraryActions,
  selectSaveFailure,
} from '@entities/map/model/librarySlice';
import {
  selectMembership,
  selectSyncStatus,
} from '@entities/sync-space/model/selectors';
import { syncSpaceActions } from '@entities/sync-space/model/syncSpaceSlice';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppDependencies, AppStore } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import { countUnsentRecords } from './countUnsentRecords';
import type { EngineStatus } from './startSyncEngine';

/** Returns a function that shows the engine's status in this tab. */
export function createStatusReporter(
  { dispatch, getState }: AppStore,
  { mapRepository }: AppDependencies,
  onRetry: () => void,
): (engineStatus: EngineStatus) => void {
  let wasToastShown = false;

  return engineStatus => {
    const { phase } = engineStatus;
    const spaceId = selectMembership(getState())?.spaceId;
    const manifests = mapRepository.mapStore.listReadableManifests();
    const status = {
      ...engineStatus,
      unsentCount: spaceId ? countUnsentRecords(manifests, spaceId) : 0,
    };
    if (phase === 'synced' || phase === 'idle') {
      wasToastShown = false;
    } else if (
      phase === 'retrying' &&
      !wasToastShown &&
      !selectSaveFailure(getState())
    ) {
      wasToastShown = true;
      showToast({
        tone: 'error',
        message: i18n.t('storage:syncFailed'),
        action: {
          label: i18n.t('common:retry'),
          onPress() {
            wasToastShown = false;
            onRetry();
          },
        },
      });
    }
    const isServerUnreachable = phase === 'offline';
    if (isServerUnreachable !== getState().library.isServerUnreachable) {
      dispatch(libraryActions.updateStatus({ isServerUnreachable }));
    }
    if (!shallowEqual(status, selectSyncStatus(getState()))) {
      dispatch(syncSpaceActions.setStatus(status));
    }
  };
}
