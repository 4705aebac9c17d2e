import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { compareStrings } from '@abstract/records/versions';
import type { RootState } from '@shared/lib/store/types';

import type { MapSummary, SaveStatus, SummaryUpdate } from '../api/types';

type LibraryState = {
  status: 'loading' | 'ready' | 'failed';
  summariesById: Record<string, MapSummary>;
  /** The notebook that the list shows, and that receives new maps. */
  openNotebookName: string | null;
  saveStatus: SaveStatus;
  isOnline: boolean;
  /** The device has a network, but sync cannot reach the server. */
  isServerUnreachable: boolean;
};

declare module '@shared/lib/store/types' {
  interface RootState {
    library: LibraryState;
  }
}

const initialState: LibraryState = {
  status: 'loading',
  summariesById: {},
  openNotebookName: null,
  saveStatus: 'saved',
  isOnline: true,
  isServerUnreachable: false,
};

const getNotebookName = (summary?: MapSummary | null) =>
  summary?.deletedAt === null ? summary.map?.notebookName : undefined;

const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    setSummaries(state, { payload: summaries }: PayloadAction<MapSummary[]>) {
      state.status = 'ready';
      // Immer does not traverse a frozen object.
      state.summariesById = Object.freeze(
        Object.fromEntries(summaries.map(summary => [summary.id, summary])),
      );
    },
    updateSummaries(
      state,
      { payload: updates }: PayloadAction<SummaryUpdate[]>,
    ) {
      const summariesById = { ...original(state)?.summariesById };
      const { openNotebookName } = state;
      const isInOpenNotebook = (summary?: MapSummary | null) =>
        getNotebookName(summary) === openNotebookName;
      let lastRemoval: SummaryUpdate | undefined;
      for (const update of updates) {
        const { mapId, summary } = update;
        if (
          isInOpenNotebook(summariesById[mapId]) &&
          !isInOpenNotebook(summary)
        ) {
          lastRemoval = update;
        }
        if (summary) {
          summariesById[mapId] = summary;
        } else {
          delete summariesById[mapId];
        }
      }
      state.summariesById = Object.freeze(summariesById);
      // The list follows the last map of a notebook, and so follows a rename.
      if (lastRemoval && !Object.values(summariesById).some(isInOpenNotebook)) {
        state.openNotebookName = getNotebookName(lastRemoval.summary) ?? null;
      }
    },
    openNotebook(state, { payload: name }: PayloadAction<string | null>) {
      state.openNotebookName = name;
    },
    updateStatus(
      state,
      { payload }: PayloadAction<Partial<Omit<LibraryState, 'summariesById'>>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const libraryActions = librarySlice.actions;
export const libraryReducer = librarySlice.reducer;

const selectSummariesById = (state: RootState) => state.library.summariesById;

export const selectLibraryStatus = (state: RootState) => state.library.status;
export const selectSaveStatus = (state: RootState) => state.library.saveStatus;
export const selectSaveFailure = ({ library: { saveStatus } }: RootState) =>
  saveStatus === 'saved' || saveStatus === 'saving' ? null : saveStatus;
export const selectIsOnline = (state: RootState) => state.library.isOnline;
export const selectIsDisconnected = ({ library }: RootState) =>
  !library.isOnline || library.isServerUnreachable;
export const selectMapSummary = (state: RootState, mapId: string) =>
  selectSummariesById(state)[mapId];

/** Live maps, most recently updated first. */
export const selectMapSummaries = createSelector(
  selectSummariesById,
  summariesById =>
    Object.values(summariesById)
      .filter(summary => summary.deletedAt === null)
      .sort(
        (first, second) =>
          compareStrings(second.updatedAt, first.updatedAt) ||
          compareStrings(first.id, second.id),
      ),
);

/** Most recently deleted first. */
export const selectDeletedMaps = createSelector(
  selectSummariesById,
  summariesById =>
    Object.values(summariesById)
      .filter(summary => summary.deletedAt !== null)
      .sort((first, second) =>
        compareStrings(second.deletedAt ?? '', first.deletedAt ?? ''),
      ),
);
