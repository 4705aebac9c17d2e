import { isPurchaseActive } from '@abstract/entitlement/deriveEntitlement';
import type { Purchase } from '@abstract/entitlement/types';

export function findActiveSubscription<Item extends Purchase>(
  purchases: Item[],
  time: number,
): Item | null {
  return (
    purchases.find(
      purchase =>
        purchase.product !== 'lifetime' && isPurchaseActive(purchase, time),
    ) ?? null
  );
}

/** Prefers lifetime, which is both the latest and the largest charge. */
export function findRefundablePurchase<Item extends Purchase>(
  purchases: Item[],
): Item | null {
  const candidates = purchases.filter(({ revokedAt }) => revokedAt === null);
  return (
    candidates.find(({ product }) => product === 'lifetime') ??
    candidates[0] ??
    null
  );
}
