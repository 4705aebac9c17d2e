import {
  GOOGLE_BASE_PLAN_IDS,
  GOOGLE_LIFETIME_PRODUCT_ID,
  GOOGLE_SUBSCRIPTION_ID,
  GOOGLE_TRIAL_OFFER_ID,
} from '@abstract/entitlement/storeProducts';
import type { PlusProduct } from '@abstract/entitlement/types';
import type { Clock } from '@shared/services/clock/clock';
import { readJsonItem } from '@shared/services/storage/readJsonItem';
import type { KeyValueStorage } from '@shared/services/storage/types';

import type { NativeOffer } from './native/NativeStoreBilling';
import { EMPTY_LEDGER, type PlayLedger, updateLedger } from './playLedger';
import type { StoreAdapter } from './storeAdapter';

const LEDGER_KEY = 'play-ledger';

function findOffer(offers: NativeOffer[], product: PlusProduct) {
  if (product === 'lifetime') {
    return offers.find(offer => offer.productId === GOOGLE_LIFETIME_PRODUCT_ID);
  }
  // Play returns the base plan, and only the offers this account is eligible for.
  const planOffers = offers.filter(
    ({ basePlanId }) => basePlanId === GOOGLE_BASE_PLAN_IDS[product],
  );
  return (
    planOffers.find(
      ({ offerId }) =>
        product === 'monthly' && offerId === GOOGLE_TRIAL_OFFER_ID,
    ) ?? planOffers.find(({ offerId }) => !offerId)
  );
}

export function createPlayStoreAdapter(
  storage: KeyValueStorage,
  clock: Clock,
): StoreAdapter {
  let ledgerPromise = readJsonItem<PlayLedger>(storage, LEDGER_KEY).then(
    ledger => ledger ?? EMPTY_LEDGER,
  );

  function changeLedger(update: (ledger: PlayLedger) => PlayLedger) {
    ledgerPromise = ledgerPromise.then(async previousLedger => {
      const ledger = update(previousLedger);
      // A full disk must not withhold a purchase; the next change writes again.
      await storage
        .setItem(LEDGER_KEY, JSON.stringify(ledger))
        .catch(console.warn);
      return ledger;
    });
    return ledgerPromise;
  }

  return {
    productIds: {
      monthly: GOOGLE_SUBSCRIPTION_ID,
      annual: GOOGLE_SUBSCRIPTION_ID,
      lifetime: GOOGLE_LIFETIME_PRODUCT_ID,
    },
    findOffer,
    async recordOrder(order) {
      await changeLedger(ledger => ({ ...ledger, order }));
    },
    async convertPurchases(purchases) {
      const { entries } = await changeLedger(ledger =>
        updateLedger(ledger, purchases, clock.getTime()),
      );
      return entries.map(({ purchase }) => purchase);
    },
  };
}
