import { AppState } from 'react-native';

import type { Clock } from '@shared/services/clock/clock';

import { findActiveSubscription } from './findPurchases';
import type { Spec } from './native/NativeStoreBilling';
import type { StoreAdapter } from './storeAdapter';
import type { StorePurchase } from './types';

const MAX_REFRESH_DELAY_MS = 60 * 60 * 1000;

type PurchaseListener = (purchases: StorePurchase[]) => void;

/** Re-reads purchases on a store event, on app activation and at each renewal. */
export function createPurchaseMonitor(
  nativeModule: Spec,
  adapter: StoreAdapter,
  clock: Clock,
) {
  const listeners = new Set<PurchaseListener>();
  let lastRefresh: Promise<unknown> = Promise.resolve();
  let renewalTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function loadPurchases(forcesSync: boolean) {
    const paidPurchases = (
      await nativeModule.queryPurchases(forcesSync)
    ).filter(
      ({ isPending, productId }) =>
        !isPending && Object.values(adapter.productIds).includes(productId),
    );
    const purchases = await adapter.convertPurchases(paidPurchases);
    listeners.forEach(listener => listener(purchases));
    scheduleRenewalRefresh(purchases);
    // Google refunds a purchase that is unacknowledged after three days. A
    // failed acknowledgement is repeated by the next refresh.
    for (const { isAcknowledged, purchaseId } of paidPurchases) {
      if (!isAcknowledged) {
        await nativeModule.acknowledgePurchase(purchaseId).catch(console.warn);
      }
    }
    return purchases;
  }

  /** Refreshes run in sequence, so an older result never replaces a newer one. */
  function refreshPurchases(forcesSync = false): Promise<StorePurchase[]> {
    const refresh = lastRefresh.then(() => loadPurchases(forcesSync));
    lastRefresh = refresh.catch(console.warn);
    return refresh;
  }

  function startRefresh() {
    void refreshPurchases();
  }

  function scheduleRenewalRefresh(purchases: StorePurchase[]) {
    clearTimeout(renewalTimeoutId);
    const time = clock.getTime();
    const expiresAt = findActiveSubscription(purchases, time)?.expiresAt;
    if (expiresAt && listeners.size > 0) {
      renewalTimeoutId = setTimeout(
        startRefresh,
        Math.min(Date.parse(expiresAt) - time, MAX_REFRESH_DELAY_MS),
      );
    }
  }

  function subscribe(listener: PurchaseListener) {
    listeners.add(listener);
    const subscriptions = [
      nativeModule.onPurchasesChange(startRefresh),
      AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          startRefresh();
        }
      }),
    ];
    startRefresh();
    return () => {
      listeners.delete(listener);
      subscriptions.forEach(subscription => subscription.remove());
    };
  }

  return { refreshPurchases, subscribe };
}
