import { styled } from '@tamagui/core';

import { useGuardedPress } from './double-tap/useGuardedPress';
import { Box } from './Stacks';
import { DEFAULT_TOUCHABLE_PROPS, type TouchableProps } from './touchableProps';

const ButtonElement = styled(Box, {
  ...DEFAULT_TOUCHABLE_PROPS,
  render: 'button',
  tabIndex: 0,
  cursor: 'pointer',
  userSelect: 'none',
  hoverStyle: { backgroundColor: '$hover' },
});

const preventFocusProps = {
  onMouseDownCapture: (event: { preventDefault: () => void }) =>
    event.preventDefault(),
};

export function Touchable({
  onPress,
  keepsFocus,
  isRepeatable,
  ...props
}: TouchableProps) {
  const handlePress = useGuardedPress({
    onPress,
    label: props['aria-label'],
    isDisabled: props.disabled,
    isRepeatable,
  });

  return (
    <ButtonElement
      {...(keepsFocus && preventFocusProps)}
      {...props}
      onPress={handlePress}
    />
  );
}
