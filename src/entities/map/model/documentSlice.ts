import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ElementReference, MapTree } from '@abstract/records/tree';
import type { MapDocument, RecordEntry } from '@abstract/records/types';
import type { RootState } from '@shared/lib/store/types';

import { getTree } from '../lib/buildTree';
import { getFocusedTree } from '../lib/focusedTree';
import { applyRecordEntries } from '../lib/mapDocument';
import {
  trackReplacedTexts,
  type ReplacedTexts,
} from '../lib/trackReplacedTexts';

type OpenMapStatus = 'closed' | 'loading' | 'ready' | 'notFound' | 'unreadable';

type OpenMapState = {
  mapId: string | null;
  status: OpenMapStatus;
  document: MapDocument | null;
  /** The element whose text is being typed. */
  draftElement: ElementReference | null;
  /** `document` was merged during a draft, so it may lack a stored change. */
  hasDeferredChanges: boolean;
  replacedTexts: ReplacedTexts | null;
  /** With `notFound`: the copy that keeps the content of the map. */
  replacementMapId?: string;
  /** The live node whose subtree is shown in place of the whole map. */
  focusRootId?: string;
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
  replacedTexts: null,
};

function filterLiveId(document: MapDocument, nodeId: string | undefined) {
  return nodeId && document.nodes.get(nodeId)?.deletedAt === null
    ? nodeId
    : undefined;
}

const documentSlice = createSlice({
  name: 'openMap',
  initialState,
  reducers: {
    setStatus: (
      _state,
      {
        payload,
      }: PayloadAction<
        Pick<OpenMapState, 'mapId' | 'status' | 'replacementMapId'>
      >,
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
      replacedTexts: original(state)?.replacedTexts ?? null,
      focusRootId: filterLiveId(document, state.focusRootId),
    }),
    setFocusRoot(state, { payload }: PayloadAction<string | undefined>) {
      state.focusRootId = payload;
    },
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
      if (previous?.document?.map.id !== mapId) {
        return state;
      }
      const document = applyRecordEntries(previous.document, entries);
      return {
        ...previous,
        document,
        focusRootId: filterLiveId(document, previous.focusRootId),
        replacedTexts: trackReplacedTexts(
          previous.replacedTexts,
          previous.document,
          entries,
          previous.draftElement?.id,
        ),
      };
    },
  },
});

export const documentActions = documentSlice.actions;
export const documentReducer = documentSlice.reducer;

export const selectDocument = (state: RootState) => state.openMap.document;
export const selectOpenMap = (state: RootState) =>
  state.openMap.document?.map ?? null;
export const selectOpenMapStatus = (state: RootState) => state.openMap.status;
/** A map that is not the open one counts as loading. */
export const selectMapStatus = (state: RootState, mapId?: string) =>
  state.openMap.mapId === mapId ? selectOpenMapStatus(state) : 'loading';

export const selectFocusRootId = (state: RootState) =>
  state.openMap.focusRootId;

export function selectWholeTree(state: RootState): MapTree | null {
  const document = selectDocument(state);
  return document && getTree(document);
}

/** What the user sees and edits: the focused subtree, else the whole map. */
export function selectTree(state: RootState): MapTree | null {
  const tree = selectWholeTree(state);
  return tree && getFocusedTree(tree, selectFocusRootId(state));
}
