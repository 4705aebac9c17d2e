import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

import { getMenuItemProps } from './getMenuItemProps';
import { Icon } from './Icon';
import type { MenuItem } from './menuTypes';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { item: MenuItem; onPress: () => void };

export function MenuRow({ item, onPress }: Props) {
  const color = item.isDestructive ? '$danger' : '$text';

  return (
    <Touchable
      {...getMenuItemProps(item)}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={12}
      minHeight={TOUCH_TARGET_SIZE}
      paddingHorizontal={12}
    >
      {item.icon && <Icon name={item.icon} size={18} color={color} />}
      <Text flex={1} color={color}>
        {item.label}
      </Text>
      {item.hint ? <Text variant="caption">{item.hint}</Text> : null}
      {item.isChecked && <Icon name="check" size={18} color="$accent" />}
    </Touchable>
  );
}
