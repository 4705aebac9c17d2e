import type { ReactNode } from 'react';

import { Card } from './Card';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { XStack, YStack } from './Stacks';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: Props) {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={10}
      paddingHorizontal={16}
      paddingVertical={24}
    >
      {illustration}
      {icon && (
        <Card padding={20} borderRadius="$round">
          <Icon name={icon} size={28} color="$textSecondary" />
        </Card>
      )}
      <Heading textAlign="center" maxWidth="100%">
        {title}
      </Heading>
      {message ? (
        <Text
          variant="body"
          color="$textSecondary"
          textAlign="center"
          maxWidth={380}
        >
          {message}
        </Text>
      ) : null}
      {children && (
        <XStack flexWrap="wrap" justifyContent="center" gap={8} marginTop={8}>
          {children}
        </XStack>
      )}
    </YStack>
  );
}
