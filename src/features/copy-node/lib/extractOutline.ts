import type { Outline, OutlineNode } from '@abstract/records/outline';
import type { MapTree, TreeNode } from '@abstract/records/tree';

/** Returns the subtree of `subtreeRoot` with its decorations and inner relations. */
export function extractOutline(tree: MapTree, subtreeRoot: TreeNode): Outline {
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
      text: record.text,
      markerColor: record.markerColor,
      collapsed: record.collapsed,
      decorations: [...decorations],
      children: children.map(convertNode),
    };
  };
  return {
    // An inherited colour becomes explicit, since the ancestors are not copied.
    nodes: [
      {
        ...convertNode(subtreeRoot),
        markerColor: subtreeRoot.markerColor ?? undefined,
      },
    ],
    relations: tree.relations
      .filter(
        ({ fromNodeId, toNodeId }) =>
          nodeIds.has(fromNodeId) && nodeIds.has(toNodeId),
      )
      .map(({ fromNodeId, toNodeId, label }) => ({
        fromKey: fromNodeId,
        toKey: toNodeId,
        label,
      })),
  };
}
