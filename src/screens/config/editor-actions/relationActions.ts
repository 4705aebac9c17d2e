import { defineActions } from '@entities/editor/model/actions/defineActions';
import {
  bendSelectedRelation,
  resetSelectedBend,
  selectIsSelectedRelationBent,
} from '@features/link-nodes/model/bendThunks';
import {
  selectSelectedRelation,
  startEndMove,
} from '@features/link-nodes/model/relationThunks';
import type { RootState } from '@shared/lib/store/types';

const BEND_STEP = 32;

const COMMON_FIELDS = {
  modes: ['canvas'],
  isAvailable: (state: RootState) => Boolean(selectSelectedRelation(state)),
} as const;

export const RELATION_ACTIONS = defineActions('canvas:shortcuts.groups.tools', {
  increaseBend: {
    ...COMMON_FIELDS,
    label: 'decorations:relation.bendMore',
    description: 'decorations:descriptions.bendMore',
    icon: 'corner-up-right',
    keys: { canvas: ['Alt+Shift+ArrowUp'] },
    menuSection: 'position',
    thunk: bendSelectedRelation(depth => depth + BEND_STEP),
  },
  decreaseBend: {
    ...COMMON_FIELDS,
    label: 'decorations:relation.bendLess',
    description: 'decorations:descriptions.bendLess',
    icon: 'arrow-up-right',
    keys: { canvas: ['Alt+Shift+ArrowDown'] },
    menuSection: 'position',
    thunk: bendSelectedRelation(depth => Math.max(0, depth - BEND_STEP)),
  },
  flipBend: {
    ...COMMON_FIELDS,
    label: 'decorations:relation.flipBend',
    icon: 'repeat',
    menuSection: 'position',
    thunk: bendSelectedRelation(depth => -Math.max(depth, BEND_STEP)),
  },
  resetBend: {
    ...COMMON_FIELDS,
    label: 'decorations:relation.resetBend',
    icon: 'rotate-ccw',
    menuSection: 'position',
    isEnabled: selectIsSelectedRelationBent,
    thunk: resetSelectedBend(),
  },
  moveRelationStart: {
    ...COMMON_FIELDS,
    label: 'decorations:relation.moveStart',
    icon: 'log-out',
    menuSection: 'structure',
    thunk: startEndMove('from'),
  },
  moveRelationEnd: {
    ...COMMON_FIELDS,
    label: 'decorations:relation.moveEnd',
    icon: 'log-in',
    menuSection: 'structure',
    thunk: startEndMove('to'),
  },
});
