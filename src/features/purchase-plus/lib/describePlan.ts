import type { TFunction } from 'i18next';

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

type Trial = {
  renewingProduct: SubscriptionProduct | null;
  /** `null` when the plan was not ordered on this installation. */
  displayPrice: string | null;
};

/** Says what happens on `date`, when the trial ends, and what it costs. */
export function describeTrial(
  t: TFunction<'plus'>,
  { renewingProduct, displayPrice }: Trial,
  date: string,
): string {
  if (!renewingProduct) {
    return t('summary.trialCancelled', { date });
  }
  const price = displayPrice
    ? t(`offers.price.${renewingProduct}`, { price: displayPrice })
    : t('summary.unknownPrice');
  return t(TRIAL_KEYS[renewingProduct], { date, price });
}

/** No message quotes a price: a subscriber may pay less than the list price. */
export function getSubscriptionMessageKey({
  product,
  renewingProduct,
  isPlanKnown,
  isRenewalUnconfirmed,
}: OwnedPurchase) {
  if (isRenewalUnconfirmed) {
    return 'summary.renewalUnconfirmed';
  }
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
