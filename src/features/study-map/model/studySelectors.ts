import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { listSubtreeNodes } from '@abstract/records/tree';
import {
  selectIsStudying,
  selectRevealedNodeIds,
} from '@entities/editor/model/editorSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import type { RootState } from '@shared/lib/store/types';

const MIN_COVERED_DEPTH = 2;

/** The drawn nodes with text below the root children, in reading order. */
export const selectStudyNodeIds = createSelector(
  [(state: RootState) => (selectIsStudying(state) ? selectTree(state) : null)],
  tree =>
    tree
      ? listSubtreeNodes(tree.root, ({ record }) => !record.collapsed)
          .filter(
            ({ depth, record }) =>
              depth >= MIN_COVERED_DEPTH && record.text.trim() !== '',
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
