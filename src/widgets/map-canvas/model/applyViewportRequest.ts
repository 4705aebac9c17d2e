import type { ElementReference } from '@abstract/records/tree';
import type { ViewportRequest } from '@entities/editor/model/types';
import {
  containsRect,
  getRectCenter,
  inflateRect,
} from '@entities/scene/lib/geometry/rects';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import { findNearestNode } from '@entities/scene/lib/layout/queries/findNodes';
import { getElementBounds } from '@entities/scene/lib/layout/queries/getElementBounds';
import { getLabelFrame } from '@entities/scene/lib/layout/queries/getLabelFrame';
import type { Scene } from '@entities/scene/lib/layout/types';

import { computeAnchorOffset } from '../lib/computeAnchorOffset';
import {
  alignPoints,
  computeFitViewport,
  computeRevealViewport,
  convertToMapRect,
  getFitZoom,
  getNextZoom,
  MIN_LEGIBLE_ZOOM,
  zoomAtPoint,
} from '../lib/viewportMath';
import type { ViewportController } from './createViewportController';

// In map pixels.
const REVEAL_MARGIN = 16;
/** Leaves space for the adjacent node. */
const FOLLOW_MARGIN = 32;
/** Major labels are large enough to edit at this zoom. */
const MIN_MAJOR_EDIT_ZOOM = 0.55;

export function getRevealRect(scene: Scene, element: ElementReference) {
  const rect =
    element.kind === 'relation'
      ? getLabelFrame(scene, element)
      : getElementBounds(scene, element);
  return rect && inflateRect(rect, REVEAL_MARGIN);
}

function hasOnlyMajorLabels(
  { tree: { root } }: Scene,
  { kind }: ElementReference,
) {
  return (
    kind === 'node' &&
    !root.source &&
    root.descendantCount === root.children.length
  );
}

/** Keeps a new map whole on a phone while its first branches are added. */
function computeMajorEditViewport(
  viewport: Viewport,
  scene: Scene,
  editedRect: Rect,
  area: Rect,
): Viewport {
  const fitZoom = getFitZoom(scene.bounds, area);
  if (fitZoom < MIN_MAJOR_EDIT_ZOOM) {
    return computeRevealViewport(
      viewport,
      editedRect,
      area,
      MIN_MAJOR_EDIT_ZOOM,
    );
  }
  return fitZoom < viewport.zoom
    ? computeFitViewport(scene, area)
    : computeRevealViewport(viewport, scene.bounds, area, MIN_MAJOR_EDIT_ZOOM);
}

export function applyViewportRequest(
  controller: ViewportController,
  request: ViewportRequest,
  scene: Scene,
  previousScene = scene,
): void {
  const area = controller.getArea();
  const viewport = controller.getTargetViewport();
  if (request.kind === 'zoom') {
    const { direction } = request;
    const zoom = direction === 0 ? 1 : getNextZoom(viewport.zoom, direction);
    controller.animateViewport(
      zoomAtPoint(viewport, getRectCenter(area), zoom),
    );
    return;
  }
  if (request.kind === 'fit') {
    controller.animateViewport(computeFitViewport(scene, area));
    return;
  }
  const visibleRect = convertToMapRect(viewport, area);
  if (request.kind === 'anchor') {
    const node = request.nodeId
      ? previousScene.nodesById.get(request.nodeId)
      : findNearestNode(previousScene, getRectCenter(visibleRect));
    // `useFocusViewport` anchors a change of the root.
    const offset =
      node &&
      previousScene.root.id === scene.root.id &&
      computeAnchorOffset(node, scene);
    if (offset && (offset.x !== 0 || offset.y !== 0)) {
      controller.compensateMovement(offset);
    }
    return;
  }
  const rect = getRevealRect(scene, request.element);
  if (!rect) {
    return;
  }
  if (
    request.kind === 'focus' &&
    viewport.zoom <= 1 &&
    hasOnlyMajorLabels(scene, request.element)
  ) {
    controller.animateViewport(
      computeMajorEditViewport(viewport, scene, rect, area),
    );
    return;
  }
  const minZoom = request.kind === 'reveal' ? undefined : MIN_LEGIBLE_ZOOM;
  const isCentered =
    request.kind === 'center' ||
    (request.kind === 'follow' &&
      (viewport.zoom < MIN_LEGIBLE_ZOOM ||
        (!containsRect(visibleRect, inflateRect(rect, FOLLOW_MARGIN)) &&
          !containsRect(inflateRect(visibleRect, 1), scene.bounds))));
  controller.animateViewport(
    computeRevealViewport(
      isCentered
        ? alignPoints(
            getRectCenter(rect),
            getRectCenter(area),
            Math.max(viewport.zoom, MIN_LEGIBLE_ZOOM),
          )
        : viewport,
      rect,
      area,
      minZoom,
    ),
  );
}
