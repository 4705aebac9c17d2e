import { useEffect, useMemo } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { createGestureCallbacks } from './pointer/createGestureCallbacks';
import type { GestureTracker } from './pointer/createGestureTracker';

/** The callbacks run on the JavaScript thread, since hit testing reads the scene. */
export function useCanvasGesture(tracker: GestureTracker) {
  // The Worklets plugin rejects a spread in the argument of `usePanGesture`.
  const config = useMemo(
    () => ({
      disableReanimated: true,
      // Pressure is reported only once the gesture is active.
      minDistance: 1,
      ...createGestureCallbacks(tracker),
    }),
    [tracker],
  );
  useEffect(() => () => tracker.cancelGesture(), [tracker]);

  return usePanGesture(config);
}
