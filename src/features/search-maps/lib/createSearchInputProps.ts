import type { TextInputProps } from 'react-native';

/** The `keyCode` of a key press that an input method consumes. */
const COMPOSITION_KEY_CODE = 229;

/** A browser passes its `KeyboardEvent`; iOS and Android pass only `key`. */
type NativeKeyEvent = {
  key: string;
  keyCode?: number;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
};

/** The keys of `handlers` are shortcuts such as `Escape` or `Shift+Enter`. */
export function createSearchInputProps(
  handlers: Record<string, () => void>,
): TextInputProps {
  return {
    role: 'searchbox',
    enterKeyHint: 'search',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    onKeyPress: event => {
      const { key, keyCode, shiftKey, ctrlKey, metaKey }: NativeKeyEvent =
        event.nativeEvent;
      const modifiers = `${ctrlKey || metaKey ? 'Mod+' : ''}${shiftKey ? 'Shift+' : ''}`;
      const handleShortcut = handlers[modifiers + key];
      if (handleShortcut && keyCode !== COMPOSITION_KEY_CODE) {
        event.preventDefault();
        handleShortcut();
      }
    },
  };
}
