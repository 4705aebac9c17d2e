import type { TreeNode } from '@abstract/records/tree';

export type MoveDirection = 'indent' | 'outdent' | 'up' | 'down';

/** `index` counts the parent's children without the moved node. */
export type NodePosition = { parentId: string; index: number };

function getSiblingIndex(node: TreeNode): number {
  return node.parent?.children.indexOf(node) ?? 0;
}

export function findSibling(
  node: TreeNode,
  step: number,
): TreeNode | undefined {
  return node.parent?.children[getSiblingIndex(node) + step];
}

/**
 * Returns where `node` goes in `direction`, or `undefined` when it cannot move.
 * Past its first or last sibling, it continues under the adjacent parent.
 */
export function findMovePosition(
  node: TreeNode,
  direction: MoveDirection,
): NodePosition | undefined {
  const { parent } = node;
  if (!parent) {
    return undefined;
  }
  if (direction === 'indent') {
    const previousSibling = findSibling(node, -1);
    return (
      previousSibling && {
        parentId: previousSibling.id,
        index: previousSibling.children.length,
      }
    );
  }
  if (direction === 'outdent') {
    return parent.parent
      ? { parentId: parent.parent.id, index: getSiblingIndex(parent) + 1 }
      : undefined;
  }
  const step = direction === 'up' ? -1 : 1;
  if (findSibling(node, step)) {
    return { parentId: parent.id, index: getSiblingIndex(node) + step };
  }
  const adjacentParent = findSibling(parent, step);
  return (
    adjacentParent && {
      parentId: adjacentParent.id,
      index: direction === 'up' ? adjacentParent.children.length : 0,
    }
  );
}
