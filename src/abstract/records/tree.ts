import type { NodeIndex } from './createNodeIndex';
import type { Subtree } from './subtree';
import type {
  DecorationRecord,
  MapRecord,
  MarkerColor,
  NodeRecord,
  NodeSide,
  RelationRecord,
} from './types';

/**
 * A `Subtree` at its position in one tree. Nodes are created when they are
 * first read, so an edit does not pay for the rest of the map.
 */
export class TreeNode {
  readonly id: string;
  /** Keeps its identity between trees until the node is edited. */
  readonly record: NodeRecord;
  readonly subtree: Subtree;
  /** Differs from `record.parentId` for an orphan or a cut cycle. */
  readonly parent: TreeNode | null;
  readonly depth: number;
  /** The pre-order index among visible nodes; -1 under a collapsed node. */
  readonly visibleIndex: number;
  /** The node's own colour, else the nearest ancestor's. */
  readonly markerColor: MarkerColor | null;
  /** The side of the root child that contains the node; `R` for the root. */
  readonly side: NodeSide;
  /** For a focus root, the same node in the whole map. It gives the depth, colour and side. */
  readonly source: TreeNode | null;
  private childNodes: TreeNode[] | null;

  constructor(
    subtree: Subtree,
    parent: TreeNode | null = null,
    visibleIndex = 0,
    source: TreeNode | null = null,
  ) {
    const { record } = subtree;
    this.id = record.id;
    this.record = record;
    this.subtree = subtree;
    this.parent = parent;
    this.depth = parent ? parent.depth + 1 : (source?.depth ?? 0);
    this.visibleIndex = visibleIndex;
    this.markerColor = parent
      ? (record.markerColor ?? parent.markerColor)
      : (source?.markerColor ?? null);
    this.side =
      (this.depth === 1 ? record.side : (parent ?? source)?.side) ?? 'R';
    this.source = source;
    this.childNodes = null;
  }

  /** Sorted by `order`, then id. Includes the children of a collapsed node. */
  get children(): TreeNode[] {
    return (this.childNodes ??= createChildNodes(this));
  }

  get decorations(): readonly DecorationRecord[] {
    return this.subtree.decorations;
  }

  get descendantCount(): number {
    return this.subtree.descendantCount;
  }
}

function createChildNodes(parent: TreeNode): TreeNode[] {
  const isExpanded = parent.visibleIndex >= 0 && !parent.record.collapsed;
  let nextIndex = parent.visibleIndex + 1;
  return parent.subtree.children.map(subtree => {
    const node = new TreeNode(subtree, parent, isExpanded ? nextIndex : -1);
    nextIndex += subtree.visibleNodeCount;
    return node;
  });
}

export type TreeDecoration = {
  record: DecorationRecord;
  /** Differs from `record.nodeId` for an orphan. */
  nodeId: string;
};

/** The live records of a map, linked. Consumers must not mutate it. */
export type MapTree = {
  map: MapRecord;
  root: TreeNode;
  /** In depth-first pre-order. The first read, also by a spread, creates every node. */
  nodes: TreeNode[];
  nodesById: NodeIndex<TreeNode>;
  /** From the least to the most recently changed. */
  decorations: readonly TreeDecoration[];
  /** Relations whose two ends are live, sorted by id. */
  relations: readonly RelationRecord[];
  /** Nodes attached to the root to cut a `parentId` cycle. */
  cycleCutRecords: readonly NodeRecord[];
};

/** Unlike a spread, copies a tree without reading its `nodes`. */
export function createMapTree(
  source: Omit<MapTree, 'nodes'>,
  { map = source.map, root = source.root } = {},
): MapTree {
  const { nodesById, decorations, relations, cycleCutRecords } = source;
  let nodes: TreeNode[] | undefined;
  return {
    map,
    root,
    get nodes() {
      return (nodes ??= listSubtreeNodes(root));
    },
    nodesById,
    decorations,
    relations,
    cycleCutRecords,
  };
}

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
    if (node.subtree.descendantCount > 0 && shouldDescend(node)) {
      const { children } = node;
      for (let index = children.length - 1; index >= 0; index--) {
        stack.push(children[index] as TreeNode);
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

/** Returns `node`, or the collapsed ancestor that is shown in its place. */
export function findVisibleAncestor(node: TreeNode): TreeNode {
  let ancestor = node;
  while (ancestor.parent && ancestor.visibleIndex < 0) {
    ancestor = ancestor.parent;
  }
  return ancestor;
}

export function isInSubtree(node: TreeNode, subtreeRoot: TreeNode): boolean {
  return node === subtreeRoot || listAncestorNodes(node).includes(subtreeRoot);
}
