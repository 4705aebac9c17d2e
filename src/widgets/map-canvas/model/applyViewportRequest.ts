import type { ElementReference } from '@abstract/records/tree';
import type { ViewportRequest } from '@entities/editor/model/types';
import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { getRectCenter, inflateRect } from '@entities/scene/lib/geometry/rects';
import { getInputPort } from '@entities/scene/lib/layout/nodeGeometry';
import { getElementBounds } from '@entities/scene/lib/queries/getElementBounds';
import { getLabelFrame } from '@entities/scene/lib/queries/getLabelFrame';
import type { Scene } from '@entities/scene/model/types';

import {
  alignPoints,
  computeFitViewport,
  computeRevealViewport,
  getNextZoom,
  MIN_LEGIBLE_ZOOM,
  zoomAtPoint,
} from '../lib/viewportMath';
import type { ViewportController } from './createViewportController';

const REVEAL_MARGIN = 16;

function getAnchorPoint(scene: Scene, nodeId: string) {
  const node = scene.nodesById.get(nodeId);
  return node && (node.parent ? getInputPort(node) : getRectCenter(node));
}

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
  if (request.kind === 'anchor') {
    const start = getAnchorPoint(previousScene, request.nodeId);
    const end = getAnchorPoint(scene, request.nodeId);
    if (start && end && (start.x !== end.x || start.y !== end.y)) {
      controller.compensateMovement(subtractPoints(end, start));
    }
    return;
  }
  const rect = getRevealRect(scene, request.element);
  if (!rect) {
    return;
  }
  const minZoom = request.kind === 'reveal' ? undefined : MIN_LEGIBLE_ZOOM;
  const isCentered =
    request.kind === 'center' || viewport.zoom < (minZoom ?? 0);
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
