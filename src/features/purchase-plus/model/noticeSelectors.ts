import { createSelector } from '@reduxjs/toolkit';

import { deriveEntitlement } from '@abstract/entitlement/deriveEntitlement';
import {
  getEntitlementState,
  getLapseTimeline,
} from '@abstract/entitlement/entitlementState';
import {
  selectAccountEntitlement,
  selectEntitlement,
  selectEntitlementCache,
  selectEntitlementTime,
  selectHasPlus,
  selectPlusState,
  selectSubscription,
} from '@entities/entitlement/model/selectors';
import type { RootState } from '@shared/lib/store/types';

import { selectCurrentSubmission } from './submitPurchases';

const LAPSE_STATES = [
  'readOnly',
  'hidden',
  'deletionNotice',
  'deleted',
] as const;

/** The plan that a lifetime owner would still be charged for. */
export function selectRedundantPlan(state: RootState) {
  const subscription = selectSubscription(state);
  // A plan in another store appears only in the account's lifetime entitlement.
  const { renewingProduct } = subscription ?? selectEntitlement(state);
  if (selectPlusState(state) !== 'lifetime' || !renewingProduct) {
    return null;
  }
  return subscription?.isPlanKnown === false ? 'unknown' : renewingProduct;
}

/** The running trial, unless its end neither charges the user nor ends Plus. */
export const selectTrial = createSelector(
  [
    selectSubscription,
    selectPlusState,
    selectEntitlementTime,
    (state: RootState) => selectEntitlementCache(state).orderPrices,
  ],
  (subscription, plusState, time, orderPrices) => {
    if (
      !subscription?.trialEndsAt ||
      (plusState === 'lifetime' && !subscription.renewingProduct)
    ) {
      return null;
    }
    const subscriptionState = getEntitlementState(
      deriveEntitlement([subscription], time),
      time,
    );
    const { renewingProduct } = subscription;
    return subscriptionState === 'active'
      ? null
      : {
          endsAt: subscription.trialEndsAt,
          renewingProduct,
          displayPrice:
            (renewingProduct && orderPrices[renewingProduct]) ?? null,
          isEnding: subscriptionState === 'trialEnding',
        };
  },
);

/** True until the server responds to a store purchase that may renew the account. */
const selectIsAccountRenewalExpected = (state: RootState) =>
  selectHasPlus(state) && !selectCurrentSubmission(state);

/** The state of the signed-in account's cloud maps after a lapse. */
export const selectCloudLapse = createSelector(
  [
    selectAccountEntitlement,
    selectIsAccountRenewalExpected,
    selectEntitlementTime,
  ],
  (entitlement, isRenewalExpected, time) => {
    const accountState = getEntitlementState(entitlement, time);
    const state = LAPSE_STATES.find(lapseState => lapseState === accountState);
    const timeline = getLapseTimeline(entitlement);
    return entitlement.hadAccountSpace &&
      state &&
      timeline &&
      !isRenewalExpected
      ? { state, timeline }
      : null;
  },
);

/** Identifies one stage of one lapse; `null` when nothing has lapsed. */
export function selectLapseNoticeKey(state: RootState): string | null {
  const cloudLapse = selectCloudLapse(state);
  return cloudLapse
    ? `${cloudLapse.state}/${cloudLapse.timeline.writableUntil}`
    : selectEntitlement(state).lapsedAt;
}

/** Each stage is announced once, but the deletion notice on every app open. */
export function selectIsLapseNoticeDue(state: RootState): boolean {
  const noticeKey = selectLapseNoticeKey(state);
  return (
    selectCloudLapse(state)?.state === 'deletionNotice' ||
    (noticeKey !== null &&
      noticeKey !== selectEntitlementCache(state).dismissedNoticeKey)
  );
}
