import { copyStoredRecords } from '@entities/map/api/store/storedMap';
import { readVersions } from '@entities/map/api/versions/readVersions';
import {
  isSignificantVersion,
  mergeVersions,
} from '@entities/map/lib/versions/mergeVersions';
import type { AppThunk } from '@shared/lib/store/types';

import type { VersionList } from './types';

/** Resolves to `null` for a map without an earlier version. */
export function loadVersionList(
  mapId: string,
): AppThunk<Promise<VersionList | null>> {
  return async (_dispatch, _getState, { mapRepository, services }) => {
    await mapRepository.flush();
    return mapRepository.mapStore.readMap(mapId, async storedMap => {
      const [newest, ...earlier] = mergeVersions(
        await readVersions(services.storage, storedMap),
        isSignificantVersion,
      )
        .filter(({ changes }) => changes.length > 0)
        .reverse();
      return storedMap.map && newest
        ? {
            document: copyStoredRecords(storedMap, storedMap.map),
            versions: [newest, ...earlier],
          }
        : null;
    });
  };
}
