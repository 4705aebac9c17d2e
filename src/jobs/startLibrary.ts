import { watchMapRemovals } from '@entities/map/api/images/watchMapRemovals';
import { purgeTombstones } from '@entities/map/api/purgeTombstones';
import { readSyncState } from '@entities/map/api/syncState';
import {
  runCompaction,
  scheduleCompaction,
} from '@entities/map/api/versions/scheduleCompaction';
import { connectLibrary } from '@entities/map/model/connectLibrary';
import { createWriteContext } from '@entities/map/model/executeCommand';
import type { AppDependencies, AppThunk } from '@shared/lib/store/types';

export async function cleanUpStorage(
  dependencies: AppDependencies,
): Promise<void> {
  const { mapStore } = dependencies.mapRepository;
  for (const mapId of [...mapStore.unreadableMapIds]) {
    // Reading a map rebuilds its damaged manifest.
    await dependencies.mapRepository.readDocument(mapId);
  }
  const syncState = await readSyncState(dependencies.services.storage);
  await purgeTombstones(
    mapStore,
    syncState?.spaceId ?? null,
    createWriteContext(dependencies),
  );
  await mapStore.removeOrphanSegments();
  const { purgeOrphanImages } =
    await import('@entities/map/api/images/purgeImages');
  await purgeOrphanImages(dependencies);
  await runCompaction(dependencies);
}

/** Resolves when the library is loaded; the clean-up continues afterwards. */
export function startLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    await dispatch(connectLibrary());
    watchMapRemovals(dependencies);
    scheduleCompaction(dependencies);
    // The next launch repeats a clean-up that failed.
    cleanUpStorage(dependencies).catch(() => {});
  };
}
