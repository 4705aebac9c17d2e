import { styled } from '@tamagui/core';

import { Card } from './Card';

export const OUTLINE_WIDTH = 2;

/** A card that stands for a map, drawn with a pen line. */
export const OutlinedCard = styled(Card, {
  borderWidth: OUTLINE_WIDTH,
  borderColor: '$outline',
  boxShadow: '0 2px 0 $shadow',
});
