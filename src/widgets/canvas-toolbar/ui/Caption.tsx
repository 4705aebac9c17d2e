import { Platform } from 'react-native';

import { BODY_FONT_FAMILY } from '@shared/config/theme/tamaguiConfig';
import { Text, type TextProps } from '@shared/ui/Text';

/** Some systems' interface font is too wide for one row of captions at 390 px. */
const fontStyle = Platform.select({
  web: {
    fontFamily: `-apple-system, Roboto, "Segoe UI", Arial, ${BODY_FONT_FAMILY}`,
  },
});

export function Caption(textProps: TextProps) {
  return (
    <Text
      fontSize={11}
      lineHeight={14}
      letterSpacing={-0.15}
      style={fontStyle}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      {...textProps}
    />
  );
}
