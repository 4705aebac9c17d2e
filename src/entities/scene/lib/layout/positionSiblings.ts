import { getOutputPortOffset, getUnderlineOffset } from './nodeGeometry';
import {
  type ChildPosition,
  extendEdges,
  type SubtreeMetrics,
} from './subtreeMetrics';

const COLUMN_EXTRA_GAP = 8;
/** Children that spread far move away from the parent, which keeps curves round. */
const SPREAD_GAP_RATIO = 0.14;

/** Sets each `crossOffset` to the distance from the first sibling, and returns the last. */
function stackSiblings(
  siblings: readonly ChildPosition[],
  gap: number,
): number {
  let crossOffset = 0;
  for (let index = 1; index < siblings.length; index++) {
    const previous = siblings[index - 1] as ChildPosition;
    const child = siblings[index] as ChildPosition;
    crossOffset +=
      previous.metrics.extentAfter + gap + child.metrics.extentBefore;
    child.crossOffset = crossOffset;
  }
  return crossOffset;
}

/** Positions `siblings` of one direction beside `parent`, and extends its extents and edges. */
export function positionSiblings(
  parent: SubtreeMetrics,
  siblings: readonly ChildPosition[],
  isRootLevel: boolean,
): void {
  const first = siblings[0]?.metrics;
  const last = siblings[siblings.length - 1]?.metrics;
  if (!first || !last) {
    return;
  }
  const { direction, style } = first;
  const stackLength = stackSiblings(
    siblings,
    style.siblingGap + (direction === 'down' ? COLUMN_EXTRA_GAP : 0),
  );
  const spread = Math.round(stackLength / 2);
  parent.extentBefore = Math.max(
    parent.extentBefore,
    first.extentBefore + spread,
  );
  parent.extentAfter = Math.max(
    parent.extentAfter,
    last.extentAfter + stackLength - spread,
  );
  const gap =
    style.parentGap +
    Math.round(
      Math.min(
        spread * SPREAD_GAP_RATIO,
        style.parentGap * (isRootLevel ? 1.5 : 0.4),
      ),
    );
  const port = getOutputPortOffset(parent, direction, isRootLevel);

  for (let index = 0; index < siblings.length; index++) {
    const child = siblings[index] as ChildPosition;
    const { metrics } = child;
    const crossOffset = (child.crossOffset -= spread);
    let { offsetX: x, offsetY: y } = metrics.subtree.record;
    if (direction === 'down') {
      x += port.x + crossOffset - metrics.width / 2;
      y += port.y + gap;
    } else {
      x += direction === 'right' ? port.x + gap : port.x - gap - metrics.width;
      y += port.y + crossOffset - getUnderlineOffset(metrics);
    }
    child.x = x;
    child.y = y;
    extendEdges(
      parent,
      x + metrics.left,
      y + metrics.top,
      x + metrics.right,
      y + metrics.bottom,
    );
  }
}
