import { lightFormat } from 'date-fns/lightFormat';

import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { readDocument } from '@entities/map/model/libraryThunks';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';

import { createBackupWriter } from '../lib/createBackupWriter';

type BackupResult = {
  mapCount: number;
  /** Maps that are unreadable or still downloading. */
  skippedMapCount: number;
};

/** Shares one archive with every live map. Shares nothing when there is no map. */
export function shareBackup(
  onProgress: (progress: number) => void,
): AppThunk<Promise<BackupResult>> {
  return async (dispatch, getState, { services }) => {
    // Oldest first, so that a restore recreates the order of the list.
    const summaries = [...selectMapSummaries(getState())].reverse();
    const writer = createBackupWriter();
    let mapCount = 0;
    for (const { id, isLoading } of summaries) {
      const document = isLoading ? null : await dispatch(readDocument(id));
      if (document) {
        writer.addDocument(document);
        onProgress(++mapCount / summaries.length);
      }
    }
    if (mapCount > 0) {
      const date = lightFormat(services.clock.getTime(), 'yyyy-MM-dd');
      await services.files.shareFile({
        name: `${i18n.t('transfer:backup.fileName', { date })}.zip`,
        mimeType: 'application/zip',
        content: writer.closeArchive(),
      });
    }
    return { mapCount, skippedMapCount: summaries.length - mapCount };
  };
}
