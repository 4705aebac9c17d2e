import { AppState } from 'react-native';

import { selectUid } from '@entities/account/model/accountSlice';
import { entitlementActions } from '@entities/entitlement/model/entitlementSlice';
import { applyStorePurchases } from '@features/purchase-plus/model/orderThunks';
import { selectSubmissionKey } from '@features/purchase-plus/model/submitPurchases';
import {
  selectTrialNotificationKey,
  updateTrialNotification,
} from '@features/purchase-plus/model/trialNotification';
import { watchAccountEntitlement } from '@features/purchase-plus/model/watchAccountEntitlement';
import type { AppDependencies, AppStore } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';

const REFRESH_INTERVAL_MS = 60_000;
/** After this, notices use the cached purchases instead of waiting for the store. */
const STORE_TIMEOUT_MS = 3000;

/** Keeps the entitlement current. Returns the function that stops the job. */
export function startEntitlementJob(
  store: AppStore,
  { services: { billing, clock }, submitPurchases }: AppDependencies,
): () => void {
  const { dispatch } = store;
  const confirmStore = () =>
    dispatch(entitlementActions.confirmSource('store'));
  // An unreachable server is tried again at the next refresh.
  const submitProofs = () =>
    void dispatch(submitPurchases()).catch(() => undefined);

  function refreshEntitlement() {
    dispatch(entitlementActions.setTime(clock.getTime()));
    submitProofs();
  }

  if (!billing) {
    confirmStore();
  }
  const storeTimeoutId = setTimeout(confirmStore, STORE_TIMEOUT_MS);
  const intervalId = setInterval(refreshEntitlement, REFRESH_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener(
    'change',
    refreshEntitlement,
  );
  const stopCallbacks = [
    () => clearTimeout(storeTimeoutId),
    () => clearInterval(intervalId),
    () => appStateSubscription.remove(),
    billing?.onEntitlementChange(storePurchases => {
      dispatch(applyStorePurchases(storePurchases));
      confirmStore();
    }),
    watchSelector(store, selectUid, uid =>
      dispatch(watchAccountEntitlement(uid)),
    ),
    watchSelector(store, selectSubmissionKey, submitProofs),
    watchSelector(store, selectTrialNotificationKey, () => {
      dispatch(updateTrialNotification()).catch(console.warn);
    }),
  ];
  return () => stopCallbacks.forEach(stopCallback => stopCallback?.());
}
