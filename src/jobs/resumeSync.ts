import { connectSync } from '@features/sync-maps/model/connectSync';
import type { AppDependencies, AppStore } from '@shared/lib/store/types';

/** Firebase is loaded only once the device is in a sync space. */
export function resumeSync(
  store: AppStore,
  dependencies: AppDependencies,
): void {
  connectSync(store, dependencies, async spaceId => {
    const [client, { connectFirestoreStore }] = await Promise.all([
      dependencies.loadFirebaseClient(),
      import('@features/sync-maps/api/connectFirestoreStore'),
    ]);
    return connectFirestoreStore(
      client,
      spaceId,
      dependencies.services.firebase?.emulators,
    );
  });
}
