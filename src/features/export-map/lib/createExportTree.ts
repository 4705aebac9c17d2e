import { createNodeIndex } from '@abstract/records/createNodeIndex';
import { createSubtree, type Subtree } from '@abstract/records/subtree';
import { createMapTree, type MapTree, TreeNode } from '@abstract/records/tree';
import type { MapRecord } from '@abstract/records/types';

/** What becomes of a collapsed node: it stays, is expanded, or loses its descendants. */
export type CollapseMode = 'keep' | 'expand' | 'prune';

export function hasHiddenNodes(subtree: Subtree): boolean {
  return subtree.visibleNodeCount <= subtree.descendantCount;
}

/** Shares every subtree without hidden nodes, so its layout stays cached. */
function applyCollapseMode(root: Subtree, mode: CollapseMode): Subtree {
  const listChildren = ({ record, children }: Subtree) =>
    mode === 'prune' && record.collapsed ? [] : children;
  const subtrees = mode !== 'keep' && hasHiddenNodes(root) ? [root] : [];
  // The iteration also visits the subtrees that it adds.
  for (const subtree of subtrees) {
    listChildren(subtree)
      .filter(hasHiddenNodes)
      .forEach(child => subtrees.push(child));
  }
  const results = new Map<Subtree, Subtree>();
  for (const subtree of subtrees.reverse()) {
    results.set(
      subtree,
      createSubtree(
        { ...subtree.record, collapsed: false },
        listChildren(subtree).map(child => results.get(child) ?? child),
        subtree.decorations,
      ),
    );
  }
  return results.get(root) ?? root;
}

/** Makes `node` a root. Its children keep the colour and side that they inherited. */
function detachSubtree(node: TreeNode): Subtree {
  const { record, children, decorations, side } = node;
  return createSubtree(
    {
      ...record,
      parentId: null,
      side: null,
      markerColor: null,
      rootChildColor: undefined,
      offsetX: 0,
      offsetY: 0,
    },
    children.map(({ subtree, markerColor }) =>
      createSubtree(
        { ...subtree.record, side, markerColor, rootChildColor: undefined },
        subtree.children,
        subtree.decorations,
      ),
    ),
    decorations,
  );
}

function createBranchMap(map: MapRecord, node: TreeNode): MapRecord {
  const direction = node.side === 'L' ? 'left' : 'right';
  return {
    ...map,
    title: node.record.text,
    layout: map.layout === 'balanced' ? direction : map.layout,
  };
}

/** Returns the subtree of `rootNode` as a map of its own, with its inner relations. */
export function createExportTree(
  tree: MapTree,
  rootNode: TreeNode,
  collapseMode: CollapseMode,
): MapTree {
  const isBranch = rootNode.depth > 0;
  const subtree = applyCollapseMode(
    isBranch ? detachSubtree(rootNode) : rootNode.subtree,
    collapseMode,
  );
  if (subtree === tree.root.subtree) {
    return tree;
  }
  const root = new TreeNode(subtree);
  const nodesById = createNodeIndex(
    root,
    nodeId => tree.nodesById.get(nodeId)?.parent?.id,
  );
  return createMapTree({
    map: isBranch ? createBranchMap(tree.map, rootNode) : tree.map,
    root,
    nodesById,
    decorations: tree.decorations.filter(({ nodeId }) => nodesById.has(nodeId)),
    relations: tree.relations
      .filter(
        ({ fromNodeId, toNodeId }) =>
          nodesById.has(fromNodeId) && nodesById.has(toNodeId),
      )
      // Routes are cached per record, and those of the canvas have to stay.
      .map(record => ({ ...record })),
    cycleCutRecords: [],
  });
}
