import { useEffect } from 'react';

import {
  CANVAS_FRAME_ID,
  CANVAS_INPUT_ID,
  CANVAS_SURFACE_ID,
} from '../lib/elementIds';
import { clampValue, zoomAtPoint } from '../lib/viewportMath';
import type { ViewportController } from './createViewportController';
import type { GestureTracker } from './pointer/createGestureTracker';

const WHEEL_LINE_HEIGHT = 20;
/** A trackpad pinch reports deltas of a few pixels, a wheel notch about 100. */
const MAX_ZOOM_DELTA = 25;
const ZOOM_PER_DELTA = 0.01;
const MIDDLE_BUTTON_MASK = 4;

const getPoint = (event: MouseEvent) => ({
  x: event.clientX,
  y: event.clientY,
});

/** Handles the wheel, trackpad, hovering, and the middle and right buttons. */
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
        !(event.target instanceof Element) ||
        !event.target.closest(`#${CANVAS_SURFACE_ID}, #${CANVAS_INPUT_ID}`)
      ) {
        return;
      }
      event.preventDefault();
      const unit =
        event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE_HEIGHT;
      const x = -event.deltaX * unit;
      const y = -event.deltaY * unit;
      if (event.ctrlKey || event.metaKey) {
        const viewport = controller.getViewport();
        const delta = clampValue(y, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA);
        const zoom = viewport.zoom * Math.exp(delta * ZOOM_PER_DELTA);
        controller.setViewport(zoomAtPoint(viewport, getPoint(event), zoom));
      } else {
        controller.panViewport(
          event.shiftKey && x === 0 ? { x: y, y: 0 } : { x, y },
        );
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

    frame?.addEventListener('wheel', handleWheel, options);
    surface?.addEventListener('pointermove', handlePointerMove, options);
    surface?.addEventListener(
      'pointerleave',
      () => tracker.hoverPointer(null),
      options,
    );
    surface?.addEventListener('contextmenu', handleContextMenu, options);
    return () => abortController.abort();
  }, [controller, tracker]);
}
