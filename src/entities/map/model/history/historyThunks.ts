import type { RecordChange } from '@abstract/records/types';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import type { MapCommand } from '../commands/types';
import { selectDocument } from '../documentSlice';
import {
  applyRecordChanges,
  createWriteContext,
  executeCommand,
} from '../executeCommand';
import { historyActions, type HistoryDirection } from './historySlice';
import { revertChanges } from './revertChanges';

export function selectLastStep(state: RootState, direction: HistoryDirection) {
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

/** Undoes the step that made `changes`, and no later one. */
export function undoChanges(changes: RecordChange[]): AppThunk {
  return (dispatch, getState) => {
    if (selectLastStep(getState(), 'undo')?.changes === changes) {
      dispatch(undoEdit());
    } else {
      dispatch(
        executeCommand(revertChanges(changes), undefined, {
          copiesSavedContent: true,
        }),
      );
    }
  };
}

/** Undoes the part of the step `historyKey` that `inverseCommand` reverts. */
export function undoPartOfStep(
  inverseCommand: MapCommand,
  historyKey: string,
): AppThunk {
  return (dispatch, getState) => {
    const mapId = selectDocument(getState())?.map.id ?? '';
    // A command clears the redo steps, which an undo keeps.
    const redoSteps = getState().history[mapId]?.redo ?? [];
    const result = dispatch(executeCommand(inverseCommand, historyKey));
    if (result.isApplied) {
      const steps = [...redoSteps, { changes: result.changes }];
      dispatch(historyActions.setRedoSteps({ mapId, steps }));
    }
  };
}
