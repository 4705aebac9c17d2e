import type { Point } from '@entities/scene/lib/geometry/types';

import { clampValue, zoomAtPoint } from '../lib/viewportMath';
import type { ViewportController } from './createViewportController';

const WHEEL_LINE_HEIGHT = 20;
/** A trackpad pinch reports deltas of a few pixels, a wheel notch about 100. */
const MAX_ZOOM_DELTA = 25;
const ZOOM_PER_DELTA = 0.01;

/** Pans, or with Ctrl or Command zooms about `point`. */
export function applyWheelEvent(
  controller: ViewportController,
  event: WheelEvent,
  point: Point,
): void {
  event.preventDefault();
  const unit =
    event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE_HEIGHT;
  const x = -event.deltaX * unit;
  const y = -event.deltaY * unit;
  if (event.ctrlKey || event.metaKey) {
    const viewport = controller.getViewport();
    const delta = clampValue(y, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA);
    const zoom = viewport.zoom * Math.exp(delta * ZOOM_PER_DELTA);
    controller.setViewport(zoomAtPoint(viewport, point, zoom));
  } else {
    controller.panViewport(
      event.shiftKey && x === 0 ? { x: y, y: 0 } : { x, y },
    );
  }
}
