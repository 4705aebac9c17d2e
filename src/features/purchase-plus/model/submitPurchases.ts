import { createSelector } from '@reduxjs/toolkit';

import type { CallableErrorReason } from '@abstract/callables/types';
import { selectAccount, selectUid } from '@entities/account/model/accountSlice';
import { updateEntitlementCache } from '@entities/entitlement/model/entitlementCache';
import {
  selectEntitlementCache,
  selectStorePurchases,
} from '@entities/entitlement/model/selectors';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import {
  type FailureReason,
  getFailureReason,
} from '@shared/services/firebase/getFailureReason';

/** Refusals that a retry with the same proofs would repeat. */
const FINAL_REFUSAL_REASONS: CallableErrorReason[] = [
  'purchaseAlreadyBound',
  'purchaseFamilyShared',
  'purchaseInvalid',
];

/**
 * `null` when there is nothing to send. Proofs are left out because the App
 * Store signs an unchanged purchase again.
 */
export const selectSubmissionKey = createSelector(
  [selectUid, selectAccount, selectStorePurchases],
  (uid, account, purchases) =>
    uid === null || purchases.length === 0
      ? null
      : JSON.stringify([
          uid,
          account !== null,
          purchases.map(({ proof, ...purchase }) => purchase),
        ]),
);

/** The server's response to the current purchases, once there is one. */
export function selectCurrentSubmission(state: RootState) {
  const { lastSubmission } = selectEntitlementCache(state);
  return lastSubmission?.key === selectSubmissionKey(state)
    ? lastSubmission
    : null;
}

/** Resolves to `null` when the server accepted the proofs or there are none. */
export function sendProofs(
  allowsTransfer: boolean,
): AppThunk<Promise<FailureReason | null>> {
  return async (dispatch, getState, { loadFirebaseClient }) => {
    const key = selectSubmissionKey(getState());
    if (key === null) {
      return null;
    }
    const proofs = selectStorePurchases(getState()).map(({ proof }) => proof);
    const failureReason = await loadFirebaseClient()
      .then(({ callFunction }) =>
        callFunction('setEntitlement', { proofs, allowsTransfer }),
      )
      .then(() => null, getFailureReason);
    const refusalReason =
      FINAL_REFUSAL_REASONS.find(reason => reason === failureReason) ?? null;
    if (failureReason === null || refusalReason !== null) {
      dispatch(
        updateEntitlementCache({ lastSubmission: { key, refusalReason } }),
      );
    }
    return failureReason;
  };
}

/**
 * Creates the `submitPurchases` dependency. Calls run in sequence, skip proofs
 * that the server already has, and never reject.
 */
export function createPurchaseSubmitter(): () => AppThunk<Promise<void>> {
  let lastCall = Promise.resolve();
  return () => (dispatch, getState) => {
    lastCall = lastCall.then(async () => {
      if (!selectCurrentSubmission(getState())) {
        await dispatch(sendProofs(false));
      }
    });
    return lastCall;
  };
}
