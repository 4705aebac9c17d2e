import type { DecorationRecord, NodeRecord } from './types';

/**
 * A node with everything under it. It is immutable and has no reference to its
 * parent, so consecutive trees share each subtree that an edit did not change.
 */
export type Subtree = {
  readonly record: NodeRecord;
  readonly children: readonly Subtree[];
  readonly decorations: readonly DecorationRecord[];
  readonly descendantCount: number;
  /** Counts the node, and the descendants that are not under a collapsed node. */
  readonly visibleNodeCount: number;
  /** The node count of the longest path to a leaf; 1 for a leaf. */
  readonly levelCount: number;
};

export function createSubtree(
  record: NodeRecord,
  children: readonly Subtree[],
  decorations: readonly DecorationRecord[],
): Subtree {
  let descendantCount = 0;
  let visibleNodeCount = 1;
  let levelCount = 1;
  for (let index = 0; index < children.length; index++) {
    const child = children[index] as Subtree;
    descendantCount += child.descendantCount + 1;
    visibleNodeCount += child.visibleNodeCount;
    if (child.levelCount >= levelCount) {
      levelCount = child.levelCount + 1;
    }
  }
  return {
    record,
    children,
    decorations,
    descendantCount,
    visibleNodeCount: record.collapsed ? 1 : visibleNodeCount,
    levelCount,
  };
}
