import type { Point } from '@entities/scene/lib/geometry/types';

import { createGestureRecognizer } from './createGestureRecognizer';
import type { PointerPosition, RecognizerOptions } from './types';

/** Gesture Handler numbers its pointers from 0. */
const STYLUS_POINTER_ID = -1;

type StylusPosition = Required<PointerPosition>;

export type GestureTracker = ReturnType<typeof createGestureTracker>;

/**
 * Recognizes gestures, and gives a stylus exclusive use of the canvas: a touch
 * that overlaps its contact in time is ignored until that touch ends.
 */
export function createGestureTracker(options: RecognizerOptions) {
  'worklet';
  const recognizer = createGestureRecognizer(options);
  let isStylusDown = false;

  return {
    ...recognizer,
    pressPointer(pointer: Point & { id: number }, isTouch: boolean) {
      if (!isStylusDown) {
        recognizer.pressPointer(pointer, isTouch);
      }
    },
    continuePan(velocity: Point) {
      if (!isStylusDown) {
        recognizer.continuePan(velocity);
      }
    },
    /** Cancels the gesture of the fingers or the mouse. */
    cancelPointers() {
      if (!isStylusDown) {
        recognizer.cancelGesture();
      }
    },
    cancelGesture() {
      isStylusDown = false;
      recognizer.cancelGesture();
    },
    pressStylus(position: StylusPosition) {
      recognizer.cancelGesture();
      isStylusDown = true;
      options.emitEvent({ kind: 'stylusDown' });
      recognizer.pressPointer({ ...position, id: STYLUS_POINTER_ID }, true);
    },
    moveStylus: (position: StylusPosition) =>
      recognizer.movePointer({ ...position, id: STYLUS_POINTER_ID }),
    releaseStylus(position: Point) {
      isStylusDown = false;
      recognizer.releasePointer({ ...position, id: STYLUS_POINTER_ID });
    },
  };
}
