import { findNearestNode } from '@entities/scene/lib/queries/findNodes';
import type { Point } from '@entities/scene/model/types';
import { computeCentroid } from '@features/decorate-node/lib/strokePoints';
import {
  addStroke,
  eraseStrokes,
  type StrokeStyle,
} from '@features/decorate-node/model/strokeThunks';
import { createId } from '@shared/lib/createId';

import type { DragOperation, PointerContext, PointerSample } from './types';

export function createStrokeDrag(
  { store, setLiveOverlay, setLiveStroke }: PointerContext,
  style: StrokeStyle,
  start: Point,
): DragOperation {
  const points = [start];
  let coordinates = [start.x, start.y];

  return {
    hasAutoPan: false,
    updateDrag({ scene, point }) {
      points.push(point);
      coordinates = [...coordinates, point.x, point.y];
      setLiveStroke({ ...style, points: coordinates });
      setLiveOverlay({
        targetNodeId: findNearestNode(scene, computeCentroid(points)).id,
      });
    },
    commitDrag: ({ scene }) => store.dispatch(addStroke(scene, points, style)),
  };
}

export function createEraserDrag(
  { store }: PointerContext,
  initialPoint: Point,
): DragOperation {
  const historyKey = createId();
  let start = initialPoint;
  const eraseToPoint = ({ scene, point, tolerance }: PointerSample) => {
    store.dispatch(
      eraseStrokes(scene, { start, end: point, radius: tolerance }, historyKey),
    );
    start = point;
  };

  return {
    hasAutoPan: false,
    updateDrag: eraseToPoint,
    commitDrag: eraseToPoint,
  };
}
