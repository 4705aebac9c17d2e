import { Platform, type ViewStyle } from 'react-native';

/** Hides a view, which a browser still lays out. */
export const hiddenLayoutStyle: ViewStyle = Platform.select<object>({
  web: { visibility: 'hidden' },
  default: { display: 'none' },
});
