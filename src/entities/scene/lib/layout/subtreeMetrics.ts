import type { Subtree } from '@abstract/records/subtree';
import type { MapLayout } from '@abstract/records/types';

import type { GrowthDirection, Point, Size } from '../../model/types';
import type { NodeStyle } from './nodeStyles';

/**
 * The geometry of a subtree, relative to the corner of its root's box. Each
 * subtree occupies its own interval of the cross axis, so no two nodes overlap
 * and no connector crosses a label.
 */
export type SubtreeMetrics = Size & {
  subtree: Subtree;
  /** The other fields hold only for this `style` and `layout`. */
  style: NodeStyle;
  /** Equals `direction`, except for the root of a balanced map. */
  layout: MapLayout;
  direction: GrowthDirection;
  labelSize: Size;
  /** The cross-axis interval, measured from the node's ports. */
  extentBefore: number;
  extentAfter: number;
  /** The edges of the area of all boxes, badges and connectors. */
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** Empty when the node is collapsed. */
  children: readonly ChildPosition[];
};

/** The corner of a child's box, relative to that of its parent. */
export type ChildPosition = Point & {
  metrics: SubtreeMetrics;
  /** Cross-axis distance from the parent's port. */
  crossOffset: number;
};

/** Runs once per node, so it allocates nothing and calls nothing. */
export function extendEdges(
  metrics: SubtreeMetrics,
  left: number,
  top: number,
  right: number,
  bottom: number,
): void {
  metrics.left = left < metrics.left ? left : metrics.left;
  metrics.top = top < metrics.top ? top : metrics.top;
  metrics.right = right > metrics.right ? right : metrics.right;
  metrics.bottom = bottom > metrics.bottom ? bottom : metrics.bottom;
}
