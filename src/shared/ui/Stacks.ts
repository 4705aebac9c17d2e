import { type GetProps, styled, View } from '@tamagui/core';

// `minWidth` and `minHeight` match Yoga, which lets a flex item shrink to zero.
export const Box = styled(View, { minWidth: 0, minHeight: 0 });
export const YStack = styled(Box, { flexDirection: 'column' });
export const XStack = styled(Box, {
  flexDirection: 'row',
  alignItems: 'center',
});

export type BoxProps = GetProps<typeof Box>;
