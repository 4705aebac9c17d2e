import { measureLabelBlock } from './measureLabelBlock';
import { getNodeStyle } from './styles/layoutStyles';
import type { MeasureContext, SubtreeMetrics } from './types';

/**
 * Leftward children end at one x coordinate. Returns the width that each needs
 * for the checkboxes to form a column, or `null` when they already do.
 */
export function listTaskExtraWidths(
  { subtree, direction }: SubtreeMetrics,
  depth: number,
  context: MeasureContext,
): number[] | null {
  if (direction !== 'left' || depth === 0 || subtree.taskCount < 2) {
    return null;
  }
  const widths = subtree.children.map((child, index) => {
    if (!child.record.taskState) {
      return 0;
    }
    const options = {
      style: getNodeStyle(context, depth + 1, child.record.text),
      ordinal: subtree.record.hasNumberedChildren ? index + 1 : 0,
      extraWidth: 0,
      isRoot: false,
    };
    return measureLabelBlock(child, options, direction, context).box.width;
  });
  const maxWidth = Math.max(...widths);
  return widths.map(width => width && maxWidth - width);
}
