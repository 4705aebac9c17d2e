import { isInSubtree, type TreeNode } from '@abstract/records/tree';
import type { NodeRecord, NodeSide } from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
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

type MoveParameters = {
  nodeId: string;
  parentId: string;
  /** Index among the parent's children without the moved node. Defaults to the end. */
  index?: number;
  /** Applies only when `parentId` is the root. */
  side?: NodeSide;
};

/**
 * A node that becomes a root child gets a side and a colour. A root child that
 * moves deeper drops both, and so inherits the colour of its new ancestors.
 */
function computeStyleAfterMove(
  node: TreeNode,
  parent: TreeNode,
  side: NodeSide | undefined,
): Partial<NodeRecord> {
  if (parent.depth > 0) {
    return node.depth === 1 ? { side: null, markerColor: null } : {};
  }
  return node.depth === 1
    ? { side: side ?? node.side }
    : createRootChildStyleAllocator(parent.children)({
        side,
        markerColor: node.record.markerColor ?? undefined,
      });
}

/** Re-parents or reorders a node with its subtree, and clears its offset. */
export function moveNode({
  nodeId,
  parentId,
  index,
  side,
}: MoveParameters): MapCommand {
  return context => {
    const node = getLiveNode(context, nodeId);
    const previousParent = getParentNode(node);
    const parent = getLiveNode(context, parentId);
    if (isInSubtree(parent, node)) {
      throw new CommandError(
        'parentInSubtree',
        `parentId ${parentId} is in the subtree of nodeId ${nodeId}`,
      );
    }
    if (parent.depth > previousParent.depth) {
      assertNodeDepth(parent.depth + node.subtree.levelCount);
    }
    const siblings = parent.children.filter(child => child !== node);
    const { firstOrder, renumberChanges } = allocateOrders(
      context,
      siblings,
      index,
    );
    return [
      ...renumberChanges,
      ...createIncidentalUpdate(context, 'nodes', parent.record, {
        collapsed: false,
      }),
      ...createUpdate(context, 'nodes', node.record, {
        parentId,
        order: firstOrder,
        offsetX: 0,
        offsetY: 0,
        ...computeStyleAfterMove(node, parent, side),
      }),
    ];
  };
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
    getTree(context.document)
      .nodes.filter(
        ({ record }) => record.offsetX !== 0 || record.offsetY !== 0,
      )
      .flatMap(({ record }) =>
        createIncidentalUpdate(context, 'nodes', record, {
          offsetX: 0,
          offsetY: 0,
        }),
      );
}
