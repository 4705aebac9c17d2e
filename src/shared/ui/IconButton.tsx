import { Platform } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import type { ThemeColor } from '@shared/config/theme/themes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './touchableProps';

const SELECTED_STYLE = {
  backgroundColor: '$accentSurface',
  hoverStyle: { backgroundColor: '$accentSurface' },
} as const;

type Props = Omit<TouchableProps, 'onPress' | 'children'> & {
  icon: IconName;
  label: string;
  onPress: () => void;
  showsLabel?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  color?: ThemeColor;
};

export function IconButton({
  icon,
  label,
  onPress,
  showsLabel = false,
  isSelected,
  isDisabled = false,
  color = isSelected ? '$accent' : '$text',
  ...touchableProps
}: Props) {
  const hasTooltip = Platform.OS === 'web' && !showsLabel;

  return (
    <Touchable
      aria-label={label}
      {...Platform.select<object>({
        web: { 'aria-pressed': isSelected },
        default: { 'aria-selected': isSelected },
      })}
      {...(hasTooltip && { title: label })}
      disabled={isDisabled}
      onPress={() => onPress()}
      alignItems="center"
      justifyContent="center"
      gap={3}
      minWidth={TOUCH_TARGET_SIZE}
      minHeight={TOUCH_TARGET_SIZE}
      paddingVertical={4}
      {...(isSelected && SELECTED_STYLE)}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={showsLabel ? 20 : 22} />
      {showsLabel && (
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
