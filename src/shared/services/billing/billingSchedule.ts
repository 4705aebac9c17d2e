import { addMonths } from 'date-fns/addMonths';

import { DAY_MS, TRIAL_DAYS } from '@abstract/entitlement/constants';
import type { SubscriptionProduct } from '@abstract/entitlement/types';

const MONTH_COUNT_BY_PRODUCT = { monthly: 1, annual: 12 };

export type BillingSchedule = {
  product: SubscriptionProduct;
  /** The first charge for `product`; later charges fall on its anniversaries. */
  firstChargeAt: string;
  trialEndsAt: string | null;
};

export function createBillingSchedule(
  product: SubscriptionProduct,
  hasTrial: boolean,
  purchaseTime: number,
): BillingSchedule {
  const trialMs = hasTrial ? TRIAL_DAYS * DAY_MS : 0;
  const firstChargeAt = new Date(purchaseTime + trialMs).toISOString();
  return {
    product,
    firstChargeAt,
    trialEndsAt: hasTrial ? firstChargeAt : null,
  };
}

/** Returns the first charge date of `schedule` that is later than `time`. */
export function findNextChargeDate(
  { product, firstChargeAt }: BillingSchedule,
  time: number,
): string {
  for (let monthCount = 0; ; monthCount += MONTH_COUNT_BY_PRODUCT[product]) {
    const chargeDate = addMonths(firstChargeAt, monthCount).toISOString();
    if (Date.parse(chargeDate) > time) {
      return chargeDate;
    }
  }
}
