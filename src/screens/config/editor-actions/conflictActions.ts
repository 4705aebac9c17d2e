import { defineActions } from '@entities/editor/model/actions/defineActions';
import {
  selectConflicts,
  selectSelectedConflict,
} from '@features/resolve-conflict/model/conflictSelectors';
import {
  acceptSelectedConflict,
  dismissSelectedConflict,
  revealNextConflict,
} from '@features/resolve-conflict/model/conflictThunks';

export const CONFLICT_ACTIONS = defineActions('canvas:shortcuts.groups.map', {
  revealNextConflict: {
    label: 'conflicts:showNext',
    icon: 'layers',
    menuSection: 'document',
    isAvailable: state => selectConflicts(state).length > 0,
    thunk: revealNextConflict(),
  },
  acceptConflict: {
    label: 'conflicts:accept',
    icon: 'check',
    modes: ['canvas'],
    isAvailable: state => !!selectSelectedConflict(state),
    thunk: acceptSelectedConflict(),
  },
  dismissConflict: {
    label: 'conflicts:dismiss',
    icon: 'x',
    modes: ['canvas'],
    isAvailable: state => !!selectSelectedConflict(state),
    thunk: dismissSelectedConflict(),
  },
});
