import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ElementReference } from '@abstract/records/tree';
import {
  documentActions,
  historyActions,
  type RejectionReason,
} from '@entities/map/@x/editor';

import { editorActions } from './editorSlice';
import type { InsertionPoint, Selection } from './types';

declare module '@shared/lib/store/types' {
  interface RootState {
    selection: Selection;
  }
}

const EMPTY_SELECTION: Selection = { primaryElement: null, elements: [] };

function createSelection(elements: ElementReference[]): Selection {
  return { primaryElement: elements.at(-1) ?? null, elements };
}

function createParentSelection(insertionPoint: InsertionPoint): Selection {
  const { parentId: id } = insertionPoint;
  return { ...createSelection([{ kind: 'node', id }]), insertionPoint };
}

const selectionSlice = createSlice({
  name: 'selection',
  initialState: EMPTY_SELECTION,
  reducers: {
    setElement: (_state, { payload }: PayloadAction<ElementReference | null>) =>
      createSelection(payload ? [payload] : []),
    setNode: (_state, { payload: id }: PayloadAction<string>) =>
      createSelection([{ kind: 'node', id }]),
    /** The last element becomes `primaryElement`. */
    setElements: (_state, { payload }: PayloadAction<ElementReference[]>) =>
      createSelection(payload),
    /** Selects the parent of the insertion point. */
    setInsertionPoint: (_state, { payload }: PayloadAction<InsertionPoint>) =>
      createParentSelection(payload),
    /** Selects node `id` in place of a node that was deleted from `vacatedPoint`. */
    setRemainingNode: (
      _state,
      {
        payload: { id, vacatedPoint },
      }: PayloadAction<{ id: string; vacatedPoint: InsertionPoint }>,
    ) => ({ ...createSelection([{ kind: 'node', id }]), vacatedPoint }),
    /** The selection moves to `parentId` when the open text edit ends. */
    setAddTarget(state, { payload: parentId }: PayloadAction<string>) {
      state.insertionPoint = { parentId };
    },
    setAddRejection(state, { payload }: PayloadAction<RejectionReason>) {
      state.addRejection = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(editorActions.openTextEdit, (_state, { payload }) =>
        createSelection([payload.element]),
      )
      .addCase(editorActions.closeTextEdit, state =>
        state.insertionPoint
          ? createParentSelection(state.insertionPoint)
          : state,
      )
      // A command on the selected parent shows that the user means that node.
      .addCase(historyActions.recordStep, state => {
        if (state.insertionPoint?.parentId === state.primaryElement?.id) {
          delete state.insertionPoint;
        }
        delete state.vacatedPoint;
        delete state.addRejection;
      })
      .addCase(editorActions.setSearchMatch, (state, { payload: element }) =>
        element ? createSelection([element]) : state,
      )
      .addCase(editorActions.setTool, (state, { payload: tool }) =>
        tool.kind === 'relation' && tool.fromNodeId
          ? createSelection([{ kind: 'node', id: tool.fromNodeId }])
          : state,
      )
      .addMatcher(
        isAnyOf(
          documentActions.closeDocument,
          editorActions.startStudy,
          editorActions.enterImmersiveMode,
        ),
        () => EMPTY_SELECTION,
      ),
});

export const selectionActions = selectionSlice.actions;
export const selectionReducer = selectionSlice.reducer;
