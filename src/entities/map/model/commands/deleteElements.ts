import { listSubtreeNodes } from '@abstract/records/tree';

import { getTree } from '../../lib/buildTree';
import {
  createDeletion,
  getLiveNode,
  getLiveRecord,
  getParentNode,
} from './recordChanges';
import type { ElementIds, MapCommand } from './types';

/** A node is deleted with its subtree, and with their decorations and relations. */
export function deleteElements({
  nodeIds = [],
  decorationIds = [],
  relationIds = [],
}: Partial<ElementIds>): MapCommand {
  return context => {
    const subtreeRoots = nodeIds.map(nodeId => getLiveNode(context, nodeId));
    subtreeRoots.forEach(getParentNode);
    const nodes = [
      ...new Set(subtreeRoots.flatMap(node => listSubtreeNodes(node))),
    ];
    const decorations = new Set([
      ...nodes.flatMap(node => node.decorations),
      ...decorationIds.map(id => getLiveRecord(context, 'decorations', id)),
    ]);
    const deletedIds = new Set([...nodes.map(({ id }) => id), ...relationIds]);
    return [
      ...nodes.flatMap(node => createDeletion(context, 'nodes', node.record)),
      ...[...decorations].flatMap(record =>
        createDeletion(context, 'decorations', record),
      ),
      ...getTree(context.document)
        .relations.filter(
          ({ id, fromNodeId, toNodeId }) =>
            deletedIds.has(id) ||
            deletedIds.has(fromNodeId) ||
            deletedIds.has(toNodeId),
        )
        .flatMap(record => createDeletion(context, 'relations', record)),
    ];
  };
}
