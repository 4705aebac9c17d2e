import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import type { Subtree } from '@abstract/records/subtree';
import type { MapLayout, NodeRecord } from '@abstract/records/types';

import { unionRects } from '../geometry/rects';
import {
  getRectContours,
  type LabelOptions,
  measureLabelBlock,
} from './measureLabelBlock';
import { getBadgeRect, getOutputPortOffset } from './nodeGeometry';
import { mergeContours } from './packing/contours';
import { positionDecorations } from './positionDecorations';
import type { MeasureContext, SubtreeMetrics } from './types';

type NodeOptions = LabelOptions & { layout: MapLayout; spreadBias: number };

const NO_ITEMS: readonly never[] = [];

/** The last metrics of each decorated node, which an edit of a descendant reuses. */
const decoratedMetrics = new WeakMap<
  NodeRecord,
  Pick<SubtreeMetrics, 'decorations' | 'bodies' | 'bounds'> & {
    /** Compared by identity. */
    inputs: unknown[];
    /** Compared by content. */
    geometry: unknown[];
  }
>();

function addCollapseBadge(
  metrics: SubtreeMetrics,
  isRoot: boolean,
  { layoutStyle }: MeasureContext,
): void {
  const { box, style, direction, subtree, inputPort } = metrics;
  const rect = getBadgeRect(
    getOutputPortOffset(box, style, direction, isRoot),
    direction,
    subtree.descendantCount,
  );
  metrics.bounds = unionRects(metrics.bounds, rect);
  metrics.bodies = [...metrics.bodies, { cover: rect, text: rect }];
  // Only interlocking subtrees can reach a badge.
  if (layoutStyle.maxContourStepCount > 1) {
    const { before, after } = getRectContours(rect, inputPort, direction);
    metrics.contourBefore = mergeContours(metrics.contourBefore, before);
    metrics.contourAfter = mergeContours(metrics.contourAfter, after);
  }
}

function addDecorations(
  metrics: SubtreeMetrics,
  context: MeasureContext,
): void {
  const { subtree, box, bodies, bounds } = metrics;
  const inputs = [
    context.textEngine.measureText,
    context.layoutStyle,
    ...subtree.decorations,
  ];
  const geometry = [box, bodies, bounds];
  let cached = decoratedMetrics.get(subtree.record);
  if (
    cached?.inputs.length !== inputs.length ||
    cached.inputs.some((input, index) => input !== inputs[index]) ||
    !areValuesEqual(cached.geometry, geometry)
  ) {
    const result = positionDecorations(
      subtree.decorations,
      box,
      bodies,
      context,
    );
    cached = {
      decorations: result.decorations,
      bodies: result.bodies,
      inputs,
      geometry,
      bounds: result.decorations.reduce(
        (union, decoration) => unionRects(union, decoration.bounds),
        bounds,
      ),
    };
    decoratedMetrics.set(subtree.record, cached);
  }
  metrics.decorations = cached.decorations;
  metrics.bodies = cached.bodies;
  metrics.bounds = cached.bounds;
  metrics.hasManualPositions = cached.bodies.length > bodies.length;
}

/** Returns the metrics of `subtree` without its children. */
export function measureNode(
  subtree: Subtree,
  options: NodeOptions,
  context: MeasureContext,
): SubtreeMetrics {
  const { style, layout, spreadBias, ordinal, extraWidth, isRoot } = options;
  const direction = layout === 'balanced' ? 'right' : layout;
  const { box, inputPort, contourBefore, contourAfter, bounds, bodies } =
    measureLabelBlock(subtree, options, direction, context);
  const metrics: SubtreeMetrics = {
    subtree,
    style,
    layout,
    spreadBias,
    ordinal,
    extraWidth,
    hasInnerBoundary: false,
    direction,
    box,
    inputPort,
    contourBefore,
    contourAfter,
    bounds,
    ownBounds: bounds,
    bodies,
    hasManualPositions: false,
    decorations: NO_ITEMS,
    childPositions: NO_ITEMS,
  };
  if (subtree.record.collapsed && subtree.descendantCount > 0) {
    addCollapseBadge(metrics, isRoot, context);
  }
  if (subtree.decorations.length > 0) {
    addDecorations(metrics, context);
  }
  metrics.ownBounds = metrics.bounds;
  return metrics;
}
