import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_UNDO_STEP_COUNT } from '@abstract/records/limits';
import type { RecordChange } from '@abstract/records/types';

import { coalesceChanges } from '../commands/recordChanges';

export type HistoryDirection = 'undo' | 'redo';

type HistoryStep = {
  changes: RecordChange[];
  /** Consecutive commands with the same key form one step. */
  historyKey?: string;
};

/** Keyed by map id. */
type HistoryState = Record<string, Record<HistoryDirection, HistoryStep[]>>;

declare module '@shared/lib/store/types' {
  interface RootState {
    history: HistoryState;
  }
}

const initialState: HistoryState = {};

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    recordStep(
      state,
      {
        payload: { mapId, changes, historyKey },
      }: PayloadAction<HistoryStep & { mapId: string }>,
    ) {
      const steps = original(state)?.[mapId]?.undo ?? [];
      const lastStep = steps.at(-1);
      const isContinuation =
        historyKey !== undefined && lastStep?.historyKey === historyKey;
      // Immer does not traverse a frozen step.
      const step = Object.freeze({
        historyKey,
        changes: isContinuation
          ? coalesceChanges([...lastStep.changes, ...changes])
          : changes,
      });
      state[mapId] = {
        undo: [...(isContinuation ? steps.slice(0, -1) : steps), step].slice(
          -MAX_UNDO_STEP_COUNT,
        ),
        redo: [],
      };
    },
    /** Pops the last `direction` step and pushes its inverse on the other stack. */
    transferStep(
      state,
      {
        payload: { mapId, direction, changes },
      }: PayloadAction<{
        mapId: string;
        direction: HistoryDirection;
        changes: RecordChange[];
      }>,
    ) {
      const history = state[mapId];
      history?.[direction].pop();
      if (changes.length > 0) {
        history?.[direction === 'undo' ? 'redo' : 'undo'].push(
          Object.freeze({ changes }),
        );
      }
    },
    setRedoSteps(
      state,
      {
        payload: { mapId, steps },
      }: PayloadAction<{ mapId: string; steps: HistoryStep[] }>,
    ) {
      const history = state[mapId];
      if (history) {
        history.redo = steps.map(step => Object.freeze(step));
      }
    },
    clearHistory(state, { payload: mapId }: PayloadAction<string>) {
      delete state[mapId];
    },
  },
});

export const historyActions = historySlice.actions;
export const historyReducer = historySlice.reducer;
