import { selectAccount } from '@entities/account/model/accountSlice';
import { selectHasStorePlus } from '@entities/entitlement/model/selectors';
import type { AppThunk } from '@shared/lib/store/types';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';

import { sendProofs } from './submitPurchases';

export type RestoreResult =
  'restored' | 'notFound' | 'transferRequired' | 'unverified' | 'failed';

/** `allowsTransfer`: the user confirmed moving Plus from another account. */
export function linkPurchases(
  allowsTransfer: boolean,
): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState) => {
    const failureReason = await dispatch(sendProofs(allowsTransfer)).catch(
      getFailureReason,
    );
    if (failureReason === 'purchaseAlreadyBound' && !allowsTransfer) {
      return selectAccount(getState()) ? 'transferRequired' : 'restored';
    }
    return failureReason ? 'unverified' : 'restored';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { services: { billing } }) => {
    try {
      await billing?.restore();
    } catch {
      return 'failed';
    }
    return selectHasStorePlus(getState())
      ? dispatch(linkPurchases(false))
      : 'notFound';
  };
}
