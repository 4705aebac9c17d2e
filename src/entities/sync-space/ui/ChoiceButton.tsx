import { useId } from 'react';
import { Platform } from 'react-native';

import { Icon, type IconName } from '@shared/ui/Icon';
import { Spinner } from '@shared/ui/Spinner';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

export type Choice = {
  label: string;
  description: string;
  icon: IconName;
  isDestructive?: boolean;
};

type Props = Choice & {
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function ChoiceButton({
  label,
  description,
  icon,
  isDestructive = false,
  isLoading,
  isDisabled,
  onPress,
}: Props) {
  const descriptionId = useId();
  const color = isDestructive ? '$danger' : '$text';

  return (
    <Touchable
      aria-label={label}
      aria-describedby={descriptionId}
      aria-busy={isLoading}
      {...(Platform.OS !== 'web' && { accessibilityHint: description })}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      flexDirection="row"
      alignItems="center"
      gap={14}
      paddingHorizontal={14}
      paddingVertical={12}
      borderWidth={1}
      borderColor="$borderStrong"
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <YStack flex={1} gap={2}>
        <Text fontWeight="700" color={color}>
          {label}
        </Text>
        <Text id={descriptionId} variant="secondary">
          {description}
        </Text>
      </YStack>
    </Touchable>
  );
}
