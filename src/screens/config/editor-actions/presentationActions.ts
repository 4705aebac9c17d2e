import { defineActions } from '@entities/editor/model/actions/defineActions';
import type { ActionDefinition } from '@entities/editor/model/actions/types';
import { editorActions } from '@entities/editor/model/editorSlice';
import { moveSlideIndex } from '@features/present-map/model/presentationSlice';

const OFFSETS = { next: 1, previous: -1, first: -Infinity, last: Infinity };

function defineMove(
  target: keyof typeof OFFSETS,
  keys: string[],
): ActionDefinition {
  return {
    label: `presentation:${target}`,
    modes: ['present'],
    keys: { all: keys },
    hasGlobalKeys: true,
    thunk: dispatch => dispatch(moveSlideIndex(OFFSETS[target])),
  };
}

export const PRESENTATION_ACTIONS = defineActions('presentation:title', {
  startPresentation: {
    label: 'presentation:title',
    icon: 'play',
    menuSection: 'learning',
    thunk: dispatch => dispatch(editorActions.enterImmersiveMode('present')),
  },
  // A focused button keeps these keys.
  advanceSlide: {
    ...defineMove('next', ['Space', 'Enter']),
    hasGlobalKeys: false,
  },
  showNextSlide: defineMove('next', ['ArrowRight', 'ArrowDown', 'PageDown']),
  showPreviousSlide: defineMove('previous', ['ArrowLeft', 'ArrowUp', 'PageUp']),
  showFirstSlide: defineMove('first', ['Home']),
  showLastSlide: defineMove('last', ['End']),
  endPresentation: {
    label: 'presentation:end',
    modes: ['present'],
    keys: { all: ['Escape'] },
    thunk: dispatch => dispatch(editorActions.exitImmersiveMode()),
  },
});
