import type { TextInputProps } from 'react-native';

import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';

/** A browser passes its `KeyboardEvent`; iOS and Android pass only `key`. */
type NativeKeyEvent = {
  key: string;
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
      const { key, shiftKey, ctrlKey, metaKey }: NativeKeyEvent =
        event.nativeEvent;
      const modifiers = `${ctrlKey || metaKey ? 'Mod+' : ''}${shiftKey ? 'Shift+' : ''}`;
      const handleShortcut = handlers[modifiers + key];
      if (handleShortcut && !isComposingKey(event.nativeEvent)) {
        event.preventDefault();
        handleShortcut();
      }
    },
  };
}
