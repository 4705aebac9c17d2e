import { DAY_MS } from '@abstract/entitlement/constants';
import type { Purchase } from '@abstract/entitlement/types';

const RENEWAL_GRACE_MS = 14 * DAY_MS;

export type RenewalGrace = {
  /** `expiresAt` is the end of the grace period. */
  isRenewalUnconfirmed?: true;
};

/**
 * Extends a subscription that was due to renew before `time`. A source that
 * reports the result moves `expiresAt` or clears `renewingProduct`.
 */
export function applyRenewalGrace<
  Terms extends Pick<Purchase, 'expiresAt' | 'renewingProduct'>,
>(terms: Terms, time: number): Terms & RenewalGrace {
  if (!terms.renewingProduct || !terms.expiresAt) {
    return terms;
  }
  const renewalTime = Date.parse(terms.expiresAt);
  const graceEndTime = renewalTime + RENEWAL_GRACE_MS;
  return time >= renewalTime && time < graceEndTime
    ? {
        ...terms,
        expiresAt: new Date(graceEndTime).toISOString(),
        isRenewalUnconfirmed: true,
      }
    : terms;
}
