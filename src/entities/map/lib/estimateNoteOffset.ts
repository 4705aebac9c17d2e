import type { TreeNode } from '@abstract/records/tree';
import type { MapLayout } from '@abstract/records/types';

// Approximate sizes in map units.
const CHARACTER_WIDTH = 14;
const MAX_LABEL_WIDTH = 260;
const LEVEL_SPACING = { x: 50, y: 100 };
const NOTE_SPACING = 200;
/** From this size on, the branches of a node fan out and leave free space above it. */
const MIN_FAN_DESCENDANT_COUNT = 5;

const estimateLabelWidth = ({ record }: TreeNode) =>
  Math.min(MAX_LABEL_WIDTH, record.text.length * CHARACTER_WIDTH);

/** Returns the largest sum of `getLength` over a path from `node` to a leaf. */
function measureLongestPath(
  node: TreeNode,
  getLength: (node: TreeNode) => number,
): number {
  const childLengths = node.children.map(child =>
    measureLongestPath(child, getLength),
  );
  return getLength(node) + Math.max(0, ...childLengths);
}

/**
 * Returns an offset at which a new note on `node` is unlikely to cover a label
 * or another note. Needs no layout, which a map that is not open does not have.
 */
export function estimateNoteOffset(node: TreeNode, layout: MapLayout) {
  const isLeftward =
    layout === 'left' || (layout === 'balanced' && node.side === 'L');
  const direction = isLeftward ? -1 : 1;
  const offset = { dx: 0, dy: 0 };
  if (!node.parent || node.descendantCount >= MIN_FAN_DESCENDANT_COUNT) {
    offset.dy = -LEVEL_SPACING.y;
  } else if (layout === 'down') {
    offset.dy = measureLongestPath(node, () => LEVEL_SPACING.y);
  } else {
    const width = measureLongestPath(
      node,
      member => estimateLabelWidth(member) + LEVEL_SPACING.x,
    );
    offset.dx =
      direction * (width + (NOTE_SPACING - estimateLabelWidth(node)) / 2);
  }
  while (
    node.decorations.some(
      ({ dx, dy }) =>
        dy === offset.dy && Math.abs(dx - offset.dx) < NOTE_SPACING,
    )
  ) {
    offset.dx += direction * NOTE_SPACING;
  }
  return offset;
}
