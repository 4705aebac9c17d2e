import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

import { Box } from './Stacks';
import { Touchable } from './Touchable';
import type { TouchableProps } from './touchableProps';

type Props = Omit<TouchableProps, 'onPress' | 'children'> & {
  color: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

export function ColorSwatch({
  color,
  label,
  isSelected,
  onPress,
  ...touchableProps
}: Props) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      width={TOUCH_TARGET_SIZE}
      height={TOUCH_TARGET_SIZE}
      padding={3}
      borderRadius="$round"
      borderWidth={2}
      borderColor={isSelected ? '$primary' : 'transparent'}
      {...touchableProps}
    >
      <Box
        width="100%"
        height="100%"
        borderRadius="$round"
        borderWidth={1}
        borderColor="$borderStrong"
        style={{ backgroundColor: color }}
      />
    </Touchable>
  );
}
