/** Reads the element, because selection events lag behind fast typing. */
export function getCaretIndex(input: HTMLTextAreaElement): number {
  return input.selectionStart;
}

export function focusAtIndex(
  input: HTMLTextAreaElement,
  caretIndex: number,
): void {
  input.focus({ preventScroll: true });
  input.setSelectionRange(caretIndex, caretIndex);
}
