import type { ReactNode } from 'react';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

import { XStack } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type OptionContent = {
  label: string;
  preview?: ReactNode;
  badge?: ReactNode;
  isLabelHidden?: boolean;
};

type Props = {
  option: OptionContent;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionTile({ option, isSelected, onPress }: Props) {
  const borderWidth = isSelected ? 2 : 1;

  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={2}
      minHeight={TOUCH_TARGET_SIZE}
      paddingHorizontal={3 - borderWidth}
      paddingVertical={7 - borderWidth}
      borderWidth={borderWidth}
      borderColor={isSelected ? '$primary' : '$border'}
    >
      {option.preview}
      {!option.isLabelHidden && (
        <XStack
          flexWrap="wrap"
          justifyContent="center"
          columnGap={6}
          maxWidth="100%"
        >
          <Text
            fontSize={option.preview ? 12 : 14}
            textAlign="center"
            flexShrink={1}
          >
            {option.label}
          </Text>
          {option.badge}
        </XStack>
      )}
    </Touchable>
  );
}
