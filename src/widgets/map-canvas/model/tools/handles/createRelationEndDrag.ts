import type { RelationEnd, RelationRecord } from '@abstract/records/types';
import { deleteElements } from '@entities/map/model/commands/deleteElements';
import { reconnectRelation } from '@entities/map/model/commands/relationCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { previewCommand } from '@entities/map/model/previewCommand';
import { findNodeAt } from '@entities/scene/lib/layout/queries/hitTest';
import { findEndNodes } from '@entities/scene/lib/layout/relations/layoutRelations';

import type { PointerContext } from '../../pointer/types';
import type { DragOperation } from '../types';

/** Replaces the arrow by one that follows the pointer. A drop on the paper changes nothing. */
export function createRelationEndDrag(
  { store, setLiveOverlay, setPreviewTree }: PointerContext,
  record: RelationRecord,
  end: RelationEnd,
): DragOperation {
  const deletion = deleteElements({
    nodeIds: [],
    decorationIds: [],
    relationIds: [record.id],
  });
  setPreviewTree(store.dispatch(previewCommand(deletion)));

  return {
    hasAutoPan: true,
    updateDrag({ scene, point, tolerance }) {
      const node = findNodeAt(scene, point, tolerance);
      const isValid =
        node &&
        store.dispatch(
          previewCommand(reconnectRelation(record.id, end, node.id)),
        );
      const [fromNode, toNode] = findEndNodes(scene, record);
      const isReversed = end === 'from';
      setLiveOverlay({
        targetNodeId: isValid ? node.id : null,
        relationPreview: {
          fromNodeId: (isReversed ? toNode : fromNode).id,
          end: point,
          isReversed,
        },
      });
    },
    commitDrag({ scene, point, tolerance }) {
      const node = findNodeAt(scene, point, tolerance);
      // A folded node stands in for a hidden end, which a drop back on it keeps.
      const currentNode = findEndNodes(scene, record)[end === 'from' ? 0 : 1];
      if (node && node !== currentNode) {
        store.dispatch(
          executeCommand(reconnectRelation(record.id, end, node.id)),
        );
      }
    },
  };
}
