import { defineActions } from '@entities/editor/model/actions/defineActions';
import { editorActions } from '@entities/editor/model/editorSlice';

export const VERSION_ACTIONS = defineActions('canvas:shortcuts.groups.map', {
  openVersions: {
    label: 'versions:title',
    description: 'versions:list.label',
    icon: 'clock',
    menuSection: 'document',
    thunk: dispatch => dispatch(editorActions.openDialog({ kind: 'versions' })),
  },
});
