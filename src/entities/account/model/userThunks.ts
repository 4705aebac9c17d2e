import type { User } from 'firebase/auth';

import type { AppThunk } from '@shared/lib/store/types';
import { readJsonItem } from '@shared/services/storage/readJsonItem';

import { accountActions } from './accountSlice';
import type { AuthUser } from './types';

const USER_STORAGE_KEY = 'account/user';

function convertUser({
  uid,
  isAnonymous,
  email,
  providerData,
}: User): AuthUser {
  // Apple takes precedence on an account with both providers, because deleting
  // that account must revoke its Apple token.
  const hasApple = providerData.some(
    ({ providerId }) => providerId === 'apple.com',
  );
  const provider = hasApple ? 'apple' : 'google';
  return { uid, account: isAnonymous ? null : { uid, provider, email } };
}

/** Reads the stored user without initializing Firebase. */
export function loadUser(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const user = await readJsonItem<AuthUser>(
      services.storage,
      USER_STORAGE_KEY,
    );
    dispatch(accountActions.setUser(user));
  };
}

/** Copies `auth.currentUser` to the store and to storage. */
export function saveCurrentUser(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { loadFirebaseClient, services }) => {
    const { auth } = await loadFirebaseClient();
    const user = auth.currentUser && convertUser(auth.currentUser);
    await services.storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    dispatch(accountActions.setUser(user));
  };
}
