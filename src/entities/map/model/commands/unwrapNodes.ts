import { listSubtreeNodes } from '@abstract/records/tree';
import type { NodeRecord } from '@abstract/records/types';

import { combineCommands, mergeCommands } from './combineCommands';
import { appendNodeDetails } from './contentCommands';
import { transferDecorations } from './decorationCommands';
import { deleteElements } from './deleteElements';
import { moveNodes } from './moveCommands';
import { getLiveNode, getParentNode } from './recordChanges';
import type { MapCommand } from './types';

/** Returns the details and URL of a node, headed by its text. */
function formatHiddenText({ text, linkUrl, details }: NodeRecord): string {
  return details || linkUrl
    ? [text, linkUrl, details].filter(Boolean).join('\n')
    : '';
}

/** Moves what remains of the subtree of `nodeId` to the node's position. */
function liftRemainingContent(
  nodeId: string,
  deletedIds: Set<string>,
): MapCommand {
  return context => {
    const node = getLiveNode(context, nodeId);
    const parent = getParentNode(node);
    const nodes = listSubtreeNodes(node, ({ id }) => deletedIds.has(id));
    const deletedNodes = nodes.filter(({ id }) => deletedIds.has(id));
    return combineCommands(
      mergeCommands([
        ...deletedNodes.map(({ id }) => transferDecorations(id, parent.id)),
        moveNodes({
          nodeIds: nodes.map(({ id }) => id).filter(id => !deletedIds.has(id)),
          parentId: parent.id,
          index: parent.children.indexOf(node),
          side: node.side,
        }),
      ]),
      appendNodeDetails(
        parent.id,
        deletedNodes.map(({ record }) => formatHiddenText(record)),
      ),
    )(context);
  };
}

/** Deletes only these nodes. The nearest other ancestor receives their children, decorations and details. */
export function unwrapNodes(nodeIds: readonly string[]): MapCommand {
  return context => {
    const deletedIds = new Set(nodeIds);
    return combineCommands(
      ...nodeIds
        .filter(
          id => !deletedIds.has(getParentNode(getLiveNode(context, id)).id),
        )
        .map(id => liftRemainingContent(id, deletedIds)),
      deleteElements({ nodeIds }),
    )(context);
  };
}
