import type { BoxProps } from './Stacks';

export type TouchableProps = Omit<BoxProps, 'onPress'> & {
  onPress?: () => void;
  /** A press leaves the focus in the current text input. */
  keepsFocus?: boolean;
  /**
   * Whether a double tap presses twice. By default it does unless the first
   * press has removed, covered, disabled or relabelled the control.
   */
  isRepeatable?: boolean;
};

export const DEFAULT_TOUCHABLE_PROPS = {
  role: 'button',
  minWidth: 0,
  backgroundColor: 'transparent',
  borderRadius: '$control',
  pressStyle: { backgroundColor: '$pressed' },
  disabledStyle: { opacity: 0.4, cursor: 'auto' },
} as const;
