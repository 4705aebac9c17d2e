import type { Outline } from '@abstract/records/outline';
import { getTree } from '@entities/map/lib/buildTree';
import { isUnreferencedLeaf } from '@entities/map/lib/isUnreferencedLeaf';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { appendNodeContent } from '@entities/map/model/commands/contentCommands';
import { getScopeNode } from '@entities/map/model/commands/focusScope';
import { insertOutline } from '@entities/map/model/commands/insertNodes';
import {
  deleteNode,
  updateNode,
} from '@entities/map/model/commands/nodeCommands';
import type { MapCommand } from '@entities/map/model/commands/types';

import { insertDecorations } from './insertDecorations';

/**
 * Adds `outline` under the node, unless that is empty: an empty leaf is
 * replaced, and any other empty node becomes a single top-level node.
 */
export function insertAtNode(nodeId: string, outline: Outline): MapCommand {
  return context => {
    const target = getScopeNode(context, nodeId);
    const { parent, record } = target;
    const [firstNode, secondNode] = outline.nodes;
    if (!firstNode) {
      return [];
    }
    if (
      !record.text &&
      parent &&
      isUnreferencedLeaf(getTree(context.document), target)
    ) {
      return combineCommands(
        deleteNode(nodeId),
        insertOutline({
          parentId: parent.id,
          index: parent.children.indexOf(target),
          outline: {
            ...outline,
            nodes: outline.nodes.map(node => ({
              ...node,
              taskState: node.taskState ?? record.taskState,
            })),
          },
        }),
      )(context);
    }
    if (!record.text && !secondNode) {
      return combineCommands(
        appendNodeContent(nodeId, firstNode),
        updateNode(nodeId, firstNode.reviewProgress ?? {}),
        insertDecorations(nodeId, firstNode.decorations),
        insertOutline({
          parentId: nodeId,
          parentKey: firstNode.key,
          outline: { ...outline, nodes: firstNode.children },
        }),
      )(context);
    }
    return insertOutline({ parentId: nodeId, outline })(context);
  };
}
