import type { AppThunk } from '@shared/lib/store/types';

import type { SaveStatus } from '../api/types';
import { historyActions } from './history/historySlice';
import { libraryActions } from './librarySlice';
import { loadLibrary } from './libraryThunks';
import { mergeRecords } from './openMapThunks';

/** Loads the library, and keeps it and the open map current from then on. */
export function connectLibrary(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { mapRepository, services }) => {
    const reportSaveStatus = (saveStatus: SaveStatus) =>
      dispatch(libraryActions.updateStatus({ saveStatus }));
    reportSaveStatus(mapRepository.getSaveStatus());
    mapRepository.subscribeToSaveStatus(reportSaveStatus);

    mapRepository.subscribeToSummaries(updates => {
      dispatch(libraryActions.updateSummaries(updates));
      for (const { mapId, summary } of updates) {
        if (!summary) {
          dispatch(historyActions.clearHistory(mapId));
        }
      }
    });
    mapRepository.mapStore.subscribe(({ mapId, isDocumentStale }) => {
      if (isDocumentStale) {
        void dispatch(mergeRecords(mapId));
      }
    });
    services.network.subscribe(isOnline =>
      dispatch(libraryActions.updateStatus({ isOnline })),
    );
    return dispatch(loadLibrary());
  };
}
