import { type Auth, updateCurrentUser } from 'firebase/auth';

import type { DeviceRegistration } from '@abstract/callables/types';
import { saveCurrentUser } from '@entities/account/model/userThunks';
import { selectMembership } from '@entities/sync-space/model/selectors';
import type { AppThunk } from '@shared/lib/store/types';

import { registerDevice } from './accountSpaceThunks';

/**
 * Changes the Firebase user with `authenticateUser`, and moves this device's
 * membership to that user. If either step fails, the previous user is restored,
 * so a pairing survives a failed or cancelled sign-in.
 */
export function switchUser(
  authenticateUser: (auth: Auth) => Promise<unknown>,
): AppThunk<Promise<DeviceRegistration>> {
  return async (dispatch, getState, { loadFirebaseClient }) => {
    const { auth } = await loadFirebaseClient();
    const previousUser = auth.currentUser;
    const previousIdToken =
      selectMembership(getState()) && (await previousUser?.getIdToken());

    try {
      await authenticateUser(auth);
      await dispatch(saveCurrentUser());
      return await dispatch(registerDevice(previousIdToken));
    } catch (error) {
      await updateCurrentUser(auth, previousUser);
      await dispatch(saveCurrentUser());
      throw error;
    }
  };
}
