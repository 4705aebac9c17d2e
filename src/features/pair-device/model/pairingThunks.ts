import { signInAnonymously } from 'firebase/auth';

import { PAIR_CODE_LIFETIME_MS } from '@abstract/spaces/pairCode';
import { saveCurrentUser } from '@entities/account/model/userThunks';
import { replaceLocalMaps } from '@entities/map/model/spaceThunks';
import { getDeviceIdentity } from '@entities/sync-space/lib/getDeviceIdentity';
import {
  clearMembership,
  clearUnlinkedNotice,
  switchSpace,
  unregisterDevice,
} from '@entities/sync-space/model/membershipThunks';
import {
  savePairCode,
  savePendingJoin,
} from '@entities/sync-space/model/pairingState';
import {
  selectMembership,
  selectPendingJoin,
} from '@entities/sync-space/model/selectors';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { JoinMode } from '@entities/sync-space/model/types';
import type { AppThunk } from '@shared/lib/store/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';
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
  return changeSession(async (dispatch, getState, dependencies) => {
    const { callFunction } = await dispatch(authenticateDevice());
    // The server's `expiresAt` would be wrong on a device with a wrong clock.
    const expiresAt =
      dependencies.services.clock.getTime() + PAIR_CODE_LIFETIME_MS;
    try {
      const { code, spaceId } = await callFunction(
        'createPairCode',
        await getDeviceIdentity(dependencies),
      );
      await dispatch(switchSpace(spaceId));
      await dispatch(savePairCode({ code, spaceId, expiresAt }));
    } catch (error) {
      if (
        getFailureReason(error) !== 'spaceFull' ||
        selectMembership(getState())
      ) {
        throw error;
      }
      // The server lists this device in a space that the device does not know.
      await dispatch(savePendingJoin('ask'));
    }
  });
}

/** Resolves to the space of `code`, also when only the response was lost. */
function requestRedemption(code: string): AppThunk<Promise<string>> {
  return async (_dispatch, getState, dependencies) => {
    const { callFunction } = await dependencies.loadFirebaseClient();
    const device = await getDeviceIdentity(dependencies);
    try {
      return (await callFunction('redeemPairCode', { ...device, code }))
        .spaceId;
    } catch (error) {
      const registration =
        getFailureReason(error) === 'unreachable'
          ? await callFunction('registerDevice', device)
          : null;
      if (
        !registration?.spaceId ||
        registration.ownerKind !== 'pair' ||
        registration.spaceId === selectMembership(getState())?.spaceId
      ) {
        throw error;
      }
      return registration.spaceId;
    }
  };
}

/** While the result is unknown, `pendingJoin` stays set and the session job resolves it. */
export function redeemPairCode(code: string, mode: JoinMode) {
  return changeSession(async (dispatch, getState) => {
    await dispatch(authenticateDevice());
    const previousJoin = selectPendingJoin(getState());
    // A later Replace would also take the maps that were drawn meanwhile.
    await dispatch(savePendingJoin(mode === 'merge' ? 'merge' : 'ask'));
    const spaceId = await dispatch(requestRedemption(code)).catch(
      async (error: unknown) => {
        if (getFailureReason(error) !== 'unreachable') {
          await dispatch(savePendingJoin(previousJoin));
        }
        throw error;
      },
    );
    await dispatch(
      switchSpace(spaceId, mode === 'replace' ? replaceLocalMaps() : null),
    );
    await dispatch(savePendingJoin(null));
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
  return changeSession(clearUnlinkedNotice());
}
