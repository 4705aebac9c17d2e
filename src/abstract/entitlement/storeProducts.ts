import { PLUS_PRODUCTS } from './constants';
import type { PlusProduct, SubscriptionProduct } from './types';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.inksprig';

export const APPLE_PRODUCT_IDS: Record<PlusProduct, string> = {
  monthly: 'app.inksprig.plus.monthly',
  annual: 'app.inksprig.plus.annual',
  lifetime: 'app.inksprig.plus.lifetime',
};

/** One subscription with two base plans. */
export const GOOGLE_SUBSCRIPTION_ID = 'plus';
export const GOOGLE_BASE_PLAN_IDS: Record<SubscriptionProduct, string> = {
  monthly: 'monthly',
  annual: 'annual',
};
/** The free trial offer of the monthly base plan. */
export const GOOGLE_TRIAL_OFFER_ID = 'trial';
export const GOOGLE_LIFETIME_PRODUCT_ID = 'plus_lifetime';

export function findAppleProduct(productId: unknown): PlusProduct | null {
  return (
    PLUS_PRODUCTS.find(product => APPLE_PRODUCT_IDS[product] === productId) ??
    null
  );
}

export function findGoogleSubscriptionProduct(
  basePlanId: unknown,
): SubscriptionProduct | null {
  return (
    PLUS_PRODUCTS.filter(product => product !== 'lifetime').find(
      product => GOOGLE_BASE_PLAN_IDS[product] === basePlanId,
    ) ?? null
  );
}
