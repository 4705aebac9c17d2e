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
  /** Counts the descendants that have a `taskState`. */
  readonly taskCount: number;
  readonly doneTaskCount: number;
  /** Counts the node and the descendants that have an `imageId`. */
  readonly imageCount: number;
};

export function createSubtree(
  record: NodeRecord,
  children: readonly Subtree[],
  decorations: readonly DecorationRecord[],
): Subtree {
  let descendantCount = 0;
  let visibleNodeCount = 1;
  let levelCount = 1;
  let taskCount = 0;
  let doneTaskCount = 0;
  let imageCount = record.imageId ? 1 : 0;
  for (let index = 0; index < children.length; index++) {
    const child = children[index] as Subtree;
    descendantCount += child.descendantCount + 1;
    visibleNodeCount += child.visibleNodeCount;
    imageCount += child.imageCount;
    const { taskState } = child.record;
    taskCount += child.taskCount + (taskState ? 1 : 0);
    doneTaskCount += child.doneTaskCount + (taskState === 'done' ? 1 : 0);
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
    taskCount,
    doneTaskCount,
    imageCount,
  };
}

/** Returns a text such as `2/3`. The root has one only when a child is a task. */
export function formatTaskProgress(subtree: Subtree): string | null {
  const { record, children, taskCount, doneTaskCount } = subtree;
  return taskCount > 0 &&
    (record.parentId !== null || children.some(child => child.record.taskState))
    ? `${doneTaskCount}/${taskCount}`
    : null;
}
