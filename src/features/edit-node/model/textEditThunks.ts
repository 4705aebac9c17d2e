import {
  editorActions,
  selectTextEdit,
} from '@entities/editor/model/editorSlice';
import {
  selectAddRejection,
  selectPrimaryElement,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import { selectDocument } from '@entities/map/model/documentSlice';
import { getEditableText } from '@entities/map/model/editableText';
import { reportRejection } from '@entities/map/model/executeCommand';
import { typeElementText } from '@entities/map/model/typeElementText';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { addNodeAt } from './addNodeThunks';

export function selectInputText(state: RootState): string {
  const textEdit = selectTextEdit(state);
  return (
    textEdit?.draftText ??
    (textEdit && getEditableText(selectDocument(state), textEdit.element)) ??
    ''
  );
}

export function selectCanEditSelection(state: RootState): boolean {
  const element = selectPrimaryElement(state);
  return !!element && getEditableText(selectDocument(state), element) !== null;
}

/** With `draftText` set, the first input replaces the stored text. */
export function editSelection(draftText: string | null = null): AppThunk {
  return (dispatch, getState) => {
    const element = selectPrimaryElement(getState());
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

/**
 * Opens the element that receives typing outside an edit. Typing replaces the
 * selected text only when the user chose that selection.
 */
export function startTyping(): AppThunk {
  return (dispatch, getState) => {
    const rejection = selectAddRejection(getState());
    const { insertionPoint, vacatedPoint } = selectSelection(getState());
    const point = insertionPoint ?? vacatedPoint;
    if (rejection) {
      dispatch(reportRejection(rejection));
    } else {
      dispatch(point ? addNodeAt(point) : editSelection(''));
    }
  };
}

/** Stores the input's content. Outside an edit, visible text starts one. */
export function writeInputText(text: string): AppThunk {
  return (dispatch, getState) => {
    if (!selectTextEdit(getState()) && text.trim()) {
      dispatch(startTyping());
    }
    const textEdit = selectTextEdit(getState());
    if (!textEdit) {
      return;
    }
    const { element, historyKey } = textEdit;
    const storedText = dispatch(typeElementText(element, text, historyKey));
    if (storedText !== null) {
      dispatch(editorActions.setDraftText(storedText));
    }
  };
}
