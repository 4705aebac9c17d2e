import { selectUid } from '@entities/account/model/accountSlice';
import { removeSyncedMaps } from '@entities/map/model/spaceThunks';
import {
  approveMembership,
  clearMembership,
  switchSpace,
  unregisterDevice,
} from '@entities/sync-space/model/membershipThunks';
import { changeSession } from '@entities/sync-space/model/sessionLock';
import type { JoinMode } from '@entities/sync-space/model/types';
import type { AppThunk } from '@shared/lib/store/types';

import { accountSetupActions } from './accountSetupSlice';
import {
  applyRegistration,
  connectAccountSpace,
  joinSpace,
  refreshRegistration,
} from './accountSpaceThunks';

export type LinkAnswer = 'keepLink' | 'keepMaps' | 'removeMaps';

const answerPrompt = (task: AppThunk<Promise<void>>) =>
  changeSession(task, { suspendsSync: true });

/**
 * Another device can change the registration while its prompt is pending, so
 * `task` runs only if the server still assigns `spaceId` to this device.
 */
const answerRegistrationPrompt = (
  spaceId: string,
  task: AppThunk<Promise<void>>,
) =>
  answerPrompt(async dispatch => {
    const registration = await dispatch(refreshRegistration());
    if (registration?.spaceId === spaceId) {
      return dispatch(task);
    }
    dispatch(accountSetupActions.setPrompt(null));
    await dispatch(
      registration?.spaceId
        ? applyRegistration(registration)
        : clearMembership({ wasUnlinked: true }),
    );
  });

export function answerJoinPrompt(spaceId: string, mode: JoinMode) {
  return answerRegistrationPrompt(spaceId, joinSpace(spaceId, mode));
}

export function answerUpgradePrompt(
  pairSpaceId: string,
  keepsPairedDevice: boolean,
) {
  return answerRegistrationPrompt(
    pairSpaceId,
    async (dispatch, _getState, { deviceId, loadFirebaseClient }) => {
      const { callFunction } = await loadFirebaseClient();
      const { spaceId } = await callFunction('upgradeToAccountSpace', {
        spaceId: pairSpaceId,
        deviceId,
        keepsPairedDevice,
      });
      await dispatch(switchSpace(spaceId));
      dispatch(accountSetupActions.setPrompt(null));
    },
  );
}

const approveLink = () =>
  answerPrompt(async (dispatch, getState) => {
    const uid = selectUid(getState());
    if (uid) {
      await dispatch(approveMembership(uid));
    }
  });

export function answerLinkPrompt(
  spaceId: string,
  answer: LinkAnswer,
): AppThunk<Promise<void>> {
  if (answer === 'keepLink') {
    return approveLink();
  }
  return async dispatch => {
    await dispatch(
      answerPrompt(async () => {
        await dispatch(unregisterDevice(spaceId));
        // The maps go first: without a membership they would join the account.
        if (answer === 'removeMaps') {
          await dispatch(removeSyncedMaps(spaceId));
        }
        await dispatch(clearMembership());
      }),
    );
    await dispatch(connectAccountSpace());
  };
}
