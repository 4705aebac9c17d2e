import { styled } from '@tamagui/core';

import { Box } from '@shared/ui/Stacks';

export const IndicatorBox = styled(Box, {
  position: 'absolute',
  zIndex: 1,
  alignSelf: 'center',
  maxWidth: '92%',
  pointerEvents: 'none',
});
