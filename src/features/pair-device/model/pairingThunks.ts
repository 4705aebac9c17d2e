import { signInAnonymously } from 'firebase/auth';

import { PAIR_CODE_LIFETIME_MS } from '@abstract/spaces/pairCode';
import { saveCurrentUser } from '@entities/account/model/userThunks';
import { replaceLocalMaps } from '@entities/map/model/spaceThunks';
import { getDeviceIdentity } from '@entities/sync-space/lib/getDeviceIdentity';
import {
  clearMembership,
  switchSpace,
  unregisterDevice,
} from '@entities/sync-space/model/membershipThunks';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import { syncSpaceActions } from '@entities/sync-space/model/syncSpaceSlice';
import type { JoinMode } from '@entities/sync-space/model/types';
import type { AppThunk } from '@shared/lib/store/types';
import type { FirebaseClient } from '@shared/services/firebase/types';

/**
 * Signs in anonymously when there is no user. Purchases go first, so that the
 * space accepts Plus content from its first upload.
 */
function authenticateDevice(): AppThunk<Promise<FirebaseClient>> {
  return async (dispatch, _getState, dependencies) => {
    const client = await dependencies.loadFirebaseClient();
    if (!client.auth.currentUser) {
      await signInAnonymously(client.auth);
    }
    await dispatch(saveCurrentUser());
    await dispatch(dependencies.submitPurchases());
    return client;
  };
}

export function createPairCode() {
  return changeSession(async (dispatch, _getState, dependencies) => {
    const { callFunction } = await dispatch(authenticateDevice());
    // The server's `expiresAt` would be wrong on a device with a wrong clock.
    const expiresAt =
      dependencies.services.clock.getTime() + PAIR_CODE_LIFETIME_MS;
    const { code, spaceId } = await callFunction(
      'createPairCode',
      await getDeviceIdentity(dependencies),
    );
    await dispatch(switchSpace(spaceId));
    dispatch(syncSpaceActions.setPairCode({ code, expiresAt }));
  });
}

export function redeemPairCode(code: string, mode: JoinMode) {
  return changeSession(async (dispatch, _getState, dependencies) => {
    const { callFunction } = await dispatch(authenticateDevice());
    const { spaceId } = await callFunction('redeemPairCode', {
      ...(await getDeviceIdentity(dependencies)),
      code,
    });
    await dispatch(
      switchSpace(spaceId, mode === 'replace' ? replaceLocalMaps() : null),
    );
  });
}

export function unlinkDevice(spaceId: string, targetDeviceId: string) {
  return changeSession(
    async (_dispatch, _getState, { deviceId, loadFirebaseClient }) => {
      const { callFunction } = await loadFirebaseClient();
      await callFunction('unlinkDevice', { spaceId, deviceId, targetDeviceId });
    },
  );
}

export function leaveSpace(spaceId: string) {
  return changeSession(
    async dispatch => {
      await dispatch(unregisterDevice(spaceId));
      await dispatch(clearMembership());
    },
    { suspendsSync: true },
  );
}

export function dismissUnlinkedNotice() {
  return changeSession(clearMembership());
}
