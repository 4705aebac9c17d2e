import { defineActions } from '@entities/editor/model/actions/defineActions';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  coverLastNode,
  revealNextNode,
} from '@features/study-map/model/studyThunks';

export const STUDY_ACTIONS = defineActions('canvas:study.title', {
  startStudy: {
    label: 'canvas:study.title',
    icon: 'eye-off',
    menuSection: 'learning',
    thunk: dispatch => dispatch(editorActions.startStudy()),
  },
  revealNext: {
    label: 'canvas:study.revealNext',
    modes: ['study'],
    keys: { all: ['Space', 'ArrowRight', 'Enter', 'PageDown'] },
    thunk: revealNextNode(),
  },
  coverLast: {
    label: 'canvas:shortcuts.actions.coverLast',
    modes: ['study'],
    keys: { all: ['ArrowLeft', 'PageUp'] },
    thunk: coverLastNode(),
  },
});
