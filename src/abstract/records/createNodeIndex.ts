export type NodeIndex<Node> = Pick<ReadonlyMap<string, Node>, 'get' | 'has'> & {
  /** Creates no node. */
  getParentId: (nodeId: string) => string | null | undefined;
};

/**
 * Indexes a tree of lazily created nodes. A look-up reads `children` only along
 * the path from `root`. `getParentId` gives no id for a node outside the tree.
 */
export function createNodeIndex<
  Node extends { id: string; children: readonly Node[] },
>(root: Node, getParentId: NodeIndex<Node>['getParentId']): NodeIndex<Node> {
  const nodesById = new Map([[root.id, root]]);
  const indexedParentIds = new Set<string>();
  const addNode = (node: Node) => nodesById.set(node.id, node);

  const indexPath = (nodeId: string) => {
    const ancestorIds: string[] = [];
    let id = getParentId(nodeId);
    while (typeof id === 'string') {
      ancestorIds.push(id);
      id = nodesById.has(id) ? null : getParentId(id);
    }
    for (const ancestorId of ancestorIds.reverse()) {
      if (!indexedParentIds.has(ancestorId)) {
        indexedParentIds.add(ancestorId);
        nodesById.get(ancestorId)?.children.forEach(addNode);
      }
    }
    return nodesById.get(nodeId);
  };
  const findNode = (nodeId: string) =>
    nodesById.get(nodeId) ?? indexPath(nodeId);

  return {
    get: findNode,
    has: nodeId => findNode(nodeId) !== undefined,
    getParentId,
  };
}
