import {
  type GestureTouchEvent,
  PointerType,
} from 'react-native-gesture-handler';

import { getDistance } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';

import { followPointers } from '../../lib/viewportMath';
import type { ViewportController } from '../createViewportController';

/** In screen pixels. */
const TAP_SLOP = 9;

/** Returns the configuration of a pan gesture that only pans, pinches and taps. */
export function createPreviewGesture(
  controller: ViewportController,
  onTap: (point: Point) => void,
) {
  const pointers = new Map<number, Point>();
  let phase: 'press' | 'pan' | 'pinch' = 'press';
  let isMouse = false;

  return {
    disableReanimated: true,
    minDistance: 1,
    onTouchesDown(event: GestureTouchEvent) {
      controller.stopTransition();
      if (event.numberOfTouches === event.changedTouches.length) {
        pointers.clear();
      }
      event.changedTouches.forEach(touch => pointers.set(touch.id, touch));
      phase = pointers.size > 1 ? 'pinch' : 'press';
      isMouse = event.pointerType === PointerType.MOUSE;
    },
    onTouchesMove({ changedTouches }: GestureTouchEvent) {
      const previousPoints = [...pointers.values()];
      for (const touch of changedTouches) {
        const previous = pointers.get(touch.id);
        if (
          previous &&
          (phase !== 'press' || getDistance(previous, touch) >= TAP_SLOP)
        ) {
          phase = phase === 'press' ? 'pan' : phase;
          pointers.set(touch.id, touch);
        }
      }
      if (phase !== 'press' && pointers.size > 0) {
        controller.setViewport(
          followPointers(controller.getViewport(), previousPoints, [
            ...pointers.values(),
          ]),
        );
      }
    },
    onTouchesUp({ changedTouches }: GestureTouchEvent) {
      for (const touch of changedTouches) {
        if (pointers.delete(touch.id) && phase === 'press') {
          onTap(touch);
        }
      }
    },
    onTouchesCancel: () => pointers.clear(),
    onDeactivate(event: { velocityX: number; velocityY: number }) {
      if (phase === 'pan' && !isMouse) {
        controller.startInertia({ x: event.velocityX, y: event.velocityY });
      }
    },
  };
}
