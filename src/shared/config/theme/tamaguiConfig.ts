import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { Platform } from 'react-native';

import { darkTheme, lightTheme } from './themes';

const WEB_SYSTEM_FONTS =
  'system-ui, -apple-system, "Segoe UI", Roboto, "Hiragino Sans", "Noto Sans JP", sans-serif';

export const BODY_FONT_FAMILY = Platform.select({
  web: WEB_SYSTEM_FONTS,
  default: 'System',
});

const HEADING_FONT_FAMILY = Platform.select({
  web: `"Inksprig Heading", var(--heading-fallback-font, system-ui), ${WEB_SYSTEM_FONTS}`,
  ios: 'PatrickHand-Regular',
  default: 'PatrickHand_400Regular',
});

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createFont({ family: BODY_FONT_FAMILY, size: { true: 16 } }),
    heading: createFont({ family: HEADING_FONT_FAMILY, size: { true: 26 } }),
  },
  tokens: createTokens({
    radius: { true: 12, control: 12, card: 16, sheet: 24, round: 999 },
    size: { true: 44 },
    space: { true: 16 },
    zIndex: { true: 1 },
  }),
  themes: { light: lightTheme, dark: darkTheme },
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    disableSSR: true,
    styleCompat: 'react-native',
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
