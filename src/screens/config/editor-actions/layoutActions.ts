import { defineActions } from '@entities/editor/model/actions/defineActions';
import { editorActions } from '@entities/editor/model/editorSlice';
import { resetNodeOffsets } from '@entities/map/model/commands/moveCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { collapseMapToDepth } from '@features/edit-node/model/collapseThunks';

export const LAYOUT_ACTIONS = defineActions('canvas:shortcuts.groups.map', {
  resetOffsets: {
    label: 'canvas:menu.resetOffsets',
    icon: 'git-merge',
    modes: ['canvas', 'typing'],
    menuSection: 'layout',
    thunk: executeCommand(resetNodeOffsets()),
  },
  openCollapseDepth: {
    label: 'canvas:menu.collapseDepth',
    icon: 'minus-circle',
    menuSection: 'layout',
    thunk: dispatch =>
      dispatch(editorActions.openDialog({ kind: 'collapseDepth' })),
  },
  expandAll: {
    label: 'canvas:menu.expandAll',
    icon: 'plus-circle',
    menuSection: 'layout',
    thunk: collapseMapToDepth(Infinity),
  },
});
