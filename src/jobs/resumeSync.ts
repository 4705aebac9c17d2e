import { connectSync } from '@features/sync-maps/model/connectSync';
import type { AppDependencies, AppStore } from '@shared/lib/store/types';

/** Firebase is loaded only once the device is in a sync space. */
export function resumeSync(
  store: AppStore,
  dependencies: AppDependencies,
): void {
  connectSync(store, dependencies, async spaceId => {
    const [client, { createFirestoreStore }] = await Promise.all([
      dependencies.loadFirebaseClient(),
      import('@features/sync-maps/api/createFirestoreStore'),
    ]);
    return createFirestoreStore(client, spaceId);
  });
}
