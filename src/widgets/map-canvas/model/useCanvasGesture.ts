import { useEffect } from 'react';
import { PointerType, usePanGesture } from 'react-native-gesture-handler';

import type { GestureTracker } from './pointer/createGestureTracker';

/** The callbacks run on the JavaScript thread, since hit testing reads the scene. */
export function useCanvasGesture(tracker: GestureTracker) {
  useEffect(() => () => tracker.cancelGesture(), [tracker]);

  return usePanGesture({
    disableReanimated: true,
    onTouchesDown: ({ changedTouches, numberOfTouches, pointerType }) => {
      if (numberOfTouches === changedTouches.length) {
        tracker.cancelGesture();
      }
      changedTouches.forEach(touch =>
        tracker.pressPointer(touch, pointerType !== PointerType.MOUSE),
      );
    },
    onTouchesMove: ({ changedTouches }) =>
      changedTouches.forEach(touch => tracker.movePointer(touch)),
    onTouchesUp: ({ changedTouches }) =>
      changedTouches.forEach(touch => tracker.releasePointer(touch)),
    onTouchesCancel: () => tracker.cancelGesture(),
    onDeactivate: ({ velocityX, velocityY }) =>
      tracker.continuePan({ x: velocityX, y: velocityY }),
  });
}
