import { defineActions } from '@entities/editor/model/actions/defineActions';
import { CHARACTER_KEY } from '@entities/editor/model/actions/handleKeyPress';
import {
  selectAddRejection,
  selectHasSelectedNode,
  selectHasSelection,
  selectIsSelectionRemovable,
  selectSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import {
  addChildToActiveNode,
  addChildToSelection,
  addSiblingToSelection,
} from '@features/edit-node/model/addNodeThunks';
import {
  selectCanCollapseSelection,
  selectIsSelectionCollapsed,
  toggleSelectionCollapse,
} from '@features/edit-node/model/collapseThunks';
import { requestSelectionDeletion } from '@features/edit-node/model/deletionThunks';
import {
  editSelection,
  selectCanEditSelection,
  startTyping,
} from '@features/edit-node/model/textEditThunks';
import { activateSelection } from '@widgets/map-canvas/model/activateSelection';

import { selectIncludesNode } from './selectIncludesNode';

export const NODE_ACTIONS = defineActions('canvas:shortcuts.groups.nodes', {
  add: {
    label: 'canvas:toolbar.add',
    description: 'canvas:shortcuts.actions.addChild',
    icon: 'plus',
    modes: ['canvas', 'typing'],
    thunk: addChildToSelection(),
  },
  addChild: {
    label: 'canvas:shortcuts.actions.addChild',
    keys: { canvas: ['Tab'] },
    isAvailable: selectHasSelection,
    thunk: addChildToActiveNode('child'),
  },
  activate: {
    label: 'canvas:shortcuts.actions.addSibling',
    keys: { canvas: ['Enter'] },
    thunk: activateSelection(),
  },
  replaceText: {
    label: 'canvas:shortcuts.actions.editText',
    // After a rejected add, these two keys are part of the text meant for it.
    keys: state => ({
      canvas: selectAddRejection(state)
        ? [CHARACTER_KEY, 'Space', 'Backspace']
        : [CHARACTER_KEY],
    }),
    thunk: startTyping(),
  },
  edit: {
    label: 'canvas:selection.edit',
    description: 'canvas:shortcuts.actions.editText',
    icon: 'edit-2',
    modes: ['canvas'],
    keys: { canvas: ['F2', 'Space'] },
    menuSection: 'node',
    isAvailable: selectCanEditSelection,
    thunk: editSelection(),
  },
  addSibling: {
    label: 'canvas:selection.addSibling',
    description: 'canvas:shortcuts.actions.addSibling',
    icon: 'corner-down-right',
    modes: ['canvas'],
    keys: { hint: ['Enter'] },
    menuSection: 'node',
    isAvailable: selectHasSelectedNode,
    isEnabled: state => Boolean(selectSelectedNode(state)?.parent),
    thunk: addSiblingToSelection(),
  },
  addSiblingBefore: {
    label: 'editing:actions.addSiblingBefore',
    icon: 'corner-up-right',
    modes: ['canvas'],
    keys: { canvas: ['Shift+Enter'] },
    isAvailable: selectHasSelectedNode,
    thunk: addSiblingToSelection('before'),
  },
  toggleCollapse: {
    label: state =>
      selectIsSelectionCollapsed(state)
        ? 'canvas:selection.expand'
        : 'canvas:selection.collapse',
    description: 'canvas:shortcuts.actions.toggleCollapse',
    icon: state =>
      selectIsSelectionCollapsed(state) ? 'plus-circle' : 'minus-circle',
    keys: { canvas: ['Mod+/'], outline: ['Mod+/'] },
    menuSection: 'node',
    isAvailable: selectIncludesNode,
    isEnabled: selectCanCollapseSelection,
    thunk: toggleSelectionCollapse(),
  },
  delete: {
    label: 'common:delete',
    icon: 'trash-2',
    keys: { canvas: ['Delete', 'Backspace'] },
    menuSection: 'clipboard',
    isDestructive: true,
    isAvailable: selectHasSelection,
    isEnabled: selectIsSelectionRemovable,
    thunk: requestSelectionDeletion(),
  },
});
