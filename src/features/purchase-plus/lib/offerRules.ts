import type { OwnedPurchase } from '@entities/entitlement/lib/combinePurchases';
import type { Offer } from '@shared/services/billing/types';

const MONTHS_PER_YEAR = 12;

type OfferKind =
  'trial' | 'subscribe' | 'switch' | 'lifetime' | 'lifetimeUpgrade';

export type PlanOption = Offer & {
  kind: OfferKind;
  /** Against twelve monthly payments, rounded down; 0 when not advertised. */
  savingPercent: number;
};

export type Ownership = {
  hasLifetime: boolean;
  /** From this store or the account. */
  subscription: OwnedPurchase | null;
  storeSubscription: OwnedPurchase | null;
};

function getOfferKind(
  { product, hasTrial }: Offer,
  { hasLifetime, subscription, storeSubscription }: Ownership,
): OfferKind | null {
  if (hasLifetime) {
    return null;
  }
  if (product === 'lifetime') {
    return subscription?.renewingProduct ? 'lifetimeUpgrade' : 'lifetime';
  }
  if (!subscription) {
    return product === 'monthly' && hasTrial ? 'trial' : 'subscribe';
  }
  // Another store's subscription cannot be replaced here; both would be billed.
  const canSwitch =
    product === 'annual' &&
    storeSubscription !== null &&
    subscription.product === 'monthly' &&
    subscription.renewingProduct !== 'annual';
  return canSwitch ? 'switch' : null;
}

function computeSavingPercent(annualOffer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ product }) => product === 'monthly');
  const yearlyMicros = (monthlyOffer?.priceMicros ?? 0) * MONTHS_PER_YEAR;
  const savedMicros = yearlyMicros - annualOffer.priceMicros;
  return savedMicros > 0 ? Math.floor((100 * savedMicros) / yearlyMicros) : 0;
}

/** Lists the offers that a user with `ownership` can buy. */
export function listPlanOptions(
  offers: Offer[],
  ownership: Ownership,
): PlanOption[] {
  return offers.flatMap(offer => {
    const kind = getOfferKind(offer, ownership);
    // A subscriber may pay an older monthly price, so the saving is unknown.
    const savingPercent =
      offer.product === 'annual' && kind === 'subscribe'
        ? computeSavingPercent(offer, offers)
        : 0;
    return kind ? { ...offer, kind, savingPercent } : [];
  });
}
