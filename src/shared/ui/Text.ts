import { type GetProps, styled, Text as BaseText } from '@tamagui/core';

/** Other Japanese text breaks only between phrases; see global.css. */
const PARAGRAPH_STYLE = { '$platform-web': { wordBreak: 'normal' } } as const;

export const Text = styled(BaseText, {
  color: '$text',
  fontFamily: '$body',
  fontSize: 16,
  variants: {
    variant: {
      body: { lineHeight: 24 },
      label: { fontSize: 15, fontWeight: '700' },
      paragraph: { lineHeight: 24, ...PARAGRAPH_STYLE },
      secondary: {
        fontSize: 14,
        lineHeight: 20,
        color: '$textSecondary',
        ...PARAGRAPH_STYLE,
      },
      caption: { fontSize: 12, lineHeight: 16, color: '$textSecondary' },
    },
    /** For a clamped title, where a short first line would hide characters. */
    fillsLines: { true: PARAGRAPH_STYLE },
  } as const,
});

export type TextProps = GetProps<typeof Text>;
