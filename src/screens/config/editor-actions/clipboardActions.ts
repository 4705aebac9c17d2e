import { defineActions } from '@entities/editor/model/actions/defineActions';
import {
  selectHasSelectedNode,
  selectIsSelectionRemovable,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import {
  copySelection,
  cutSelection,
} from '@features/copy-node/model/copyThunks';
import { duplicateSelection } from '@features/copy-node/model/duplicateSelection';
import { pasteIntoSelection } from '@features/copy-node/model/pasteThunks';
import { pasteImage } from '@features/edit-image/model/imageThunks';
import type { RootState } from '@shared/lib/store/types';

/** A relation is copied only with both of its nodes. */
const selectCanCopy = (state: RootState) =>
  selectSelection(state).elements.some(({ kind }) => kind !== 'relation');

export const CLIPBOARD_ACTIONS = defineActions(
  'canvas:shortcuts.groups.nodes',
  {
    copy: {
      label: 'canvas:selection.copy',
      icon: 'copy',
      keys: { hint: ['Mod+c'] },
      menuSection: 'clipboard',
      isAvailable: selectCanCopy,
      thunk: copySelection(),
    },
    cut: {
      label: 'canvas:selection.cut',
      icon: 'scissors',
      keys: { hint: ['Mod+x'] },
      menuSection: 'clipboard',
      isAvailable: selectCanCopy,
      isEnabled: selectIsSelectionRemovable,
      thunk: cutSelection(),
    },
    paste: {
      label: 'canvas:selection.paste',
      icon: 'clipboard',
      keys: { hint: ['Mod+v'] },
      menuSection: 'clipboard',
      isAvailable: selectHasSelectedNode,
      thunk: pasteIntoSelection(pasteImage()),
    },
    duplicate: {
      label: 'editing:actions.duplicate',
      icon: 'layers',
      keys: { all: ['Mod+d'] },
      menuSection: 'position',
      isAvailable: selectCanCopy,
      isEnabled: selectIsSelectionRemovable,
      thunk: duplicateSelection(),
    },
  },
);
