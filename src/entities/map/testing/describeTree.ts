/** Returns everything that `tree` exposes as plain data, with a look-up of each of `nodeIds`. */
export function describeTree(tree, nodeIds) {
  // The look-ups come first, while the nodes are not created yet.
  const indexedNodes = nodeIds.map(id => tree.nodesById.get(id));
  const { map, nodes, decorations, relations, cycleCutRecords } = tree;
  return {
    map,
    decorations,
    relations,
    cycleCutRecords,
    nodeIndexes: indexedNodes.map(node => node && nodes.indexOf(node)),
    nodes: nodes.map(node => ({
      record: node.record,
      parentId: node.parent?.id,
      decorations: node.decorations,
      depth: node.depth,
      descendantCount: node.descendantCount,
      levelCount: node.subtree.levelCount,
      visibleIndex: node.visibleIndex,
      markerColor: node.markerColor,
      side: node.side,
    })),
  };
}
