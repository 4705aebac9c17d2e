import { useEffect } from 'react';

import {
  CANVAS_FRAME_ID,
  CANVAS_INPUT_ID,
  CANVAS_SURFACE_ID,
} from '../lib/elementIds';
import { applyWheelEvent } from './applyWheelEvent.web';
import type { ViewportController } from './createViewportController';
import type { GestureTracker } from './pointer/createGestureTracker';
import { listenForStylus } from './pointer/listenForStylus.web';

const MIDDLE_BUTTON_MASK = 4;

const getPoint = (event: MouseEvent) => ({
  x: event.clientX,
  y: event.clientY,
});

/** Handles the wheel, trackpad, stylus, hovering, and the middle and right buttons. */
export function useMouseInput(
  controller: ViewportController,
  tracker: GestureTracker,
): void {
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
        applyWheelEvent(controller, event, getPoint(event));
      }
    };
    const handlePointerMove = (event: PointerEvent) => {
      if (event.buttons === MIDDLE_BUTTON_MASK) {
        controller.panViewport({ x: event.movementX, y: event.movementY });
      } else if (event.buttons === 0) {
        tracker.hoverPointer(getPoint(event));
      }
    };
    const handleContextMenu = (event: MouseEvent) => {
      event.preventDefault();
      tracker.openContextMenu(getPoint(event));
    };

    window.addEventListener(
      'pointerdown',
      ({ shiftKey, ctrlKey, metaKey }) =>
        tracker.setModifierKeys({
          hasShift: shiftKey,
          hasMod: ctrlKey || metaKey,
        }),
      { ...options, capture: true },
    );
    frame?.addEventListener('wheel', handleWheel, options);
    surface?.addEventListener('pointermove', handlePointerMove, options);
    surface?.addEventListener(
      'pointerleave',
      () => tracker.hoverPointer(null),
      options,
    );
    surface?.addEventListener('contextmenu', handleContextMenu, options);
    if (surface) {
      listenForStylus(surface, tracker, abortController.signal);
    }
    return () => abortController.abort();
  }, [controller, tracker]);
}
