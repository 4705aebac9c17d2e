import { defineActions } from '@entities/editor/model/actions/defineActions';
import { selectDialog } from '@entities/editor/model/editorSlice';
import {
  applyToSelectedNode,
  selectSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import {
  revealAnswer,
  submitAnswer,
  undoAnswer,
} from '@features/review-map/model/answerThunks';
import {
  selectShowsFading,
  toggleFading,
} from '@features/review-map/model/fading';
import {
  includeSubtree,
  listExcludedRecords,
} from '@features/review-map/model/progressThunks';
import { startSubtreeRound } from '@features/review-map/model/roundThunks';

export const REVIEW_ACTIONS = defineActions('review:title', {
  startReview: {
    label: 'review:title',
    icon: 'layers',
    menuSection: 'learning',
    thunk: startSubtreeRound(),
  },
  startSubtreeReview: {
    label: state =>
      selectDialog(state)?.kind === 'commandSearch'
        ? 'review:subtree'
        : 'review:title',
    icon: 'layers',
    menuSection: 'subtree',
    isAvailable: state => !!selectSelectedNode(state)?.parent,
    thunk: applyToSelectedNode(startSubtreeRound),
  },
  includeInReview: {
    label: 'review:include',
    icon: 'plus-circle',
    menuSection: 'subtree',
    isAvailable: state =>
      listExcludedRecords(selectSelectedNode(state)).length > 0,
    thunk: applyToSelectedNode(includeSubtree),
  },
  toggleFading: {
    label: 'review:fading',
    icon: 'droplet',
    menuSection: 'learning',
    isChecked: selectShowsFading,
    thunk: toggleFading(),
  },
  revealAnswer: {
    label: 'review:reveal',
    modes: ['review'],
    keys: { all: ['Space', 'Enter'] },
    thunk: revealAnswer(),
  },
  answerMissed: {
    label: 'review:missed',
    modes: ['review'],
    keys: { all: ['1'] },
    hasGlobalKeys: true,
    thunk: submitAnswer('missed'),
  },
  answerKnown: {
    label: 'review:known',
    modes: ['review'],
    keys: { all: ['2'] },
    hasGlobalKeys: true,
    thunk: submitAnswer('known'),
  },
  undoAnswer: {
    label: 'review:undoDescription',
    modes: ['review'],
    keys: { all: ['Mod+z'] },
    thunk: undoAnswer(),
  },
});
