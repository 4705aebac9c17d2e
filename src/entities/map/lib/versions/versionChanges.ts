import { getFieldTable } from '@abstract/records/fields/fieldTables';
import type { AnyRecord } from '@abstract/records/types';

import { listChangedFields } from '../recordContent';
import type { VersionChange } from './types';

export const getChangeKey = ({
  collection,
  id,
}: Pick<VersionChange, 'collection' | 'id'>) => `${collection}/${id}` as const;

/** A map in Recently deleted keeps its content, so a Map record is always present. */
export function getPresentRecord(record?: AnyRecord): AnyRecord | null {
  return record && (!record.deletedAt || 'title' in record) ? record : null;
}

/** Low-priority fields, such as folds, pins and notebooks, are no part of a version. */
export function listVersionedChanges(first: AnyRecord, second: AnyRecord) {
  const table = getFieldTable(first);
  return listChangedFields(first, second).filter(
    name =>
      table[name]?.priority !== 'low' && table[name]?.mergeGroup !== 'deletion',
  );
}

export function isEffectiveChange({ before, after }: VersionChange): boolean {
  return (
    before !== after &&
    (!before || !after || listVersionedChanges(before, after).length > 0)
  );
}

export function removesSeveralNodes(changes: VersionChange[]): boolean {
  return (
    changes.filter(
      ({ collection, before, after }) =>
        collection === 'nodes' && before && !after,
    ).length > 1
  );
}
