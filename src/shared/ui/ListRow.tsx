import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Box, YStack } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 54,
  paddingHorizontal: 16,
  paddingVertical: 10,
} as const;

type Props = {
  title: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** Must not be interactive when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  description,
  icon,
  value,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  hasChevron = false,
}: Props) {
  const color = isDestructive ? '$danger' : '$text';
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <YStack flex={1} minWidth={0} gap={2}>
        <Text color={color}>{title}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </YStack>
      {value ? (
        <Text variant="secondary" maxWidth="50%" textAlign="right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={18} color="$textSecondary" />
      )}
    </>
  );

  if (!onPress) {
    return <Box {...ROW_STYLE}>{content}</Box>;
  }
  return (
    <Touchable
      {...ROW_STYLE}
      borderRadius={0}
      outlineOffset={-3}
      focusVisibleStyle={{ borderRadius: '$card' }}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}
