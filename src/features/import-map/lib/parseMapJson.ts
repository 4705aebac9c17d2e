import * as z from 'zod';

import { FIELDS_BY_KIND } from '@abstract/records/fields/fieldTables';
import {
  getDefaultValues,
  omitDefaultValues,
} from '@abstract/records/fields/fieldValues';
import type { FieldTable } from '@abstract/records/fields/types';
import {
  decorationSchema,
  mapSchema,
  nodeSchema,
  relationSchema,
} from '@abstract/records/schemas';
import type { AnyRecord, MapDocument } from '@abstract/records/types';
import { SCHEMA_VERSION } from '@shared/config/fileFormats';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { validateJson } from '@shared/lib/file-content/parseJson';
import { assertSourceSize } from '@shared/lib/outline/sourceNodes';

import { normalizeRecord } from './normalizeRecord';

const versionSchema = z.object({ schemaVersion: z.coerce.number() });

const recordsSchema = z.custom<unknown[]>(Array.isArray);
const fileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  map: z.preprocess(
    input => normalizeRecord(input, getDefaultValues(FIELDS_BY_KIND.map)),
    mapSchema.transform(omitDefaultValues),
  ),
  nodes: recordsSchema,
  decorations: recordsSchema,
  relations: recordsSchema,
});

export function assertSchemaVersion(json: unknown): void {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) {
    throw new ParseError('unsupportedFormat', 'JSON has no schemaVersion');
  }
  if (version > SCHEMA_VERSION) {
    throw new ParseError(
      'newerVersion',
      `schemaVersion ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
}

/**
 * Validates one record at a time, so that the first fault ends the work. A file
 * may omit any field of `table` that has a default.
 */
function parseRecords<Item extends AnyRecord>(
  inputs: unknown[],
  collection: string,
  schema: z.ZodType<Item>,
  table: FieldTable,
) {
  const defaults = getDefaultValues(table);
  const recordsById = new Map<string, Item>();
  inputs.forEach((input, index) => {
    const record = validateJson(schema, normalizeRecord(input, defaults), [
      collection,
      index,
    ]);
    if (recordsById.has(record.id)) {
      throw new ParseError('corrupt', `id ${record.id} is not unique`, {
        fieldPath: `${collection}[${index}].id`,
      });
    }
    recordsById.set(record.id, omitDefaultValues(record));
  });
  return recordsById;
}

/** Returns the records of a JSON export under the ids that the file gives them. */
export function parseMapJson(
  json: unknown,
  { limitsNodeCount = false } = {},
): MapDocument {
  assertSchemaVersion(json);
  const file = validateJson(fileSchema, json);
  if (limitsNodeCount) {
    assertSourceSize({ nodeCount: file.nodes.length });
  }
  const nodes = parseRecords(
    file.nodes,
    'nodes',
    nodeSchema,
    FIELDS_BY_KIND.node,
  );
  if (
    ![...nodes.values()].some(
      node => node.parentId === null && node.deletedAt === null,
    )
  ) {
    throw new ParseError('corrupt', 'nodes has no root', {
      fieldPath: 'nodes',
    });
  }
  return {
    map: { ...file.map, deletedAt: null, purgeRequestedAt: null },
    nodes,
    decorations: parseRecords(
      file.decorations,
      'decorations',
      decorationSchema,
      {
        ...FIELDS_BY_KIND.note,
        ...FIELDS_BY_KIND.sticker,
        ...FIELDS_BY_KIND.stroke,
      },
    ),
    relations: parseRecords(
      file.relations,
      'relations',
      relationSchema,
      FIELDS_BY_KIND.relation,
    ),
  };
}
