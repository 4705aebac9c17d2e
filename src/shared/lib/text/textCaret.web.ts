import type { TextRange } from './findInsertedRange';

/** Reads the element, because selection events lag behind fast typing. */
export function getSelectionRange(input: HTMLTextAreaElement): TextRange {
  return { start: input.selectionStart, end: input.selectionEnd };
}

export function focusAtIndex(
  input: HTMLTextAreaElement,
  caretIndex: number,
): void {
  input.focus({ preventScroll: true });
  input.setSelectionRange(caretIndex, caretIndex);
}

/** A browser scrolls to the caret only when the input gains the focus. */
export function focusRange(
  input: HTMLTextAreaElement,
  { start, end }: TextRange,
): void {
  input.blur();
  input.setSelectionRange(start, start);
  input.focus();
  input.setSelectionRange(start, end);
}
