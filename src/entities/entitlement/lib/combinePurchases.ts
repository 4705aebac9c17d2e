import type { Entitlement, Purchase } from '@abstract/entitlement/types';
import { findActiveSubscription } from '@shared/services/billing/findPurchases';
import type { StorePurchase } from '@shared/services/billing/types';

import type { RenewalGrace } from './applyRenewalGrace';

export type OwnedPurchase = Purchase &
  RenewalGrace &
  Pick<StorePurchase, 'isPlanKnown'>;

/** Lists the store's purchases and the purchase behind `accountEntitlement`. */
export function combinePurchases(
  storePurchases: OwnedPurchase[],
  accountEntitlement: Entitlement & RenewalGrace,
  time: number,
): OwnedPurchase[] {
  const { plus, product, lapsedAt, ...terms } = accountEntitlement;
  if (product === null) {
    return [...storePurchases];
  }
  const accountPurchase = {
    ...terms,
    product,
    revokedAt: plus ? null : lapsedAt,
    isPlanKnown: true,
  };
  // The server has the exact plan and dates that Google Play withholds.
  const preferredPurchases =
    findActiveSubscription([accountPurchase], time) &&
    !terms.isRenewalUnconfirmed
      ? storePurchases.filter(
          purchase => purchase.isPlanKnown && !purchase.isRenewalUnconfirmed,
        )
      : storePurchases;
  return [...preferredPurchases, accountPurchase];
}
