import { getRectCenter, unionRects } from '@entities/scene/lib/geometry/rects';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

import { computeInitialViewport } from './computeInitialViewport';
import {
  centerWithinBounds,
  computeFitViewport,
  getFitZoom,
} from './viewportMath';

const MIN_PREVIEW_ZOOM = 0.55;

/** Shows the subtree of `node` legibly, with as much context as fits. */
export function computePreviewViewport(
  scene: Scene,
  area: Rect,
  node: SceneNode | undefined,
): Viewport {
  if (!node) {
    return computeInitialViewport(scene, area);
  }
  const { subtreeBounds, parent } = node;
  const bounds = [
    scene.bounds,
    unionRects(subtreeBounds, parent ?? node),
    subtreeBounds,
  ].find(rect => getFitZoom(rect, area) >= MIN_PREVIEW_ZOOM);
  return bounds
    ? computeFitViewport({ bounds }, area)
    : centerWithinBounds(
        getRectCenter(node),
        subtreeBounds,
        area,
        MIN_PREVIEW_ZOOM,
      );
}
