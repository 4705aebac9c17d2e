import {
  editorActions,
  selectTextEdit,
} from '@entities/editor/model/editorSlice';
import { selectDocument } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { selectSelection } from '@entities/map/model/selectionSlice';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import { limitInsertedText } from '@shared/lib/text/limitInsertedText';

import { getEditableText, TEXT_FIELDS } from '../lib/editableText';

export function selectInputText(state: RootState): string {
  const textEdit = selectTextEdit(state);
  return (
    textEdit?.draftText ??
    (textEdit && getEditableText(selectDocument(state), textEdit.element)) ??
    ''
  );
}

export function selectCanEditSelection(state: RootState): boolean {
  const element = selectSelection(state);
  return !!element && getEditableText(selectDocument(state), element) !== null;
}

/** With `draftText` set, the first input replaces the stored text. */
export function editSelection(draftText: string | null = null): AppThunk {
  return (dispatch, getState) => {
    const element = selectSelection(getState());
    if (element && selectCanEditSelection(getState())) {
      dispatch(
        editorActions.openTextEdit({
          element,
          draftText,
          historyKey: createId(),
        }),
      );
    }
  };
}

/** Stores the input's content. Outside an edit, it starts one on the selection. */
export function writeInputText(inputText: string): AppThunk {
  return (dispatch, getState) => {
    if (!selectTextEdit(getState())) {
      dispatch(editSelection(''));
    }
    const textEdit = selectTextEdit(getState());
    if (!textEdit) {
      return;
    }
    const { element, historyKey } = textEdit;
    const { maxLength, createCommand } = TEXT_FIELDS[element.kind];
    const text = limitInsertedText(
      selectInputText(getState()),
      inputText,
      maxLength,
    );
    dispatch(editorActions.setDraftText(text));
    dispatch(executeCommand(createCommand(element.id, text), historyKey));
  };
}
