import type { ReactNode } from 'react';

import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

type Props = {
  label: string;
  icon: ReactNode;
  detail?: string;
  isCurrent?: boolean;
  onPress: () => void;
};

export function DestinationRow({
  label,
  icon,
  detail,
  isCurrent,
  onPress,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      {...(isCurrent && { 'aria-current': true })}
      flexDirection="row"
      alignItems="center"
      gap={12}
      minHeight={48}
      paddingHorizontal={10}
      onPress={onPress}
    >
      {icon}
      <Text flex={1} numberOfLines={2}>
        {label}
      </Text>
      {isCurrent && <Icon name="check" color="$accent" />}
      {detail ? <Text variant="secondary">{detail}</Text> : null}
    </Touchable>
  );
}
