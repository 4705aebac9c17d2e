import type { MapTree, TreeNode } from '@abstract/records/tree';

import type { SceneNode } from '../../model/types';
import { extendRect } from '../geometry/rects';
import type { TextEngine } from '../text/types';
import { assignTrunkOffsets, getConnectorBounds } from './connectorRoutes';
import { measureTree } from './measureTree';
import type { ChildPosition } from './subtreeMetrics';

type LayoutNode = SceneNode & {
  crossOffset: number;
  childPositions: readonly ChildPosition[];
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
  position: ChildPosition,
  parent: LayoutNode | null,
): LayoutNode {
  const { metrics } = position;
  const x = position.x + (parent?.x ?? 0);
  const y = position.y + (parent?.y ?? 0);
  const node: Omit<LayoutNode, 'children'> & { children?: SceneNode[] } = {
    id: treeNode.id,
    x,
    y,
    width: metrics.width,
    height: metrics.height,
    treeNode,
    parent,
    direction: metrics.direction,
    labelSize: metrics.labelSize,
    subtreeBounds: {
      x: x + metrics.left,
      y: y + metrics.top,
      width: metrics.right - metrics.left,
      height: metrics.bottom - metrics.top,
    },
    trunkOffset: null,
    crossOffset: position.crossOffset,
    childPositions: metrics.children,
    childNodes: null,
  };
  if (metrics.children.length > 0) {
    Object.defineProperty(node, 'children', CHILDREN_PROPERTY);
  } else {
    node.children = NO_NODES;
  }
  return node as LayoutNode;
}

function createChildNodes(parent: LayoutNode): LayoutNode[] {
  const treeNodes = parent.treeNode.children;
  const children = parent.childPositions.map((position, index) =>
    createNode(treeNodes[index] as TreeNode, position, parent),
  );
  const groups = parent.parent
    ? [children]
    : DIRECTIONS.map(direction =>
        children.filter(node => node.direction === direction),
      );
  for (const siblings of groups) {
    assignTrunkOffsets(siblings, -(siblings[0]?.crossOffset ?? 0));
  }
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
  measureText: TextEngine['measureText'],
): SceneNode {
  const metrics = measureTree(tree.root.subtree, tree.map.layout, measureText);
  const { offsetX, offsetY } = tree.root.record;
  const x = offsetX - metrics.width / 2;
  const y = offsetY - metrics.height / 2;
  return createNode(tree.root, { metrics, x, y, crossOffset: 0 }, null);
}
