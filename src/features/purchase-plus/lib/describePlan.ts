import type { SubscriptionProduct } from '@abstract/entitlement/types';
import type { OwnedPurchase } from '@entities/entitlement/lib/combinePurchases';

const TRIAL_KEYS = {
  monthly: 'summary.trialToMonthly',
  annual: 'summary.trialToAnnual',
} as const;
const PLAN_CHANGE_KEYS = {
  monthly: 'summary.changesToMonthly',
  annual: 'summary.changesToAnnual',
} as const;

export function getTrialMessageKey(
  renewingProduct: SubscriptionProduct | null,
) {
  return renewingProduct
    ? TRIAL_KEYS[renewingProduct]
    : 'summary.trialCancelled';
}

/** No message quotes a price: a subscriber may pay less than the list price. */
export function getSubscriptionMessageKey({
  product,
  renewingProduct,
  isPlanKnown,
}: OwnedPurchase) {
  if (!isPlanKnown) {
    return 'summary.unknownPlan';
  }
  if (!renewingProduct) {
    return 'summary.cancelled';
  }
  return renewingProduct === product
    ? 'summary.renews'
    : PLAN_CHANGE_KEYS[renewingProduct];
}
