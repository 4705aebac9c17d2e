import { defineActions } from '@entities/editor/model/actions/defineActions';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  addChildToActiveNode,
  addSiblingToEditedParent,
  selectEditedNode,
} from '@features/edit-node/model/addNodeThunks';

export const TYPING_ACTIONS = defineActions('canvas:shortcuts.groups.typing', {
  finishText: {
    label: 'common:done',
    description: 'canvas:shortcuts.actions.finishText',
    icon: 'check',
    modes: ['typing'],
    keys: { all: ['Enter'], hint: ['Escape'] },
    thunk: dispatch => dispatch(editorActions.closeTextEdit()),
  },
  addDeeper: {
    label: 'canvas:toolbar.addChild',
    icon: 'corner-down-right',
    modes: ['typing'],
    thunk: addChildToActiveNode('parent'),
  },
  addAfterParent: {
    label: 'canvas:toolbar.addParentSibling',
    icon: 'corner-left-up',
    modes: ['typing'],
    isEnabled: state => Boolean(selectEditedNode(state)?.parent?.parent),
    thunk: addSiblingToEditedParent(),
  },
  finishAndAddChild: {
    label: 'canvas:shortcuts.actions.finishAndAddChild',
    modes: ['typing'],
    keys: { all: ['Tab'] },
    thunk: addChildToActiveNode('child'),
  },
});
