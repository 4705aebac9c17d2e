import { selectAccount } from '@entities/account/model/accountSlice';
import { selectHasPlus } from '@entities/entitlement/model/selectors';
import {
  selectIsSpaceLoading,
  selectSpace,
} from '@entities/sync-space/model/selectors';
import type { RootState } from '@shared/lib/store/types';

import { selectIsSigningIn, selectSetupPrompt } from './accountSetupSlice';

/** True when this device syncs with the space of the signed-in account. */
export function selectIsInAccountSpace(state: RootState): boolean {
  const account = selectAccount(state);
  return account !== null && selectSpace(state)?.accountUid === account.uid;
}

/** True when the user has signed in and has Plus, in either order, but no account space. */
export function selectNeedsAccountSpace(state: RootState): boolean {
  return (
    selectAccount(state) !== null &&
    selectHasPlus(state) &&
    !selectIsInAccountSpace(state) &&
    !selectIsSpaceLoading(state) &&
    !selectIsSigningIn(state) &&
    !selectSetupPrompt(state)
  );
}
