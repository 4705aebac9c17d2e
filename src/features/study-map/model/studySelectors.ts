import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  selectIsStudying,
  selectRevealedNodeIds,
} from '@entities/editor/model/editorSlice';
import type { RootState } from '@shared/lib/store/types';

import { selectCanvasTree } from './selectCanvasTree';

const MIN_COVERED_DEPTH = 2;

/** The nodes with text below the root children, in reading order. */
export const selectStudyNodeIds = createSelector(
  [
    (state: RootState) =>
      selectIsStudying(state) ? selectCanvasTree(state) : null,
  ],
  tree =>
    tree
      ? tree.nodes
          .filter(
            ({ parent, depth, record }) =>
              parent && depth >= MIN_COVERED_DEPTH && record.text.trim() !== '',
          )
          .map(({ id }) => id)
      : [],
  { memoize: lruMemoize },
);

/** Iterates in reading order. `null` outside study mode. */
export const selectCoveredNodeIds = createSelector(
  [selectStudyNodeIds, selectRevealedNodeIds],
  (studyNodeIds, revealedNodeIds): ReadonlySet<string> | null => {
    if (!revealedNodeIds) {
      return null;
    }
    const coveredNodeIds = new Set(studyNodeIds);
    revealedNodeIds.forEach(id => coveredNodeIds.delete(id));
    return coveredNodeIds;
  },
  { memoize: lruMemoize },
);
