import { getMenuItemProps } from './getMenuItemProps';
import { Icon } from './Icon';
import type { MenuItem } from './menuTypes';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHECKED_STYLE = {
  backgroundColor: '$accentSurface',
  hoverStyle: { backgroundColor: '$accentSurface' },
  borderColor: '$accent',
} as const;

type Props = { item: MenuItem; columnCount: number; onPress: () => void };

export function MenuTile({ item, columnCount, onPress }: Props) {
  const idleColor = item.isDestructive ? '$danger' : '$text';
  const color = item.isChecked ? '$accent' : idleColor;

  return (
    <Touchable
      {...getMenuItemProps(item)}
      onPress={onPress}
      alignItems="center"
      gap={3}
      width={`${Math.floor(1000 / columnCount) / 10}%`}
      paddingTop={7}
      paddingBottom={5}
      borderWidth={1}
      borderColor="transparent"
      {...(item.isChecked && CHECKED_STYLE)}
    >
      {item.icon && <Icon name={item.icon} size={20} color={color} />}
      <Text
        fontSize={12}
        lineHeight={14}
        textAlign="center"
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {item.label}
      </Text>
      {item.hint ? (
        <Text fontSize={10} lineHeight={12} color="$textSecondary">
          {item.hint}
        </Text>
      ) : null}
    </Touchable>
  );
}
