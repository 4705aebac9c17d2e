import { DAY_MS, TRIAL_DAYS } from '@abstract/entitlement/constants';
import {
  APPLE_PRODUCT_IDS,
  GOOGLE_BASE_PLAN_IDS,
  GOOGLE_SUBSCRIPTION_ID,
  GOOGLE_TRIAL_OFFER_ID,
} from '@abstract/entitlement/storeProducts';

/** Makes the store of `device` sell the monthly trial. Returns its double. */
export function scriptStore({ platform, modules }) {
  const productId =
    platform === 'ios' ? APPLE_PRODUCT_IDS.monthly : GOOGLE_SUBSCRIPTION_ID;
  const purchases = [];

  return Object.assign(modules.StoreBilling, {
    queryOffers: async () => [
      {
        productId,
        displayPrice: '$2.99',
        priceMicros: 2_990_000,
        hasTrial: true,
        basePlanId: GOOGLE_BASE_PLAN_IDS.monthly,
        offerId: GOOGLE_TRIAL_OFFER_ID,
      },
    ],
    queryPurchases: async () => purchases,
    async launchPurchase() {
      purchases.push({
        productId,
        purchaseId: 'purchase',
        purchaseTime: Date.now(),
        expirationTime: Date.now() + TRIAL_DAYS * DAY_MS,
        signedTransaction: 'transaction',
        isTrial: true,
        isAutoRenewing: true,
      });
      return 'purchased';
    },
  });
}
