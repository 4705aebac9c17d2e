import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ElementReference, MapTree } from '@abstract/records/tree';
import type { MapDocument, RecordEntry } from '@abstract/records/types';
import type { RootState } from '@shared/lib/store/types';

import { getTree } from '../lib/buildTree';
import { applyRecordEntries } from '../lib/mapDocument';

type OpenMapStatus = 'closed' | 'loading' | 'ready' | 'notFound' | 'unreadable';

type OpenMapState = {
  mapId: string | null;
  status: OpenMapStatus;
  document: MapDocument | null;
  /** The element whose text is being typed. */
  draftElement: ElementReference | null;
  /** `document` was merged during a draft, so it may lack a stored change. */
  hasDeferredChanges: boolean;
};

declare module '@shared/lib/store/types' {
  interface RootState {
    openMap: OpenMapState;
  }
}

const initialState: OpenMapState = {
  mapId: null,
  status: 'closed',
  document: null,
  draftElement: null,
  hasDeferredChanges: false,
};

const documentSlice = createSlice({
  name: 'openMap',
  initialState,
  reducers: {
    setStatus: (
      _state,
      { payload }: PayloadAction<{ mapId: string; status: OpenMapStatus }>,
    ) => ({ ...initialState, ...payload }),
    setDocument: (
      state,
      { payload: document }: PayloadAction<MapDocument>,
    ): OpenMapState => ({
      mapId: document.map.id,
      status: 'ready',
      document,
      draftElement: original(state)?.draftElement ?? null,
      hasDeferredChanges: state.draftElement !== null,
    }),
    setDraftElement(
      state,
      { payload: element }: PayloadAction<ElementReference | null>,
    ) {
      state.draftElement = element;
    },
    closeDocument: () => initialState,
    writeEntries(
      state,
      {
        payload: { mapId, entries },
      }: PayloadAction<{ mapId: string; entries: RecordEntry[] }>,
    ) {
      const previous = original(state);
      return previous?.document?.map.id === mapId
        ? {
            ...previous,
            document: applyRecordEntries(previous.document, entries),
          }
        : state;
    },
  },
});

export const documentActions = documentSlice.actions;
export const documentReducer = documentSlice.reducer;

export const selectDocument = (state: RootState) => state.openMap.document;
export const selectOpenMap = (state: RootState) =>
  state.openMap.document?.map ?? null;
export const selectOpenMapStatus = (state: RootState) => state.openMap.status;

export function selectTree(state: RootState): MapTree | null {
  const document = selectDocument(state);
  return document && getTree(document);
}
