import { getTitleLineHeight } from '@shared/lib/fonts/getTitleLineHeight';

import { Text, type TextProps } from './Text';

const FONT_SIZE_BY_LEVEL = { 1: 30, 2: 26, 3: 21 };

type Props = TextProps & { level?: 1 | 2 | 3 };

export function Heading({ level = 2, ...textProps }: Props) {
  const fontSize = FONT_SIZE_BY_LEVEL[level];

  return (
    <Text
      role="heading"
      aria-level={level}
      fontFamily="$heading"
      fontSize={fontSize}
      lineHeight={
        textProps.numberOfLines
          ? getTitleLineHeight(fontSize)
          : Math.round(fontSize * 1.3)
      }
      {...textProps}
    />
  );
}
