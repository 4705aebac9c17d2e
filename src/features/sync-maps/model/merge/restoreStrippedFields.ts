import type { Fields } from '@abstract/records/fields/fieldValues';
import type { AnyRecord } from '@abstract/records/types';
import { getBaseRecord } from '@entities/map/api/edits/queueEntries';
import { listPreservedFields } from '@entities/map/lib/recordContent';

type MergeSide = {
  record: AnyRecord;
  baseValues?: Fields;
  /** The values that an unconfirmed commit of this side put in the other. */
  committedValues?: Fields;
};

/**
 * An older schema strips the optional fields that it does not know, which must
 * not count as their removal. Gives `target` the base values of those that
 * `source` has. A preserved field leaves the base instead, so that it counts as unseen.
 */
export function restoreStrippedFields(
  target: MergeSide,
  source: MergeSide | null,
) {
  if (!source) {
    return { record: target.record, basePatch: {} };
  }
  const preservedFields = listPreservedFields(source.record);
  const sourceBase: Fields = getBaseRecord(source.record, source);
  const targetBase: Fields = getBaseRecord(target.record, target);
  const record: AnyRecord & Fields = { ...target.record };
  const basePatch: Fields = {};
  for (const name of Object.keys(source.record)) {
    if (preservedFields.includes(name)) {
      // A `null` base value means that `target` wrote over an absent field.
      if (
        !target.committedValues?.[name] &&
        (targetBase[name] ?? null) === null
      ) {
        basePatch[name] = null;
      }
    } else if (!(name in targetBase) && sourceBase[name] !== null) {
      record[name] = sourceBase[name];
    }
  }
  return { record, basePatch };
}
