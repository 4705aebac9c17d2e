import * as z from 'zod';

import { createIdSchema } from './fields/commonFields';
import { FIELDS_BY_KIND } from './fields/fieldTables';
import type { FieldName, FieldTable, SchemaBuilder } from './fields/types';
import type { CollectionName, RecordByCollection } from './types';

type Shape<Table extends FieldTable> = {
  [Name in keyof Table]: Table[Name] extends { isOptional: true }
    ? z.ZodOptional<ReturnType<Table[Name]['createSchema']>>
    : ReturnType<Table[Name]['createSchema']>;
};

// Passing the namespace itself would keep all of zod in the bundle.
const builder: SchemaBuilder = {
  array: z.array,
  boolean: z.boolean,
  enum: z.enum,
  int: z.int,
  iso: z.iso,
  literal: z.literal,
  number: z.number,
  object: z.object,
  string: z.string,
};

export function createShape<Table extends FieldTable>(table: Table) {
  return Object.fromEntries(
    Object.entries(table).map(([name, { createSchema, isOptional }]) => [
      name,
      isOptional ? createSchema(builder).optional() : createSchema(builder),
    ]),
  ) as Shape<Table>;
}

/** Returns the schemas of the fields that a copy carries. */
export function createCopiedShape<Table extends FieldTable>(table: Table) {
  const copiedFields = Object.entries(table).filter(
    ([, field]) => field.isCopied !== false,
  );
  return createShape(
    Object.fromEntries(copiedFields) as Omit<
      Table,
      FieldName<Table, { isCopied: false }>
    >,
  );
}

export const idSchema = createIdSchema(builder);
export const mapSchema = z.object(createShape(FIELDS_BY_KIND.map));
export const nodeSchema = z.object(createShape(FIELDS_BY_KIND.node));
export const decorationSchema = z.discriminatedUnion('kind', [
  z.object(createShape(FIELDS_BY_KIND.note)),
  z.object(createShape(FIELDS_BY_KIND.sticker)),
  z.object(createShape(FIELDS_BY_KIND.stroke)),
]);
export const relationSchema = z.object(createShape(FIELDS_BY_KIND.relation));

export const schemaByCollection: {
  [Name in CollectionName]: z.ZodType<RecordByCollection[Name]>;
} = {
  maps: mapSchema,
  nodes: nodeSchema,
  decorations: decorationSchema,
  relations: relationSchema,
};
