import { useEffect } from 'react';

import {
  CANVAS_FRAME_ID,
  CANVAS_INPUT_ID,
  CANVAS_SURFACE_ID,
} from '../lib/elementIds';
import { applyWheelEvent } from './applyWheelEvent.web';
import type { ViewportController } from './createViewportController';

const MIDDLE_BUTTON_MASK = 4;

/** Pans and zooms with the wheel, the trackpad and the middle button. */
export function useMouseInput(controller: ViewportController): void {
  useEffect(() => {
    const frame = document.getElementById(CANVAS_FRAME_ID);
    const surface = document.getElementById(CANVAS_SURFACE_ID);
    const abortController = new AbortController();
    const options = { signal: abortController.signal, passive: false };

    const handleWheel = (event: WheelEvent) => {
      if (
        event.target instanceof Element &&
        event.target.closest(`#${CANVAS_SURFACE_ID}, #${CANVAS_INPUT_ID}`)
      ) {
        applyWheelEvent(controller, event, {
          x: event.clientX,
          y: event.clientY,
        });
      }
    };
    const handlePointerMove = (event: PointerEvent) => {
      if (event.buttons === MIDDLE_BUTTON_MASK) {
        controller.panViewport({ x: event.movementX, y: event.movementY });
      }
    };

    frame?.addEventListener('wheel', handleWheel, options);
    surface?.addEventListener('pointermove', handlePointerMove, options);
    return () => abortController.abort();
  }, [controller]);
}
