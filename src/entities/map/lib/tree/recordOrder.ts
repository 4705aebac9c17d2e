import type { Subtree } from '@abstract/records/subtree';
import type { RecordMetadata } from '@abstract/records/types';
import { compareStrings, compareVersions } from '@abstract/records/versions';

export function compareSiblings(first: Subtree, second: Subtree): number {
  return (
    first.record.order - second.record.order ||
    compareStrings(first.record.id, second.record.id)
  );
}

/** A total order. Positive when `first` is newer than `second`. */
export function compareRecency(
  first: RecordMetadata,
  second: RecordMetadata,
): number {
  return compareVersions(first, second) || compareStrings(first.id, second.id);
}
