import type { SyncSpace } from '@abstract/spaces/types';
import type { AppThunk } from '@shared/lib/store/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';
import { readJsonItem } from '@shared/services/storage/readJsonItem';

import { acceptsPairCode } from '../lib/acceptsPairCode';
import { getSpaceAccess } from '../lib/getSpaceAccess';
import { loadPairingState, PAIR_CODE_STORAGE_KEY } from './pairingState';
import { selectMembership, selectSpace, selectWasUnlinked } from './selectors';
import { type MembershipState, syncSpaceActions } from './syncSpaceSlice';

const MEMBERSHIP_STORAGE_KEY = 'sync-space/membership';
const SPACE_STORAGE_KEY = 'sync-space/document';

/** Sets the space and the access that it grants at the current time. */
export function applySpace(space: SyncSpace | null): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (space) {
      const access = getSpaceAccess(space, services.clock.getTime());
      dispatch(syncSpaceActions.setSpace({ space, access }));
    }
  };
}

export function saveSpace(space: SyncSpace): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(applySpace(space));
    // The stored copy is a cache: without it, a launch waits for the snapshot.
    services.storage
      .setMany({
        [SPACE_STORAGE_KEY]: JSON.stringify(space),
        ...(!acceptsPairCode(space) && { [PAIR_CODE_STORAGE_KEY]: 'null' }),
      })
      .catch(() => {});
  };
}

export function loadMembership(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const [membershipState, storedSpace] = await Promise.all([
      readJsonItem<MembershipState>(storage, MEMBERSHIP_STORAGE_KEY),
      readJsonItem<SyncSpace>(storage, SPACE_STORAGE_KEY),
    ]);
    if (membershipState) {
      dispatch(syncSpaceActions.setMembershipState(membershipState));
      dispatch(applySpace(selectSpace(getState()) ?? storedSpace));
    }
    await dispatch(loadPairingState());
  };
}

function saveMembership(state: MembershipState): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { storage } }) => {
    await storage.setMany({
      [MEMBERSHIP_STORAGE_KEY]: JSON.stringify(state),
      ...(!state.membership && { [SPACE_STORAGE_KEY]: 'null' }),
    });
    dispatch(syncSpaceActions.setMembershipState(state));
  };
}

// The following thunks run inside `changeSession`.

/** Stops sync on this device. Its maps stay. */
export function clearMembership({ wasUnlinked = false } = {}) {
  return saveMembership({ membership: null, wasUnlinked });
}

export function clearUnlinkedNotice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectWasUnlinked(getState())) {
      await dispatch(clearMembership());
    }
  };
}

/** Starts sync with a space that accepts the current sign-in. */
export function setMembership(spaceId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { loadFirebaseClient }) => {
    const { currentUser } = (await loadFirebaseClient()).auth;
    if (!currentUser) {
      throw new Error(`currentUser is null while joining spaceId ${spaceId}`);
    }
    const { claims } = await currentUser.getIdTokenResult();
    const ownerKey = `${currentUser.uid}:${claims.auth_time}`;
    const previous = selectMembership(getState());
    const isApproved =
      previous?.spaceId === spaceId &&
      previous.approvedByUid === currentUser.uid;
    const membership = { ...(isApproved && previous), spaceId, ownerKey };
    await dispatch(saveMembership({ membership, wasUnlinked: false }));
  };
}

export function approveMembership(
  approvedByUid: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previous = selectMembership(getState());
    if (previous) {
      const membership = { ...previous, approvedByUid };
      await dispatch(saveMembership({ membership, wasUnlinked: false }));
    }
  };
}

/** Moves to `spaceId`. `prepareMaps` runs while no space is being synced. */
export function switchSpace(
  spaceId: string,
  prepareMaps: AppThunk<Promise<void>> | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (prepareMaps && selectMembership(getState())?.spaceId !== spaceId) {
      await dispatch(clearMembership());
      await dispatch(prepareMaps);
    }
    await dispatch(setMembership(spaceId));
  };
}

/** Removes this device from `spaceId` on the server. */
export function unregisterDevice(spaceId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { deviceId, loadFirebaseClient }) => {
    const { callFunction } = await loadFirebaseClient();
    try {
      await callFunction('unlinkDevice', {
        spaceId,
        deviceId,
        targetDeviceId: deviceId,
      });
    } catch (error) {
      if (getFailureReason(error) !== 'deviceUnlinked') {
        throw error;
      }
    }
  };
}
