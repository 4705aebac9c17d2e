import type { CollectionName, MapRecord } from '@abstract/records/types';

import type { VersionChange, VersionHeader } from '../../lib/versions/types';
import { decodeRow, type EncodedRow, encodeRow } from '../store/rowCodec';
import { serializeChunks } from '../store/serializeChunks';
import type { ContentEntry } from '../store/types';

/** A header starts a version. The rows after it hold records as they were then. */
export type VersionRow = VersionHeader | Omit<VersionChange, 'after'>;

type EncodedVersionRow =
  | EncodedRow
  | [tag: 'v', header: VersionHeader]
  | [tag: 'm', record: MapRecord]
  | [tag: 'x', collection: CollectionName, id: string];

function encodeVersionRow(row: VersionRow): EncodedVersionRow {
  if ('trigger' in row) {
    return ['v', row];
  }
  const { collection, id, before: record } = row;
  if (!record) {
    return ['x', collection, id];
  }
  return 'title' in record
    ? ['m', record]
    : encodeRow({ collection, record } as ContentEntry);
}

function decodeVersionRow(mapId: string, row: EncodedVersionRow): VersionRow {
  if (row[0] === 'v') {
    return row[1];
  }
  if (row[0] === 'x') {
    return { collection: row[1], id: row[2], before: null };
  }
  if (row[0] === 'm') {
    return { collection: 'maps', id: mapId, before: row[1] };
  }
  const { collection, record } = decodeRow(mapId, row) as ContentEntry;
  return { collection, id: record.id, before: record };
}

export function encodeVersionSegments(rows: VersionRow[]): string[] {
  return serializeChunks(rows.map(encodeVersionRow));
}

/** Returns `null` for a damaged `value`. */
export function decodeVersionSegment(
  mapId: string,
  value: string,
): VersionRow[] | null {
  try {
    const rows = JSON.parse(value) as EncodedVersionRow[];
    return rows.map(row => decodeVersionRow(mapId, row));
  } catch {
    return null;
  }
}
