import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import { getMajorBounds } from '@entities/scene/lib/layout/queries/getMajorBounds';
import type { Scene } from '@entities/scene/lib/layout/types';

import {
  alignPoints,
  centerWithinBounds,
  computeFitViewport,
  computeRevealViewport,
  getFitZoom,
  MIN_LEGIBLE_ZOOM,
} from './viewportMath';

const MIN_FIT_ZOOM = 0.7;
/** Up to this zoom, the canvas enlarges the labels of the root and its children. */
const MAX_ENLARGING_ZOOM = 0.37;
/** In screen pixels. */
const ENLARGED_LABEL_HEIGHT = 24;
/** With larger subtrees, few children are on screen at a legible zoom. */
const MAX_NODE_COUNT_PER_CHILD = 5;

/** Shows a focused subtree whole if that is legible, else its root and as many children as can be read. */
export function computeFocusViewport(scene: Scene, area: Rect): Viewport {
  const { root, bounds } = scene;
  if (getFitZoom(bounds, area) >= MIN_FIT_ZOOM) {
    return computeFitViewport(scene, area);
  }
  const majorBounds = getMajorBounds(scene);
  const fitZoom = getFitZoom(majorBounds, area);
  if (fitZoom >= MIN_FIT_ZOOM) {
    const zoom = Math.min(fitZoom, MIN_LEGIBLE_ZOOM);
    const viewport = alignPoints(
      getRectCenter(bounds),
      getRectCenter(area),
      zoom,
    );
    return computeRevealViewport(viewport, majorBounds, area, zoom);
  }
  const childCount = root.children.length;
  const isSparse =
    root.treeNode.subtree.visibleNodeCount >
      childCount * MAX_NODE_COUNT_PER_CHILD &&
    childCount * ENLARGED_LABEL_HEIGHT <= area.height;
  return isSparse
    ? alignPoints(
        getRectCenter(majorBounds),
        getRectCenter(area),
        Math.min(fitZoom, MAX_ENLARGING_ZOOM),
      )
    : centerWithinBounds(getRectCenter(root), bounds, area, MIN_LEGIBLE_ZOOM);
}
