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

type MeasureText = TextEngine['measureText'];
type MetricsCache = WeakMap<Subtree, SubtreeMetrics>;

const EMPTY_LABEL_WIDTH_IN_EM = 2;
const BALANCED_DIRECTIONS: GrowthDirection[] = ['right', 'left'];
const NO_CHILDREN: readonly ChildPosition[] = [];

const metricsCaches = new WeakMap<MeasureText, MetricsCache>();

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

function positionChildren(parent: SubtreeMetrics, isRoot: boolean): void {
  if (parent.layout !== 'balanced') {
    positionSiblings(parent, parent.children, isRoot);
    return;
  }
  for (const direction of BALANCED_DIRECTIONS) {
    positionSiblings(
      parent,
      parent.children.filter(({ metrics }) => metrics.direction === direction),
      isRoot,
    );
  }
}

/** Returns the metrics of `subtree` without its children. */
function measureNode(
  subtree: Subtree,
  depth: number,
  layout: MapLayout,
  measureText: MeasureText,
): SubtreeMetrics {
  const style = getNodeStyle(depth);
  const { text, collapsed } = subtree.record;
  const labelSize = text ? measureText(text, style) : getEmptyLabelSize(style);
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
  if (collapsed && subtree.descendantCount > 0) {
    addCollapseBadge(metrics, depth);
  }
  return metrics;
}

/**
 * Measures the subtrees of `root` that are not cached. It does not recurse,
 * because a sync merge can make a tree deeper than `MAX_NODE_DEPTH`.
 */
export function measureTree(
  root: Subtree,
  rootLayout: MapLayout,
  measureText: MeasureText,
): SubtreeMetrics {
  const cache: MetricsCache = metricsCaches.get(measureText) ?? new WeakMap();
  metricsCaches.set(measureText, cache);
  const pendingParents: { metrics: SubtreeMetrics; depth: number }[] = [];

  const visitSubtree = (subtree: Subtree, depth: number, layout: MapLayout) => {
    const cached = cache.get(subtree);
    if (cached?.layout === layout && cached.style === getNodeStyle(depth)) {
      return cached;
    }
    const metrics = measureNode(subtree, depth, layout, measureText);
    if (subtree.visibleNodeCount > 1) {
      pendingParents.push({ metrics, depth });
    } else {
      cache.set(subtree, metrics);
    }
    return metrics;
  };

  const rootMetrics = visitSubtree(root, 0, rootLayout);
  // The iteration also visits the parents that it adds.
  for (const { metrics, depth } of pendingParents) {
    metrics.children = metrics.subtree.children.map(child => ({
      metrics: visitSubtree(
        child,
        depth + 1,
        getDirection(metrics.layout, child.record.side),
      ),
      x: 0,
      y: 0,
      crossOffset: 0,
    }));
  }
  for (const { metrics, depth } of pendingParents.reverse()) {
    positionChildren(metrics, depth === 0);
    cache.set(metrics.subtree, metrics);
  }
  return rootMetrics;
}
