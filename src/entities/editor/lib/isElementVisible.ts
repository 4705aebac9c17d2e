import {
  type ElementReference,
  findVisibleAncestor,
  type MapTree,
} from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';

/** Returns false for an element that is deleted, under a collapsed node or outside `tree`. */
export function isElementVisible(
  document: MapDocument,
  { nodesById }: MapTree,
  { kind, id }: ElementReference,
): boolean {
  const isNodeVisible = (nodeId: string) =>
    (nodesById.get(nodeId)?.visibleIndex ?? -1) >= 0;

  if (kind === 'node') {
    return isNodeVisible(id);
  }
  if (kind === 'decoration') {
    const record = document.decorations.get(id);
    return (
      record?.deletedAt === null &&
      // An orphan is drawn on another node.
      (isNodeVisible(record.nodeId) ||
        document.nodes.get(record.nodeId)?.deletedAt !== null)
    );
  }
  const record = document.relations.get(id);
  const fromNode = record && nodesById.get(record.fromNodeId);
  const toNode = record && nodesById.get(record.toNodeId);
  return (
    record?.deletedAt === null &&
    !!fromNode &&
    !!toNode &&
    findVisibleAncestor(fromNode) !== findVisibleAncestor(toNode)
  );
}
