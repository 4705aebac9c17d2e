import type { Auth } from 'firebase/auth';

import { saveCurrentUser } from '@entities/account/model/userThunks';
import { canReadSpace } from '@entities/sync-space/api/spaceDocument';
import {
  clearMembership,
  setMembership,
} from '@entities/sync-space/model/membershipThunks';
import {
  selectMembership,
  selectPendingJoin,
  selectSpace,
} from '@entities/sync-space/model/selectors';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { AppThunk } from '@shared/lib/store/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';

import { selectRevertedIdToken } from './accountSetupSlice';
import { clearSession } from './accountSpaceThunks';
import { registerDevice } from './registerDevice';

/** The deletion of a lapsed space has its own notice, and is not an unlink. */
function clearRefusedMembership(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    const deletionAt = selectSpace(getState())?.deletionAt ?? Infinity;
    return dispatch(
      clearMembership({ wasUnlinked: services.clock.getTime() < deletionAt }),
    );
  };
}

/** A refusal can also mean an outdated `ownerKey`, or a fault of the server. */
function recoverMembership(
  auth: Auth,
  spaceId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      // For a deleted account, `reload` signs out and rejects.
      await auth.currentUser?.reload();
      const registration = await dispatch(
        registerDevice(selectRevertedIdToken(getState())),
      );
      await dispatch(
        registration.spaceId === spaceId
          ? setMembership(spaceId)
          : clearRefusedMembership(),
      );
    } catch (error) {
      if (auth.currentUser && getFailureReason(error) !== 'deviceUnlinked') {
        throw error;
      }
      await dispatch(
        clearSession({
          wasUnlinked: true,
          isAccountDeleted: !auth.currentUser,
        }),
      );
    }
  };
}

/**
 * Compares the stored user and membership with Firebase, and ends those that it
 * no longer accepts. Rejects, with no change, when the server is unreachable.
 */
export function verifySession() {
  return changeSession(async (dispatch, getState, { loadFirebaseClient }) => {
    const { auth, firestore } = await loadFirebaseClient();
    await dispatch(saveCurrentUser());
    const spaceId = selectMembership(getState())?.spaceId;
    const user = auth.currentUser;
    // A pending join may have replaced the space; `resolvePendingJoin` decides.
    if (
      !spaceId ||
      (user && selectPendingJoin(getState())) ||
      (user && (await canReadSpace(firestore, spaceId)))
    ) {
      return;
    }
    await dispatch(
      user ? recoverMembership(auth, spaceId) : clearRefusedMembership(),
    );
  });
}
