import type { ThemeColor } from '@shared/config/theme/themes';
import { useThemeColor } from '@shared/config/theme/useThemeColors';
import { getOutlineStyle } from '@shared/lib/fonts/getOutlineStyle';

import { Text, type TextProps } from './Text';

type Props = Omit<TextProps, 'color' | 'style'> & {
  fontSize: number;
  color?: ThemeColor;
  /** In em. */
  boldWidth?: number;
};

/** Bold handwriting. The typeface has one weight, so its glyphs get a stroke. */
export function TitleText({
  color = '$text',
  boldWidth = 0.02,
  ...textProps
}: Props) {
  const outlineStyle = getOutlineStyle({
    font: 'patrickHand',
    text: 'A',
    fontSize: textProps.fontSize,
    color: useThemeColor(color),
    boldWidth,
  });

  return (
    <Text
      fontFamily="$heading"
      color={color}
      style={outlineStyle}
      {...textProps}
    />
  );
}
