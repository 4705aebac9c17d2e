import type { TextInput } from 'react-native';

import type { TextRange } from './findInsertedRange';

/** `reportedRange` is the selection of the last `onSelectionChange` event. */
export function getSelectionRange(
  _input: TextInput,
  reportedRange: TextRange,
): TextRange {
  return reportedRange;
}

export function focusAtIndex(input: TextInput, caretIndex: number): void {
  input.focus();
  input.setSelection(caretIndex, caretIndex);
}

export function focusRange(input: TextInput, { start, end }: TextRange): void {
  input.focus();
  input.setSelection(start, end);
}
