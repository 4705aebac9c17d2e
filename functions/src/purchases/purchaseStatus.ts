import { DAY_MS } from '@abstract/entitlement/constants';
import type { Purchase } from '@abstract/entitlement/types';

import type {
  PurchasePeriod,
  PurchaseRecord,
  PurchaseStatus,
  RenewalStatus,
} from './types';

/** Longer than a store review. */
const SANDBOX_VALIDITY_MS = 7 * DAY_MS;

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

function compareDates(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** Idempotent and independent of order, as store notifications require. */
export function mergePurchaseStatus(
  stored: PurchaseRecord,
  { period = null, renewal = null, voidedAt = null }: Partial<PurchaseStatus>,
): PurchaseRecord {
  return {
    ...stored,
    period: selectGreater(stored.period, period, comparePeriods),
    renewal: selectGreater(stored.renewal, renewal, compareRenewals),
    voidedAt: selectGreater(stored.voidedAt, voidedAt, (first, second) =>
      compareDates(second, first),
    ),
    maxGracePeriodEndsAt: selectGreater(
      stored.maxGracePeriodEndsAt,
      renewal?.gracePeriodEndsAt ?? null,
      compareDates,
    ),
  };
}

/**
 * Returns 0 if there was no billing grace period. A store stops reporting one
 * when it ends, which must not move the lapse and its deadlines earlier.
 */
function getGracePeriodEndTime({
  renewal,
  maxGracePeriodEndsAt,
}: PurchaseRecord): number {
  if (!renewal || !maxGracePeriodEndsAt) {
    return 0;
  }
  return renewal.gracePeriodEndsAt
    ? Date.parse(renewal.gracePeriodEndsAt)
    : Math.min(Date.parse(maxGracePeriodEndsAt), renewal.verifiedAt);
}

/** A sandbox purchase expires even if its product is lifetime. */
function getExpiry(
  record: PurchaseRecord,
  period: PurchasePeriod,
): string | null {
  const { expiresAt, environment, verifiedAt } = period;
  const expiryTime = Math.min(
    expiresAt
      ? Math.max(Date.parse(expiresAt), getGracePeriodEndTime(record))
      : Infinity,
    environment === 'sandbox' ? verifiedAt + SANDBOX_VALIDITY_MS : Infinity,
  );
  return expiryTime === Infinity ? null : new Date(expiryTime).toISOString();
}

/** Returns `null` while no store has reported a paid or trial period. */
export function convertToPurchase(record: PurchaseRecord): Purchase | null {
  const { period, renewal, voidedAt } = record;
  if (!period) {
    return null;
  }
  const { product, trialEndsAt } = period;
  // A subscription renews unless the store has reported otherwise.
  const defaultRenewingProduct = product === 'lifetime' ? null : product;
  return {
    product,
    trialEndsAt,
    expiresAt: getExpiry(record, period),
    revokedAt: period.revokedAt ?? voidedAt,
    renewingProduct: renewal ? renewal.renewingProduct : defaultRenewingProduct,
  };
}
