import {
  getBoundingRect,
  getRectCenter,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect, Viewport } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';

const MIN_ZOOM = 0.25;
const MAX_ZOOM = 4;
export const MIN_LEGIBLE_ZOOM = 0.8;
const ZOOM_STEPS = [MIN_ZOOM, 0.35, 0.5, 0.75, 1, 1.25, 1.5, 2, 3, MAX_ZOOM];
const ZOOM_STEP_TOLERANCE = 0.01;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function convertToMapPoint(
  { x, y, zoom }: Viewport,
  point: Point,
): Point {
  'worklet';
  return { x: (point.x - x) / zoom, y: (point.y - y) / zoom };
}

export function convertToMapRect(viewport: Viewport, rect: Rect): Rect {
  return {
    ...convertToMapPoint(viewport, rect),
    width: rect.width / viewport.zoom,
    height: rect.height / viewport.zoom,
  };
}

/** Returns the viewport that shows `mapPoint` at `screenPoint`. */
export function alignPoints(
  mapPoint: Point,
  screenPoint: Point,
  zoom: number,
): Viewport {
  'worklet';
  return {
    x: screenPoint.x - mapPoint.x * zoom,
    y: screenPoint.y - mapPoint.y * zoom,
    zoom,
  };
}

/** Only a fit goes below `MIN_ZOOM`. From there, the user can only zoom in. */
function clampZoom(viewport: Viewport, zoom: number): number {
  'worklet';
  return clampValue(zoom, Math.min(MIN_ZOOM, viewport.zoom), MAX_ZOOM);
}

export function zoomAtPoint(
  viewport: Viewport,
  screenPoint: Point,
  zoom: number,
): Viewport {
  return alignPoints(
    convertToMapPoint(viewport, screenPoint),
    screenPoint,
    clampZoom(viewport, zoom),
  );
}

/** Pans and zooms so that the map stays under the moving pointers. */
export function followPointers(
  viewport: Viewport,
  previousPoints: Point[],
  nextPoints: Point[],
): Viewport {
  'worklet';
  const previous = getBoundingRect(previousPoints);
  const next = getBoundingRect(nextPoints);
  const getSpan = ({ width, height }: Rect) =>
    Math.max(1, Math.hypot(width, height));
  return alignPoints(
    convertToMapPoint(viewport, getRectCenter(previous)),
    getRectCenter(next),
    clampZoom(viewport, viewport.zoom * (getSpan(next) / getSpan(previous))),
  );
}

export function getNextZoom(zoom: number, direction: -1 | 1): number {
  const steps = ZOOM_STEPS.filter(
    step => (step - zoom) * direction > ZOOM_STEP_TOLERANCE,
  );
  return steps.at(direction > 0 ? 0 : -1) ?? zoom;
}

export function getFitZoom(rect: Rect, area: Rect): number {
  return Math.min(area.width / rect.width, area.height / rect.height);
}

/** Centres `point`, or the nearest point that shows no less of `bounds`. */
export function centerWithinBounds(
  point: Point,
  bounds: Rect,
  area: Rect,
  zoom: number,
): Viewport {
  const center = getRectCenter(bounds);
  const overflowX = Math.max(0, bounds.width - area.width / zoom) / 2;
  const overflowY = Math.max(0, bounds.height - area.height / zoom) / 2;
  return alignPoints(
    {
      x: clampValue(point.x, center.x - overflowX, center.x + overflowX),
      y: clampValue(point.y, center.y - overflowY, center.y + overflowY),
    },
    getRectCenter(area),
    zoom,
  );
}

export function computeFitViewport(
  { bounds }: Pick<Scene, 'bounds'>,
  area: Rect,
): Viewport {
  const zoom = Math.min(getFitZoom(bounds, area), 1);
  return alignPoints(getRectCenter(bounds), getRectCenter(area), zoom);
}

/** Prefers the end of a range that is too long, since the caret is there. */
function getRevealShift(
  start: number,
  length: number,
  areaStart: number,
  areaLength: number,
): number {
  return Math.min(
    Math.max(0, areaStart - start),
    areaStart + areaLength - start - length,
  );
}

/** Returns the smallest change of `viewport` that shows `rect` inside `area`. */
export function computeRevealViewport(
  viewport: Viewport,
  rect: Rect,
  area: Rect,
  minZoom = Math.min(MIN_ZOOM, viewport.zoom),
): Viewport {
  const { x, y, zoom } = alignPoints(
    rect,
    {
      x: viewport.x + rect.x * viewport.zoom,
      y: viewport.y + rect.y * viewport.zoom,
    },
    Math.min(
      Math.max(viewport.zoom, minZoom),
      Math.max(getFitZoom(rect, area), minZoom),
    ),
  );
  return {
    x:
      x +
      getRevealShift(x + rect.x * zoom, rect.width * zoom, area.x, area.width),
    y:
      y +
      getRevealShift(
        y + rect.y * zoom,
        rect.height * zoom,
        area.y,
        area.height,
      ),
    zoom,
  };
}
