import { lightFormat } from 'date-fns/lightFormat';

import { listImageIds } from '@abstract/records/images';
import type { MapSummary } from '@entities/map/api/types';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { readDocument } from '@entities/map/model/libraryThunks';
import { settingsActions } from '@entities/settings/model/settingsSlice';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';

import { createBackupWriter } from '../lib/createBackupWriter';

type BackupResult = {
  mapCount: number;
  /** Maps that are unreadable or still downloading. */
  skippedMaps: MapSummary[];
  /** Images that have not been downloaded. */
  missingImageCount: number;
};

/**
 * Shares one archive with `selection`, else with every live map, and nothing
 * when there is no map. Returns `null` if the user cancels the share sheet.
 */
export function shareBackup(
  onProgress: (progress: number) => void,
  selection?: readonly MapSummary[],
): AppThunk<Promise<BackupResult | null>> {
  return async (dispatch, getState, { imageStore, services }) => {
    const allSummaries = selectMapSummaries(getState());
    // Oldest first, so that a restore recreates the order of the list.
    const summaries = [...(selection ?? allSummaries)].reverse();
    const writer = createBackupWriter();
    let mapCount = 0;
    const skippedMaps: MapSummary[] = [];
    const imageIds = new Set<string>();
    for (const summary of summaries) {
      const { id, isLoading } = summary;
      const document = isLoading ? null : await dispatch(readDocument(id));
      if (document) {
        writer.addDocument(document);
        listImageIds(
          [...document.nodes.values()].filter(node => !node.deletedAt),
        ).forEach(imageId => imageIds.add(imageId));
        onProgress(++mapCount / summaries.length);
      } else {
        skippedMaps.push(summary);
      }
    }
    let missingImageCount = 0;
    for (const imageId of imageIds) {
      const uri = await imageStore.readImage(imageId);
      if (uri) {
        writer.addImage(imageId, uri);
      } else {
        missingImageCount++;
      }
    }
    if (mapCount > 0) {
      const time = services.clock.getTime();
      const date = lightFormat(time, 'yyyy-MM-dd');
      const isShared = await services.files.shareFile({
        name: `${i18n.t('transfer:backup.fileName', { date })}.zip`,
        mimeType: 'application/zip',
        content: writer.closeArchive(),
      });
      if (!isShared) {
        return null;
      }
      if (summaries.length === allSummaries.length) {
        dispatch(settingsActions.updateSettings({ lastBackupTime: time }));
      }
    }
    return { mapCount, skippedMaps, missingImageCount };
  };
}
