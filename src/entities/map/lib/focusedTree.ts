import { createNodeIndex } from '@abstract/records/createNodeIndex';
import { createSubtree } from '@abstract/records/subtree';
import { createMapTree, type MapTree, TreeNode } from '@abstract/records/tree';

const treeCache = new WeakMap<MapTree, MapTree>();

function createFocusedTree(tree: MapTree, source: TreeNode): MapTree {
  const { record, children, decorations } = source.subtree;
  const subtree = record.collapsed
    ? createSubtree({ ...record, collapsed: false }, children, decorations)
    : source.subtree;
  const root = new TreeNode(subtree, null, 0, source);
  const nodesById = createNodeIndex(root, tree.nodesById.getParentId);
  return createMapTree({
    map: tree.map,
    root,
    nodesById,
    decorations: tree.decorations,
    relations: tree.relations.filter(
      ({ fromNodeId, toNodeId }) =>
        nodesById.has(fromNodeId) && nodesById.has(toNodeId),
    ),
    cycleCutRecords: tree.cycleCutRecords,
  });
}

/**
 * Returns the subtree of `focusRootId` with its root expanded, or `tree` when no
 * descendant has that id. `decorations` is not filtered, which would cost each edit.
 */
export function getFocusedTree(
  tree: MapTree,
  focusRootId: string | undefined,
): MapTree {
  const source = focusRootId ? tree.nodesById.get(focusRootId) : undefined;
  if (!source?.parent) {
    return tree;
  }
  let focusedTree = treeCache.get(tree);
  if (focusedTree?.root.source !== source) {
    focusedTree = createFocusedTree(tree, source);
    treeCache.set(tree, focusedTree);
  }
  return focusedTree;
}
