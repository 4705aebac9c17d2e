import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import type { ThemeColor } from '@shared/config/theme/themes';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './touchableProps';

function createFilledStyle(backgroundColor: ThemeColor) {
  return {
    backgroundColor,
    hoverStyle: { backgroundColor, opacity: 0.92 },
    pressStyle: { backgroundColor, opacity: 0.78 },
  };
}

const VARIANTS = {
  primary: { color: '$onPrimary', ...createFilledStyle('$primary') },
  danger: { color: '$onPrimary', ...createFilledStyle('$danger') },
  secondary: { color: '$text', borderWidth: 1, borderColor: '$borderStrong' },
  ghost: { color: '$text', paddingHorizontal: 12 },
} as const;

type Props = Omit<TouchableProps, 'onPress' | 'children'> & {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Defined for a button that starts a job, which a double tap starts once. */
  isLoading?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading,
  ...touchableProps
}: Props) {
  const { color, ...variantStyle } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      // A loading button stays enabled so that it keeps the keyboard focus.
      onPress={() => !isLoading && onPress()}
      {...(isLoading !== undefined && { isRepeatable: false })}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={8}
      minHeight={TOUCH_TARGET_SIZE}
      maxWidth="100%"
      paddingHorizontal={18}
      paddingVertical={8}
      {...variantStyle}
      {...touchableProps}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        color={color}
        fontWeight={variant === 'ghost' ? '500' : '700'}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
