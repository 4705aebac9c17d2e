import type { ReactNode } from 'react';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

import { Box, XStack, YStack } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './touchableProps';

type Props = Omit<TouchableProps, 'onChange' | 'children'> & {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  badge?: ReactNode;
};

export function Switch({
  label,
  value,
  onChange,
  description,
  badge,
  ...touchableProps
}: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      flexDirection="row"
      alignItems="center"
      gap={12}
      minHeight={TOUCH_TARGET_SIZE}
      hoverStyle={{ backgroundColor: 'transparent' }}
      pressStyle={{ backgroundColor: 'transparent', opacity: 0.7 }}
      {...touchableProps}
    >
      <YStack flex={1} gap={2}>
        <XStack gap={8}>
          <Text flexShrink={1}>{label}</Text>
          {badge}
        </XStack>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </YStack>
      <Box
        width={48}
        padding={3}
        borderRadius="$round"
        backgroundColor={value ? '$primary' : '$borderStrong'}
        alignItems={value ? 'flex-end' : 'flex-start'}
      >
        <Box
          width={22}
          height={22}
          borderRadius="$round"
          backgroundColor="$surface"
        />
      </Box>
    </Touchable>
  );
}
