import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement, PlusProduct } from '@abstract/entitlement/types';
import type { StorePurchase } from '@shared/services/billing/types';
import type { FailureReason } from '@shared/services/firebase/getFailureReason';

type ProofSubmission = {
  /** Identifies the user and the purchase states that were sent. */
  key: string;
  refusalReason: FailureReason | null;
};

/** The persisted part of the state, which keeps Plus usable offline. */
export type EntitlementCache = {
  storePurchases: StorePurchase[];
  account: { uid: string; entitlement: Entitlement } | null;
  /** The `displayPrice` that the paywall showed when each product was ordered. */
  orderPrices: Partial<Record<PlusProduct, string>>;
  /** `expiresAt` is in epoch milliseconds. */
  pendingPurchase: { product: PlusProduct; expiresAt: number } | null;
  lastSubmission: ProofSubmission | null;
  dismissedNoticeKey: string | null;
  /** The `trialEndsAt` whose reminder notification was handed to the system. */
  notifiedTrialEndsAt: string | null;
};

type EntitlementSliceState = {
  cache: EntitlementCache;
  /** The time at which selectors evaluate the entitlement. */
  time: number;
  /** Each is true once its source has confirmed the cache in this launch. */
  confirmedSources: { store: boolean; account: boolean };
};

declare module '@shared/lib/store/types' {
  interface RootState {
    entitlement: EntitlementSliceState;
  }
}

const initialState: EntitlementSliceState = {
  cache: {
    storePurchases: [],
    account: null,
    orderPrices: {},
    pendingPurchase: null,
    lastSubmission: null,
    dismissedNoticeKey: null,
    notifiedTrialEndsAt: null,
  },
  time: 0,
  confirmedSources: { store: false, account: false },
};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setTime(state, { payload: time }: PayloadAction<number>) {
      state.time = time;
    },
    mergeCache(
      state,
      {
        payload: { fields, time },
      }: PayloadAction<{ fields: Partial<EntitlementCache>; time: number }>,
    ) {
      Object.assign(state.cache, fields);
      state.time = time;
    },
    confirmSource(state, { payload }: PayloadAction<'store' | 'account'>) {
      state.confirmedSources[payload] = true;
    },
  },
});

export const entitlementActions = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
