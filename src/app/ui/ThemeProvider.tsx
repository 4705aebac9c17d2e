import { TamaguiProvider } from '@tamagui/core';
import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { tamaguiConfig } from '@shared/config/theme/tamaguiConfig';

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';

  return (
    <TamaguiProvider
      config={tamaguiConfig}
      defaultTheme={isDark ? 'dark' : 'light'}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </TamaguiProvider>
  );
}
