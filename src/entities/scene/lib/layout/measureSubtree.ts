import type { Subtree } from '@abstract/records/subtree';
import type { MapLayout, NodeSide } from '@abstract/records/types';

import type { GrowthDirection, Size } from '../../model/types';
import type { TextEngine } from '../text/types';
import {
  getBadgeRect,
  getBoxHeight,
  getBoxWidth,
  getOutputPortOffset,
  getUnderlineOffset,
  TOP_PORT_GAP,
} from './nodeGeometry';
import { getNodeStyle, type NodeStyle } from './nodeStyles';
import { positionSiblings } from './positionSiblings';
import {
  type ChildPosition,
  extendEdges,
  type SubtreeMetrics,
} from './subtreeMetrics';

export type MeasureContext = {
  measureText: TextEngine['measureText'];
  /** Valid only for `measureText`. */
  metricsCache: WeakMap<Subtree, SubtreeMetrics>;
};

const EMPTY_LABEL_WIDTH_IN_EM = 2;
const BALANCED_DIRECTIONS: GrowthDirection[] = ['right', 'left'];
const NO_CHILDREN: readonly ChildPosition[] = [];

function getDirection(
  layout: MapLayout,
  side: NodeSide | null,
): GrowthDirection {
  if (layout !== 'balanced') {
    return layout;
  }
  return side === 'L' ? 'left' : 'right';
}

function getEmptyLabelSize({ fontSize, lineHeight }: NodeStyle): Size {
  return { width: fontSize * EMPTY_LABEL_WIDTH_IN_EM, height: lineHeight };
}

function addCollapseBadge(metrics: SubtreeMetrics, depth: number): void {
  const { direction, subtree } = metrics;
  const { x, y, width, height } = getBadgeRect(
    getOutputPortOffset(metrics, direction, depth === 0),
    direction,
    subtree.descendantCount,
  );
  extendEdges(metrics, x, y, x + width, y + height);
}

function addChildren(
  parent: SubtreeMetrics,
  depth: number,
  context: MeasureContext,
): void {
  const children = parent.subtree.children.map(child => ({
    metrics: measureSubtree(
      child,
      depth + 1,
      getDirection(parent.layout, child.record.side),
      context,
    ),
    x: 0,
    y: 0,
    crossOffset: 0,
  }));
  parent.children = children;
  if (parent.layout !== 'balanced') {
    positionSiblings(parent, children, depth === 0);
    return;
  }
  for (const direction of BALANCED_DIRECTIONS) {
    positionSiblings(
      parent,
      children.filter(({ metrics }) => metrics.direction === direction),
      true,
    );
  }
}

/** Measures the parts of `subtree` that are not cached for this `depth` and `layout`. */
export function measureSubtree(
  subtree: Subtree,
  depth: number,
  layout: MapLayout,
  context: MeasureContext,
): SubtreeMetrics {
  const style = getNodeStyle(depth);
  const cached = context.metricsCache.get(subtree);
  if (cached?.style === style && cached.layout === layout) {
    return cached;
  }
  const { text, collapsed } = subtree.record;
  const labelSize = text
    ? context.measureText(text, style)
    : getEmptyLabelSize(style);
  const width = getBoxWidth(labelSize, depth);
  const height = getBoxHeight(labelSize, depth);
  const direction = getDirection(layout, 'R');
  const metrics: SubtreeMetrics = {
    subtree,
    style,
    layout,
    direction,
    labelSize,
    width,
    height,
    extentBefore: width / 2,
    extentAfter: width / 2,
    left: 0,
    top: direction === 'down' && depth > 0 ? -TOP_PORT_GAP : 0,
    right: width,
    bottom: height,
    children: NO_CHILDREN,
  };
  if (direction !== 'down') {
    metrics.extentBefore = getUnderlineOffset(metrics);
    metrics.extentAfter = height - metrics.extentBefore;
  }
  if (subtree.descendantCount > 0) {
    (collapsed ? addCollapseBadge : addChildren)(metrics, depth, context);
  }
  context.metricsCache.set(subtree, metrics);
  return metrics;
}
