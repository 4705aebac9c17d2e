import { StatusBar, type StatusBarStyle } from 'react-native';

import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';

/** Applies `barStyle` while its screen is focused. */
export function ScreenStatusBar({ barStyle }: { barStyle: StatusBarStyle }) {
  return useIsScreenFocused() && <StatusBar barStyle={barStyle} />;
}
