import { PLUS_PRODUCTS } from '@abstract/entitlement/constants';
import type { PlusProduct } from '@abstract/entitlement/types';
import type { Clock } from '@shared/services/clock/clock';

import { createPurchaseMonitor } from './createPurchaseMonitor';
import {
  findActiveSubscription,
  findRefundablePurchase,
} from './findPurchases';
import type { NativeOffer, Spec } from './native/NativeStoreBilling';
import type { StoreAdapter } from './storeAdapter';
import type { BillingService, PurchaseOutcome, StorePurchase } from './types';

export function createStoreBilling(
  nativeModule: Spec,
  adapter: StoreAdapter,
  clock: Clock,
): BillingService {
  const { productIds } = adapter;
  const { refreshPurchases, subscribe } = createPurchaseMonitor(
    nativeModule,
    adapter,
    clock,
  );

  function queryOffers() {
    return nativeModule.queryOffers(
      [...new Set([productIds.monthly, productIds.annual])],
      [productIds.lifetime],
    );
  }

  function launchPurchase(offer: NativeOffer, replaced: StorePurchase | null) {
    // The App Store replaces a plan of the same subscription group by itself.
    return nativeModule.launchPurchase(
      offer.productId,
      offer.offerToken ?? null,
      replaced?.proof.store === 'google' ? replaced.proof.purchaseToken : null,
    ) as Promise<PurchaseOutcome>;
  }

  async function launchSubscription(product: PlusProduct, offer: NativeOffer) {
    const replacedPurchase = findActiveSubscription(
      await refreshPurchases(),
      clock.getTime(),
    );
    const { hasTrial } = offer;
    await adapter.recordOrder?.({ product, hasTrial, replacedPurchase });
    let outcome: PurchaseOutcome = 'cancelled';
    try {
      outcome = await launchPurchase(offer, replacedPurchase);
      return outcome;
    } finally {
      if (outcome === 'cancelled') {
        await adapter.recordOrder?.(null);
      }
    }
  }

  return {
    async getOffers() {
      const offers = await queryOffers();
      return PLUS_PRODUCTS.flatMap(product => {
        const offer = adapter.findOffer(offers, product);
        if (!offer) {
          return [];
        }
        const { displayPrice, priceMicros, hasTrial } = offer;
        return { product, displayPrice, priceMicros, hasTrial };
      });
    },

    async purchase(product) {
      const offer = adapter.findOffer(await queryOffers(), product);
      if (!offer) {
        throw new Error(`The store has no offer for product ${product}`);
      }
      const outcome = await (product === 'lifetime'
        ? launchPurchase(offer, null)
        : launchSubscription(product, offer));
      // The user has paid, so a failed refresh is not a failed purchase.
      await Promise.allSettled([refreshPurchases()]);
      return outcome;
    },

    async restore() {
      await refreshPurchases(true);
    },

    async openManageSubscription() {
      await nativeModule.showSubscriptionManagement(productIds.monthly);
      await refreshPurchases();
    },

    async requestRefund() {
      const purchase = findRefundablePurchase(await refreshPurchases());
      if (!purchase) {
        throw new Error('The store account has no refundable purchase');
      }
      await nativeModule.showRefundRequest(productIds[purchase.product]);
    },

    onEntitlementChange: subscribe,
  };
}
