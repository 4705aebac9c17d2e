const touchScreenQuery = window.matchMedia('(pointer: coarse)');

/** A device whose primary pointer is a finger is taken to use a soft keyboard. */
export function hasHardwareKeyboard(): boolean {
  return !touchScreenQuery.matches;
}
