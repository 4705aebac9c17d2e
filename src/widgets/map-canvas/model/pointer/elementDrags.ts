import { addVector, subtractPoints } from '@entities/scene/lib/geometry/points';
import { findNearestNode } from '@entities/scene/lib/queries/findNodes';
import type { Point, SceneDecoration } from '@entities/scene/model/types';
import { dropDecoration } from '@features/decorate-node/model/placementThunks';
import { findDropTarget } from '@features/move-node/lib/findDropTarget';
import { dropNode } from '@features/move-node/model/moveThunks';

import type { DragOperation, PointerContext, PointerSample } from './types';

export function createNodeDrag(
  { store, setLiveOverlay }: PointerContext,
  nodeId: string,
  start: Point,
): DragOperation {
  const resolveDrop = ({ scene, point }: PointerSample) => {
    const node = scene.nodesById.get(nodeId);
    return {
      parentId: node?.parent?.id,
      offset: subtractPoints(point, start),
      target: node ? findDropTarget(scene, node, point) : null,
    };
  };

  return {
    hasAutoPan: true,
    updateDrag(sample) {
      const { parentId, offset, target } = resolveDrop(sample);
      setLiveOverlay({
        dragOffset: offset,
        dragParentId: target?.parentId ?? parentId,
        targetNodeId: target?.insertionMarker ? null : target?.parentId,
        insertionMarker: target?.insertionMarker,
      });
    },
    commitDrag(sample) {
      const { offset, target } = resolveDrop(sample);
      store.dispatch(dropNode(nodeId, target, offset));
    },
  };
}

export function createDecorationDrag(
  { store, setLiveOverlay }: PointerContext,
  { id, position }: SceneDecoration,
  start: Point,
): DragOperation {
  const getPosition = (point: Point) =>
    addVector(position, subtractPoints(point, start));

  return {
    hasAutoPan: true,
    updateDrag: ({ scene, point }) =>
      setLiveOverlay({
        dragOffset: subtractPoints(point, start),
        targetNodeId: findNearestNode(scene, getPosition(point)).id,
      }),
    commitDrag: ({ scene, point }) =>
      store.dispatch(dropDecoration(scene, id, getPosition(point))),
  };
}
