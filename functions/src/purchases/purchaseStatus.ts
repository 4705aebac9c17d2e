import type { Purchase } from '@abstract/entitlement/types';

import type { PurchasePeriod, PurchaseStatus, RenewalStatus } from './types';

function selectGreater<Value>(
  first: Value | null,
  second: Value | null,
  compareValues: (first: Value, second: Value) => number,
): Value | null {
  if (first === null || second === null) {
    return first ?? second;
  }
  return compareValues(first, second) > 0 ? first : second;
}

// The period comes first, so the refund of an earlier month leaves the current
// month alone. A proof saved before a refund has an older `verifiedAt`.
function comparePeriods(first: PurchasePeriod, second: PurchasePeriod): number {
  return (
    first.sequenceNumber - second.sequenceNumber ||
    first.verifiedAt - second.verifiedAt ||
    Number(first.revokedAt !== null) - Number(second.revokedAt !== null)
  );
}

function compareRenewals(first: RenewalStatus, second: RenewalStatus): number {
  return first.verifiedAt - second.verifiedAt;
}

/** Idempotent and independent of order, as store notifications require. */
export function mergePurchaseStatus<Stored extends PurchaseStatus>(
  stored: Stored,
  { period = null, renewal = null, voidedAt = null }: Partial<PurchaseStatus>,
): Stored {
  return {
    ...stored,
    period: selectGreater(stored.period, period, comparePeriods),
    renewal: selectGreater(stored.renewal, renewal, compareRenewals),
    voidedAt: selectGreater(
      stored.voidedAt,
      voidedAt,
      (first, second) => Date.parse(second) - Date.parse(first),
    ),
  };
}

/** Returns `null` while no store has reported a paid or trial period. */
export function toPurchase({
  period,
  renewal,
  voidedAt,
}: PurchaseStatus): Purchase | null {
  if (!period) {
    return null;
  }
  const { product, trialEndsAt, expiresAt } = period;
  const gracePeriodEndsAt = renewal?.gracePeriodEndsAt;
  // A subscription renews unless the store has said otherwise.
  const defaultRenewingProduct = product === 'lifetime' ? null : product;
  return {
    product,
    trialEndsAt,
    expiresAt:
      expiresAt && gracePeriodEndsAt && gracePeriodEndsAt > expiresAt
        ? gracePeriodEndsAt
        : expiresAt,
    revokedAt: period.revokedAt ?? voidedAt,
    renewingProduct: renewal ? renewal.renewingProduct : defaultRenewingProduct,
  };
}
