import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '@shared/lib/store/types';

import type { ReviewItem, ReviewRound } from './types';

declare module '@shared/lib/store/types' {
  interface RootState {
    /** The latest round. It outlives the editor's session, which ends with each map. */
    review: ReviewRound;
  }
}

const initialState: ReviewRound = {
  scope: null,
  items: [],
  answers: [],
  isRevealed: false,
};

const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {
    startRound: (
      _state,
      { payload }: PayloadAction<Pick<ReviewRound, 'scope' | 'items'>>,
    ) => ({ ...initialState, ...payload }),
    updateRound(state, { payload }: PayloadAction<Partial<ReviewRound>>) {
      Object.assign(state, payload);
    },
  },
});

export const reviewActions = reviewSlice.actions;
export const reviewReducer = reviewSlice.reducer;

export const selectRound = (state: RootState) => state.review;

export function selectCurrentItem({
  review,
}: RootState): ReviewItem | undefined {
  return review.items[review.answers.length];
}
