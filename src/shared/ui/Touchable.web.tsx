import { styled } from '@tamagui/core';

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

export function Touchable({ keepsFocus, ...props }: TouchableProps) {
  return <ButtonElement {...(keepsFocus && preventFocusProps)} {...props} />;
}
