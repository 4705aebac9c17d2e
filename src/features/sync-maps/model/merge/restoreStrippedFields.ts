import { getFieldTable } from '@abstract/records/fields/fieldTables';
import type { Fields } from '@abstract/records/fields/fieldValues';
import type { AnyRecord } from '@abstract/records/types';
import { getBaseRecord } from '@entities/map/api/edits/queueEntries';

type MergeSide = { record: AnyRecord; baseValues?: Fields };

/**
 * An older schema strips the optional fields that it does not know, which must
 * not count as their removal. Gives `target` the base values of those that
 * `source` has. A typed text leaves the base instead, so that it counts as unseen.
 */
export function restoreStrippedFields(target: MergeSide, source: MergeSide) {
  const table = getFieldTable(source.record);
  const sourceBase: Fields = getBaseRecord(source.record, source);
  const knownFields = getBaseRecord(target.record, target);
  const record: AnyRecord & Fields = { ...target.record };
  const basePatch: Fields = {};
  const missingFields = Object.keys(source.record).filter(
    name => !(name in knownFields),
  );
  for (const name of missingFields) {
    if (table[name]?.isTypedText) {
      basePatch[name] = null;
    } else if (sourceBase[name] !== null) {
      record[name] = sourceBase[name];
    }
  }
  return { record, basePatch };
}
