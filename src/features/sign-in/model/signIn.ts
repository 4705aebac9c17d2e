import {
  signInWithCredential,
  updateCurrentUser,
  type User,
} from 'firebase/auth';

import type { DeviceRegistration } from '@abstract/callables/types';
import { selectUid } from '@entities/account/model/accountSlice';
import { selectMembership } from '@entities/sync-space/model/selectors';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { AppThunk } from '@shared/lib/store/types';
import type { TemporaryClient } from '@shared/services/firebase/types';
import type {
  IdentityCredential,
  IdentityProvider,
} from '@shared/services/identity/types';

import { createAuthCredential } from '../lib/createAuthCredential';
import { accountSetupActions } from './accountSetupSlice';
import { applyRegistration } from './accountSpaceThunks';
import { type Cancellation, switchUser } from './switchUser';
import { verifySession } from './verifySession';

function adoptUser(user: User, cancellation: Cancellation) {
  return changeSession(
    async dispatch => {
      dispatch(accountSetupActions.setSignInStage('registering'));
      try {
        const registration = await dispatch(
          switchUser(auth => updateCurrentUser(auth, user), cancellation),
        );
        dispatch(accountSetupActions.setSignInStage('joining'));
        await dispatch(applyRegistration(registration));
      } finally {
        dispatch(accountSetupActions.setSignInStage(null));
      }
    },
    { suspendsSync: true },
  );
}

/** Undoes what the server did for the cancelled sign-in of `client`. */
function revertRegistration(
  client: TemporaryClient,
  { spaceId }: DeviceRegistration,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceId }) => {
    if (!spaceId) {
      return;
    }
    await dispatch(verifySession());
    if (
      spaceId !== selectMembership(getState())?.spaceId &&
      client.auth.currentUser?.uid !== selectUid(getState())
    ) {
      await client.callFunction('unlinkDevice', {
        spaceId,
        deviceId,
        targetDeviceId: deviceId,
      });
    }
  };
}

/**
 * Firebase requests cannot be aborted. The credential is therefore exchanged in
 * a temporary client, and a cancelled request ends outside the session lock.
 */
function completeSignIn(
  credential: IdentityCredential,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { loadFirebaseClient }) => {
    const client = (await loadFirebaseClient()).createTemporaryClient();
    let registration = Promise.resolve<DeviceRegistration>({ spaceId: null });
    try {
      const { user } = await signInWithCredential(
        client.auth,
        createAuthCredential(credential),
      );
      await dispatch(
        adoptUser(user, {
          signal,
          onRequest(request) {
            registration = request;
          },
        }),
      );
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
      await dispatch(revertRegistration(client, await registration));
    } finally {
      await client.deleteClient();
    }
  };
}

/**
 * Dispatch it synchronously from a press handler. After `signal` is aborted, a
 * request that still succeeds is reverted, and one that fails is not reported.
 */
export function signIn(
  provider: IdentityProvider,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { identity } }) => {
    try {
      const credential = await identity.requestCredential(provider, signal);
      if (credential && !signal.aborted) {
        await dispatch(completeSignIn(credential, signal));
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  };
}
