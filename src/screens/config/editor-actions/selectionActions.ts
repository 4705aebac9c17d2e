import { defineActions } from '@entities/editor/model/actions/defineActions';
import type { ActionDefinition } from '@entities/editor/model/actions/types';
import { dismissEditorMode } from '@entities/editor/model/dismissEditorMode';
import { ALL_MODES } from '@entities/editor/model/editorModes';
import {
  editorActions,
  selectIsOutlineOpen,
  selectTool,
} from '@entities/editor/model/editorSlice';
import { exitFocus } from '@entities/editor/model/focusThunks';
import {
  selectHasSelection,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { selectAllElements } from '@entities/editor/model/selectionThunks';
import type { AppThunk } from '@shared/lib/store/types';
import {
  cycleAttachments,
  extendSelectionTowards,
  navigateSelection,
} from '@widgets/map-canvas/model/navigationThunks';

const DIRECTIONS = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
  ArrowRight: { x: 1, y: 0 },
};

function defineNavigation(key: keyof typeof DIRECTIONS): ActionDefinition {
  return {
    label: 'canvas:shortcuts.actions.navigate',
    keys: { canvas: [key] },
    thunk: navigateSelection(DIRECTIONS[key]),
  };
}

function defineExtension(key: keyof typeof DIRECTIONS): ActionDefinition {
  return {
    label: 'canvas:shortcuts.actions.extendSelection',
    keys: { canvas: [`Shift+${key}`] },
    thunk: extendSelectionTowards(DIRECTIONS[key]),
  };
}

/** Keeps only the primary one of several rows, and returns whether there were several. */
function reduceRowSelection(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const { elements, primaryElement } = selectSelection(state);
    const hasSelectedRows =
      selectIsOutlineOpen(state) &&
      selectTool(state).kind === 'select' &&
      elements.length > 1;
    if (hasSelectedRows) {
      dispatch(selectionActions.setElement(primaryElement));
    }
    return hasSelectedRows;
  };
}

export const SELECTION_ACTIONS = defineActions(
  'canvas:shortcuts.groups.selection',
  {
    navigateLeft: defineNavigation('ArrowLeft'),
    navigateUp: defineNavigation('ArrowUp'),
    navigateDown: defineNavigation('ArrowDown'),
    navigateRight: defineNavigation('ArrowRight'),
    extendLeft: defineExtension('ArrowLeft'),
    extendUp: defineExtension('ArrowUp'),
    extendDown: defineExtension('ArrowDown'),
    extendRight: defineExtension('ArrowRight'),
    startLasso: {
      label: 'canvas:selection.select',
      icon: 'check-circle',
      menuSection: 'node',
      thunk: dispatch => dispatch(editorActions.setTool({ kind: 'lasso' })),
    },
    selectAll: {
      label: 'canvas:selection.selectAll',
      icon: 'grid',
      keys: { canvas: ['Mod+a'] },
      menuSection: 'node',
      thunk: selectAllElements(),
    },
    selectPreviousAttachment: {
      label: 'canvas:shortcuts.actions.selectAttachment',
      keys: { canvas: ['PageUp'] },
      thunk: cycleAttachments(-1),
    },
    selectNextAttachment: {
      label: 'canvas:shortcuts.actions.selectAttachment',
      keys: { canvas: ['PageDown'] },
      thunk: cycleAttachments(1),
    },
    dismiss: {
      label: 'canvas:shortcuts.actions.dismiss',
      modes: ALL_MODES,
      keys: { all: ['Escape'] },
      thunk: (dispatch, getState) =>
        dispatch(reduceRowSelection()) ||
        dispatch(dismissEditorMode()) ||
        (!selectHasSelection(getState()) && dispatch(exitFocus())) ||
        dispatch(selectionActions.setElement(null)),
    },
  },
);
