import { type Auth, signInWithCredential } from 'firebase/auth';

import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { AppThunk } from '@shared/lib/store/types';
import type {
  IdentityCredential,
  IdentityProvider,
} from '@shared/services/identity/types';

import { createAuthCredential } from '../lib/createAuthCredential';
import { accountSetupActions } from './accountSetupSlice';
import { applyRegistration } from './accountSpaceThunks';
import { revertSignIn } from './signOutThunks';
import { switchUser } from './switchUser';

function completeSignIn(
  credential: IdentityCredential,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  async function authenticateUser(auth: Auth) {
    await signInWithCredential(auth, createAuthCredential(credential));
    if (signal.aborted) {
      throw new Error('signal was aborted during signInWithCredential');
    }
  }

  return async dispatch => {
    dispatch(accountSetupActions.setSigningIn(true));
    try {
      const registration = await dispatch(switchUser(authenticateUser));
      await dispatch(
        signal.aborted
          ? revertSignIn(registration.spaceId)
          : applyRegistration(registration),
      );
    } finally {
      dispatch(accountSetupActions.setSigningIn(false));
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
        await dispatch(
          changeSession(completeSignIn(credential, signal), {
            suspendsSync: true,
          }),
        );
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  };
}
