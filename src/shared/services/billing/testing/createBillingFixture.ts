import { deriveEntitlement } from '@abstract/entitlement/deriveEntitlement';
import { systemClock } from '@shared/services/clock/clock';

import { createStoreBilling } from '../createStoreBilling';

/** Connects `adapter` to a native module that serves `store`. Needs fake timers. */
export async function createBillingFixture(adapter, store) {
  let emitChange = null;
  const nativeModule = {
    queryOffers: jest.fn(async () => store.offers),
    queryPurchases: jest.fn(async () => store.purchases),
    launchPurchase: jest.fn(async () => 'cancelled'),
    acknowledgePurchase: jest.fn(async () => undefined),
    showSubscriptionManagement: jest.fn(async () => undefined),
    showRefundRequest: jest.fn(async () => undefined),
    onPurchasesChange(listener) {
      emitChange = listener;
      return { remove: () => (emitChange = null) };
    },
  };
  const billing = createStoreBilling(nativeModule, adapter, systemClock);
  let purchases = null;
  billing.onEntitlementChange(nextPurchases => (purchases = nextPurchases));
  await jest.advanceTimersByTimeAsync(0);

  return {
    billing,
    nativeModule,
    getPurchases: () => purchases,
    getEntitlement: () => deriveEntitlement(purchases, Date.now()),
    /** Runs a purchase flow after which the store lists `nativePurchases`. */
    completePurchase(product, nativePurchases, outcome = 'purchased') {
      nativeModule.launchPurchase.mockImplementationOnce(async () => {
        store.purchases = nativePurchases;
        return outcome;
      });
      return billing.purchase(product);
    },
    async emitPurchases(nativePurchases) {
      store.purchases = nativePurchases;
      emitChange();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
