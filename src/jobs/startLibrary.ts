import { purgeTombstones } from '@entities/map/api/purgeTombstones';
import { readSyncState } from '@entities/map/api/syncState';
import { connectLibrary } from '@entities/map/model/connectLibrary';
import { createWriteContext } from '@entities/map/model/executeCommand';
import type { AppDependencies, AppThunk } from '@shared/lib/store/types';

export async function cleanUpStorage(
  dependencies: AppDependencies,
): Promise<void> {
  const { mapStore } = dependencies.mapRepository;
  const syncState = await readSyncState(dependencies.services.storage);
  await purgeTombstones(
    mapStore,
    syncState?.spaceId ?? null,
    createWriteContext(dependencies),
  );
  await mapStore.removeOrphanSegments();
}

/** Resolves when the library is loaded; the clean-up continues afterwards. */
export function startLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    const { mapRepository, services } = dependencies;
    // Firefox asks the user, so the request waits until there is something to keep.
    const unsubscribe = mapRepository.mapStore.subscribe(() => {
      unsubscribe();
      services.tabs.requestPersistentStorage?.().catch(() => {});
    });
    await dispatch(connectLibrary());
    // The next launch repeats a clean-up that failed.
    cleanUpStorage(dependencies).catch(() => {});
  };
}
