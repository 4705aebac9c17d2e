import { DAY_MS } from '@abstract/entitlement/constants';
import { isPurchaseActive } from '@abstract/entitlement/deriveEntitlement';
import { updateEntitlementCache } from '@entities/entitlement/model/entitlementCache';
import { selectEntitlementCache } from '@entities/entitlement/model/selectors';
import type { AppThunk } from '@shared/lib/store/types';
import type {
  Offer,
  PurchaseOutcome,
  StorePurchase,
} from '@shared/services/billing/types';

/** The App Store does not report a declined approval, so a pending order expires. */
const PENDING_TIMEOUT_MS = 3 * DAY_MS;

export function recordOrder(
  { product, displayPrice }: Pick<Offer, 'product' | 'displayPrice'>,
  outcome: Exclude<PurchaseOutcome, 'cancelled'>,
): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const { orderPrices } = selectEntitlementCache(getState());
    const expiresAt = clock.getTime() + PENDING_TIMEOUT_MS;
    dispatch(
      updateEntitlementCache({
        orderPrices: { ...orderPrices, [product]: displayPrice },
        pendingPurchase: outcome === 'pending' ? { product, expiresAt } : null,
      }),
    );
  };
}

/** Caches the store's purchases, and ends a pending order that they fulfil. */
export function applyStorePurchases(storePurchases: StorePurchase[]): AppThunk {
  return (dispatch, getState, { services: { clock } }) => {
    const product = selectEntitlementCache(getState()).pendingPurchase?.product;
    const isFulfilled = storePurchases.some(
      purchase =>
        isPurchaseActive(purchase, clock.getTime()) &&
        (purchase.product === product || purchase.renewingProduct === product),
    );
    dispatch(
      updateEntitlementCache({
        storePurchases,
        ...(isFulfilled && { pendingPurchase: null }),
      }),
    );
  };
}
