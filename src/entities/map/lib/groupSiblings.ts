import type { TreeNode } from '@abstract/records/tree';

/** Groups `nodes` by parent, and keeps their order. */
export function groupSiblings(
  nodes: readonly TreeNode[],
): [TreeNode, ...TreeNode[]][] {
  const groups = new Map<TreeNode | null, [TreeNode, ...TreeNode[]]>();
  for (const node of nodes) {
    const group = groups.get(node.parent);
    if (group) {
      group.push(node);
    } else {
      groups.set(node.parent, [node]);
    }
  }
  return [...groups.values()];
}
