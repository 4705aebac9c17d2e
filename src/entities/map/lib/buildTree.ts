import {
  listSubtreeNodes,
  type MapTree,
  type TreeNode,
} from '@abstract/records/tree';
import type { MapDocument, NodeRecord } from '@abstract/records/types';
import { compareStrings, compareVersions } from '@abstract/records/versions';

import { DEFAULT_NODE_FIELDS } from './defaultNodeFields';

const UNREACHED_DEPTH = -1;

function createTreeNode(record: NodeRecord): TreeNode {
  return {
    id: record.id,
    record,
    parent: null,
    children: [],
    decorations: [],
    depth: UNREACHED_DEPTH,
    descendantCount: 0,
    markerColor: null,
    side: 'R',
  };
}

/** Represents the root of a document whose root record is not stored. */
function createSubstituteRoot({ map }: MapDocument): TreeNode {
  return createTreeNode({
    ...DEFAULT_NODE_FIELDS,
    id: map.id,
    mapId: map.id,
    text: map.title,
    updatedAt: map.createdAt,
    updatedBy: map.updatedBy,
    deletedAt: null,
  });
}

function compareSiblings(first: TreeNode, second: TreeNode): number {
  return (
    first.record.order - second.record.order ||
    compareStrings(first.id, second.id)
  );
}

/** Attaches the newest node of each parent cycle to `root`, and returns those nodes. */
function cutCycles(nodes: Iterable<TreeNode>, root: TreeNode): TreeNode[] {
  const cutNodes: TreeNode[] = [];
  // `depth` temporarily holds the index of the traversal that first visited a node.
  root.depth = 0;
  let traversalIndex = 0;
  for (const startNode of nodes) {
    traversalIndex++;
    let node = startNode;
    while (node.depth === UNREACHED_DEPTH) {
      node.depth = traversalIndex;
      node = node.parent ?? root;
    }
    if (node.depth === traversalIndex) {
      let newestNode = node;
      for (
        let member = node.parent;
        member && member !== node;
        member = member.parent
      ) {
        if (
          (compareVersions(member.record, newestNode.record) ||
            compareStrings(member.id, newestNode.id)) > 0
        ) {
          newestNode = member;
        }
      }
      newestNode.parent = root;
      cutNodes.push(newestNode);
    }
  }
  return cutNodes;
}

/**
 * Links the live records of `document`. Total and deterministic: every live
 * node and decoration is reachable from the root for any set of records.
 */
export function buildTree(document: MapDocument): MapTree {
  const nodesById = new Map<string, TreeNode>();
  let storedRoot: TreeNode | undefined;
  for (const record of document.nodes.values()) {
    if (record.deletedAt === null) {
      const node = createTreeNode(record);
      nodesById.set(record.id, node);
      if (
        record.parentId === null &&
        (!storedRoot || record.id < storedRoot.id)
      ) {
        storedRoot = node;
      }
    }
  }
  const root = storedRoot ?? createSubstituteRoot(document);
  nodesById.set(root.id, root);

  const findNearestLiveNode = (nodeId: string | null): TreeNode => {
    // The step count bounds a cycle of tombstones.
    for (
      let id = nodeId, stepCount = 0;
      id !== null && stepCount <= document.nodes.size;
      stepCount++
    ) {
      const node = nodesById.get(id);
      if (node) {
        return node;
      }
      id = document.nodes.get(id)?.parentId ?? null;
    }
    return root;
  };

  const unorderedNodes = [...nodesById.values()];
  for (const node of unorderedNodes) {
    node.parent =
      node === root ? null : findNearestLiveNode(node.record.parentId);
  }
  const cycleCutNodes = cutCycles(unorderedNodes, root);
  for (const node of unorderedNodes) {
    node.parent?.children.push(node);
  }
  for (const { children } of unorderedNodes) {
    if (children.length > 1) {
      children.sort(compareSiblings);
    }
  }

  const nodes = listSubtreeNodes(root);
  for (const node of nodes) {
    const { parent, record } = node;
    if (parent) {
      node.depth = parent.depth + 1;
      node.markerColor = record.markerColor ?? parent.markerColor;
      node.side = parent === root ? (record.side ?? 'R') : parent.side;
    }
  }
  for (let index = nodes.length - 1; index > 0; index--) {
    const node = nodes[index];
    if (node?.parent) {
      node.parent.descendantCount += node.descendantCount + 1;
    }
  }

  const decorations = [...document.decorations.values()]
    .filter(record => record.deletedAt === null)
    .sort(
      (first, second) =>
        compareVersions(first, second) || compareStrings(first.id, second.id),
    );
  for (const record of decorations) {
    findNearestLiveNode(record.nodeId).decorations.push(record);
  }
  const relations = [...document.relations.values()]
    .filter(
      record =>
        record.deletedAt === null &&
        nodesById.has(record.fromNodeId) &&
        nodesById.has(record.toNodeId),
    )
    .sort((first, second) => compareStrings(first.id, second.id));

  return {
    map: document.map,
    root,
    nodes,
    nodesById,
    relations,
    cycleCutNodes,
  };
}

const treeCache = new WeakMap<MapDocument, MapTree>();
const lastDocumentsByNodes = new WeakMap<MapDocument['nodes'], MapDocument>();

/** Shares the nodes of the previous tree when only the Map record has changed. */
function deriveTree(document: MapDocument): MapTree {
  const { map, nodes, decorations, relations } = document;
  const previous = lastDocumentsByNodes.get(nodes);
  lastDocumentsByNodes.set(nodes, document);
  // A substitute root shows the title.
  const previousTree =
    previous?.decorations === decorations &&
    previous.relations === relations &&
    previous.map.title === map.title &&
    treeCache.get(previous);
  return previousTree ? { ...previousTree, map } : buildTree(document);
}

/** `buildTree`, memoized per document. */
export function getTree(document: MapDocument): MapTree {
  const tree = treeCache.get(document) ?? deriveTree(document);
  treeCache.set(document, tree);
  return tree;
}
