import type {
  DecorationRecord,
  MapRecord,
  MarkerColor,
  NodeRecord,
  NodeSide,
  RelationRecord,
} from './types';

export type TreeNode = {
  id: string;
  /** Keeps its identity between trees until the node is edited. */
  record: NodeRecord;
  /** Differs from `record.parentId` for an orphan or a cut cycle. */
  parent: TreeNode | null;
  /** Sorted by `order`, then id. Includes the children of a collapsed node. */
  children: TreeNode[];
  decorations: DecorationRecord[];
  depth: number;
  descendantCount: number;
  /** The node's own colour, else the nearest ancestor's. */
  markerColor: MarkerColor | null;
  /** The side of the root child that contains the node; `R` for the root. */
  side: NodeSide;
};

/** The live records of a map, linked. Consumers must not mutate it. */
export type MapTree = {
  map: MapRecord;
  root: TreeNode;
  /** Every node in depth-first pre-order. */
  nodes: TreeNode[];
  nodesById: ReadonlyMap<string, TreeNode>;
  /** Relations whose two ends are live. */
  relations: RelationRecord[];
  /** Nodes attached to the root to cut a `parentId` cycle. */
  cycleCutNodes: TreeNode[];
};

/** Identifies a selectable element of a map. */
export type ElementReference = {
  kind: 'node' | 'decoration' | 'relation';
  id: string;
};

/**
 * Returns `subtreeRoot` and its descendants in pre-order, without the
 * descendants of nodes for which `shouldDescend` is false.
 */
export function listSubtreeNodes(
  subtreeRoot: TreeNode,
  shouldDescend: (node: TreeNode) => boolean = () => true,
): TreeNode[] {
  const nodes: TreeNode[] = [];
  const stack = [subtreeRoot];
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    if (shouldDescend(node)) {
      for (let index = node.children.length - 1; index >= 0; index--) {
        stack.push(node.children[index] as TreeNode);
      }
    }
  }
  return nodes;
}

/** Returns the ancestors of `node`, nearest first. */
export function listAncestorNodes(node: TreeNode): TreeNode[] {
  const ancestors: TreeNode[] = [];
  for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) {
    ancestors.push(ancestor);
  }
  return ancestors;
}

export function isInSubtree(node: TreeNode, subtreeRoot: TreeNode): boolean {
  return node === subtreeRoot || listAncestorNodes(node).includes(subtreeRoot);
}
