import { getFieldTable } from '@abstract/records/fields/fieldTables';
import {
  areValuesEqual,
  type Fields,
} from '@abstract/records/fields/fieldValues';
import type { AnyRecord } from '@abstract/records/types';

/** Every write changes these, so they are neither merged nor undone. */
const VERSION_FIELDS = ['updatedAt', 'updatedBy', 'rev'];

export function listContentFields(record: AnyRecord): string[] {
  return Object.keys(getFieldTable(record)).filter(
    name => !VERSION_FIELDS.includes(name),
  );
}

export function listTextFields(record: AnyRecord): string[] {
  const table = getFieldTable(record);
  return Object.keys(table).filter(name => table[name]?.isTypedText);
}

export function listPreservedFields(record: AnyRecord): string[] {
  return Object.entries(getFieldTable(record)).flatMap(([name, field]) =>
    (field.isTypedText ?? field.isPreserved) ? name : [],
  );
}

export function getText(record: Fields, field: string): string {
  const value = record[field];
  return typeof value === 'string' ? value : '';
}

export function getLiveText(record: AnyRecord | undefined, field: string) {
  return record?.deletedAt === null ? getText(record, field) : '';
}

/** True when `record` shows a text, link or image that `previous` does not. */
export function hasNewText(record: AnyRecord, previous: AnyRecord | undefined) {
  return listPreservedFields(record).some(field => {
    const text = getLiveText(record, field);
    return text !== '' && text !== getLiveText(previous, field);
  });
}

/** Returns those of `names` whose values differ. An absent field has its default. */
export function listChangedFields(
  first: AnyRecord & Fields,
  second: AnyRecord & Fields,
  names = listContentFields(first),
): string[] {
  const table = getFieldTable(first);
  return names.filter(name => {
    const defaultValue = table[name]?.defaultValue;
    return !areValuesEqual(
      first[name] ?? defaultValue,
      second[name] ?? defaultValue,
    );
  });
}

/** Returns the patch that gives `before` the content of `after`. */
export function computePatch(
  before: AnyRecord,
  after: AnyRecord & Fields,
): Fields {
  return Object.fromEntries(
    listChangedFields(before, after).map(name => [name, after[name]]),
  );
}
