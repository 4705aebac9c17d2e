import { Platform } from 'react-native';

export type KeyDownEvent = {
  key: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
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
