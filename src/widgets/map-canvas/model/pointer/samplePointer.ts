import type { Point } from '@entities/scene/model/types';

import { convertToMapPoint } from '../../lib/viewportMath';
import { selectScene } from '../selectScene';
import type { PointerContext, PointerSample } from './types';

// In screen pixels.
const TOUCH_TOLERANCE = 14;
const MOUSE_TOLERANCE = 5;

/** A pointer position in screen space. */
export type PointerInput = Point & { isTouch: boolean };

export function samplePointer(
  { store, controller }: PointerContext,
  input: PointerInput,
): PointerSample | null {
  const scene = selectScene(store.getState());
  const viewport = controller.getViewport();
  return (
    scene && {
      scene,
      point: convertToMapPoint(viewport, input),
      tolerance:
        (input.isTouch ? TOUCH_TOLERANCE : MOUSE_TOLERANCE) / viewport.zoom,
    }
  );
}
