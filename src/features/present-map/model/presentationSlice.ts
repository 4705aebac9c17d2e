import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  editorActions,
  selectImmersiveMode,
} from '@entities/editor/model/editorSlice';
import type { RootState } from '@shared/lib/store/types';

import type { Slide } from '../lib/types';

type PresentationState = {
  slides: Slide[];
  slideIndex: number;
  /** Counts the moves, since one that keeps `slideIndex` also resets the viewport. */
  moveCount: number;
};

declare module '@shared/lib/store/types' {
  interface RootState {
    presentation: PresentationState;
  }
}

const initialState: PresentationState = {
  slides: [],
  slideIndex: 0,
  moveCount: 0,
};

const presentationSlice = createSlice({
  name: 'presentation',
  initialState,
  reducers: {
    /** Stays on the same content, as after a rotation or a synced edit. */
    setSlides(state, { payload: slides }: PayloadAction<Slide[]>) {
      const current = state.slides[state.slideIndex];
      const nodeId = current?.nodeIds[0] ?? '';
      state.slideIndex =
        [
          slides.findIndex(({ key }) => key === current?.key),
          slides.findIndex(({ nodeIds }) => nodeIds.includes(nodeId)),
        ].find(index => index >= 0) ??
        Math.min(state.slideIndex, slides.length - 1);
      state.slides = slides;
    },
    moveSlideIndex(state, { payload: offset }: PayloadAction<number>) {
      state.slideIndex = Math.max(
        0,
        Math.min(state.slideIndex + offset, state.slides.length - 1),
      );
      state.moveCount++;
    },
  },
  extraReducers: builder =>
    builder.addCase(editorActions.enterImmersiveMode, () => initialState),
});

export const { setSlides, moveSlideIndex } = presentationSlice.actions;
export const presentationReducer = presentationSlice.reducer;

export const selectPresentation = (state: RootState) => state.presentation;
export const selectIsPresenting = (state: RootState) =>
  selectImmersiveMode(state) === 'present';

export function selectSlide(state: RootState): Slide | undefined {
  return selectIsPresenting(state)
    ? state.presentation.slides[state.presentation.slideIndex]
    : undefined;
}
