import type { Purchase } from '@abstract/entitlement/types';
import { formatDate } from '@shared/lib/i18n/formatDate';

function describePurchase(purchase: Purchase): string {
  const { product, trialEndsAt, expiresAt, revokedAt } = purchase;
  const name = trialEndsAt ? `${product} (trial)` : product;
  if (revokedAt) {
    return `${name}, refunded ${formatDate(revokedAt, 'en')}`;
  }
  const renewal = purchase.renewingProduct
    ? `renews as ${purchase.renewingProduct}`
    : 'does not renew';
  return expiresAt
    ? `${name} until ${formatDate(expiresAt, 'en')}, ${renewal}`
    : name;
}

export function describePurchases(purchases: Purchase[]): string {
  return `Store account: ${purchases.map(describePurchase).join('; ') || 'no purchases'}`;
}
