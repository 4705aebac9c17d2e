import { useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type ViewStyle,
} from 'react-native';

import { createKeyDownProps } from '@shared/lib/keyboard/createKeyDownProps';

import { useGuardedPress } from './double-tap/useGuardedPress';
import type { MenuAnchor } from './menuTypes';

type Props = Omit<PressableProps, 'onPress' | 'style'> & {
  style: ViewStyle;
  'aria-describedby'?: string;
  onPress: () => void;
  onOpenMenu?: (anchor: MenuAnchor) => void;
};

/** Opens a menu at the pointer on a long press or a secondary click. */
export function ContextMenuPressable({
  style,
  onPress,
  onOpenMenu,
  ...pressableProps
}: Props) {
  const isLongPress = useRef(false);
  const handlePress = useGuardedPress({ onPress });

  const openMenuAtPointer = ({ nativeEvent }: GestureResponderEvent) =>
    onOpenMenu?.({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  const menuProps = {
    onTouchStart: () => (isLongPress.current = false),
    onLongPress: (event: GestureResponderEvent) => {
      isLongPress.current = true;
      openMenuAtPointer(event);
    },
    // A browser would send the click of this touch to the open menu.
    onTouchEnd: (event: GestureResponderEvent) =>
      isLongPress.current && event.preventDefault(),
    onContextMenu: (event: GestureResponderEvent) => {
      event.preventDefault();
      openMenuAtPointer(event);
    },
  };
  // react-native-web handles Space only for the role `button`.
  const checkboxProps = createKeyDownProps(({ key }) => {
    if (key === ' ') {
      onPress();
    }
    return key === ' ';
  });

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => ({ ...style, opacity: pressed ? 0.7 : 1 })}
      {...(onOpenMenu && menuProps)}
      {...(pressableProps.role === 'checkbox' && checkboxProps)}
      {...pressableProps}
    />
  );
}
