import { selectHasStorePlus } from '@entities/entitlement/model/selectors';
import type { AppThunk } from '@shared/lib/store/types';

import { sendProofs } from './submitPurchases';

export type RestoreResult =
  'restored' | 'notFound' | 'transferRequired' | 'unverified' | 'failed';

export function restorePurchases(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { services: { billing } }) => {
    try {
      await billing?.restore();
    } catch {
      return 'failed';
    }
    if (!selectHasStorePlus(getState())) {
      return 'notFound';
    }
    const failureReason = await dispatch(sendProofs(false));
    if (failureReason === 'purchaseAlreadyBound') {
      return 'transferRequired';
    }
    return failureReason ? 'unverified' : 'restored';
  };
}

/** Moves the purchases from another account, after the user confirmed it. */
export function transferPurchases(): AppThunk<Promise<RestoreResult>> {
  return async dispatch =>
    (await dispatch(sendProofs(true))) ? 'unverified' : 'restored';
}
