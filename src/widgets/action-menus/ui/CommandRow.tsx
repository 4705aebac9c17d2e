import { useTranslation } from 'react-i18next';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import type { Command } from '../model/searchCommands';
import { KeyCap } from './KeyCap';

const ACTIVE_STYLE = {
  backgroundColor: '$accentSurface',
  hoverStyle: { backgroundColor: '$accentSurface' },
} as const;

export const getCommandElementId = ({ id }: Command) => `command-${id}`;

type Props = { command: Command; isActive: boolean; onPress: () => void };

export function CommandRow({ command, isActive, onPress }: Props) {
  const { t } = useTranslation('canvas');
  const { label, icon, keyCombination, isChecked, isDisabled } = command;
  const caption = isDisabled ? t('commandSearch.disabled') : command.caption;

  return (
    <Touchable
      id={getCommandElementId(command)}
      role="option"
      aria-selected={isActive}
      aria-disabled={isDisabled || undefined}
      tabIndex={-1}
      keepsFocus
      flexDirection="row"
      alignItems="center"
      gap={12}
      height={TOUCH_TARGET_SIZE}
      paddingHorizontal={12}
      borderRadius={10}
      {...(isActive && ACTIVE_STYLE)}
      onPress={onPress}
    >
      <Icon name={icon} size={18} />
      <Text flex={1} numberOfLines={1}>
        {label}
      </Text>
      {isChecked && <Icon name="check" size={18} color="$accent" />}
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {keyCombination && hasHardwareKeyboard() ? (
        <KeyCap combination={keyCombination} />
      ) : null}
    </Touchable>
  );
}
