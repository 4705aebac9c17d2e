import type { ElementReference, MapTree } from '@abstract/records/tree';

/** Returns the ids of the nodes that `element` is, is attached to, or links. */
export function listOwnerNodeIds(
  tree: MapTree,
  { kind, id }: ElementReference,
): string[] {
  if (kind === 'decoration') {
    return tree.decorations
      .filter(({ record }) => record.id === id)
      .map(({ nodeId }) => nodeId);
  }
  if (kind === 'relation') {
    const relation = tree.relations.find(record => record.id === id);
    return relation ? [relation.fromNodeId, relation.toNodeId] : [];
  }
  return tree.nodesById.has(id) ? [id] : [];
}
