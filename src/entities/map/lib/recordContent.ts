import type { RecordEntry } from '@abstract/records/types';

import { areFieldValuesEqual } from '../model/commands/recordChanges';

type AnyRecord = RecordEntry['record'];
type Fields = Record<string, unknown>;

/** Returns the text, title or label of `record`; empty if it has none. */
export function getText(record: AnyRecord): string {
  if ('text' in record) {
    return record.text;
  }
  if ('title' in record) {
    return record.title;
  }
  return 'label' in record ? (record.label ?? '') : '';
}

export function getLiveText(record: AnyRecord | null | undefined): string {
  return record?.deletedAt === null ? getText(record) : '';
}

/** Returns the fields of `after` whose value differs in `before`. */
export function getChangedFields<Type extends Fields>(
  before: Fields,
  after: Type,
): Partial<Type> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => !areFieldValuesEqual(before[field], value),
    ),
  ) as Partial<Type>;
}

export function areRecordsEqual(first: Fields, second: Fields): boolean {
  if (first === second) {
    return true;
  }
  const fields = Object.keys(first);
  return (
    fields.length === Object.keys(second).length &&
    fields.every(field => areFieldValuesEqual(first[field], second[field]))
  );
}
