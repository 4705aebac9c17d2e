import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isReviewable } from '@abstract/records/reviewStates';
import type { TreeNode } from '@abstract/records/tree';
import { selectImmersiveMode } from '@entities/editor/model/editorSlice';
import { selectWholeTree } from '@entities/map/model/documentSlice';
import {
  selectCurrentItem,
  selectRound,
} from '@entities/review/model/reviewSlice';
import type { NodeAddress } from '@entities/review/model/types';
import type { Question } from '@entities/scene/lib/layout/queries/questions';
import type { RootState } from '@shared/lib/store/types';

import { classifyNodes } from '../lib/classifyNodes';
import { selectDueCount, selectNextDueDay } from './dueSelectors';

export const selectIsReviewing = (state: RootState) =>
  selectImmersiveMode(state) === 'review';

export const selectIsRevealed = (state: RootState) =>
  selectIsReviewing(state) && selectRound(state).isRevealed;

/** Returns `undefined` unless `address` is a live node of the open map. */
export function selectNode(
  state: RootState,
  address: NodeAddress | null | undefined,
): TreeNode | undefined {
  const tree = selectWholeTree(state);
  return address && tree?.map.id === address.mapId
    ? tree.nodesById.get(address.nodeId)
    : undefined;
}

export const selectQuestion = createSelector(
  [
    (state: RootState) =>
      selectIsReviewing(state) && selectNode(state, selectCurrentItem(state)),
    selectIsRevealed,
  ],
  (node, isRevealed): Question | null =>
    node && isReviewable(node.record) ? { node, isRevealed } : null,
  { memoize: lruMemoize },
);

const classifyScope = lruMemoize(classifyNodes);

/** Describes what remains in the scope of the round on `day`. */
export function selectBacklog(state: RootState, day: number) {
  const node = selectNode(state, selectRound(state).scope);
  if (!node) {
    return {
      remainingCount: selectRound(state).scope ? 0 : selectDueCount(state, day),
      excludedCount: 0,
      nextDueDay: selectNextDueDay(state, day),
    };
  }
  const { dueRecords, newRecords, excludedRecords, nextDueDay } = classifyScope(
    node.subtree,
    day,
  );
  return {
    remainingCount: dueRecords.length + newRecords.length,
    excludedCount: excludedRecords.length,
    nextDueDay,
  };
}
