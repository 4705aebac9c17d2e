const IME_KEY_CODE = 229;

/**
 * True when an input method consumes the key. Safari ends the composition
 * before the confirming keydown, so only `keyCode` identifies that one.
 */
export function isComposingKey(nativeEvent: object): boolean {
  return (
    ('isComposing' in nativeEvent && nativeEvent.isComposing === true) ||
    ('keyCode' in nativeEvent && nativeEvent.keyCode === IME_KEY_CODE)
  );
}
