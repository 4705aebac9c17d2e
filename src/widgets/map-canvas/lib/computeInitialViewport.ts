import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import { listNodesInRect } from '@entities/scene/lib/queries/findNodes';
import type { Rect, Scene, Viewport } from '@entities/scene/model/types';

import {
  centerWithinBounds,
  clampValue,
  computeFitViewport,
  convertToMapRect,
  getFitZoom,
} from './viewportMath';

/** Below this zoom the labels of the whole map are too small to read. */
const MIN_OVERVIEW_ZOOM = 0.45;
const MIN_DETAIL_ZOOM = 0.7;
/** In map pixels: two levels of typical labels beside the root. */
const BRANCH_EXTENT = 360;
const HORIZONTAL_SIGNS = { right: 1, left: -1, down: 0 };

/** On a narrow screen the root moves aside to show its first branches. */
function computeDetailViewport({ root, bounds }: Scene, area: Rect): Viewport {
  const zoom = clampValue(area.width / (2 * BRANCH_EXTENT), MIN_DETAIL_ZOOM, 1);
  const shift = Math.max(
    0,
    BRANCH_EXTENT + (root.width - area.width / zoom) / 2,
  );
  const sign = HORIZONTAL_SIGNS[(root.children[0] ?? root).direction];
  const { x, y } = getRectCenter(root);
  return centerWithinBounds({ x: x + sign * shift, y }, bounds, area, zoom);
}

/** `storedViewport` is used unless the map has changed so that it shows no node. */
export function computeInitialViewport(
  scene: Scene,
  area: Rect,
  storedViewport?: Viewport,
): Viewport {
  if (
    storedViewport &&
    listNodesInRect(scene, convertToMapRect(storedViewport, area)).length > 0
  ) {
    return storedViewport;
  }
  return getFitZoom(scene.bounds, area) >= MIN_OVERVIEW_ZOOM
    ? computeFitViewport(scene, area)
    : computeDetailViewport(scene, area);
}
