import { createSubtree, type Subtree } from '@abstract/records/subtree';
import type { DecorationRecord, NodeRecord } from '@abstract/records/types';

import { insertSorted } from './insertSorted';
import { compareRecency, compareSiblings } from './recordOrder';
import type { StaleLinks } from './types';

/** A node whose `Subtree` is being built. */
export type NodeDraft = {
  record: NodeRecord;
  parent: NodeDraft | null;
  /** The number of child drafts that are not in `newChildren` yet. */
  pendingCount: number;
  newChildren: Subtree[] | null;
  newDecorations: DecorationRecord[] | null;
};

/** Returns the children and decorations of node `nodeId` that need no linking. */
function findUnchangedContents(
  nodeId: string,
  drafts: ReadonlyMap<string, NodeDraft>,
  { tree, nodeIds, decorationIds }: StaleLinks,
) {
  const previous = tree.nodesById.get(nodeId)?.subtree;
  return (
    previous && {
      children: previous.children.filter(
        ({ record: { id } }) => !nodeIds.has(id) && !drafts.has(id),
      ),
      decorations: previous.decorations.filter(
        ({ id }) => !decorationIds.has(id),
      ),
    }
  );
}

function findNewestInCycle(start: NodeDraft): NodeDraft {
  let newest = start;
  for (
    let draft = start.parent;
    draft && draft !== start;
    draft = draft.parent
  ) {
    if (compareRecency(draft.record, newest.record) > 0) {
      newest = draft;
    }
  }
  return newest;
}

/**
 * Completes `drafts` from the leaves upwards, without recursion. The newest
 * node of each parent cycle is attached to `root`.
 */
export function assembleSubtrees(
  drafts: ReadonlyMap<string, NodeDraft>,
  root: NodeDraft,
  stale: StaleLinks | undefined,
): { rootSubtree: Subtree; cycleCutRecords: NodeRecord[] } {
  const completeDraft = ({
    record,
    newChildren,
    newDecorations,
  }: NodeDraft) => {
    const unchanged = stale && findUnchangedContents(record.id, drafts, stale);
    return createSubtree(
      record,
      insertSorted(unchanged?.children, newChildren, compareSiblings),
      insertSorted(unchanged?.decorations, newDecorations, compareRecency),
    );
  };

  let remainingCount = drafts.size - 1;
  const completeUpwards = (start: NodeDraft) => {
    let draft = start;
    while (draft.parent && draft.pendingCount === 0) {
      const { parent } = draft;
      (parent.newChildren ??= []).push(completeDraft(draft));
      parent.pendingCount--;
      remainingCount--;
      draft.parent = null;
      draft = parent;
    }
  };
  drafts.forEach(completeUpwards);

  const cycleCutRecords: NodeRecord[] = [];
  if (remainingCount > 0) {
    for (const draft of drafts.values()) {
      // Only the members of a cycle still have a parent.
      const newest = findNewestInCycle(draft);
      const { parent } = newest;
      if (parent) {
        cycleCutRecords.push(newest.record);
        newest.parent = root;
        parent.pendingCount--;
        completeUpwards(parent);
      }
    }
  }
  return {
    rootSubtree: completeDraft(root),
    cycleCutRecords: cycleCutRecords.sort(compareRecency),
  };
}
