import { styled } from '@tamagui/core';

import { Box } from './Stacks';

export const Card = styled(Box, {
  backgroundColor: '$surface',
  borderColor: '$border',
  borderRadius: '$card',
  borderWidth: 1,
});
