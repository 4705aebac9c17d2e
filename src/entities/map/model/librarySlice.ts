import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { compareStrings } from '@abstract/records/versions';
import type { RootState } from '@shared/lib/store/types';

import type { MapSummary, SaveStatus } from '../api/types';

type LibraryState = {
  status: 'loading' | 'ready' | 'failed';
  summariesById: Record<string, MapSummary>;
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
  saveStatus: 'saved',
  isOnline: true,
  isServerUnreachable: false,
};

const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    setSummaries(state, { payload: summaries }: PayloadAction<MapSummary[]>) {
      state.status = 'ready';
      state.summariesById = Object.fromEntries(
        summaries.map(summary => [summary.id, summary]),
      );
    },
    setSummary(
      state,
      {
        payload: { mapId, summary },
      }: PayloadAction<{ mapId: string; summary: MapSummary | null }>,
    ) {
      if (summary) {
        state.summariesById[mapId] = summary;
      } else {
        delete state.summariesById[mapId];
      }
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
