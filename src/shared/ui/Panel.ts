import { styled } from '@tamagui/core';

import { Card } from './Card';

export const Panel = styled(Card, { boxShadow: '0 3px 14px $shadow' });
