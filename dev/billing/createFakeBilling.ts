import { PLUS_PRODUCTS } from '@abstract/entitlement/constants';
import type { PlusProduct } from '@abstract/entitlement/types';
import type {
  BillingService,
  StorePurchase,
} from '@shared/services/billing/types';
import type { Services } from '@shared/services/types';

import { createFakePurchaseProof } from '../functions/src/fakePurchaseProof';
import {
  createFakeStore,
  type FakeStore,
  type FakeStoreState,
} from './createFakeStore';
import { buyProduct, isTrialEligible } from './fakeStoreAccount';

const SLOW_RESPONSE_MS = 4000;
const PRICE_CENTS = { monthly: 299, annual: 1999, lifetime: 4999 };

export const formatFakePrice = (product: PlusProduct) =>
  `$${(PRICE_CENTS[product] / 100).toFixed(2)}`;

export type FakeBilling = BillingService & { store: FakeStore };

function listStorePurchases(state: FakeStoreState): StorePurchase[] {
  const signedAt = new Date(state.signedTime).toISOString();
  return (state.isRestoreRequired ? [] : state.purchases).map(
    ({ purchaseId, ...purchase }) => ({
      ...purchase,
      proof: createFakePurchaseProof({ ...purchase, purchaseId, signedAt }),
      isPlanKnown: true,
    }),
  );
}

export function createFakeBilling(
  services: Pick<Services, 'storage' | 'clock'>,
): FakeBilling {
  const store = createFakeStore(services);

  async function simulateRequest(methodName: keyof BillingService) {
    await store.updateState({});
    const { behavior } = store.getState();
    if (behavior === 'refuse') {
      throw new Error(`FakeBilling refused ${methodName}`);
    }
    if (behavior === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return store.getState();
  }

  return {
    store,

    async getOffers() {
      const { purchases } = await simulateRequest('getOffers');
      return PLUS_PRODUCTS.map(product => ({
        product,
        displayPrice: formatFakePrice(product),
        priceMicros: PRICE_CENTS[product] * 10_000,
        hasTrial: product === 'monthly' && isTrialEligible(purchases),
      }));
    },

    async purchase(product) {
      const { behavior } = await simulateRequest('purchase');
      if (behavior === 'cancel') {
        return 'cancelled';
      }
      if (behavior === 'pending') {
        await store.updateState({ pendingProduct: product });
        return 'pending';
      }
      await store.updateState(
        { isRestoreRequired: false },
        buyProduct(product),
      );
      return 'purchased';
    },

    async restore() {
      await simulateRequest('restore');
      await store.updateState({ isRestoreRequired: false });
    },

    async openManageSubscription() {
      await simulateRequest('openManageSubscription');
      await store.updateState({ openDialog: 'subscription' });
    },

    async requestRefund() {
      await simulateRequest('requestRefund');
      await store.updateState({ openDialog: 'refund' });
    },

    onEntitlementChange(listener) {
      void store.updateState({});
      return store.subscribe(() =>
        listener(listStorePurchases(store.getState())),
      );
    },
  };
}
