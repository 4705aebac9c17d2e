import { defineActions } from '@entities/editor/model/actions/defineActions';
import { selectIsOutlineOpen } from '@entities/editor/model/editorSlice';
import {
  selectIsSelectionRemovable,
  selectSelectedNodes,
} from '@entities/editor/model/selectionSelectors';
import type { ShiftDirection } from '@entities/map/lib/findShiftTarget';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { insertParentOfSelection } from '@features/edit-node/model/addNodeThunks';
import {
  selectCanShiftSelection,
  shiftSelection,
} from '@features/move-node/model/shiftSelection';
import type { RootState } from '@shared/lib/store/types';

import { selectIncludesNode } from './selectIncludesNode';

const ARROW_KEYS = {
  right: { outdent: 'Left', indent: 'Right', up: 'Up', down: 'Down' },
  left: { outdent: 'Right', indent: 'Left', up: 'Up', down: 'Down' },
  down: { outdent: 'Up', indent: 'Down', up: 'Left', down: 'Right' },
};

const OUTLINE_KEYS = {
  outdent: 'Shift+Tab',
  indent: 'Tab',
  up: 'Alt+ArrowUp',
  down: 'Alt+ArrowDown',
};

/** On the canvas, the arrow points to where the selected node goes. */
function selectShiftKeys(state: RootState, direction: ShiftDirection) {
  const layout = selectOpenMap(state)?.layout ?? 'right';
  const side =
    selectSelectedNodes(state).at(-1)?.side === 'L' ? 'left' : 'right';
  const arrow = ARROW_KEYS[layout === 'balanced' ? side : layout][direction];
  return selectIsOutlineOpen(state)
    ? { outline: [OUTLINE_KEYS[direction]] }
    : { canvas: [`Alt+Arrow${arrow}`] };
}

export const POSITION_ACTIONS = defineActions('canvas:shortcuts.groups.nodes', {
  insertParent: {
    label: 'editing:actions.insertParent',
    icon: 'git-merge',
    keys: { all: ['Mod+Enter'] },
    menuSection: 'position',
    isAvailable: selectIncludesNode,
    isEnabled: selectIsSelectionRemovable,
    thunk: insertParentOfSelection(),
  },
  promote: {
    label: 'editing:actions.promote',
    icon: 'corner-left-up',
    keys: state => ({
      ...selectShiftKeys(state, 'outdent'),
      typing: ['Shift+Tab'],
    }),
    menuSection: 'position',
    isAvailable: selectIncludesNode,
    isEnabled: state => selectCanShiftSelection(state, 'outdent'),
    thunk: shiftSelection('outdent'),
  },
  demote: {
    label: 'editing:actions.demote',
    icon: 'corner-right-down',
    keys: state => selectShiftKeys(state, 'indent'),
    menuSection: 'position',
    isAvailable: selectIncludesNode,
    isEnabled: state => selectCanShiftSelection(state, 'indent'),
    thunk: shiftSelection('indent'),
  },
  moveBackward: {
    label: 'canvas:shortcuts.actions.reorder',
    keys: state => selectShiftKeys(state, 'up'),
    thunk: shiftSelection('up'),
  },
  moveForward: {
    label: 'canvas:shortcuts.actions.reorder',
    keys: state => selectShiftKeys(state, 'down'),
    thunk: shiftSelection('down'),
  },
});
