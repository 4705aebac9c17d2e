import { createSelector } from '@reduxjs/toolkit';

import { selectAccount, selectUid } from '@entities/account/model/accountSlice';
import { updateEntitlementCache } from '@entities/entitlement/model/entitlementCache';
import {
  selectEntitlementCache,
  selectHasAccountPlus,
  selectHasPlus,
  selectStorePurchases,
} from '@entities/entitlement/model/selectors';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import {
  type FailureReason,
  getFailureReason,
} from '@shared/services/firebase/getFailureReason';

/** The `refusalReason` values that a retry with the same proofs would repeat. */
const FINAL_RESPONSES: (FailureReason | null)[] = [
  null,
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

/** The response that left the signed-in account without this device's Plus. */
export function selectLinkFailure(state: RootState) {
  return selectAccount(state) &&
    selectHasPlus(state) &&
    !selectHasAccountPlus(state)
    ? selectCurrentSubmission(state)
    : null;
}

/**
 * Resolves to the server's refusal, or to `null` when it accepted the proofs or
 * there are none. Rejects only when the server is unreachable.
 */
export function sendProofs(
  allowsTransfer: boolean,
): AppThunk<Promise<FailureReason | null>> {
  return async (dispatch, getState, { loadFirebaseClient }) => {
    const key = selectSubmissionKey(getState());
    if (key === null) {
      return null;
    }
    const proofs = selectStorePurchases(getState()).map(({ proof }) => proof);
    let refusalReason: FailureReason | null = null;
    try {
      const { callFunction } = await loadFirebaseClient();
      await callFunction('setEntitlement', { proofs, allowsTransfer });
    } catch (error) {
      refusalReason = getFailureReason(error);
      if (refusalReason === 'unreachable') {
        throw error;
      }
    }
    if (key === selectSubmissionKey(getState())) {
      dispatch(
        updateEntitlementCache({ lastSubmission: { key, refusalReason } }),
      );
    }
    return refusalReason;
  };
}

/**
 * Creates the `submitPurchases` dependency. Consecutive calls for the same user
 * and purchases run in sequence, and skip proofs that the server already has.
 */
export function createPurchaseSubmitter(): () => AppThunk<Promise<void>> {
  let lastCall = Promise.resolve();
  let lastKey: string | null = null;
  return () => (dispatch, getState) => {
    const submitProofs = async () => {
      const submission = selectCurrentSubmission(getState());
      if (!submission || !FINAL_RESPONSES.includes(submission.refusalReason)) {
        await dispatch(sendProofs(false));
      }
    };
    const key = selectSubmissionKey(getState());
    lastCall =
      key === lastKey
        ? lastCall.then(submitProofs, submitProofs)
        : submitProofs();
    lastKey = key;
    return lastCall;
  };
}
