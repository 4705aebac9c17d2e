import { type Auth, updateCurrentUser } from 'firebase/auth';

import type { DeviceRegistration } from '@abstract/callables/types';
import { saveCurrentUser } from '@entities/account/model/userThunks';
import {
  selectMembership,
  selectPendingJoin,
} from '@entities/sync-space/model/selectors';
import type { AppThunk } from '@shared/lib/store/types';

import { rejectOnAbort } from '../lib/rejectOnAbort';
import { accountSetupActions } from './accountSetupSlice';
import { registerDevice } from './registerDevice';

export type Cancellation = {
  signal: AbortSignal;
  /** Receives the request, which the server may complete after `signal` is aborted. */
  onRequest: (request: Promise<DeviceRegistration>) => void;
};

/**
 * Changes the Firebase user with `authenticateUser`, and moves this device's
 * membership to that user. On a failure or cancellation, the previous user is
 * restored at once.
 */
export function switchUser(
  authenticateUser: (auth: Auth) => Promise<unknown>,
  { signal, onRequest }: Partial<Cancellation> = {},
): AppThunk<Promise<DeviceRegistration>> {
  return async (dispatch, getState, { loadFirebaseClient }) => {
    const { auth } = await loadFirebaseClient();
    const previousUser = auth.currentUser;
    const isPaired =
      selectMembership(getState()) ?? selectPendingJoin(getState());
    const readIdToken = () =>
      rejectOnAbort(
        signal,
        async () =>
          (isPaired && (await auth.currentUser?.getIdToken())) ?? null,
      );
    const previousIdToken = await readIdToken();
    let idToken: string | null = null;

    try {
      await authenticateUser(auth);
      idToken = await readIdToken();
      await dispatch(saveCurrentUser());
      const request = dispatch(registerDevice(previousIdToken, signal));
      onRequest?.(request);
      return await rejectOnAbort(signal, () => request);
    } catch (error) {
      if (idToken) {
        dispatch(accountSetupActions.setRevertedIdToken(idToken));
      }
      await updateCurrentUser(auth, previousUser);
      await dispatch(saveCurrentUser());
      throw error;
    }
  };
}
