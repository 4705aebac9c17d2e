import { type GetProps, styled, Text as BaseText } from '@tamagui/core';

export const Text = styled(BaseText, {
  color: '$text',
  fontFamily: '$body',
  fontSize: 16,
  variants: {
    variant: {
      body: { lineHeight: 24 },
      label: { fontSize: 15, fontWeight: '700' },
      secondary: { fontSize: 14, lineHeight: 20, color: '$textSecondary' },
      caption: { fontSize: 12, lineHeight: 16, color: '$textSecondary' },
    },
  } as const,
});

export type TextProps = GetProps<typeof Text>;
