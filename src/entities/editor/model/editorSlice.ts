import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ElementReference } from '@abstract/records/tree';
import { documentActions } from '@entities/map/@x/editor';
import type { RootState } from '@shared/lib/store/types';

import type {
  EditorDialog,
  EditorState,
  EditorTool,
  ImmersiveMode,
  TextEdit,
  ToolOptions,
  ViewportRequest,
} from './types';

declare module '@shared/lib/store/types' {
  interface RootState {
    editor: EditorState;
  }
}

const SELECT_TOOL: EditorTool = { kind: 'select' };

const initialState: EditorState = {
  tool: SELECT_TOOL,
  toolOptions: {
    noteColor: 'yellow',
    strokeColors: { highlighter: 'yellow', pen: 'ink' },
    strokeWidths: {},
    touchMode: 'auto',
  },
  textEdit: null,
  dialog: null,
  viewportRequest: null,
  requestedMapId: null,
  isOutlineOpen: false,
  isFindOpen: false,
  searchMatch: null,
  revealedNodeIds: null,
  immersiveMode: null,
};

const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    resetEditor: ({ toolOptions }) => ({ ...initialState, toolOptions }),
    setTool(state, { payload: tool }: PayloadAction<EditorTool>) {
      state.tool = tool;
      state.textEdit = null;
    },
    resetTool(state) {
      state.tool = SELECT_TOOL;
    },
    setToolOptions(state, { payload }: PayloadAction<Partial<ToolOptions>>) {
      Object.assign(state.toolOptions, payload);
    },
    openTextEdit(state, { payload: textEdit }: PayloadAction<TextEdit>) {
      // The text view edits whichever row is selected.
      state.textEdit = state.isOutlineOpen ? null : textEdit;
      state.tool = SELECT_TOOL;
    },
    setDraftText(state, { payload: draftText }: PayloadAction<string>) {
      if (state.textEdit) {
        state.textEdit.draftText = draftText;
      }
    },
    closeTextEdit(state) {
      state.textEdit = null;
    },
    openDialog(state, { payload: dialog }: PayloadAction<EditorDialog>) {
      state.dialog = dialog;
      state.textEdit = null;
    },
    closeDialog(state) {
      state.dialog = null;
    },
    requestViewport(state, { payload }: PayloadAction<ViewportRequest>) {
      state.viewportRequest = payload;
    },
    requestMap(state, { payload: mapId }: PayloadAction<string | null>) {
      state.requestedMapId = mapId;
    },
    setOutlineOpen(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isOutlineOpen = isOpen;
      state.viewportRequest = null;
      state.tool = SELECT_TOOL;
      state.textEdit = null;
    },
    setFindOpen(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isFindOpen = isOpen;
      state.searchMatch = null;
    },
    setSearchMatch(state, { payload }: PayloadAction<ElementReference | null>) {
      state.searchMatch = payload;
    },
    startStudy: ({ toolOptions }): EditorState => ({
      ...initialState,
      toolOptions,
      viewportRequest: { kind: 'anchor' },
      revealedNodeIds: [],
    }),
    setRevealedNodeIds(state, { payload }: PayloadAction<string[]>) {
      state.revealedNodeIds = payload;
    },
    enterImmersiveMode: (
      { toolOptions },
      { payload: immersiveMode }: PayloadAction<ImmersiveMode>,
    ): EditorState => ({ ...initialState, toolOptions, immersiveMode }),
    exitImmersiveMode(state) {
      state.immersiveMode = null;
      state.viewportRequest = { kind: 'anchor' };
    },
    stopStudy(state) {
      state.revealedNodeIds = null;
      state.viewportRequest = { kind: 'anchor' };
    },
  },
  extraReducers: builder =>
    // A command such as Replace can write the element whose text is being typed.
    builder.addCase(documentActions.writeEntries, (state, { payload }) => {
      const { textEdit } = state;
      const id = textEdit?.element.id;
      const entry =
        textEdit && payload.entries.find(({ record }) => record.id === id);
      if (entry?.record.deletedAt) {
        state.textEdit = null;
      } else if (entry) {
        textEdit.draftText = null;
      }
    }),
});

export const editorActions = editorSlice.actions;
export const editorReducer = editorSlice.reducer;

export const selectTool = (state: RootState) => state.editor.tool;
export const selectToolOptions = (state: RootState) => state.editor.toolOptions;
export const selectTextEdit = (state: RootState) => state.editor.textEdit;
export const selectEditedElement = (state: RootState) =>
  state.editor.textEdit?.element ?? null;
export const selectIsEditingText = (state: RootState) =>
  state.editor.textEdit !== null;
export const selectDialog = (state: RootState) => state.editor.dialog;
export const selectViewportRequest = (state: RootState) =>
  state.editor.viewportRequest;
export const selectIsOutlineOpen = (state: RootState) =>
  state.editor.isOutlineOpen;
export const selectIsFindOpen = (state: RootState) => state.editor.isFindOpen;
export const selectSearchMatch = (state: RootState) => state.editor.searchMatch;
export const selectRevealedNodeIds = (state: RootState) =>
  state.editor.revealedNodeIds;
export const selectImmersiveMode = (state: RootState) =>
  state.editor.immersiveMode;
export const selectIsStudying = (state: RootState) =>
  state.editor.revealedNodeIds !== null;
export const selectIsVersionDialogOpen = (state: RootState) =>
  state.editor.dialog?.kind === 'versions';
