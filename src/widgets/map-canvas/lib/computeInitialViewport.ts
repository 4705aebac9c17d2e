import { getRectCenter, unionRects } from '@entities/scene/lib/geometry/rects';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import { listNodesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import { getMajorBounds } from '@entities/scene/lib/layout/queries/getMajorBounds';
import {
  getZoomLevel,
  listEnlargedLabels,
} from '@entities/scene/lib/layout/queries/listEnlargedLabels';
import type { Scene } from '@entities/scene/lib/layout/types';

import { computeFocusViewport } from './computeFocusViewport';
import {
  alignPoints,
  centerWithinBounds,
  clampValue,
  computeFitViewport,
  computeRevealViewport,
  convertToMapRect,
  getFitZoom,
} from './viewportMath';

/** Below this zoom the labels of the whole map are too small to read. */
const MIN_OVERVIEW_ZOOM = 0.45;
/** Below this zoom the labels of major branches are too. */
const MIN_MAJOR_ZOOM = 0.2;
const MIN_DETAIL_ZOOM = 0.7;
const ZOOM_LEVEL_TOLERANCE = 0.001;
/** In map pixels: two levels of typical labels beside the root. */
const BRANCH_EXTENT = 360;
const HORIZONTAL_SIGNS = { right: 1, left: -1, down: 0 };

function getDetailZoom(area: Rect): number {
  return clampValue(area.width / (2 * BRANCH_EXTENT), MIN_DETAIL_ZOOM, 1);
}

/** On a narrow screen the root moves aside to show its first branches. */
function computeDetailViewport({ root }: Scene, area: Rect): Viewport {
  const zoom = getDetailZoom(area);
  const shift = Math.max(
    0,
    BRANCH_EXTENT + (root.width - area.width / zoom) / 2,
  );
  const sign = HORIZONTAL_SIGNS[(root.children[0] ?? root).direction];
  const { x, y } = getRectCenter(root);
  return centerWithinBounds(
    { x: x + sign * shift, y },
    root.subtreeBounds,
    area,
    zoom,
  );
}

/** Shows the root and every major branch, with their enlarged labels, if they fit. */
function computeMajorViewport(scene: Scene, area: Rect): Viewport | null {
  const nodeBounds = getMajorBounds(scene);
  const maxZoom = Math.min(getFitZoom(nodeBounds, area), getDetailZoom(area));
  if (maxZoom < MIN_MAJOR_ZOOM) {
    return null;
  }
  const bounds = listEnlargedLabels(scene, maxZoom)
    .map(({ rect }) => rect)
    .reduce(unionRects, nodeBounds);
  // A lower zoom level would enlarge the labels again.
  const minZoom = getZoomLevel(maxZoom) + ZOOM_LEVEL_TOLERANCE;
  const zoom = Math.min(maxZoom, Math.max(minZoom, getFitZoom(bounds, area)));
  return zoom === minZoom
    ? alignPoints(getRectCenter(bounds), getRectCenter(area), zoom)
    : computeRevealViewport(
        alignPoints(
          getRectCenter(scene.root.subtreeBounds),
          getRectCenter(area),
          zoom,
        ),
        bounds,
        area,
        zoom,
      );
}

/** `storedViewport`, of the whole map, is used unless the map has changed so that it shows no node. */
export function computeInitialViewport(
  scene: Scene,
  area: Rect,
  storedViewport?: Viewport,
): Viewport {
  if (scene.tree.root.source) {
    return computeFocusViewport(scene, area);
  }
  if (
    storedViewport &&
    listNodesInRect(scene, convertToMapRect(storedViewport, area)).length > 0
  ) {
    return storedViewport;
  }
  const isLegible = (bounds: Rect) =>
    getFitZoom(bounds, area) >= MIN_OVERVIEW_ZOOM;
  // Reading `scene.bounds` routes most relations.
  return isLegible(scene.root.subtreeBounds) && isLegible(scene.bounds)
    ? computeFitViewport(scene, area)
    : (computeMajorViewport(scene, area) ?? computeDetailViewport(scene, area));
}
