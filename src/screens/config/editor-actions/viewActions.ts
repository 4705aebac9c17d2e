import { defineActions } from '@entities/editor/model/actions/defineActions';
import { CANVAS_MODES } from '@entities/editor/model/editorModes';
import { editorActions } from '@entities/editor/model/editorSlice';

export const VIEW_ACTIONS = defineActions('canvas:shortcuts.groups.map', {
  openFind: {
    label: 'canvas:menu.find',
    icon: 'search',
    keys: { all: ['Mod+f'] },
    hasGlobalKeys: true,
    menuSection: 'view',
    thunk: dispatch => dispatch(editorActions.setFindOpen(true)),
  },
  fit: {
    label: 'canvas:zoom.fit',
    icon: 'maximize',
    modes: CANVAS_MODES,
    keys: { all: ['Mod+0'] },
    menuSection: 'view',
    thunk: dispatch => dispatch(editorActions.requestViewport({ kind: 'fit' })),
  },
  zoomIn: {
    label: 'canvas:zoom.in',
    icon: 'zoom-in',
    modes: CANVAS_MODES,
    keys: { all: ['Mod++', 'Mod+='] },
    menuSection: 'view',
    thunk: dispatch =>
      dispatch(editorActions.requestViewport({ kind: 'zoom', direction: 1 })),
  },
  zoomOut: {
    label: 'canvas:zoom.out',
    icon: 'zoom-out',
    modes: CANVAS_MODES,
    keys: { all: ['Mod+-'] },
    menuSection: 'view',
    thunk: dispatch =>
      dispatch(editorActions.requestViewport({ kind: 'zoom', direction: -1 })),
  },
  openOutline: {
    label: 'canvas:toolbar.outline',
    icon: 'list',
    modes: ['canvas', 'typing'],
    thunk: dispatch => dispatch(editorActions.setOutlineOpen(true)),
  },
});
