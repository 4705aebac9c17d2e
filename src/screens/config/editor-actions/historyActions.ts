import { defineActions } from '@entities/editor/model/actions/defineActions';
import { selectIsOutlineOpen } from '@entities/editor/model/editorSlice';
import type { HistoryDirection } from '@entities/map/model/history/historySlice';
import {
  selectCanRedo,
  selectCanUndo,
} from '@entities/map/model/history/historyThunks';
import { revertEdit } from '@features/edit-node/model/revertEdit';
import { revertRowEdit } from '@features/edit-outline/model/revertRowEdit';
import type { AppThunk } from '@shared/lib/store/types';

function revertInView(direction: HistoryDirection): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      (selectIsOutlineOpen(getState()) ? revertRowEdit : revertEdit)(direction),
    );
}

export const HISTORY_ACTIONS = defineActions('canvas:shortcuts.groups.map', {
  undo: {
    label: 'canvas:toolbar.undo',
    icon: 'corner-up-left',
    keys: { all: ['Mod+z'] },
    isEnabled: selectCanUndo,
    thunk: revertInView('undo'),
  },
  redo: {
    label: 'canvas:toolbar.redo',
    icon: 'corner-up-right',
    keys: { all: ['Mod+Shift+z', 'Mod+y'] },
    isEnabled: selectCanRedo,
    thunk: revertInView('redo'),
  },
});
