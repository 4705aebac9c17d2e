import type { TreeNode } from '@abstract/records/tree';

/** Returns those of `nodes` that have no ancestor in `nodes`, in map order. */
export function listTopLevelNodes(nodes: readonly TreeNode[]): TreeNode[] {
  const includedNodes = new Set(nodes);
  const pathNodes = new Set<TreeNode>();
  const stack: TreeNode[] = [];
  for (const includedNode of nodes) {
    let node: TreeNode | null = includedNode;
    for (; node && !pathNodes.has(node); node = node.parent) {
      pathNodes.add(node);
      if (!node.parent) {
        stack.push(node);
      }
    }
  }

  const topLevelNodes: TreeNode[] = [];
  for (let node = stack.pop(); node; node = stack.pop()) {
    if (includedNodes.has(node)) {
      topLevelNodes.push(node);
    } else {
      stack.push(
        ...node.children.filter(child => pathNodes.has(child)).reverse(),
      );
    }
  }
  return topLevelNodes;
}
