import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { TEXT_FIELDS } from '@entities/map/model/editableText';
import { pasteTextChange } from '@features/copy-node/model/pasteThunks';
import {
  selectInputText,
  writeInputText,
} from '@features/edit-node/model/textEditThunks';
import type { AppThunk } from '@shared/lib/store/types';
import { describeTextChange } from '@shared/lib/text/describeTextChange';

/** Applies the new content of the canvas's text input, as typing or as a paste. */
export function handleInputChange(inputText: string): AppThunk {
  return (dispatch, getState) => {
    const { maxLength } =
      TEXT_FIELDS[selectPrimaryElement(getState())?.kind ?? 'node'];
    const change = describeTextChange(
      selectInputText(getState()),
      inputText,
      maxLength,
    );
    if (!dispatch(pasteTextChange(change))) {
      dispatch(writeInputText(change.text));
    }
  };
}
