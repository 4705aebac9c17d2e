import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { gestureTargetProps } from './gestureTargetProps';
import type { DragTargetEvent, DragTargetProps } from './types';

/** A view that reports the drags that start on it, on the JavaScript thread. */
export function DragTarget({
  minDistance,
  onDrag,
  ...viewProps
}: DragTargetProps) {
  // The gesture's own translation omits the movement before it activated.
  const startPosition = useRef({ absoluteX: 0, absoluteY: 0 });
  const reportDrag = (
    phase: DragTargetEvent['phase'],
    { absoluteX, absoluteY }: typeof startPosition.current,
  ) =>
    onDrag({
      phase,
      translationX: absoluteX - startPosition.current.absoluteX,
      translationY: absoluteY - startPosition.current.absoluteY,
    });
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance,
    onBegin: event => {
      startPosition.current = event;
    },
    onUpdate: event => reportDrag('active', event),
    onDeactivate: event =>
      reportDrag(event.canceled ? 'canceled' : 'ended', event),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...gestureTargetProps} {...viewProps} />
    </GestureDetector>
  );
}
