import type { TextInputProps } from 'react-native';

import {
  formatKeyPress,
  type KeyPress,
} from '@shared/lib/keyboard/formatKeyPress';
import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';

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
      // A browser passes its `KeyboardEvent`; iOS and Android pass only `key`.
      const handleShortcut =
        handlers[formatKeyPress(event.nativeEvent as KeyPress)];
      if (handleShortcut && !isComposingKey(event.nativeEvent)) {
        event.preventDefault();
        handleShortcut();
      }
    },
  };
}
