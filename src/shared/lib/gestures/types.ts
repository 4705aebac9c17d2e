import type { ViewProps } from 'react-native';

export type DragTargetEvent = {
  phase: 'active' | 'ended' | 'canceled';
  /** From where the pointer went down, in screen pixels. */
  translationX: number;
  translationY: number;
};

export type DragTargetProps = ViewProps & {
  /** In screen pixels. A shorter movement reports nothing. */
  minDistance: number;
  onDrag: (event: DragTargetEvent) => void;
};
