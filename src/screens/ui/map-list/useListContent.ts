import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { sortSummaries } from '@entities/map/lib/sortSummaries';
import {
  selectLibraryStatus,
  selectMapSummaries,
} from '@entities/map/model/librarySlice';
import {
  selectNotebooks,
  selectOpenNotebook,
} from '@entities/map/model/notebookSelectors';
import { selectSettings } from '@entities/settings/model/settingsSlice';
import { useFocusedSelector } from '@shared/lib/hooks/useFocusedSelector';
import { useServices } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

const selectContent = createSelector(
  selectMapSummaries,
  selectNotebooks,
  selectOpenNotebook,
  (state: RootState) => selectSettings(state).mapSortOrder,
  (state: RootState) => selectLibraryStatus(state) === 'failed',
  // Part of the library must not pass for all of it.
  (summaries, notebooks, openNotebook, sortOrder, hasFailed) => ({
    summaries: hasFailed ? [] : summaries,
    notebooks: hasFailed ? [] : notebooks,
    openNotebook,
    sortOrder,
  }),
);

/** `visibleSummaries` are the maps of the open notebook, in the chosen order. */
export function useListContent() {
  const { clock } = useServices();
  const content = useFocusedSelector(selectContent);

  return useMemo(() => {
    const { summaries, openNotebook, sortOrder } = content;
    return {
      ...content,
      visibleSummaries: sortSummaries(
        summaries.filter(
          ({ map }) => !openNotebook || map?.notebookName === openNotebook.name,
        ),
        sortOrder,
        clock.getTime(),
      ),
    };
  }, [clock, content]);
}
