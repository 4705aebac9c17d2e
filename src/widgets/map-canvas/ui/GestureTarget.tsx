import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { gestureTargetProps } from '@shared/lib/gestures/gestureTargetProps';

import { useCanvasGesture } from '../model/useCanvasGesture';
import type { GestureTargetProps } from './gestureTargetTypes';

/** A view whose pointers pan and zoom `controller`, on the UI thread. */
export function GestureTarget({
  controller,
  policy,
  onEvent,
  ...viewProps
}: GestureTargetProps) {
  const gesture = useCanvasGesture(controller, policy, onEvent);

  return (
    <GestureDetector gesture={gesture}>
      <View {...gestureTargetProps} {...viewProps} />
    </GestureDetector>
  );
}
