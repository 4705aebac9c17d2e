import type { FieldTable, SchemaBuilder } from './types';

export const createIdSchema = (z: SchemaBuilder) =>
  z.string().regex(/^[\w-]{1,64}$/);

/** Timestamps are `Date.toISOString()` values, so they sort as strings. */
export const createTimestampSchema = (z: SchemaBuilder) =>
  z.iso.datetime({ precision: 3 });

export const METADATA_FIELDS = {
  id: { createSchema: createIdSchema, isCopied: false },
  updatedAt: { createSchema: createTimestampSchema, isCopied: false },
  /** Device id. Breaks `updatedAt` ties. */
  updatedBy: { createSchema: createIdSchema, isCopied: false },
  deletedAt: {
    createSchema: z => createTimestampSchema(z).nullable(),
    defaultValue: null,
    mergeGroup: 'deletion',
    isCopied: false,
  },
} satisfies FieldTable;

export const CONTENT_METADATA_FIELDS = {
  ...METADATA_FIELDS,
  mapId: { createSchema: createIdSchema, isCopied: false },
} satisfies FieldTable;
