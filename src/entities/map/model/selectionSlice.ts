import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ElementReference, TreeNode } from '@abstract/records/tree';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { findRecord } from '../lib/mapDocument';
import { documentActions, selectDocument, selectTree } from './documentSlice';

type SelectionState = { element: ElementReference | null };

declare module '@shared/lib/store/types' {
  interface RootState {
    selection: SelectionState;
  }
}

const initialState: SelectionState = { element: null };

const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelection: (
      _state,
      { payload: element }: PayloadAction<ElementReference | null>,
    ) => ({ element }),
  },
  extraReducers: builder =>
    builder.addCase(documentActions.closeDocument, () => initialState),
});

export const selectionActions = selectionSlice.actions;
export const selectionReducer = selectionSlice.reducer;

/** Returns the selected element, or `null` when its record is not live. */
export function selectSelection(state: RootState): ElementReference | null {
  const { element } = state.selection;
  const document = selectDocument(state);
  return element &&
    document &&
    findRecord(document, `${element.kind}s`, element.id)?.deletedAt === null
    ? element
    : null;
}

export function selectSelectedNode(state: RootState): TreeNode | null {
  const { element } = state.selection;
  return (
    (element?.kind === 'node' &&
      selectTree(state)?.nodesById.get(element.id)) ||
    null
  );
}

export function applyToSelectedNode(
  createThunk: (nodeId: string) => AppThunk<unknown>,
): AppThunk {
  return (dispatch, getState) => {
    const node = selectSelectedNode(getState());
    if (node) {
      dispatch(createThunk(node.id));
    }
  };
}
