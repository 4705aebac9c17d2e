import { usePropsAndStyle } from '@tamagui/core';
import { useState } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { DEFAULT_TOUCHABLE_PROPS, type TouchableProps } from './touchableProps';

/**
 * Built on `Pressable`, because Tamagui's native `onPress` ignores TalkBack's
 * click action and also fires after the finger has left the view.
 */
export function Touchable(props: TouchableProps) {
  const {
    onPress,
    disabled,
    pressStyle,
    disabledStyle,
    hoverStyle,
    keepsFocus,
    ...boxProps
  } = {
    ...DEFAULT_TOUCHABLE_PROPS,
    ...props,
  };
  const [isPressed, setIsPressed] = useState(false);
  const [viewProps, style] = usePropsAndStyle(
    {
      ...boxProps,
      ...(isPressed && pressStyle),
      ...(disabled && disabledStyle),
    },
    { resolveValues: 'value' },
  );

  return (
    <Pressable
      {...(viewProps as PressableProps)}
      style={style as ViewStyle}
      disabled={disabled}
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
