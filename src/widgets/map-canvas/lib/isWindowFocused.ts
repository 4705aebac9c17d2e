import { AppState } from 'react-native';

export function isWindowFocused(): boolean {
  return AppState.currentState === 'active';
}
