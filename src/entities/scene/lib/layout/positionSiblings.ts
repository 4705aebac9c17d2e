import type { SceneNode } from '../../model/types';
import { extendRect } from '../geometry/rects';
import { assignTrunkOffsets, getConnectorBounds } from './connectorRoutes';
import { getOutputPort, getUnderlineOffset } from './nodeGeometry';
import { getNodeStyle } from './nodeStyles';

/**
 * Each subtree occupies its own interval of the cross axis, so no two nodes
 * overlap and no connector crosses a label. Extents are measured from the
 * node's ports.
 */
export type LayoutNode = SceneNode & {
  extentBefore: number;
  extentAfter: number;
  /** Cross-axis distance from the parent's port. */
  crossOffset: number;
};

const COLUMN_EXTRA_GAP = 8;
/** Children that spread far move away from the parent, which keeps curves round. */
const SPREAD_GAP_RATIO = 0.14;

/** Stacks the subtrees of `siblings`, centred on `parent`, and extends its extents. */
export function stackSiblings(
  parent: LayoutNode,
  siblings: LayoutNode[],
): void {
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

/** Positions stacked `siblings` beside `parent`, and extends its bounds. */
export function positionSiblings(
  parent: LayoutNode,
  siblings: LayoutNode[],
): void {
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
    extendRect(node.subtreeBounds, getConnectorBounds(parent, node));
    extendRect(parent.subtreeBounds, node.subtreeBounds);
  }
}

/** Moves `node` from the origin to (`x`, `y`) plus its manual offset. */
export function positionNode(node: LayoutNode, x: number, y: number): void {
  const { offsetX, offsetY } = node.treeNode.record;
  node.x = x + offsetX;
  node.y = y + offsetY;
  node.subtreeBounds.x += node.x;
  node.subtreeBounds.y += node.y;
}
