import type { ElementReference } from '@abstract/records/tree';
import type { ViewportRequest } from '@entities/editor/model/types';
import {
  containsRect,
  getRectCenter,
  inflateRect,
} from '@entities/scene/lib/geometry/rects';
import { findNearestNode } from '@entities/scene/lib/queries/findNodes';
import { getElementBounds } from '@entities/scene/lib/queries/getElementBounds';
import { getLabelFrame } from '@entities/scene/lib/queries/getLabelFrame';
import type { Scene } from '@entities/scene/model/types';

import { computeAnchorOffset } from '../lib/computeAnchorOffset';
import {
  alignPoints,
  computeFitViewport,
  computeRevealViewport,
  convertToMapRect,
  getNextZoom,
  MIN_LEGIBLE_ZOOM,
  zoomAtPoint,
} from '../lib/viewportMath';
import type { ViewportController } from './createViewportController';

// In map pixels.
const REVEAL_MARGIN = 16;
/** Leaves room for the adjacent node. */
const FOLLOW_MARGIN = 32;

function getRevealRect(scene: Scene, element: ElementReference) {
  const rect =
    element.kind === 'relation'
      ? getLabelFrame(scene, element)
      : getElementBounds(scene, element);
  return rect && inflateRect(rect, REVEAL_MARGIN);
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
    const offset = node && computeAnchorOffset(node, scene);
    if (offset && (offset.x !== 0 || offset.y !== 0)) {
      controller.compensateMovement(offset);
    }
    return;
  }
  const rect = getRevealRect(scene, request.element);
  if (!rect) {
    return;
  }
  const minZoom = request.kind === 'reveal' ? undefined : MIN_LEGIBLE_ZOOM;
  const isCentered =
    request.kind === 'center' ||
    (request.kind === 'follow' &&
      !containsRect(inflateRect(visibleRect, 1), scene.bounds) &&
      !containsRect(visibleRect, inflateRect(rect, FOLLOW_MARGIN))) ||
    viewport.zoom < (minZoom ?? 0);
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
