import { containsRect, inflateRect } from '@entities/scene/lib/geometry/rects';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';

import {
  computeFitViewport,
  convertToMapRect,
  MIN_LEGIBLE_ZOOM,
} from './viewportMath';

/** Below this zoom, a view of a part of the map is also an overview. */
const MAX_PARTIAL_OVERVIEW_ZOOM = 0.6;
/** In screen pixels: a panel that opened after Fit can cover this much of the map. */
const AREA_TOLERANCE = 70;

type SceneExtent = Pick<Scene, 'bounds'>;

export type Overview = { viewport: Viewport; area: Rect; isComplete: boolean };

function showsWholeMap(
  { bounds }: SceneExtent,
  viewport: Viewport,
  area: Rect,
) {
  return containsRect(convertToMapRect(viewport, area), bounds);
}

export function findOverview(
  scene: SceneExtent,
  viewport: Viewport,
  area: Rect,
): Overview | null {
  const isComplete = showsWholeMap(
    scene,
    viewport,
    inflateRect(area, AREA_TOLERANCE),
  );
  const maxZoom = isComplete ? MIN_LEGIBLE_ZOOM : MAX_PARTIAL_OVERVIEW_ZOOM;
  return viewport.zoom < maxZoom ? { viewport, area, isComplete } : null;
}

/** An overview of the whole map is fitted again when the map has outgrown it. */
export function computeReturnViewport(
  scene: SceneExtent,
  { viewport, area, isComplete }: Overview,
): Viewport {
  return isComplete && !showsWholeMap(scene, viewport, inflateRect(area, 1))
    ? computeFitViewport(scene, area)
    : viewport;
}
