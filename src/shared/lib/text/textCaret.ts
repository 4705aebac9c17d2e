import type { TextInput } from 'react-native';

/** `reportedIndex` is the start of the last `onSelectionChange` selection. */
export function getCaretIndex(
  _input: TextInput,
  reportedIndex: number,
): number {
  return reportedIndex;
}

export function focusAtIndex(input: TextInput, caretIndex: number): void {
  input.focus();
  input.setSelection(caretIndex, caretIndex);
}
