import { defineActions } from '@entities/editor/model/actions/defineActions';
import { changeFocusRoot } from '@entities/editor/model/focusThunks';
import {
  applyToSelectedNode,
  selectSelectedNode,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';

export const FOCUS_ACTIONS = defineActions('canvas:shortcuts.groups.nodes', {
  focusSubtree: {
    label: 'presentation:focus.title',
    description: 'presentation:focus.description',
    icon: 'crosshair',
    keys: { all: ['Mod+.'] },
    menuSection: 'structure',
    isAvailable: state =>
      !!selectSelectedNode(state)?.parent &&
      selectSelection(state).elements.length === 1,
    thunk: applyToSelectedNode(changeFocusRoot),
  },
});
