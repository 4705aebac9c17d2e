import { addVector } from '../../geometry/points';
import { getBoundingRect, inflateRect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getConnector } from '../../layout/connectors';
import { getInputPort } from '../../layout/nodeGeometry';
import type { SceneElement } from '../../layout/types';
import type { SceneOverlay } from '../overlayTypes';
import { PAINT_MARGIN } from './createNodeDrawable';

/** The part of a node's progress in which its connector is drawn. */
const CONNECTOR_RATIO = 0.4;
const CONNECTOR_MARGIN = 14;

/** A decoration follows its node, and a relation the later of its two. */
export function getElementProgress(
  element: SceneElement,
  { getInkProgress }: SceneOverlay,
): number {
  if (!getInkProgress) {
    return 1;
  }
  return element.kind === 'relation'
    ? Math.min(
        getInkProgress(element.record.fromNodeId),
        getInkProgress(element.record.toNodeId),
      )
    : getInkProgress(element.kind === 'node' ? element.id : element.node.id);
}

function interpolateRect(start: Rect, end: Rect, ratio: number): Rect {
  const interpolateField = (name: keyof Rect) =>
    start[name] + (end[name] - start[name]) * ratio;
  return {
    x: interpolateField('x'),
    y: interpolateField('y'),
    width: interpolateField('width'),
    height: interpolateField('height'),
  };
}

/** Returns the drawn part of `bounds`. It grows along a connector, then along the label. */
export function computeInkClip(
  element: SceneElement,
  bounds: Rect,
  progress: number,
): Rect {
  if (element.kind !== 'node' || !element.parent) {
    // The drawables of a relation share one clip.
    const area =
      element.kind === 'relation'
        ? inflateRect(element.getRoute().bounds, PAINT_MARGIN)
        : bounds;
    return { ...area, width: area.width * progress };
  }
  const end = getInputPort(element);
  const start = addVector(end, getConnector(element.parent, element).start);
  const rect = inflateRect(getBoundingRect([start, end]), CONNECTOR_MARGIN);
  return progress < CONNECTOR_RATIO
    ? interpolateRect(
        getBoundingRect([start]),
        rect,
        progress / CONNECTOR_RATIO,
      )
    : interpolateRect(
        { ...bounds, x: rect.x, width: rect.width },
        bounds,
        (progress - CONNECTOR_RATIO) / (1 - CONNECTOR_RATIO),
      );
}
