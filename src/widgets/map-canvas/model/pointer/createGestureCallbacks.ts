import {
  type GestureTouchEvent,
  PointerType,
} from 'react-native-gesture-handler';

import type { GestureTracker } from './createGestureTracker';

type Touch = GestureTouchEvent['changedTouches'][number];

/**
 * Connects the events of a pan gesture to `tracker`. A touch event does not say
 * which touch is a stylus, and on Android its `pointerType` lags by one event.
 * So the first touch becomes the stylus when a pan event carries `stylusData`.
 */
export function createGestureCallbacks(tracker: GestureTracker) {
  'worklet';
  let firstTouch: Touch | undefined;
  /** Defined while `firstTouch` is a stylus. */
  let pressure: number | undefined;

  const cancelTouches = () => {
    if (pressure === undefined) {
      tracker.cancelPointers();
    } else {
      tracker.cancelGesture();
    }
    firstTouch = pressure = undefined;
  };
  const readStylusData = ({
    stylusData,
  }: {
    stylusData?: { pressure: number };
  }) => {
    if (stylusData && firstTouch) {
      if (pressure === undefined) {
        tracker.pressStylus({
          ...firstTouch,
          pressure: stylusData.pressure || 0,
        });
      }
      // A pencil without a force sensor reports 0 / 0.
      pressure = stylusData.pressure || 0;
    }
  };

  return {
    onBegin: readStylusData,
    onUpdate: readStylusData,
    onTouchesDown({
      changedTouches,
      numberOfTouches,
      pointerType,
    }: GestureTouchEvent) {
      if (numberOfTouches === changedTouches.length) {
        cancelTouches();
        [firstTouch] = changedTouches;
      }
      changedTouches.forEach(touch =>
        tracker.pressPointer(touch, pointerType !== PointerType.MOUSE),
      );
    },
    onTouchesMove({ changedTouches }: GestureTouchEvent) {
      for (const touch of changedTouches) {
        firstTouch = touch.id === firstTouch?.id ? touch : firstTouch;
        if (touch === firstTouch && pressure !== undefined) {
          tracker.moveStylus({ ...touch, pressure });
        } else {
          tracker.movePointer(touch);
        }
      }
    },
    onTouchesUp({ changedTouches }: GestureTouchEvent) {
      for (const touch of changedTouches) {
        const isFirstTouch = touch.id === firstTouch?.id;
        if (isFirstTouch && pressure !== undefined) {
          tracker.releaseStylus(touch);
        } else {
          tracker.releasePointer(touch);
        }
        if (isFirstTouch) {
          firstTouch = pressure = undefined;
        }
      }
    },
    onTouchesCancel: cancelTouches,
    onDeactivate: (event: { velocityX: number; velocityY: number }) =>
      tracker.continuePan({ x: event.velocityX, y: event.velocityY }),
  };
}
