import {
  getRectCenter,
  inflateRect,
  translateRect,
  unionRects,
} from '@entities/scene/lib/geometry/rects';
import type { Rect, Viewport } from '@entities/scene/lib/geometry/types';
import type { SceneNode } from '@entities/scene/lib/layout/types';

import {
  alignPoints,
  computeRevealViewport,
  getFitZoom,
  MIN_LEGIBLE_ZOOM,
} from './viewportMath';

const MAX_ZOOM = 1.25;
/** The parent and the notes are kept in view down to this zoom. */
const MIN_CUE_ZOOM = 0.55;
/** In map pixels. */
const MARGIN = 12;

/**
 * Frames `node` with its ancestors, siblings and children, as far as they stay
 * legible. Its notes are a part of the answer, so they join it once `isRevealed`.
 */
export function computeQuestionViewport(
  node: SceneNode,
  area: Rect,
  isRevealed: boolean,
): Viewport {
  const { parent } = node;
  const nodeFrame = inflateRect(node, MARGIN);
  let frame = nodeFrame;
  const includeRect = (rect: Rect, minZoom = MIN_LEGIBLE_ZOOM) => {
    const union = unionRects(frame, inflateRect(rect, MARGIN));
    const fits =
      getFitZoom(union, area) >= Math.min(minZoom, getFitZoom(frame, area));
    frame = fits ? union : frame;
    return fits;
  };

  if (parent && !includeRect(parent, MIN_CUE_ZOOM)) {
    // The connector shows the way to a parent that is too far off.
    const zoom = Math.min(MIN_LEGIBLE_ZOOM, getFitZoom(nodeFrame, area));
    const center = {
      x: getRectCenter(unionRects(node, parent)).x,
      y: getRectCenter(node).y,
    };
    return computeRevealViewport(
      alignPoints(center, getRectCenter(area), zoom),
      nodeFrame,
      area,
    );
  }
  if (isRevealed) {
    node.metrics.decorations
      .filter(({ record }) => record.kind === 'note')
      .forEach(({ bounds }) =>
        includeRect(translateRect(bounds, node), MIN_CUE_ZOOM),
      );
  }
  let ancestor = parent?.parent;
  while (ancestor && includeRect(ancestor)) {
    ancestor = ancestor.parent;
  }
  includeRect(node.subtreeBounds);
  parent?.children.forEach(sibling => includeRect(sibling));
  return alignPoints(
    getRectCenter(frame),
    getRectCenter(area),
    Math.min(MAX_ZOOM, getFitZoom(frame, area)),
  );
}
