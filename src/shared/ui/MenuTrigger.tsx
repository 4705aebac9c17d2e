import { useRef } from 'react';
import { View } from 'react-native';

import type { ThemeColor } from '@shared/config/theme/themes';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import type { MenuAnchor } from './menuTypes';

type Props = {
  label: string;
  icon?: IconName;
  color?: ThemeColor;
  onOpen: (anchor: MenuAnchor) => void;
};

/** A button that reports its own rectangle as the anchor of a `Menu`. */
export function MenuTrigger({
  label,
  icon = 'more-horizontal',
  color,
  onOpen,
}: Props) {
  const viewRef = useRef<View>(null);

  return (
    <View ref={viewRef} collapsable={false}>
      <IconButton
        icon={icon}
        label={label}
        color={color}
        aria-haspopup="menu"
        onPress={() =>
          viewRef.current?.measureInWindow((x, y, width, height) =>
            onOpen({ x, y, width, height }),
          )
        }
      />
    </View>
  );
}
