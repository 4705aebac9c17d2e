import type { Subtree } from '@abstract/records/subtree';
import type { TreeNode } from '@abstract/records/tree';
import type { MapLayout } from '@abstract/records/types';

import { ORIGIN } from '../geometry/points';
import type { TextEngine } from '../text/types';
import { reserveBoundary } from './boundaries';
import { listTaskExtraWidths } from './listTaskExtraWidths';
import { measureNode } from './measureNode';
import { createBlockPosition } from './packing/blocks';
import { isColumnMember } from './packing/leafColumns';
import { positionChildren } from './packing/positionChildren';
import { getNodeStyle } from './styles/layoutStyles';
import type { LayoutStyle } from './styles/types';
import type { GrowthDirection, MeasureContext, SubtreeMetrics } from './types';

type MetricsCache = WeakMap<Subtree, SubtreeMetrics>;

type PendingParent = {
  metrics: SubtreeMetrics;
  depth: number;
  children: SubtreeMetrics[];
};

const metricsCaches = new WeakMap<TextEngine['measureText'], MetricsCache>();

function createChildPosition(child: SubtreeMetrics) {
  const { offsetX: x, offsetY: y } = child.subtree.record;
  return createBlockPosition(child, x === 0 && y === 0 ? ORIGIN : { x, y });
}

function containsBoundary(metrics: SubtreeMetrics): boolean {
  return (
    metrics.hasInnerBoundary || metrics.subtree.record.hasBoundary === true
  );
}

function listChildDirections(
  { subtree: { children }, layout }: SubtreeMetrics,
  isRoot: boolean,
  { hasLeafColumns }: LayoutStyle,
): GrowthDirection[] {
  return children.map(({ record }, index) => {
    if (layout === 'balanced') {
      return record.side === 'L' ? 'left' : 'right';
    }
    return layout === 'down' &&
      hasLeafColumns &&
      isColumnMember(children, index, isRoot)
      ? 'right'
      : layout;
  });
}

/** Returns -1 for the first of several branches on one side, 1 for the last, else 0. */
function getBiasSign(directions: GrowthDirection[], index: number): number {
  const direction = directions[index] as GrowthDirection;
  const hasPrevious =
    index > 0 && directions.lastIndexOf(direction, index - 1) >= 0;
  return (
    Number(hasPrevious) - Number(directions.includes(direction, index + 1))
  );
}

/** A focus root grows to the side that it has in the whole map. */
function getRootLayout(
  { source, side }: TreeNode,
  layout: MapLayout,
): MapLayout {
  const direction = side === 'L' ? 'left' : 'right';
  return source && layout === 'balanced' ? direction : layout;
}

function getRootOrdinal({ source }: TreeNode): number {
  return source?.parent?.record.hasNumberedChildren
    ? source.parent.children.indexOf(source) + 1
    : 0;
}

/**
 * Measures the subtrees of `root` that are not cached. It does not recurse,
 * because a sync merge can make a tree deeper than `MAX_NODE_DEPTH`.
 */
export function measureTree(
  root: TreeNode,
  mapLayout: MapLayout,
  context: MeasureContext,
): SubtreeMetrics {
  const { layoutStyle, textEngine } = context;
  const cache: MetricsCache =
    metricsCaches.get(textEngine.measureText) ?? new WeakMap();
  metricsCaches.set(textEngine.measureText, cache);
  const pendingParents: PendingParent[] = [];

  const completeMetrics = (metrics: SubtreeMetrics) => {
    if (metrics.subtree.record.hasBoundary) {
      reserveBoundary(metrics);
    }
    cache.set(metrics.subtree, metrics);
  };

  const visitSubtree = (
    subtree: Subtree,
    depth: number,
    layout: MapLayout,
    spreadBias: number,
    ordinal = 0,
    extraWidth = 0,
  ) => {
    const style = getNodeStyle(context, depth, subtree.record.text);
    const cached = cache.get(subtree);
    if (
      cached?.style === style &&
      cached.layout === layout &&
      cached.spreadBias === spreadBias &&
      cached.ordinal === ordinal &&
      cached.extraWidth === extraWidth
    ) {
      return cached;
    }
    const isRoot = depth === 0;
    const metrics = measureNode(
      subtree,
      { style, layout, spreadBias, ordinal, extraWidth, isRoot },
      context,
    );
    if (subtree.visibleNodeCount > 1) {
      pendingParents.push({ metrics, depth, children: [] });
    } else {
      completeMetrics(metrics);
    }
    return metrics;
  };

  const rootLayout = getRootLayout(root, mapLayout);
  const rootMetrics = visitSubtree(
    root.subtree,
    root.depth,
    rootLayout,
    0,
    getRootOrdinal(root),
  );
  // The iteration also visits the parents that it adds.
  for (const parent of pendingParents) {
    const { metrics, depth } = parent;
    const directions = listChildDirections(metrics, depth === 0, layoutStyle);
    const biasRatio =
      depth === 0 && rootLayout !== 'down' ? layoutStyle.majorBiasRatio : 0;
    const extraWidths = listTaskExtraWidths(metrics, depth, context);
    parent.children = metrics.subtree.children.map((child, index) =>
      visitSubtree(
        child,
        depth + 1,
        directions[index] as GrowthDirection,
        biasRatio && biasRatio * getBiasSign(directions, index),
        metrics.subtree.record.hasNumberedChildren ? index + 1 : 0,
        extraWidths?.[index],
      ),
    );
  }
  for (const { metrics, depth, children } of pendingParents.reverse()) {
    // Positions are created late: V8 migrates each existing one when a field first gets a fraction.
    metrics.childPositions = children.map(createChildPosition);
    metrics.hasInnerBoundary = children.some(containsBoundary);
    positionChildren(metrics, depth === 0, layoutStyle);
    completeMetrics(metrics);
  }
  return rootMetrics;
}
