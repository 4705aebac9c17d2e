import { getFieldTable } from '@abstract/records/fields/fieldTables';
import { pickCopiedValues } from '@abstract/records/fields/fieldValues';
import { NODE_FIELDS } from '@abstract/records/fields/nodeFields';
import { RELATION_FIELDS } from '@abstract/records/fields/relationFields';
import { MAX_NODE_COUNT, MAX_NODE_DEPTH } from '@abstract/records/limits';
import type {
  Outline,
  OutlineDecoration,
  OutlineNode,
} from '@abstract/records/outline';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import type { DecorationRecord } from '@abstract/records/types';

/** `decorations` were copied without their nodes. */
export type CopiedOutline = Outline & { decorations?: OutlineDecoration[] };

/** Only a sync merge creates a subtree past a limit, and no copy of it can be inserted. */
export function findExceededLimit(subtreeRoots: readonly TreeNode[]) {
  if (subtreeRoots.some(node => node.descendantCount >= MAX_NODE_COUNT)) {
    return 'nodeCountLimit';
  }
  return subtreeRoots.some(
    ({ parent, subtree }) =>
      subtree.levelCount - (parent ? 0 : 1) > MAX_NODE_DEPTH,
  )
    ? 'nodeDepthLimit'
    : null;
}

export function extractDecoration(record: DecorationRecord) {
  return pickCopiedValues(getFieldTable(record), record) as OutlineDecoration;
}

/**
 * Returns `subtreeRoots` with their descendants, decorations and inner
 * relations. Inserting the result colours them as moving them would.
 */
export function extractOutline(
  tree: MapTree,
  subtreeRoots: readonly TreeNode[],
  { includesOuterRelations = false } = {},
): Outline {
  const nodeIds = new Set<string>();
  const convertNode = ({
    id,
    record,
    decorations,
    children,
  }: TreeNode): OutlineNode => {
    nodeIds.add(id);
    return {
      key: id,
      ...pickCopiedValues(NODE_FIELDS, record),
      // Without a colour of its own, a node is allocated one as a root child.
      markerColor: record.markerColor ?? undefined,
      decorations: decorations.map(extractDecoration),
      children: children.map(convertNode),
    };
  };
  return {
    nodes: subtreeRoots.map(node => ({
      ...convertNode(node),
      ...(node.depth === 1 && {
        markerColor: undefined,
        rootChildColor: node.markerColor ?? undefined,
      }),
    })),
    relations: tree.relations
      .filter(({ fromNodeId, toNodeId }) =>
        includesOuterRelations
          ? nodeIds.has(fromNodeId) || nodeIds.has(toNodeId)
          : nodeIds.has(fromNodeId) && nodeIds.has(toNodeId),
      )
      .map(record => ({
        ...pickCopiedValues(RELATION_FIELDS, record),
        fromKey: record.fromNodeId,
        toKey: record.toNodeId,
      })),
  };
}
