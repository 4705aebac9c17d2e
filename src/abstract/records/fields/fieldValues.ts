import type { AnyRecord } from '../types';
import { getFieldTable } from './fieldTables';
import type { CopiedValues, FieldName, FieldTable, FieldValues } from './types';

export type Fields = Record<string, unknown>;

type PickFromUnion<Type, Key> = Type extends unknown
  ? Pick<Type, Key & keyof Type>
  : never;

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

/** Compares JSON values by content. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  if (first === second || !isObject(first) || !isObject(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => areValuesEqual(first[key], second[key]))
  );
}

/** Returns the default of each required field that has one. */
export function getDefaultValues<Table extends FieldTable>(table: Table) {
  return Object.fromEntries(
    Object.entries(table)
      .filter(([, field]) => !field.isOptional && 'defaultValue' in field)
      .map(([name, field]) => [name, field.defaultValue]),
  ) as FieldValues<Pick<Table, FieldName<Table, { defaultValue: unknown }>>>;
}

/** Returns `record` without the optional fields that are `undefined` or at their default. */
export function omitDefaultValues<Type extends AnyRecord>(record: Type): Type {
  const table = getFieldTable(record);
  let fields: Fields = record;
  for (const name in fields) {
    const field = table[name];
    if (field?.isOptional) {
      const { [name]: value = field.defaultValue, ...otherFields }: Fields =
        fields;
      fields = areValuesEqual(value, field.defaultValue) ? otherFields : fields;
    }
  }
  return fields as Type;
}

/** Returns the fields of `source` that a copy carries. Other properties are dropped. */
export function pickCopiedValues<
  Table extends FieldTable,
  Source extends Fields,
>(table: Table, source: Source) {
  const values: Fields = {};
  for (const name of Object.keys(source)) {
    const field = table[name];
    if (field && field.isCopied !== false && source[name] !== undefined) {
      values[name] = source[name];
    }
  }
  return values as PickFromUnion<Source, keyof CopiedValues<Table>>;
}
