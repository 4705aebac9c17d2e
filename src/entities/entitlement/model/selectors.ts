import { createSelector } from '@reduxjs/toolkit';

import {
  deriveEntitlement,
  FREE_ENTITLEMENT,
} from '@abstract/entitlement/deriveEntitlement';
import {
  getEntitlementState,
  isPlusState,
} from '@abstract/entitlement/entitlementState';
import {
  listGrantedFeatures,
  type PlusFeature,
} from '@abstract/entitlement/plusFeatures';
import type { RootState } from '@shared/lib/store/types';
import { findActiveSubscription } from '@shared/services/billing/findPurchases';

import { applyRenewalGrace } from '../lib/applyRenewalGrace';
import { combinePurchases } from '../lib/combinePurchases';

export const selectEntitlementCache = (state: RootState) =>
  state.entitlement.cache;
export const selectEntitlementTime = (state: RootState) =>
  state.entitlement.time;
export const selectConfirmedSources = (state: RootState) =>
  state.entitlement.confirmedSources;
export const selectStorePurchases = (state: RootState) =>
  state.entitlement.cache.storePurchases;

export const selectAccountEntitlement = createSelector(
  [
    (state: RootState) => state.entitlement.cache.account,
    selectEntitlementTime,
  ],
  (account, time) =>
    applyRenewalGrace(account?.entitlement ?? FREE_ENTITLEMENT, time),
);

/** The account's space is past its deadline, although Plus has not lapsed. */
export const selectIsRenewalUnconfirmed = (state: RootState) =>
  selectAccountEntitlement(state).isRenewalUnconfirmed === true;

const selectEffectiveStorePurchases = createSelector(
  [selectStorePurchases, selectEntitlementTime],
  (purchases, time) =>
    purchases.map(purchase => applyRenewalGrace(purchase, time)),
);

/** The product whose payment the store has yet to confirm. */
export function selectPendingProduct({
  entitlement: { cache, time },
}: RootState) {
  const { pendingPurchase } = cache;
  return pendingPurchase && time < pendingPurchase.expiresAt
    ? pendingPurchase.product
    : null;
}

const selectPurchases = createSelector(
  [
    selectEffectiveStorePurchases,
    selectAccountEntitlement,
    selectEntitlementTime,
  ],
  combinePurchases,
);

/** The store's and the account's entitlements combined. */
export const selectEntitlement = createSelector(
  [selectPurchases, selectEntitlementTime],
  deriveEntitlement,
);

export const selectPlusState = (state: RootState) =>
  getEntitlementState(selectEntitlement(state), selectEntitlementTime(state));

export const selectHasPlus = (state: RootState) =>
  isPlusState(selectPlusState(state));

export const selectHasEverHadPlus = (state: RootState) =>
  selectEntitlement(state).product !== null;

export const selectHasStorePlus = (state: RootState) =>
  deriveEntitlement(
    selectEffectiveStorePurchases(state),
    selectEntitlementTime(state),
  ).plus;

/** True when the server, rather than only this device's store, grants Plus. */
export const selectHasAccountPlus = (state: RootState) =>
  isPlusState(
    getEntitlementState(
      selectAccountEntitlement(state),
      selectEntitlementTime(state),
    ),
  );

export const selectHasFeature = (state: RootState, feature: PlusFeature) =>
  listGrantedFeatures(selectPlusState(state)).includes(feature);

/** The active subscription from either source. It can coexist with lifetime. */
export const selectSubscription = (state: RootState) =>
  findActiveSubscription(selectPurchases(state), selectEntitlementTime(state));

/** The active subscription that this device's store account can manage. */
export const selectStoreSubscription = (state: RootState) =>
  findActiveSubscription(
    selectEffectiveStorePurchases(state),
    selectEntitlementTime(state),
  );
