import type { Entitlement, Purchase } from '@abstract/entitlement/types';
import { findActiveSubscription } from '@shared/services/billing/findPurchases';
import type { StorePurchase } from '@shared/services/billing/types';

export type OwnedPurchase = Purchase & Pick<StorePurchase, 'isPlanKnown'>;

/** Lists the store's purchases and the purchase behind `accountEntitlement`. */
export function combinePurchases(
  storePurchases: OwnedPurchase[],
  accountEntitlement: Entitlement,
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
  const preferredPurchases = findActiveSubscription([accountPurchase], time)
    ? storePurchases.filter(({ isPlanKnown }) => isPlanKnown)
    : storePurchases;
  return [...preferredPurchases, accountPurchase];
}
