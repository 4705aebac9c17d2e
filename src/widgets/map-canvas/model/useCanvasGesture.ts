import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { ViewportController } from './createViewportController';
import { createUiGesture } from './pointer/createUiGesture';
import type {
  GestureEvent,
  GestureListener,
  GesturePolicy,
} from './pointer/types';

/** Returns a gesture that pans and zooms on the UI thread, and passes the rest to `onEvent`. */
export function useCanvasGesture(
  controller: ViewportController,
  policy: GesturePolicy,
  onEvent: GestureListener,
) {
  const sharedPolicy = useSharedValue(policy);
  const [uiGesture] = useState(() => createUiGesture(controller, sharedPolicy));
  const handleEvent = useEffectEvent((event: GestureEvent) =>
    onEvent(event, uiGesture.resolveDrag),
  );

  useLayoutEffect(() => sharedPolicy.set(policy), [sharedPolicy, policy]);
  useEffect(() => {
    const unsubscribe = uiGesture.subscribe(handleEvent);
    return () => {
      unsubscribe();
      uiGesture.cancelGesture();
      handleEvent({ kind: 'cancel' });
    };
  }, [uiGesture]);

  return usePanGesture(uiGesture.config);
}
