import type { MapDocument, NodeRecord } from '@abstract/records/types';

export function findRootNode({
  nodes,
}: Pick<MapDocument, 'nodes'>): NodeRecord | undefined {
  for (const node of nodes.values()) {
    if (node.parentId === null) {
      return node;
    }
  }
  return undefined;
}

/** Returns node `nodeId` if live, else its nearest live ancestor, else the root. */
export function findNearestLiveNode(
  { nodes }: Pick<MapDocument, 'nodes'>,
  nodeId: string | null,
  excludedIds?: ReadonlySet<string | null>,
): NodeRecord | undefined {
  const visitedIds = new Set<string>();
  for (let id = nodeId; id !== null && !visitedIds.has(id);) {
    const node = nodes.get(id);
    if (node?.deletedAt === null && !excludedIds?.has(id)) {
      return node;
    }
    visitedIds.add(id);
    id = node?.parentId ?? null;
  }
  return findRootNode({ nodes });
}
