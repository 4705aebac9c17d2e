import type { MapTree, TreeNode } from '@abstract/records/tree';
import type { MapLayout } from '@abstract/records/types';

import type { GrowthDirection, SceneNode } from '../../model/types';
import { extendRect } from '../geometry/rects';
import type { TextEngine } from '../text/types';
import { assignTrunkOffsets, getConnectorBounds } from './connectorRoutes';
import {
  getBoxHeight,
  getBoxWidth,
  getCollapseBadgeRect,
  getOutputPort,
  getUnderlineOffset,
} from './nodeGeometry';
import { getNodeStyle } from './nodeStyles';

/**
 * Each subtree occupies its own interval of the cross axis, so no two nodes
 * overlap and no connector crosses a label. Extents are measured from the
 * node's ports.
 */
type LayoutNode = Omit<SceneNode, 'children'> & {
  children: LayoutNode[];
  extentBefore: number;
  extentAfter: number;
  /** Cross-axis distance from the parent's port. */
  crossOffset: number;
};

const EMPTY_LABEL_WIDTH_IN_EM = 2;
const COLUMN_EXTRA_GAP = 8;
/** Children that spread far move away from the parent, which keeps curves round. */
const SPREAD_GAP_RATIO = 0.14;

function getRootChildDirection(
  layout: MapLayout,
  { side }: TreeNode,
): GrowthDirection {
  if (layout !== 'balanced') {
    return layout;
  }
  return side === 'L' ? 'left' : 'right';
}

/** Stacks the subtrees of `siblings`, centred on `parent`, and extends its extents. */
function stackSiblings(parent: LayoutNode, siblings: LayoutNode[]): void {
  const first = siblings[0];
  if (!first) {
    return;
  }
  const gap =
    getNodeStyle(first.treeNode.depth).siblingGap +
    (first.direction === 'down' ? COLUMN_EXTRA_GAP : 0);
  let previous = first;
  for (const node of siblings) {
    if (node !== first) {
      node.crossOffset =
        previous.crossOffset + previous.extentAfter + gap + node.extentBefore;
    }
    previous = node;
  }
  const center = Math.round(previous.crossOffset / 2);
  for (const node of siblings) {
    node.crossOffset -= center;
  }
  parent.extentBefore = Math.max(
    parent.extentBefore,
    first.extentBefore - first.crossOffset,
  );
  parent.extentAfter = Math.max(
    parent.extentAfter,
    previous.extentAfter + previous.crossOffset,
  );
}

function positionSiblings(parent: LayoutNode, siblings: LayoutNode[]): void {
  const first = siblings[0];
  if (!first) {
    return;
  }
  const { direction } = first;
  const { parentGap } = getNodeStyle(first.treeNode.depth);
  const spread = -first.crossOffset;
  const gap =
    parentGap +
    Math.round(
      Math.min(
        spread * SPREAD_GAP_RATIO,
        parentGap * (parent.parent ? 0.4 : 1.5),
      ),
    );
  const port = getOutputPort(parent, direction);
  for (const node of siblings) {
    if (direction === 'down') {
      positionNode(
        node,
        port.x + node.crossOffset - node.width / 2,
        port.y + gap,
      );
    } else {
      positionNode(
        node,
        direction === 'right' ? port.x + gap : port.x - gap - node.width,
        port.y + node.crossOffset - getUnderlineOffset(node),
      );
    }
  }
  assignTrunkOffsets(siblings, spread);
  for (const node of siblings) {
    positionSiblings(node, node.children);
    extendRect(node.subtreeBounds, getConnectorBounds(parent, node));
    extendRect(parent.subtreeBounds, node.subtreeBounds);
  }
}

function positionNode(node: LayoutNode, x: number, y: number): void {
  const { offsetX, offsetY } = node.treeNode.record;
  node.x = node.subtreeBounds.x = x + offsetX;
  node.y = node.subtreeBounds.y = y + offsetY;
  const badgeRect = getCollapseBadgeRect(node);
  if (badgeRect) {
    extendRect(node.subtreeBounds, badgeRect);
  }
}

/** Positions the visible nodes of `tree` around the origin, in linear time. */
export function computeLayout(
  tree: MapTree,
  measureText: TextEngine['measureText'],
): { root: SceneNode; nodes: SceneNode[]; nodesById: Map<string, SceneNode> } {
  const nodes: LayoutNode[] = [];
  const nodesById = new Map<string, SceneNode>();

  const createNode = (
    treeNode: TreeNode,
    parent: LayoutNode | null,
  ): LayoutNode => {
    const { id, depth, record } = treeNode;
    const style = getNodeStyle(depth);
    const labelSize = record.text
      ? measureText(record.text, style)
      : {
          width: style.fontSize * EMPTY_LABEL_WIDTH_IN_EM,
          height: style.lineHeight,
        };
    const width = getBoxWidth(labelSize, depth);
    const height = getBoxHeight(labelSize, depth);
    const subtreeBounds = { x: 0, y: 0, width, height };
    const direction = parent?.parent
      ? parent.direction
      : getRootChildDirection(tree.map.layout, treeNode);
    const extentBefore =
      direction === 'down' ? width / 2 : getUnderlineOffset(subtreeBounds);
    const node: LayoutNode = {
      id,
      x: 0,
      y: 0,
      width,
      height,
      treeNode,
      parent,
      children: [],
      direction,
      labelSize,
      subtreeBounds,
      trunkOffset: null,
      extentBefore,
      extentAfter: (direction === 'down' ? width : height) - extentBefore,
      crossOffset: 0,
    };
    nodes.push(node);
    nodesById.set(id, node);
    if (!record.collapsed && treeNode.children.length > 0) {
      node.children = treeNode.children.map(child => createNode(child, node));
      if (parent) {
        stackSiblings(node, node.children);
      }
    }
    return node;
  };

  const root = createNode(tree.root, null);
  positionNode(root, -root.width / 2, -root.height / 2);
  for (const direction of ['right', 'left', 'down']) {
    const siblings = root.children.filter(node => node.direction === direction);
    stackSiblings(root, siblings);
    positionSiblings(root, siblings);
  }
  return { root, nodes, nodesById };
}
