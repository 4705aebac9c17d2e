import {
  type ElementReference,
  listSubtreeNodes,
  type MapTree,
  type TreeNode,
} from '@abstract/records/tree';

/**
 * Returns the drawn nodes from `startNode` to `element`, in map order. The range
 * keeps to the level and the side that its two ends share.
 */
export function listElementRange(
  { root, nodesById, map }: MapTree,
  startNode: TreeNode | null,
  element: ElementReference,
): ElementReference[] {
  const endNode = nodesById.get(element.id);
  if (!startNode || !endNode || startNode.visibleIndex < 0) {
    return [element];
  }
  const sharesDepth = startNode.depth === endNode.depth;
  const sharesSide =
    map.layout === 'balanced' && startNode.side === endNode.side;
  const nodes = listSubtreeNodes(
    root,
    ({ record, depth }) =>
      !record.collapsed && !(sharesDepth && depth === endNode.depth),
  ).filter(
    ({ depth, side }) =>
      (!sharesDepth || depth === endNode.depth) &&
      (!sharesSide || side === endNode.side),
  );
  if (startNode.visibleIndex > endNode.visibleIndex) {
    nodes.reverse();
  }
  return nodes
    .slice(nodes.indexOf(startNode), nodes.indexOf(endNode) + 1)
    .map(({ id }) => ({ kind: 'node', id }));
}
