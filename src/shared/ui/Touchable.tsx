import { type GetProps, styled, type TamaguiElement } from '@tamagui/core';
import type { Ref } from 'react';
import { Platform } from 'react-native';

import { Box } from './Stacks';

const TouchableFrame = styled(Box, {
  render: 'button',
  role: 'button',
  tabIndex: 0,
  backgroundColor: 'transparent',
  borderRadius: '$control',
  cursor: 'pointer',
  userSelect: 'none',
  hoverStyle: { backgroundColor: '$hover' },
  pressStyle: { backgroundColor: '$pressed' },
  disabledStyle: { opacity: 0.4, cursor: 'default' },
});

const preventFocusProps = Platform.select<object>({
  web: {
    onMouseDownCapture: (event: { preventDefault: () => void }) =>
      event.preventDefault(),
  },
});

export type TouchableProps = GetProps<typeof TouchableFrame> & {
  ref?: Ref<TamaguiElement>;
  /** A press leaves the focus in the current text input. */
  keepsFocus?: boolean;
};

export function Touchable({ keepsFocus, ...frameProps }: TouchableProps) {
  return (
    <TouchableFrame {...(keepsFocus && preventFocusProps)} {...frameProps} />
  );
}
