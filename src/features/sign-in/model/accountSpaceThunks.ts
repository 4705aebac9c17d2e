import { signOut } from 'firebase/auth';

import type { DeviceRegistration } from '@abstract/callables/types';
import { selectAccount } from '@entities/account/model/accountSlice';
import { saveCurrentUser } from '@entities/account/model/userThunks';
import {
  selectLibraryStatus,
  selectMapSummaries,
} from '@entities/map/model/librarySlice';
import { replaceLocalMaps } from '@entities/map/model/spaceThunks';
import { getDeviceIdentity } from '@entities/sync-space/lib/getDeviceIdentity';
import {
  clearMembership,
  setMembership,
  switchSpace,
  unregisterDevice,
} from '@entities/sync-space/model/membershipThunks';
import { selectMembership } from '@entities/sync-space/model/selectors';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { JoinMode } from '@entities/sync-space/model/types';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';

import { accountSetupActions } from './accountSetupSlice';

const selectHasNoMaps = (state: RootState) =>
  selectLibraryStatus(state) === 'ready' &&
  selectMapSummaries(state).length === 0;

/** `previousIdToken` moves this device's membership to the current sign-in. */
export function registerDevice(
  previousIdToken: string | null = null,
): AppThunk<Promise<DeviceRegistration>> {
  return async (dispatch, _getState, dependencies) => {
    const { auth, callFunction } = await dependencies.loadFirebaseClient();
    if (!auth.currentUser?.isAnonymous) {
      await dispatch(dependencies.submitPurchases());
    }
    return callFunction('registerDevice', {
      ...(await getDeviceIdentity(dependencies)),
      previousIdToken,
    });
  };
}

/** Stops sync and signs out without a request. The maps stay. */
export function clearSession({ wasUnlinked = false } = {}): AppThunk<
  Promise<void>
> {
  return async (dispatch, _getState, { loadFirebaseClient }) => {
    await dispatch(clearMembership({ wasUnlinked }));
    await signOut((await loadFirebaseClient()).auth);
    await dispatch(saveCurrentUser());
  };
}

function joinSpace(spaceId: string, mode: JoinMode): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousSpaceId = selectMembership(getState())?.spaceId;
    if (previousSpaceId && previousSpaceId !== spaceId) {
      await dispatch(unregisterDevice(previousSpaceId));
    }
    await dispatch(
      switchSpace(spaceId, mode === 'replace' ? replaceLocalMaps() : null),
    );
  };
}

function upgradeSpace(
  pairSpaceId: string,
  keepsPairedDevice: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceId, loadFirebaseClient }) => {
    const { callFunction } = await loadFirebaseClient();
    const { spaceId } = await callFunction('upgradeToAccountSpace', {
      spaceId: pairSpaceId,
      deviceId,
      keepsPairedDevice,
    });
    await dispatch(switchSpace(spaceId));
  };
}

/** Uses the space that the server named, or asks the user first. */
export function applyRegistration(
  registration: DeviceRegistration,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const currentSpaceId = selectMembership(getState())?.spaceId;
    if (currentSpaceId) {
      // The registration changed the `ownerKey`.
      await dispatch(setMembership(currentSpaceId));
    }
    if (registration.spaceId === null) {
      return;
    }
    const { spaceId, canUpgrade } = registration;
    if (spaceId !== currentSpaceId) {
      if (selectHasNoMaps(getState())) {
        await dispatch(joinSpace(spaceId, 'merge'));
      } else {
        dispatch(accountSetupActions.setPrompt({ kind: 'join', spaceId }));
      }
    } else if (canUpgrade) {
      dispatch(accountSetupActions.setPrompt({ kind: 'upgrade', spaceId }));
    }
  };
}

/** Finds or creates the space of the signed-in account. */
export function connectAccountSpace() {
  return changeSession(async (dispatch, getState) => {
    if (!selectAccount(getState())) {
      return;
    }
    try {
      await dispatch(applyRegistration(await dispatch(registerDevice())));
    } catch (error) {
      if (getFailureReason(error) !== 'deviceUnlinked') {
        throw error;
      }
      await dispatch(clearSession({ wasUnlinked: true }));
    }
  });
}

function answerPrompt(task: AppThunk<Promise<void>>) {
  return changeSession(
    async dispatch => {
      await dispatch(task);
      dispatch(accountSetupActions.setPrompt(null));
    },
    { suspendsSync: true },
  );
}

export function answerJoinPrompt(spaceId: string, mode: JoinMode) {
  return answerPrompt(joinSpace(spaceId, mode));
}

export function answerUpgradePrompt(
  spaceId: string,
  keepsPairedDevice: boolean,
) {
  return answerPrompt(upgradeSpace(spaceId, keepsPairedDevice));
}
