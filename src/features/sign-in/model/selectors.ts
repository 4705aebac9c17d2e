import { selectAccount, selectUid } from '@entities/account/model/accountSlice';
import { selectHasPlus } from '@entities/entitlement/model/selectors';
import {
  selectIsSpaceLoading,
  selectMembership,
  selectSpace,
} from '@entities/sync-space/model/selectors';
import type { RootState } from '@shared/lib/store/types';

import { selectIsSigningIn, selectSetupPrompt } from './accountSetupSlice';

/** True when this device syncs with the space of the signed-in account. */
export function selectIsInAccountSpace(state: RootState): boolean {
  const account = selectAccount(state);
  return account !== null && selectSpace(state)?.accountUid === account.uid;
}

/** True while the prompt concerns a recovered pairing or the space of another account. */
export function selectHasLinkPrompt(state: RootState): boolean {
  const kind = selectSetupPrompt(state)?.kind;
  return kind === 'link' || kind === 'pair';
}

/** The space of an account that this device is linked to without its sign-in. */
export function selectForeignSpace(state: RootState) {
  const space = selectSpace(state);
  return space?.accountUid && space.accountUid !== selectUid(state)
    ? space
    : null;
}

/** The foreign space, if the signed-in user has not agreed to sync with it. */
export function selectSpaceIdToApprove(state: RootState): string | null {
  const account = selectAccount(state);
  return account && selectMembership(state)?.approvedByUid !== account.uid
    ? (selectForeignSpace(state)?.id ?? null)
    : null;
}

/** True when the user has signed in and has Plus, in either order, but no account space. */
export function selectNeedsAccountSpace(state: RootState): boolean {
  return (
    selectAccount(state) !== null &&
    selectHasPlus(state) &&
    !selectSpace(state)?.accountUid &&
    !selectIsSpaceLoading(state) &&
    !selectIsSigningIn(state) &&
    !selectSetupPrompt(state)
  );
}
