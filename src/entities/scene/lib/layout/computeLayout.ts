import type { MapTree, TreeNode } from '@abstract/records/tree';

import { extendRect, translateRect } from '../geometry/rects';
import { getConnectorBounds, getConnectorDirection } from './connectors';
import { measureTree } from './measureTree';
import { createBlockPosition } from './packing/blocks';
import type { BlockPosition } from './packing/types';
import { assignTrunkOffsets } from './trunks';
import type { MeasureContext, SceneNode, SubtreeMetrics } from './types';

type LayoutNode = SceneNode & {
  childNodes: LayoutNode[] | null;
};

const NO_NODES: SceneNode[] = [];
const DIRECTIONS: SceneNode['direction'][] = ['right', 'left', 'down'];

/** An own, enumerable property, so that a spread copy of a node has children too. */
const CHILDREN_PROPERTY = {
  enumerable: true,
  get(this: LayoutNode) {
    return (this.childNodes ??= createChildNodes(this));
  },
};

function createNode(
  treeNode: TreeNode,
  position: BlockPosition<SubtreeMetrics>,
  parent: LayoutNode | null,
): LayoutNode {
  const metrics = position.block;
  const x = position.x + (parent?.x ?? 0);
  const y = position.y + (parent?.y ?? 0);
  const node: Omit<LayoutNode, 'children'> & { children?: SceneNode[] } = {
    kind: 'node',
    id: treeNode.id,
    x,
    y,
    width: metrics.box.width,
    height: metrics.box.height,
    treeNode,
    parent,
    direction: metrics.direction,
    style: metrics.style,
    metrics,
    subtreeBounds: translateRect(metrics.bounds, { x, y }),
    displacement: position.displacement,
    trunkOffset: null,
    spine: position.spine,
    crossOffset: position.crossOffset,
    childNodes: null,
  };
  if (metrics.childPositions.length > 0) {
    Object.defineProperty(node, 'children', CHILDREN_PROPERTY);
  } else {
    node.children = NO_NODES;
  }
  return node as LayoutNode;
}

function createChildNodes(parent: LayoutNode): LayoutNode[] {
  const treeNodes = parent.treeNode.children;
  const children = parent.metrics.childPositions.map((position, index) =>
    createNode(treeNodes[index] as TreeNode, position, parent),
  );
  const groups = parent.parent
    ? [children]
    : DIRECTIONS.map(direction =>
        children.filter(node => getConnectorDirection(node) === direction),
      );
  groups.forEach(assignTrunkOffsets);
  children.forEach(node =>
    extendRect(node.subtreeBounds, getConnectorBounds(parent, node)),
  );
  return children;
}

/**
 * Returns the root of the visible nodes of `tree`, centred on the origin. Only
 * subtrees that no earlier tree had are measured, and the children of a node
 * are created when they are first read.
 */
export function computeLayout(
  tree: MapTree,
  context: MeasureContext,
): SceneNode {
  const metrics = measureTree(tree.root, tree.map.layout, context);
  const { offsetX, offsetY } = tree.root.record;
  const x = offsetX - metrics.box.width / 2;
  const y = offsetY - metrics.box.height / 2;
  return createNode(tree.root, { ...createBlockPosition(metrics), x, y }, null);
}
