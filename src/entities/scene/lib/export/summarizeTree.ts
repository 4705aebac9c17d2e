import { createSubtree, type Subtree } from '@abstract/records/subtree';
import { createMapTree, type MapTree, TreeNode } from '@abstract/records/tree';

/** A tree of up to this many nodes is not collapsed. */
const MAX_COMPLETE_NODE_COUNT = 250;
const MAX_VISIBLE_NODE_COUNT = 90;
const MAX_DEPTH = 8;
const MAX_ROOT_CHILD_COUNT = 30;

function listVisibleChildren({
  record,
  children,
  depth,
}: TreeNode): TreeNode[] {
  if (record.collapsed) {
    return [];
  }
  return depth === 0 && children.length > MAX_VISIBLE_NODE_COUNT
    ? children.slice(0, MAX_ROOT_CHILD_COUNT)
    : children;
}

/**
 * Collapses the deep levels of a large tree, so that its thumbnail is
 * recognizable and its cost does not grow with the map. Only `root` is replaced.
 */
export function summarizeTree(tree: MapTree): MapTree {
  if (tree.root.descendantCount < MAX_COMPLETE_NODE_COUNT) {
    return tree;
  }
  let maxDepth = 0;
  let level = listVisibleChildren(tree.root);
  for (
    let nodeCount = level.length;
    maxDepth < MAX_DEPTH && nodeCount <= MAX_VISIBLE_NODE_COUNT;
    nodeCount += level.length
  ) {
    maxDepth++;
    level = level.flatMap(listVisibleChildren);
  }
  const summarizeNode = (node: TreeNode): Subtree => {
    const { record, children, decorations } = node.subtree;
    return node.depth === maxDepth || record.collapsed
      ? createSubtree({ ...record, collapsed: true }, children, decorations)
      : createSubtree(
          record,
          listVisibleChildren(node).map(summarizeNode),
          decorations,
        );
  };
  return createMapTree(tree, { root: new TreeNode(summarizeNode(tree.root)) });
}
