import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import {
  decorationSchema,
  mapSchema,
  nodeSchema,
  relationSchema,
} from '@abstract/records/schemas';
import type { MapDocument, RecordMetadata } from '@abstract/records/types';
import { SCHEMA_VERSION } from '@shared/config/fileFormats';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { validateJson } from '@shared/lib/file-content/parseJson';

/** Fields that a file may omit. An export has no device ids. */
const RECORD_DEFAULTS = { updatedBy: 'import', deletedAt: null };

/** Converts a timestamp with any explicit offset or precision to the stored form. */
function normalizeTimestamp(value: unknown): unknown {
  return typeof value === 'string' &&
    !/T.{8}\.\d{3}Z$/.test(value) &&
    /(?:Z|[+-]\d\d:?\d\d)$/.test(value)
    ? parseISO(value).toJSON()
    : value;
}

function normalizeInput<Output>(schema: z.ZodType<Output>, defaults?: object) {
  return z.preprocess(input => {
    const record: Record<string, unknown> = Object.assign(
      {},
      RECORD_DEFAULTS,
      defaults,
      input,
    );
    record.createdAt = normalizeTimestamp(record.createdAt);
    record.updatedAt = normalizeTimestamp(record.updatedAt);
    return record;
  }, schema);
}

const versionSchema = z.object({ schemaVersion: z.coerce.number() });

const fileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  map: normalizeInput(mapSchema, { purgeRequestedAt: null }),
  nodes: z.array(normalizeInput(nodeSchema, { offsetX: 0, offsetY: 0 })),
  decorations: z.array(
    normalizeInput(decorationSchema, { strokeTool: 'highlighter' }),
  ),
  relations: z.array(normalizeInput(relationSchema)),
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

function indexRecords<Item extends RecordMetadata>(
  records: Item[],
  collection: string,
) {
  const recordsById = new Map<string, Item>();
  records.forEach((record, index) => {
    if (recordsById.has(record.id)) {
      throw new ParseError('corrupt', `id ${record.id} is not unique`, {
        fieldPath: `${collection}[${index}].id`,
      });
    }
    recordsById.set(record.id, record);
  });
  return recordsById;
}

/** Returns the records of a JSON export under the ids that the file gives them. */
export function parseMapJson(json: unknown): MapDocument {
  assertSchemaVersion(json);
  const { map, nodes, decorations, relations } = validateJson(fileSchema, json);
  if (!nodes.some(node => node.parentId === null && node.deletedAt === null)) {
    throw new ParseError('corrupt', 'nodes has no root', {
      fieldPath: 'nodes',
    });
  }
  return {
    map: { ...map, deletedAt: null, purgeRequestedAt: null },
    nodes: indexRecords(nodes, 'nodes'),
    decorations: indexRecords(decorations, 'decorations'),
    relations: indexRecords(relations, 'relations'),
  };
}
