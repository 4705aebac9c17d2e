import { shallowEqual } from 'react-redux';

import { listUnsentImageIds } from '@entities/map/api/store/manifestImages';
import {
  libraryActions,
  selectSaveFailure,
} from '@entities/map/model/librarySlice';
import {
  selectMembership,
  selectSpaceFailure,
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
  { imageStore, mapRepository }: AppDependencies,
  onRetry: () => void,
): (engineStatus: EngineStatus) => void {
  let wasToastShown = false;

  return engineStatus => {
    const phase = selectSpaceFailure(getState()) ?? engineStatus.phase;
    const spaceId = selectMembership(getState())?.spaceId;
    const manifests = mapRepository.mapStore.listReadableManifests();
    const unsentImageCount = manifests
      .filter(manifest => manifest.spaceId === spaceId)
      .flatMap(manifest => listUnsentImageIds(manifest, imageStore)).length;
    const status = {
      ...engineStatus,
      phase,
      unsentCount: spaceId
        ? countUnsentRecords(manifests, spaceId) + unsentImageCount
        : 0,
      hasArrivingMaps: manifests.some(
        ({ map, awaitedUpload }) => awaitedUpload && !map?.deletedAt,
      ),
    };
    if (phase === 'synced' || phase === 'idle') {
      wasToastShown = false;
    } else if (
      (phase === 'retrying' || phase === 'denied') &&
      !wasToastShown &&
      // The rules refuse edits of newer records, which a retry cannot change.
      !status.hasNewerRecords &&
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
