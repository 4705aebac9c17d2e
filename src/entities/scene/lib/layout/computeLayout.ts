import type { MapTree, TreeNode } from '@abstract/records/tree';
import type { MapLayout } from '@abstract/records/types';

import type { GrowthDirection, SceneNode, Size } from '../../model/types';
import { extendRect } from '../geometry/rects';
import type { TextEngine } from '../text/types';
import {
  getBoxHeight,
  getBoxWidth,
  getCollapseBadgeRect,
  getUnderlineOffset,
} from './nodeGeometry';
import { getNodeStyle } from './nodeStyles';
import {
  type LayoutNode,
  positionNode,
  positionSiblings,
  stackSiblings,
} from './positionSiblings';
import {
  type SubtreeEntry,
  type SubtreeMetrics,
  updateSubtreeEntry,
} from './subtreeCache';

type MeasureText = TextEngine['measureText'];
type LayoutOptions = { layout: MapLayout; measureText: MeasureText };
type LazyNode = LayoutNode & {
  options: LayoutOptions;
  entry: SubtreeEntry;
  positionedChildren: LazyNode[] | null;
};

const EMPTY_LABEL_WIDTH_IN_EM = 2;
const DIRECTIONS: GrowthDirection[] = ['right', 'left', 'down'];

/** An own, enumerable property, so that a spread copy of a node has children too. */
const CHILDREN_PROPERTY = {
  enumerable: true,
  get(this: LazyNode) {
    return (this.positionedChildren ??= layOutChildren(this));
  },
};

const lastRootEntries = new WeakMap<MeasureText, SubtreeEntry>();

function getRootChildDirection(
  layout: MapLayout,
  { side }: TreeNode,
): GrowthDirection {
  if (layout !== 'balanced') {
    return layout;
  }
  return side === 'L' ? 'left' : 'right';
}

function measureLabel(
  { record, depth }: TreeNode,
  measureText: MeasureText,
): Size {
  const style = getNodeStyle(depth);
  return record.text
    ? measureText(record.text, style)
    : {
        width: style.fontSize * EMPTY_LABEL_WIDTH_IN_EM,
        height: style.lineHeight,
      };
}

function layOutChildren(parent: LazyNode): LazyNode[] {
  const children = parent.entry.children.map((entry, index) =>
    createNode(
      parent.treeNode.children[index] as TreeNode,
      entry,
      parent,
      parent.options,
    ),
  );
  const groups = parent.parent
    ? [children]
    : DIRECTIONS.map(direction =>
        children.filter(node => node.direction === direction),
      );
  for (const siblings of groups) {
    stackSiblings(parent, siblings);
    positionSiblings(parent, siblings);
  }
  return children;
}

/** `node` is at the origin, and its extents and bounds are those of its own box. */
function measureSubtree(node: LazyNode): SubtreeMetrics {
  const badgeRect = getCollapseBadgeRect(node);
  if (badgeRect) {
    extendRect(node.subtreeBounds, badgeRect);
  } else if (node.entry.children.length > 0) {
    layOutChildren(node);
  }
  const { direction, labelSize, extentBefore, extentAfter } = node;
  return {
    layout: node.options.layout,
    direction,
    labelSize,
    extentBefore,
    extentAfter,
    bounds: node.subtreeBounds,
  };
}

/** Returns a node at the origin, with the extents and bounds of its subtree. */
function createNode(
  treeNode: TreeNode,
  entry: SubtreeEntry,
  parent: LazyNode | null,
  options: LayoutOptions,
): LazyNode {
  const labelSize =
    entry.metrics?.labelSize ?? measureLabel(treeNode, options.measureText);
  const width = getBoxWidth(labelSize, treeNode.depth);
  const height = getBoxHeight(labelSize, treeNode.depth);
  const box = { x: 0, y: 0, width, height };
  const direction = parent?.parent
    ? parent.direction
    : getRootChildDirection(options.layout, treeNode);
  const extentBefore =
    direction === 'down' ? width / 2 : getUnderlineOffset(box);
  const fields: Omit<LazyNode, 'children'> = {
    id: treeNode.id,
    x: 0,
    y: 0,
    width,
    height,
    treeNode,
    parent,
    direction,
    labelSize,
    subtreeBounds: box,
    trunkOffset: null,
    extentBefore,
    extentAfter: (direction === 'down' ? width : height) - extentBefore,
    crossOffset: 0,
    options,
    entry,
    positionedChildren: null,
  };
  const node = Object.defineProperty(
    fields,
    'children',
    CHILDREN_PROPERTY,
  ) as LazyNode;
  if (
    entry.metrics?.layout !== options.layout ||
    entry.metrics.direction !== direction
  ) {
    entry.metrics = measureSubtree(node);
  }
  node.extentBefore = entry.metrics.extentBefore;
  node.extentAfter = entry.metrics.extentAfter;
  node.subtreeBounds = { ...entry.metrics.bounds };
  return node;
}

/**
 * Returns the root of the visible nodes of `tree`, centred on the origin. Only
 * subtrees that differ from the previous call are measured, and the children of
 * a node are positioned when they are first read.
 */
export function computeLayout(
  tree: MapTree,
  measureText: MeasureText,
): SceneNode {
  const entry = updateSubtreeEntry(tree.root, lastRootEntries.get(measureText));
  lastRootEntries.set(measureText, entry);
  const root = createNode(tree.root, entry, null, {
    layout: tree.map.layout,
    measureText,
  });
  positionNode(root, -root.width / 2, -root.height / 2);
  return root;
}
