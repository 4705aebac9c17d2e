import type { Entitlement, Purchase } from './types';

export const FREE_ENTITLEMENT: Entitlement = {
  plus: false,
  product: null,
  trialEndsAt: null,
  expiresAt: null,
  lapsedAt: null,
  renewingProduct: null,
};

function getEndTime({ expiresAt, revokedAt }: Purchase): number {
  return Math.min(
    expiresAt === null ? Infinity : Date.parse(expiresAt),
    revokedAt === null ? Infinity : Date.parse(revokedAt),
  );
}

export function isPurchaseActive(purchase: Purchase, now: number): boolean {
  return purchase.revokedAt === null && getEndTime(purchase) > now;
}

function findLongestPurchase(purchases: readonly Purchase[]) {
  const endTime = Math.max(...purchases.map(getEndTime));
  return purchases.find(purchase => getEndTime(purchase) === endTime);
}

/** Combines one user's `purchases`: the one that ends last decides. */
export function deriveEntitlement(
  purchases: readonly Purchase[],
  now: number,
): Entitlement {
  const activePurchases = purchases.filter(purchase =>
    isPurchaseActive(purchase, now),
  );
  const plus = activePurchases.length > 0;
  const purchase = findLongestPurchase(plus ? activePurchases : purchases);
  if (!purchase) {
    return FREE_ENTITLEMENT;
  }
  const renewingPurchase = findLongestPurchase(
    activePurchases.filter(({ renewingProduct }) => renewingProduct !== null),
  );
  return {
    plus,
    product: purchase.product,
    trialEndsAt: purchase.trialEndsAt,
    expiresAt: purchase.expiresAt,
    lapsedAt: plus
      ? null
      : new Date(Math.min(getEndTime(purchase), now)).toISOString(),
    renewingProduct: renewingPurchase?.renewingProduct ?? null,
  };
}
