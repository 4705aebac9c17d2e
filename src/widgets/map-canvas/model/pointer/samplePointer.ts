import { convertToMapPoint } from '../../lib/viewportMath';
import { readScene } from '../readScene';
import type { PointerContext, PointerInput, PointerSample } from './types';

// In screen pixels.
const TOUCH_TOLERANCE = 14;
const MOUSE_TOLERANCE = 5;

export function samplePointer(
  { store, controller }: PointerContext,
  input: PointerInput,
): PointerSample | null {
  const scene = store.dispatch(readScene());
  const viewport = controller.getViewport();
  return (
    scene && {
      input,
      scene,
      point: convertToMapPoint(viewport, input),
      zoom: viewport.zoom,
      tolerance:
        (input.isTouch ? TOUCH_TOLERANCE : MOUSE_TOLERANCE) / viewport.zoom,
    }
  );
}
