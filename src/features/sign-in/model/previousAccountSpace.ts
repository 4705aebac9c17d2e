import { selectSpace } from '@entities/sync-space/model/selectors';
import type { AppThunk } from '@shared/lib/store/types';

const STORAGE_KEY = 'account/previous-space-id';

/** Call it before a sign-out ends the membership of an account's space. */
export function savePreviousAccountSpace(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const space = selectSpace(getState());
    if (space?.accountUid) {
      await services.storage.setItem(STORAGE_KEY, space.id);
    }
  };
}

/** Counts the live maps that a sign-out left here, unless `spaceId` is their space. */
export function countForeignMaps(spaceId: string): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { mapRepository, services }) => {
    const previousSpaceId = await services.storage.getItem(STORAGE_KEY);
    if (!previousSpaceId || previousSpaceId === spaceId) {
      return 0;
    }
    await mapRepository.flush();
    await mapRepository.loadSummaries();
    return mapRepository.mapStore
      .listReadableManifests()
      .filter(
        manifest =>
          manifest.spaceId === previousSpaceId &&
          manifest.map?.deletedAt === null,
      ).length;
  };
}
