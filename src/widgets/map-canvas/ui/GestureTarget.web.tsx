import { useEffectEvent, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { gestureTargetProps } from '@shared/lib/gestures/gestureTargetProps';
import { gestureTargetStyle } from '@shared/lib/gestures/gestureTargetStyle.web';

import {
  createGestureTracker,
  type GestureTracker,
} from '../model/pointer/createGestureTracker';
import { listenForPointers } from '../model/pointer/listenForPointers.web';
import type { GestureTargetProps } from './gestureTargetTypes';

/** A view whose pointers pan and zoom `controller`. */
export function GestureTarget({
  id,
  controller,
  policy,
  onEvent,
  style,
  children,
}: GestureTargetProps) {
  const getPolicy = useEffectEvent(() => policy);
  const handleEvent = useEffectEvent(onEvent);

  useLayoutEffect(() => {
    const surface = document.getElementById(id);
    const abortController = new AbortController();
    const tracker: GestureTracker = createGestureTracker({
      viewportStore: controller,
      getPolicy,
      emitEvent: event => handleEvent(event, tracker.resolveDrag),
    });
    if (surface) {
      listenForPointers(surface, tracker, abortController.signal);
    }
    return () => {
      abortController.abort();
      tracker.cancelGesture();
    };
  }, [id, controller]);

  return (
    <View id={id} {...gestureTargetProps} style={[style, gestureTargetStyle]}>
      {children}
    </View>
  );
}
