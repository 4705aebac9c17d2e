import { signInAnonymously } from 'firebase/auth';

import { selectAccount } from '@entities/account/model/accountSlice';
import { selectIsOnline } from '@entities/map/model/librarySlice';
import { removeSyncedMaps } from '@entities/map/model/spaceThunks';
import { unregisterDevice } from '@entities/sync-space/model/membershipThunks';
import { selectMembership } from '@entities/sync-space/model/selectors';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { AppThunk } from '@shared/lib/store/types';

import { selectSetupPrompt } from './accountSetupSlice';
import { applyRegistration, clearSession } from './accountSpaceThunks';
import { selectIsInAccountSpace } from './selectors';
import { switchUser } from './switchUser';

const UNREGISTER_TIMEOUT_MS = 3000;

/**
 * Sign-out also works offline and does not wait for a slow server. Without the
 * request, the space lists this device until another device unlinks it.
 */
function tryUnregisterDevice(spaceId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      await new Promise<void>(resolve => {
        const timeoutId = setTimeout(resolve, UNREGISTER_TIMEOUT_MS);
        dispatch(unregisterDevice(spaceId))
          .finally(() => clearTimeout(timeoutId))
          .then(resolve, () => resolve());
      });
    }
  };
}

/**
 * Signs out a device that does not sync with the account's space, although
 * `registeredSpaceId` may list it. A pairing continues under an anonymous user.
 */
function revertSignIn(
  registeredSpaceId: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const membership = selectMembership(getState());
    if (registeredSpaceId && registeredSpaceId !== membership?.spaceId) {
      await dispatch(tryUnregisterDevice(registeredSpaceId));
    }
    if (membership) {
      const registration = await dispatch(switchUser(signInAnonymously));
      await dispatch(applyRegistration(registration));
    } else {
      await dispatch(clearSession());
    }
  };
}

/** `keepsMaps` applies only in the account's space. */
export function signOutOfAccount({ keepsMaps }: { keepsMaps: boolean }) {
  return changeSession(
    async (dispatch, getState) => {
      const membership = selectMembership(getState());
      if (!membership || !selectIsInAccountSpace(getState())) {
        const prompt = selectSetupPrompt(getState());
        await dispatch(revertSignIn(prompt?.spaceId ?? null));
        return;
      }
      await dispatch(tryUnregisterDevice(membership.spaceId));
      await dispatch(clearSession());
      if (!keepsMaps) {
        await dispatch(removeSyncedMaps(membership.spaceId));
      }
    },
    { suspendsSync: true },
  );
}

/**
 * Dispatch it synchronously from a press handler. Resolves to `false` when the
 * user dismisses the Apple authorization that token revocation requires.
 */
export function deleteAccount(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { loadFirebaseClient, services }) => {
    const usesApple = selectAccount(getState())?.provider === 'apple';
    const credential = usesApple
      ? await services.identity.requestCredential('apple', signal)
      : null;
    if (signal.aborted || (usesApple && !credential)) {
      return false;
    }
    const appleAuthorization =
      credential?.provider === 'apple'
        ? {
            code: credential.authorizationCode,
            redirectUri: credential.redirectUri,
          }
        : null;

    await dispatch(
      changeSession(
        async () => {
          const { callFunction } = await loadFirebaseClient();
          await callFunction('deleteAccount', { appleAuthorization });
          await dispatch(clearSession({ isAccountDeleted: true }));
        },
        { suspendsSync: true },
      ),
    );
    return true;
  };
}
