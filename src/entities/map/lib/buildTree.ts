import { createNodeIndex } from '@abstract/records/createNodeIndex';
import {
  createMapTree,
  type MapTree,
  type TreeDecoration,
  TreeNode,
} from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';
import { compareStrings } from '@abstract/records/versions';

import { getLineageKey } from './documentVersions';
import { findStaleLinks } from './tree/findStaleLinks';
import { insertSorted } from './tree/insertSorted';
import { linkRecords } from './tree/linkRecords';
import { compareRecency } from './tree/recordOrder';
import type { LinkedDocument, StaleLinks } from './tree/types';

/** A function of its own, so that the closure cannot retain the previous tree. */
function indexNodes(
  root: TreeNode,
  records: MapDocument['nodes'],
  reattachedNodes: LinkedDocument['reattachedNodes'],
): MapTree['nodesById'] {
  return createNodeIndex(root, nodeId => {
    const record = records.get(nodeId);
    return record?.deletedAt === null
      ? (reattachedNodes.get(nodeId) ?? record.parentId)
      : null;
  });
}

function listDecorations(
  newDecorations: TreeDecoration[],
  stale: StaleLinks | undefined,
): MapTree['decorations'] {
  if (stale?.decorationIds.size === 0) {
    return stale.tree.decorations;
  }
  return insertSorted(
    stale?.tree.decorations.filter(
      ({ record }) => !stale.decorationIds.has(record.id),
    ),
    newDecorations,
    (first, second) => compareRecency(first.record, second.record),
  );
}

function listRelations(
  { nodes, relations }: MapDocument,
  rootId: string,
  stale: StaleLinks | undefined,
): MapTree['relations'] {
  if (stale && !stale.hasStaleRelations) {
    return stale.tree.relations;
  }
  const isLive = (nodeId: string) =>
    nodeId === rootId || nodes.get(nodeId)?.deletedAt === null;
  return [...relations.values()]
    .filter(
      ({ deletedAt, fromNodeId, toNodeId }) =>
        deletedAt === null && isLive(fromNodeId) && isLive(toNodeId),
    )
    .sort((first, second) => compareStrings(first.id, second.id));
}

function linkDocument(
  document: MapDocument,
  previous?: LinkedDocument,
): LinkedDocument {
  const stale = previous && findStaleLinks(previous, document);
  const links = linkRecords(document, stale);
  const { reattachedNodes, reattachedDecorations } = links;
  const root = new TreeNode(links.rootSubtree);
  if (previous && previous.tree.root.id !== root.id) {
    // A substitute root adds or removes a node without a change to its record.
    return linkDocument(document);
  }
  const tree = createMapTree({
    map: document.map,
    root,
    nodesById: indexNodes(root, document.nodes, reattachedNodes),
    decorations: listDecorations(links.newDecorations, stale),
    relations: listRelations(document, root.id, stale),
    cycleCutRecords: links.cycleCutRecords,
  });
  return { document, tree, reattachedNodes, reattachedDecorations };
}

/**
 * Links the live records of `document`. Total and deterministic: every live
 * node and decoration is reachable from the root for any set of records.
 */
export function buildTree(document: MapDocument): MapTree {
  return linkDocument(document).tree;
}

/** Returns `previous` with another Map record, unless `document` differs in more. */
function replaceMapRecord(
  previous: LinkedDocument,
  document: MapDocument,
): LinkedDocument | undefined {
  const { root } = previous.tree;
  return previous.document.nodes === document.nodes &&
    previous.document.decorations === document.decorations &&
    previous.document.relations === document.relations &&
    // A substitute root is derived from the Map record.
    document.nodes.get(root.id) === root.record
    ? {
        ...previous,
        document,
        tree: createMapTree(previous.tree, { map: document.map }),
      }
    : undefined;
}

const treeCache = new WeakMap<MapDocument, MapTree>();
const lastLinkedByLineage = new WeakMap<object, LinkedDocument>();

/**
 * Returns the result of `buildTree`, memoized per document. It is derived from
 * the last tree of the same lineage, in time proportional to the difference.
 */
export function getTree(document: MapDocument): MapTree {
  const cachedTree = treeCache.get(document);
  if (cachedTree) {
    return cachedTree;
  }
  const lineageKey = getLineageKey(document);
  const previous = lastLinkedByLineage.get(lineageKey);
  const linked =
    (previous && replaceMapRecord(previous, document)) ??
    linkDocument(document, previous);
  lastLinkedByLineage.set(lineageKey, linked);
  treeCache.set(document, linked.tree);
  return linked.tree;
}
