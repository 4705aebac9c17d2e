import { selectTopLevelNodes } from '@entities/editor/model/selectionSelectors';
import { addVector, subtractPoints } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';
import type { SceneDecoration } from '@entities/scene/lib/layout/types';
import { findAnchorNode } from '@features/decorate-node/lib/drawingAnchors';
import { dropDecoration } from '@features/decorate-node/model/placementThunks';
import { findDropTarget } from '@features/move-node/lib/findDropTarget';
import {
  dropNode,
  translateSelection,
} from '@features/move-node/model/moveThunks';

import type { PointerContext, PointerSample } from '../../pointer/types';
import type { DragOperation } from '../types';

export function createNodeDrag(
  { store, setLiveOverlay }: PointerContext,
  nodeId: string,
  start: Point,
): DragOperation {
  const draggedIds = new Set(
    selectTopLevelNodes(store.getState()).map(({ id }) => id),
  );
  const resolveDrop = ({ scene, point }: PointerSample) => {
    const node = scene.nodesById.get(nodeId);
    return {
      parentId: node?.parent?.id,
      offset: subtractPoints(point, start),
      target: node ? findDropTarget(scene, node, point, draggedIds) : null,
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
  decoration: SceneDecoration,
  start: Point,
): DragOperation {
  return {
    hasAutoPan: true,
    updateDrag({ scene, point }) {
      const dragOffset = subtractPoints(point, start);
      setLiveOverlay({
        dragOffset,
        targetNodeId: findAnchorNode(scene, decoration, dragOffset).id,
      });
    },
    commitDrag({ scene, point }) {
      const position = addVector(
        decoration.position,
        subtractPoints(point, start),
      );
      store.dispatch(dropDecoration(scene, decoration.id, position));
    },
  };
}

/** Displaces the whole selection, without a change of the tree. */
export function createTranslationDrag(
  { store, setLiveOverlay }: PointerContext,
  start: Point,
): DragOperation {
  return {
    hasAutoPan: true,
    updateDrag: ({ point }) =>
      setLiveOverlay({ dragOffset: subtractPoints(point, start) }),
    commitDrag: ({ point }) =>
      store.dispatch(translateSelection(subtractPoints(point, start))),
  };
}
