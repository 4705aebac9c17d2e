import { getFieldTable } from '@abstract/records/fields/fieldTables';
import type { AnyRecord, RecordEntry } from '@abstract/records/types';

import { listChangedFields } from '../../lib/recordContent';
import type { Manifest, StoredMap } from './types';

/** A format 1 manifest has no `editedAt`. */
export const getEditTimestamp = ({ editedAt, updatedAt }: Manifest) =>
  editedAt ?? updatedAt;

/** Folding, pinning, filing, deleting and restoring a map leave its content as it is. */
function isEdit({ collection, record }: RecordEntry, previous: AnyRecord) {
  const table = getFieldTable(record);
  return listChangedFields(previous, record).some(
    name =>
      table[name]?.priority !== 'low' &&
      !(collection === 'maps' && name === 'deletedAt'),
  );
}

/** Call before `entry` replaces the stored version of its record. */
export function trackEditTime(storedMap: StoredMap, entry: RecordEntry): void {
  const { transaction } = storedMap;
  const { collection, record } = entry;
  if (record.updatedAt > (transaction.editedAt ?? '')) {
    const previous =
      collection === 'maps'
        ? storedMap.map
        : storedMap[collection].get(record.id);
    if (!previous || isEdit(entry, previous)) {
      transaction.editedAt = record.updatedAt;
    }
  }
}

/** A record's `updatedAt` never decreases, so an edit is dated no later than `time`. */
export function computeEditTimestamp(
  { manifest, transaction: { editedAt } }: StoredMap,
  time: number,
): string | undefined {
  const previous = manifest ? getEditTimestamp(manifest) : undefined;
  if (!editedAt) {
    return previous;
  }
  const latest = previous && previous > editedAt ? previous : editedAt;
  return Date.parse(latest) > time ? new Date(time).toISOString() : latest;
}
