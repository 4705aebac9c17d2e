import {
  listSubtreeNodes,
  type MapTree,
  type TreeNode,
} from '@abstract/records/tree';

type ContentKind = 'node' | 'note' | 'sticker' | 'stroke' | 'relation';

/** Lists the non-zero counts of the records that are deleted with `node`. */
export function countSubtreeContent(
  tree: MapTree,
  node: TreeNode,
): { kind: ContentKind; count: number }[] {
  const nodes = listSubtreeNodes(node);
  const nodeIds = new Set(nodes.map(({ id }) => id));
  const decorations = nodes.flatMap(member => member.decorations);
  const relations = tree.relations.filter(
    ({ fromNodeId, toNodeId }) =>
      nodeIds.has(fromNodeId) || nodeIds.has(toNodeId),
  );
  return [
    { kind: 'node' as const, count: node.descendantCount },
    ...(['note', 'sticker', 'stroke'] as const).map(kind => ({
      kind,
      count: decorations.filter(record => record.kind === kind).length,
    })),
    { kind: 'relation' as const, count: relations.length },
  ].filter(({ count }) => count > 0);
}
