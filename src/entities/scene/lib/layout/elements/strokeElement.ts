import { subtractPoints, unpackPoints } from '../../geometry/points';
import { getDistanceToPolyline } from '../../geometry/polylines';
import {
  getBoundingRect,
  getDistanceToRect,
  inflateRect,
  translateRect,
  unionRects,
} from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getStrokeRadius } from '../strokeStyles';
import type { DecorationLayout } from '../types';
import type { DecorationDefinition } from './types';

const centerlineBoundsCache = new WeakMap<number[], Rect>();
const drawingBoundsCache = new WeakMap<object, Map<string, Rect>>();

/** Returns the bounds of the drawings of one node, by `groupId`. */
function measureDrawings(layouts: readonly DecorationLayout[]) {
  const boundsByGroupId = new Map<string, Rect>();
  for (const { record, bounds } of layouts) {
    if (record.kind === 'stroke' && record.groupId) {
      const groupBounds = boundsByGroupId.get(record.groupId) ?? bounds;
      boundsByGroupId.set(record.groupId, unionRects(groupBounds, bounds));
    }
  }
  return boundsByGroupId;
}

export const strokeElement: DecorationDefinition<'stroke'> = {
  measureContent(stroke) {
    const { points } = stroke;
    const bounds =
      centerlineBoundsCache.get(points) ??
      getBoundingRect(unpackPoints(points));
    centerlineBoundsCache.set(points, bounds);
    return {
      bounds: inflateRect(bounds, getStrokeRadius(stroke)),
      body: null,
    };
  },
  /** The element is the whole drawing. */
  getBounds({ record, node, bounds }) {
    const layouts = node.metrics.decorations;
    const drawings =
      drawingBoundsCache.get(layouts) ?? measureDrawings(layouts);
    drawingBoundsCache.set(layouts, drawings);
    const drawingBounds = record.groupId && drawings.get(record.groupId);
    return drawingBounds ? translateRect(drawingBounds, node) : bounds;
  },
  getHitLayer: ({ record, position, bounds }, point, tolerance) =>
    getDistanceToRect(point, bounds) <= tolerance &&
    getDistanceToPolyline(
      subtractPoints(point, position),
      unpackPoints(record.points),
    ) <=
      tolerance + getStrokeRadius(record)
      ? 'stroke'
      : null,
  getAccessibleText: ({ record }, { t }) => t(`elements.${record.strokeTool}`),
};
