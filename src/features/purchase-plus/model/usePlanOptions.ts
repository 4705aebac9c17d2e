import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import {
  selectPlusState,
  selectStoreSubscription,
  selectSubscription,
} from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { BillingService, Offer } from '@shared/services/billing/types';

import { listPlanOptions, type Ownership } from '../lib/offerRules';

const selectOwnership = createSelector(
  [selectPlusState, selectSubscription, selectStoreSubscription],
  (plusState, subscription, storeSubscription): Ownership => ({
    hasLifetime: plusState === 'lifetime',
    subscription,
    storeSubscription,
  }),
);

export function usePlanOptions(billing: BillingService) {
  const ownership = useAppSelector(selectOwnership);
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  // Trial eligibility changes when a subscription starts or ends.
  const isSubscribed = ownership.storeSubscription !== null;

  useEffect(() => {
    let isCurrent = true;
    void billing
      .getOffers()
      .catch(() => [])
      .then(loadedOffers => isCurrent && setOffers(loadedOffers));
    return () => {
      isCurrent = false;
    };
  }, [billing, attemptCount, isSubscribed]);

  return {
    /** `null` while loading; empty when the store is unavailable. */
    options: offers && listPlanOptions(offers, ownership),
    reloadOptions: () => {
      setOffers(null);
      setAttemptCount(attemptCount + 1);
    },
  };
}
