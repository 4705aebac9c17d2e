import { isDue, isReviewable } from '@abstract/records/reviewStates';
import type { Subtree } from '@abstract/records/subtree';
import type { NodeRecord } from '@abstract/records/types';

/** The root of `subtree` is the cue, unless it is a leaf. The result is in reading order. */
function listRecords(subtree: Subtree): NodeRecord[] {
  const records: NodeRecord[] = [];
  const stack = [subtree];
  for (let node = stack.pop(); node; node = stack.pop()) {
    records.push(node.record);
    stack.push(...[...node.children].reverse());
  }
  return records.length > 1 ? records.slice(1) : records;
}

/** Sorts the nodes of `subtree` by their position on the schedule on `day`. */
export function classifyNodes(subtree: Subtree, day: number) {
  const dueRecords: NodeRecord[] = [];
  const newRecords: NodeRecord[] = [];
  const records = listRecords(subtree);
  let nextDueDay = Infinity;
  for (const record of records.filter(isReviewable)) {
    const { reviewState } = record;
    if (!reviewState) {
      newRecords.push(record);
    } else if (isDue(reviewState, day)) {
      dueRecords.push(record);
      nextDueDay = day;
    } else {
      nextDueDay = Math.min(nextDueDay, reviewState.dueDay);
    }
  }
  return {
    dueRecords,
    newRecords,
    excludedRecords: records.filter(record => record.isReviewExcluded),
    /** `Infinity` when no node is scheduled. */
    nextDueDay,
  };
}
