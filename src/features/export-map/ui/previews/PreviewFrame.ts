import { styled } from '@tamagui/core';

import { Box } from '@shared/ui/Stacks';

export const PreviewFrame = styled(Box, {
  flexGrow: 1,
  minHeight: 120,
  overflow: 'hidden',
  borderWidth: 1,
  borderRadius: '$control',
  borderColor: '$border',
  backgroundColor: '$surfaceMuted',
});
