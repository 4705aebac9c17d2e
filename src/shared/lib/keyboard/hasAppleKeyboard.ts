import { Platform } from 'react-native';

export function hasAppleKeyboard(): boolean {
  return Platform.OS === 'ios';
}
