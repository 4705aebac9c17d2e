import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import type { ThemeColor } from '@shared/config/theme/themes';
import { Icon, type IconName } from '@shared/ui/Icon';
import { Touchable } from '@shared/ui/Touchable';
import type { TouchableProps } from '@shared/ui/touchableProps';

import { Caption } from './Caption';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ThemeColor;
  isDisabled?: boolean;
};

/** An icon above its caption, in the size of a touch target. */
export function CompactButton({
  icon,
  label,
  color = '$text',
  isDisabled,
  ...touchableProps
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      alignItems="center"
      justifyContent="center"
      gap={3}
      minWidth={TOUCH_TARGET_SIZE}
      minHeight={TOUCH_TARGET_SIZE}
      paddingTop={3}
      paddingHorizontal={3}
      {...touchableProps}
    >
      <Icon name={icon} size={18} color={color} />
      <Caption color={color}>{label}</Caption>
    </Touchable>
  );
}
