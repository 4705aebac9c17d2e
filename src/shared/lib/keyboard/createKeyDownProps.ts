import { Platform } from 'react-native';

import type { KeyPress } from './formatKeyPress';

export type KeyDownEvent = KeyPress & {
  preventDefault: () => void;
  stopPropagation: () => void;
};

/**
 * Returns view props that listen for hardware keys in a browser. `handleKey`
 * returns `true` to prevent the default action.
 */
export function createKeyDownProps(
  handleKey: (event: KeyDownEvent) => boolean,
): object {
  if (Platform.OS !== 'web') {
    return {};
  }
  return {
    onKeyDown: (event: KeyDownEvent) => {
      if (handleKey(event)) {
        event.preventDefault();
      }
    },
  };
}
