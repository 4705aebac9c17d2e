import { parseISO } from 'date-fns/parseISO';

import { MAX_STROKE_COORDINATE_COUNT } from '@abstract/records/limits';

/** An export has no device ids. */
const IMPORT_DEVICE_ID = 'import';
const COORDINATE_FIELD_PATTERN = /^d[xy]$|offset[xy]$/i;
/** In pixels from a node. No gesture reaches it, and no export can contain it. */
const MAX_COORDINATE = 1_000_000;

/** Converts a timestamp with any explicit offset or precision to the stored form. */
function normalizeTimestamp(value: unknown): unknown {
  return typeof value === 'string' &&
    !/T.{8}\.\d{3}Z$/.test(value) &&
    /(?:Z|[+-]\d\d:?\d\d)$/.test(value)
    ? parseISO(value).toJSON()
    : value;
}

/** Resets instead of refusing, since a backup must restore whatever was stored. */
function boundCoordinate(value: unknown): unknown {
  return typeof value === 'number' && Math.abs(value) > MAX_COORDINATE
    ? 0
    : value;
}

/** Prepares a record of a JSON export for its schema. */
export function normalizeRecord(input: unknown, defaults: object): unknown {
  if (typeof input !== 'object' || Array.isArray(input)) {
    return input;
  }
  const record: Record<string, unknown> = {
    updatedBy: IMPORT_DEVICE_ID,
    ...defaults,
    ...input,
  };
  record.createdAt = normalizeTimestamp(record.createdAt);
  record.updatedAt = normalizeTimestamp(record.updatedAt);
  for (const name in record) {
    if (
      typeof record[name] === 'number' &&
      COORDINATE_FIELD_PATTERN.test(name)
    ) {
      record[name] = boundCoordinate(record[name]);
    }
  }
  if (Array.isArray(record.points)) {
    // The schema would report every invalid item of an overlong array.
    record.points = record.points
      .slice(0, MAX_STROKE_COORDINATE_COUNT + 1)
      .map(boundCoordinate);
  }
  return record;
}
