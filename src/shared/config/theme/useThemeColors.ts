import { useThemeName } from '@tamagui/core';

import {
  darkTheme,
  lightTheme,
  type ThemeColor,
  type ThemeColors,
} from './themes';

/** Returns raw colour values for components that do not accept tokens. */
export function useThemeColors(): ThemeColors {
  return useThemeName() === 'dark' ? darkTheme : lightTheme;
}

export function useThemeColor(token: ThemeColor): string {
  return useThemeColors()[token.slice(1) as keyof ThemeColors];
}
