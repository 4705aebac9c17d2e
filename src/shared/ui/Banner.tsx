import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { XStack, YStack } from './Stacks';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info', color: '$accent', surface: '$accentSurface' },
  success: {
    icon: 'check-circle',
    color: '$success',
    surface: '$successSurface',
  },
  warning: {
    icon: 'alert-triangle',
    color: '$warning',
    surface: '$warningSurface',
  },
  danger: { icon: 'alert-circle', color: '$danger', surface: '$dangerSurface' },
} as const;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  action?: { label: string; isLoading?: boolean; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  action,
  onDismiss,
}: Props) {
  const { t } = useTranslation('common');

  return (
    <XStack
      role={tone === 'danger' ? 'alert' : 'status'}
      paddingLeft={14}
      paddingRight={onDismiss ? 2 : 12}
      borderRadius="$control"
      borderWidth={1}
      borderColor="$pressed"
      backgroundColor={TONES[tone].surface}
    >
      <XStack
        flexGrow={1}
        flexShrink={1}
        flexWrap="wrap"
        justifyContent="flex-end"
        gap={8}
        paddingVertical={9}
      >
        <XStack flexGrow={1} flexShrink={1} gap={10}>
          <Icon name={icon} size={18} color={TONES[tone].color} />
          <YStack flexShrink={1} gap={2}>
            {title ? <Text variant="label">{title}</Text> : null}
            <Text variant="secondary" color="$text">
              {message}
            </Text>
          </YStack>
        </XStack>
        {action && <Button variant="secondary" {...action} />}
      </XStack>
      {onDismiss && (
        <IconButton icon="x" label={t('dismiss')} onPress={onDismiss} />
      )}
    </XStack>
  );
}
