import type { RecordMetadata } from './types';

/**
 * Written to each cloud document as `schemaVersion`; absent means 1. Raise it,
 * here and in `firestore.rules`, in a release that adds a field or a value.
 */
export const RECORD_SCHEMA_VERSION = 2;

export type RecordVersion = Pick<RecordMetadata, 'updatedAt' | 'updatedBy'>;

export function getVersion({ updatedAt, updatedBy }: RecordVersion) {
  return { updatedAt, updatedBy };
}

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
