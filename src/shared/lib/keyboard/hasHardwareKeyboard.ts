/** iOS and Android show a soft keyboard for a focused input. */
export function hasHardwareKeyboard(): boolean {
  return false;
}
