import type { RecordChange } from '@abstract/records/types';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { selectDocument } from '../documentSlice';
import { applyRecordChanges, createWriteContext } from '../executeCommand';
import { historyActions, type HistoryDirection } from './historySlice';
import { revertChanges } from './revertChanges';

function selectLastStep(state: RootState, direction: HistoryDirection) {
  const document = selectDocument(state);
  return document
    ? state.history[document.map.id]?.[direction].at(-1)
    : undefined;
}

export const selectCanUndo = (state: RootState) =>
  selectLastStep(state, 'undo') !== undefined;
export const selectCanRedo = (state: RootState) =>
  selectLastStep(state, 'redo') !== undefined;

/** Reverts the last step that still has an effect, and returns the changes. */
function revertLastStep(direction: HistoryDirection): AppThunk<RecordChange[]> {
  return (dispatch, getState, dependencies) => {
    const document = selectDocument(getState());
    const step = selectLastStep(getState(), direction);
    if (!document || !step) {
      return [];
    }
    const mapId = document.map.id;
    const changes = revertChanges(step.changes)({
      ...createWriteContext(dependencies),
      document,
    });
    dispatch(historyActions.transferStep({ mapId, direction, changes }));
    if (changes.length === 0) {
      return dispatch(revertLastStep(direction));
    }
    dispatch(applyRecordChanges(mapId, changes));
    return changes;
  };
}

export const undoEdit = () => revertLastStep('undo');
export const redoEdit = () => revertLastStep('redo');
