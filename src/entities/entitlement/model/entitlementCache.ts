import type { AppThunk } from '@shared/lib/store/types';
import { readJsonItem } from '@shared/services/storage/readJsonItem';

import { entitlementActions, type EntitlementCache } from './entitlementSlice';
import { selectEntitlementCache } from './selectors';

const CACHE_KEY = 'entitlement';

export function loadCachedEntitlements(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { storage, clock } }) => {
    const cache = await readJsonItem<EntitlementCache>(storage, CACHE_KEY);
    const fields = Array.isArray(cache?.storePurchases) ? cache : {};
    dispatch(entitlementActions.mergeCache({ fields, time: clock.getTime() }));
  };
}

export function updateEntitlementCache(
  fields: Partial<EntitlementCache>,
): AppThunk {
  return (dispatch, getState, { services: { storage, clock } }) => {
    const previousValue = JSON.stringify(selectEntitlementCache(getState()));
    dispatch(entitlementActions.mergeCache({ fields, time: clock.getTime() }));
    const value = JSON.stringify(selectEntitlementCache(getState()));
    if (value !== previousValue) {
      // The store and the server rebuild the cache at the next launch.
      storage.setItem(CACHE_KEY, value).catch(console.warn);
    }
  };
}
