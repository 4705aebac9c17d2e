import { loadCachedEntitlements } from '@entities/entitlement/model/entitlementCache';
import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { createMapDependencies } from '@entities/map/api/createMapDependencies';
import { createFontStore } from '@entities/scene/model/createFontStore';
import { createPurchaseSubmitter } from '@features/purchase-plus/model/submitPurchases';
import { restoreSession, startSessionJob } from '@jobs/maintainSession';
import { startEntitlementJob } from '@jobs/refreshEntitlement';
import { resumeSync } from '@jobs/resumeSync';
import { startLibrary } from '@jobs/startLibrary';
import { startSettings } from '@jobs/startSettings';
import { trackStoragePersistence } from '@jobs/trackStoragePersistence';
import type { AppDependencies } from '@shared/lib/store/types';
import { createFirebaseLoader } from '@shared/services/firebase/createFirebaseLoader';
import type { Services } from '@shared/services/types';

import { createStore, type Store } from './createStore';

export type AppRuntime = { store: Store; dependencies: AppDependencies };

/** Creates the store, loads the state that the first screen needs and starts the jobs. */
export async function startApp(services: Services): Promise<AppRuntime> {
  const dependencies: AppDependencies = {
    ...(await createMapDependencies(services)),
    services,
    canAddPlusContent: selectHasPlus,
    fontStore: createFontStore(services),
    loadFirebaseClient: createFirebaseLoader(services),
    submitPurchases: createPurchaseSubmitter(),
  };
  const store = createStore(dependencies);

  void store.dispatch(startLibrary());
  await Promise.all([
    startSettings(store, services),
    store.dispatch(restoreSession()),
    store.dispatch(loadCachedEntitlements()),
  ]);
  store.dispatch(trackStoragePersistence());
  startSessionJob(store);
  startEntitlementJob(store, dependencies);
  resumeSync(store, dependencies);
  if (services.notifications.deliversAfterExit) {
    const { watchReminders } =
      await import('@features/review-map/model/watchReminders');
    watchReminders(store, services);
  }
  return { store, dependencies };
}
