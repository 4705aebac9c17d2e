import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@shared/lib/store/types';

import { listNotebooks } from '../lib/notebooks';
import { selectMapSummaries } from './librarySlice';

export const selectNotebooks = createSelector(
  selectMapSummaries,
  listNotebooks,
);

export const selectOpenNotebook = (state: RootState) =>
  selectNotebooks(state).find(
    ({ name }) => name === state.library.openNotebookName,
  );
