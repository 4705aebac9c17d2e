import { listAncestorNodes, type TreeNode } from '@abstract/records/tree';
import type { NodeRecord, NodeSide } from '@abstract/records/types';

import { dissolveParentRelations } from './dissolveRelations';
import { getScopeTree } from './focusScope';
import { assertNodeDepth } from './limitChecks';
import {
  createIncidentalUpdate,
  createUpdate,
  getLiveNode,
  getParentNode,
} from './recordChanges';
import { createRootChildStyleAllocator } from './rootChildStyle';
import { allocateOrders } from './siblingOrder';
import { CommandError, type MapCommand } from './types';

export type MoveTarget = {
  parentId: string;
  /** Index among the parent's children without the moved nodes. Defaults to the end. */
  index?: number;
  /** Applies only when `parentId` is the root. */
  side?: NodeSide;
};

/**
 * A root child that moves deeper inherits the colour of its new ancestors, and
 * gets its own colour and side back when it returns. Any other node that
 * becomes a root child is allocated both.
 */
function createStyleResolver(parent: TreeNode, side: NodeSide | undefined) {
  if (parent.parent) {
    return ({ depth, record }: TreeNode): Partial<NodeRecord> =>
      depth === 1
        ? { markerColor: null, rootChildColor: record.markerColor ?? undefined }
        : {};
  }
  const allocateStyle = createRootChildStyleAllocator(parent.children);
  return (node: TreeNode): Partial<NodeRecord> =>
    node.depth === 1
      ? { side: side ?? node.side }
      : {
          rootChildColor: undefined,
          ...allocateStyle({
            side: side ?? node.record.side,
            markerColor: node.record.markerColor ?? node.record.rootChildColor,
          }),
        };
}

/**
 * Makes `nodeIds`, with their subtrees, consecutive children of `parentId`, and
 * clears their offsets. Every change of a parent goes through this command.
 */
export function moveNodes({
  nodeIds,
  parentId,
  index,
  side,
}: MoveTarget & { nodeIds: readonly string[] }): MapCommand {
  return context => {
    const movedIds = new Set(nodeIds);
    const nodes = [...movedIds].map(nodeId => getLiveNode(context, nodeId));
    const parent = getLiveNode(context, parentId);
    const descendingNodes = nodes.filter(
      node => getParentNode(node).depth < parent.depth,
    );
    if (
      [parent, ...listAncestorNodes(parent)].some(({ id }) => movedIds.has(id))
    ) {
      throw new CommandError(
        'parentInSubtree',
        `parentId ${parentId} is in the subtree of one of nodeIds`,
      );
    }
    descendingNodes.forEach(({ subtree }) =>
      assertNodeDepth(parent.depth + subtree.levelCount),
    );
    if (nodes.length === 0) {
      return [];
    }
    const { firstOrder, orderStep, renumberChanges } = allocateOrders(
      context,
      parent.children.filter(({ id }) => !movedIds.has(id)),
      index,
      nodes.length,
    );
    const resolveStyle = createStyleResolver(parent, side);
    return [
      ...renumberChanges,
      ...createIncidentalUpdate(context, 'nodes', parent.record, {
        collapsed: false,
      }),
      ...dissolveParentRelations(context, parentId, movedIds),
      ...nodes.flatMap((node, nodeIndex) =>
        createUpdate(context, 'nodes', node.record, {
          parentId,
          order: firstOrder + nodeIndex * orderStep,
          offsetX: 0,
          offsetY: 0,
          ...resolveStyle(node),
        }),
      ),
    ];
  };
}

export function moveNode({
  nodeId,
  ...target
}: MoveTarget & { nodeId: string }): MapCommand {
  return moveNodes({ nodeIds: [nodeId], ...target });
}

/** Adds to the node's displacement from its computed position. */
export function translateNode(
  nodeId: string,
  deltaX: number,
  deltaY: number,
): MapCommand {
  return context => {
    const { record } = getLiveNode(context, nodeId);
    return createUpdate(context, 'nodes', record, {
      offsetX: record.offsetX + deltaX,
      offsetY: record.offsetY + deltaY,
    });
  };
}

export function resetNodeOffsets(): MapCommand {
  return context =>
    getScopeTree(context)
      .nodes.filter(
        ({ record, source }) =>
          !source && (record.offsetX !== 0 || record.offsetY !== 0),
      )
      .flatMap(({ record }) =>
        createIncidentalUpdate(context, 'nodes', record, {
          offsetX: 0,
          offsetY: 0,
        }),
      );
}
