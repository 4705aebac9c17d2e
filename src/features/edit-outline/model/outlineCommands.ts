import { getTree } from '@entities/map/lib/buildTree';
import { isUnreferencedLeaf } from '@entities/map/lib/isUnreferencedLeaf';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { addChildNode } from '@entities/map/model/commands/insertNodes';
import { moveNode } from '@entities/map/model/commands/moveCommands';
import {
  deleteNode,
  setNodeText,
} from '@entities/map/model/commands/nodeCommands';
import {
  createDeletion,
  createUpdate,
  getLiveNode,
  getParentNode,
} from '@entities/map/model/commands/recordChanges';
import { createRootChildStyleAllocator } from '@entities/map/model/commands/rootChildStyle';
import { allocateOrders } from '@entities/map/model/commands/siblingOrder';
import type { MapCommand } from '@entities/map/model/commands/types';

import { findMovePosition, type MoveDirection } from '../lib/findMovePosition';

/**
 * Moves the text after `caretIndex` into a new next sibling, or into a new
 * first child for the root. At index 0 the text stays with `nodeId`, and so
 * with its decorations, and the new node is inserted before it.
 */
export function splitNode(
  nodeId: string,
  caretIndex: number,
  newNodeId: string,
): MapCommand {
  return context => {
    const node = getLiveNode(context, nodeId);
    const { text } = node.record;
    const isAtStart = caretIndex === 0 && text !== '';
    const splitIndex = isAtStart ? text.length : caretIndex;
    return combineCommands(
      setNodeText(nodeId, text.slice(0, splitIndex)),
      addChildNode({
        nodeId: newNodeId,
        text: text.slice(splitIndex),
        parentId: (node.parent ?? node).id,
        index: node.parent
          ? node.parent.children.indexOf(node) + Number(!isAtStart)
          : 0,
      }),
    )(context);
  };
}

/** Concatenates two nodes' texts in the one that other records refer to. */
export function joinNodes(firstId: string, secondId: string): MapCommand {
  return context => {
    const second = getLiveNode(context, secondId);
    const text = getLiveNode(context, firstId).record.text + second.record.text;
    const [keptId, deletedId] = isUnreferencedLeaf(
      getTree(context.document),
      second,
    )
      ? [firstId, secondId]
      : [secondId, firstId];
    return combineCommands(
      deleteNode(deletedId),
      setNodeText(keptId, text),
    )(context);
  };
}

/** Deletes only the node itself. Its parent receives its children and decorations. */
export function unwrapNode(nodeId: string): MapCommand {
  return context => {
    const node = getLiveNode(context, nodeId);
    const parent = getParentNode(node);
    const siblings = parent.children.filter(child => child !== node);
    const { firstOrder, orderStep, renumberChanges } = allocateOrders(
      context,
      siblings,
      parent.children.indexOf(node),
      node.children.length,
    );
    const allocateStyle = createRootChildStyleAllocator(siblings);
    return [
      ...renumberChanges,
      ...createDeletion(context, 'nodes', node.record),
      ...node.children.flatMap(({ record }, index) =>
        createUpdate(context, 'nodes', record, {
          parentId: parent.id,
          order: firstOrder + index * orderStep,
          ...(node.depth === 1 &&
            allocateStyle({ markerColor: record.markerColor ?? undefined })),
        }),
      ),
      ...node.decorations.flatMap(record =>
        createUpdate(context, 'decorations', record, { nodeId: parent.id }),
      ),
      ...getTree(context.document)
        .relations.filter(record =>
          [record.fromNodeId, record.toNodeId].includes(nodeId),
        )
        .flatMap(record => createDeletion(context, 'relations', record)),
    ];
  };
}

export function moveOutlineNode(
  nodeId: string,
  direction: MoveDirection,
): MapCommand {
  return context => {
    const position = findMovePosition(getLiveNode(context, nodeId), direction);
    return position ? moveNode({ nodeId, ...position })(context) : [];
  };
}
