import { defineActions } from '@entities/editor/model/actions/defineActions';
import {
  applyToSelectedNode,
  selectIsSelectionRemovable,
  selectSelection,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { createMapFromNode } from '@features/copy-node/model/createMapFromNode';
import { unwrapSelection } from '@features/edit-node/model/deletionThunks';
import { listSortGroups } from '@features/move-node/lib/sortNodes';
import { sortSelection } from '@features/move-node/model/moveThunks';

import { selectIncludesNode } from './selectIncludesNode';

export const STRUCTURE_ACTIONS = defineActions(
  'canvas:shortcuts.groups.nodes',
  {
    sort: {
      label: 'editing:actions.sort',
      icon: 'align-left',
      menuSection: 'structure',
      isAvailable: selectIncludesNode,
      isEnabled: state => listSortGroups(selectTopLevelNodes(state)).length > 0,
      thunk: sortSelection(),
    },
    unwrap: {
      label: 'editing:actions.unwrap',
      icon: 'trash',
      menuSection: 'structure',
      isDestructive: true,
      isAvailable: selectIncludesNode,
      isEnabled: selectIsSelectionRemovable,
      thunk: unwrapSelection(),
    },
    createMapFromNode: {
      label: 'editing:actions.createMapFromNode',
      icon: 'file-plus',
      menuSection: 'subtree',
      isAvailable: state =>
        selectIncludesNode(state) &&
        selectSelection(state).elements.length === 1,
      thunk: applyToSelectedNode(createMapFromNode),
    },
  },
);
