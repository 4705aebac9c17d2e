import { styled } from '@tamagui/core';

import { Box } from './Stacks';

export const Divider = styled(Box, { height: 1, backgroundColor: '$border' });
