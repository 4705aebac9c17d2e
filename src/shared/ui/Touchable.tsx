import { usePropsAndStyle } from '@tamagui/core';
import { useState } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { runAfterTextCommit } from '@shared/lib/text/pendingText';

import { useGuardedPress } from './double-tap/useGuardedPress';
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
    isRepeatable,
    ...boxProps
  } = {
    ...DEFAULT_TOUCHABLE_PROPS,
    ...props,
  };
  const handlePress = useGuardedPress({
    onPress: onPress && (() => runAfterTextCommit(onPress)),
    label: props['aria-label'],
    isDisabled: disabled,
    isRepeatable,
  });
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
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
