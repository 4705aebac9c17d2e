import { signOut } from 'firebase/auth';

import type { DeviceRegistration } from '@abstract/callables/types';
import { selectAccount } from '@entities/account/model/accountSlice';
import { saveCurrentUser } from '@entities/account/model/userThunks';
import {
  selectLibraryStatus,
  selectMapSummaries,
} from '@entities/map/model/librarySlice';
import { replaceLocalMaps } from '@entities/map/model/spaceThunks';
import {
  clearMembership,
  clearUnlinkedNotice,
  setMembership,
  switchSpace,
  unregisterDevice,
} from '@entities/sync-space/model/membershipThunks';
import { savePendingJoin } from '@entities/sync-space/model/pairingState';
import {
  selectDevices,
  selectMembership,
  selectNeedsApproval,
  selectPendingJoin,
} from '@entities/sync-space/model/selectors';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { JoinMode } from '@entities/sync-space/model/types';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';

import { accountSetupActions, type SetupPrompt } from './accountSetupSlice';
import {
  countForeignMaps,
  savePreviousAccountSpace,
} from './previousAccountSpace';
import { registerDevice } from './registerDevice';
import { selectForeignSpace } from './selectors';

const selectHasNoMaps = (state: RootState) =>
  selectLibraryStatus(state) === 'ready' &&
  selectMapSummaries(state).length === 0;

/** Stops sync and signs out without a request. The maps stay. */
export function clearSession({
  wasUnlinked = false,
  isAccountDeleted = false,
} = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { loadFirebaseClient }) => {
    if (!isAccountDeleted) {
      await dispatch(savePreviousAccountSpace());
    }
    await dispatch(clearMembership({ wasUnlinked }));
    await signOut((await loadFirebaseClient()).auth);
    await dispatch(saveCurrentUser());
  };
}

export function joinSpace(
  spaceId: string,
  mode: JoinMode,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousSpaceId = selectMembership(getState())?.spaceId;
    if (previousSpaceId && previousSpaceId !== spaceId) {
      await dispatch(unregisterDevice(previousSpaceId));
    }
    await dispatch(
      switchSpace(spaceId, mode === 'replace' ? replaceLocalMaps() : null),
    );
    await dispatch(savePendingJoin(null));
  };
}

/** Returns `null` when joining needs no decision. */
function selectJoinQuestion(
  state: RootState,
  { ownerKind, hasMaps }: DeviceRegistration & { spaceId: string },
  foreignMapCount: number,
): SetupPrompt['kind'] | null {
  if (selectHasNoMaps(state)) {
    return null;
  }
  if (ownerKind === 'pair' || !selectAccount(state)) {
    return selectPendingJoin(state) === 'merge' ? null : 'pair';
  }
  if (hasMaps) {
    return 'join';
  }
  return foreignMapCount > 0 ||
    selectDevices(state).length > 1 ||
    selectForeignSpace(state)
    ? 'move'
    : null;
}

/** Uses the space that the server named, or asks the user first. */
export function applyRegistration(
  registration: DeviceRegistration,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(clearUnlinkedNotice());
    const currentSpaceId = selectMembership(getState())?.spaceId;
    if (currentSpaceId) {
      // The registration changed the `ownerKey`.
      await dispatch(setMembership(currentSpaceId));
    }
    if (registration.spaceId === null || selectNeedsApproval(getState())) {
      return;
    }
    const { spaceId, canUpgrade } = registration;
    if (spaceId !== currentSpaceId) {
      const foreignMapCount = await dispatch(countForeignMaps(spaceId));
      const kind = selectJoinQuestion(
        getState(),
        registration,
        foreignMapCount,
      );
      if (kind) {
        dispatch(
          accountSetupActions.setPrompt({ kind, spaceId, foreignMapCount }),
        );
      } else {
        await dispatch(joinSpace(spaceId, 'merge'));
      }
    } else if (canUpgrade) {
      dispatch(accountSetupActions.setPrompt({ kind: 'upgrade', spaceId }));
    }
  };
}

/** Resolves to `null`, after a sign-out, when the account has unlinked this device. */
export function refreshRegistration(): AppThunk<
  Promise<DeviceRegistration | null>
> {
  return async dispatch => {
    try {
      return await dispatch(registerDevice());
    } catch (error) {
      if (getFailureReason(error) !== 'deviceUnlinked') {
        throw error;
      }
      await dispatch(clearSession({ wasUnlinked: true }));
      return null;
    }
  };
}

/**
 * Finds or creates the space of the signed-in account. Resolves to
 * `plusRequired` when the server grants it none.
 */
export function connectAccountSpace() {
  return changeSession<'plusRequired' | null>(async (dispatch, getState) => {
    const registration =
      selectAccount(getState()) && (await dispatch(refreshRegistration()));
    if (!registration) {
      return null;
    }
    await dispatch(applyRegistration(registration));
    return registration.spaceId ? null : 'plusRequired';
  });
}

/** Joins the space, if any, that a pairing request without a response linked. */
export function resolvePendingJoin() {
  return changeSession(async (dispatch, getState) => {
    if (!selectPendingJoin(getState())) {
      return;
    }
    const registration = await dispatch(registerDevice());
    const { spaceId } = registration;
    await dispatch(
      spaceId && spaceId !== selectMembership(getState())?.spaceId
        ? applyRegistration(registration)
        : savePendingJoin(null),
    );
  });
}
