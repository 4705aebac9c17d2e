import { type Auth, signInWithCredential } from 'firebase/auth';

import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { AppThunk } from '@shared/lib/store/types';
import type { IdentityProvider } from '@shared/services/identity/types';

import { accountSetupActions } from './accountSetupSlice';
import { switchUser } from './switchUser';
import { createAuthCredential } from '../lib/createAuthCredential';

/**
 * Dispatch it synchronously from a press handler. Aborting `signal` ends the
 * pending state at once, and undoes an authentication that completes later.
 */
export function signIn(
  provider: IdentityProvider,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const endPendingState = () => {
      signal.removeEventListener('abort', endPendingState);
      dispatch(accountSetupActions.setSigningIn(false));
    };
    signal.addEventListener('abort', endPendingState);
    dispatch(accountSetupActions.setSigningIn(true));

    try {
      const credential = await services.identity.requestCredential(
        provider,
        signal,
      );
      if (!credential || signal.aborted) {
        return;
      }
      const authenticate = async (auth: Auth) => {
        await signInWithCredential(auth, createAuthCredential(credential));
        if (signal.aborted) {
          throw new Error('signal was aborted during signInWithCredential');
        }
      };
      await dispatch(
        changeSession(switchUser(authenticate), { suspendsSync: true }),
      );
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      if (!signal.aborted) {
        endPendingState();
      }
    }
  };
}
