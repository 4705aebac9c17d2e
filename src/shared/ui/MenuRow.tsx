import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

import { Divider } from './Divider';
import { Icon } from './Icon';
import type { MenuItem } from './menuTypes';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { item: MenuItem; onPress: () => void };

export function MenuRow({ item, onPress }: Props) {
  const color = item.isDestructive ? '$danger' : '$text';

  return (
    <>
      {item.hasSeparator && <Divider role="separator" margin={4} />}
      <Touchable
        role="menuitem"
        aria-label={item.label}
        disabled={item.isDisabled}
        onPress={onPress}
        flexDirection="row"
        alignItems="center"
        gap={12}
        minHeight={TOUCH_TARGET_SIZE}
        paddingHorizontal={12}
        borderRadius={10}
        outlineOffset={-2}
      >
        {item.icon && <Icon name={item.icon} size={18} color={color} />}
        <Text flex={1} color={color}>
          {item.label}
        </Text>
        {item.hint ? <Text variant="caption">{item.hint}</Text> : null}
      </Touchable>
    </>
  );
}
