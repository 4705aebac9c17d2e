import type { RecordMetadata } from './types';

export type RecordVersion = Pick<RecordMetadata, 'updatedAt' | 'updatedBy'>;

/** Compares by code unit, which is the same on every device and in Firestore. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Last-writer-wins order. Positive when `first` is newer than `second`. */
export function compareVersions(
  first: RecordVersion,
  second: RecordVersion,
): number {
  return (
    compareStrings(first.updatedAt, second.updatedAt) ||
    compareStrings(first.updatedBy, second.updatedBy)
  );
}
