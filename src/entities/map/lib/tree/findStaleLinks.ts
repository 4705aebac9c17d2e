import type { MapDocument } from '@abstract/records/types';

import { listChangedKeys } from '../overlayMap';
import type { LinkedDocument, StaleLinks } from './types';

/**
 * Stale records are the changed ones, the contents of deleted nodes, and those
 * whose position depends on other records: the root and the reattached ones.
 */
export function findStaleLinks(
  previous: LinkedDocument,
  document: MapDocument,
): StaleLinks {
  const { tree } = previous;
  const nodeIds = new Set([
    tree.root.id,
    ...previous.reattachedNodes.keys(),
    ...listChangedKeys(previous.document.nodes, document.nodes),
  ]);
  const decorationIds = new Set([
    ...previous.reattachedDecorations.keys(),
    ...listChangedKeys(previous.document.decorations, document.decorations),
  ]);
  let hasStaleRelations = previous.document.relations !== document.relations;

  for (const id of decorationIds) {
    const record = previous.document.decorations.get(id);
    if (record?.deletedAt === null) {
      nodeIds.add(previous.reattachedDecorations.get(id) ?? record.nodeId);
    }
  }
  // The iteration also visits the ids that it adds.
  for (const id of nodeIds) {
    const node = tree.nodesById.get(id);
    const isLive = document.nodes.get(id)?.deletedAt === null;
    hasStaleRelations ||= !node || !isLive;
    if (node?.parent) {
      nodeIds.add(node.parent.id);
    }
    if (node && !isLive) {
      node.children.forEach(child => nodeIds.add(child.id));
      node.decorations.forEach(record => decorationIds.add(record.id));
    }
  }
  return { tree, nodeIds, decorationIds, hasStaleRelations };
}
