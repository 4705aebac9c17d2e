import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { listTextConflicts } from '@entities/map/lib/textConflicts';
import { selectDocument } from '@entities/map/model/documentSlice';
import type { RootState } from '@shared/lib/store/types';

export const selectConflicts = createSelector(
  [(state: RootState) => selectDocument(state)?.decorations],
  decorations => listTextConflicts(decorations?.values() ?? []),
  { memoize: lruMemoize },
);

export function selectSelectedConflict(state: RootState) {
  const { elements } = selectSelection(state);
  return elements.length === 1
    ? selectConflicts(state).find(({ notes }) =>
        notes.some(({ id }) => id === elements[0]?.id),
      )
    : undefined;
}
