import { defineActions } from '@entities/editor/model/actions/defineActions';
import { ALL_MODES, EDITING_MODES } from '@entities/editor/model/editorModes';
import { editorActions } from '@entities/editor/model/editorSlice';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';

const { openDialog } = editorActions;

export const DIALOG_ACTIONS = defineActions('canvas:shortcuts.groups.map', {
  openStyle: {
    label: 'canvas:menu.style',
    icon: 'sliders',
    thunk: dispatch => dispatch(openDialog({ kind: 'style' })),
  },
  openExport: {
    label: 'canvas:menu.export',
    icon: 'share',
    modes: [...EDITING_MODES, 'study'],
    keys: { all: ['Mod+e'] },
    thunk: dispatch => dispatch(openDialog({ kind: 'export' })),
  },
  print: {
    label: 'export:print',
    icon: 'printer',
    modes: [...EDITING_MODES, 'study'],
    keys: { all: ['Mod+p'] },
    hasGlobalKeys: true,
    menuSection: 'document',
    thunk: dispatch => dispatch(openDialog({ kind: 'print' })),
  },
  openCommandSearch: {
    label: 'canvas:commandSearch.title',
    icon: 'command',
    modes: ALL_MODES,
    keys: { all: ['Mod+k'] },
    hasGlobalKeys: true,
    menuSection: 'help',
    thunk: dispatch => dispatch(openDialog({ kind: 'commandSearch' })),
  },
  openShortcuts: {
    label: 'canvas:shortcuts.title',
    description: 'canvas:shortcuts.actions.openShortcuts',
    icon: 'help-circle',
    modes: ALL_MODES,
    keys: { all: ['F1'] },
    hasGlobalKeys: true,
    menuSection: hasHardwareKeyboard() ? 'help' : undefined,
    thunk: dispatch => dispatch(openDialog({ kind: 'shortcuts' })),
  },
});
