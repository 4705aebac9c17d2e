import type {
  DecorationRecord,
  MarkerColor,
  NodeSide,
  RelationRecord,
} from '@abstract/records/types';

import { serializeChunks } from './serializeChunks';
import { UnreadableValueError } from './storageErrors';
import type { QueueEntry, RecordKey, Row } from './types';

/** Nodes dominate a map, so their field names are not stored. */
type EncodedNode = [
  tag: 'n',
  id: string,
  parentId: string | null,
  order: number,
  text: string,
  markerColor: MarkerColor | null,
  side: NodeSide | null,
  collapsed: boolean,
  offsetX: number,
  offsetY: number,
  updatedAt: string,
  updatedBy: string,
  deletedAt: string | null,
];
const ENCODED_NODE_LENGTH = 13;

type EncodedRow =
  | EncodedNode
  | [tag: 'd', record: DecorationRecord]
  | [tag: 'r', record: RelationRecord]
  | [tag: 'q', key: RecordKey, queueEntry: QueueEntry | null];

function encodeRow(row: Row): EncodedRow {
  switch (row.collection) {
    case 'queue':
      return ['q', row.key, row.queueEntry];
    case 'decorations':
      return ['d', row.record];
    case 'relations':
      return ['r', row.record];
    case 'nodes':
      return [
        'n',
        row.record.id,
        row.record.parentId,
        row.record.order,
        row.record.text,
        row.record.markerColor,
        row.record.side,
        row.record.collapsed,
        row.record.offsetX,
        row.record.offsetY,
        row.record.updatedAt,
        row.record.updatedBy,
        row.record.deletedAt,
      ];
  }
}

function decodeRow(mapId: string, row: EncodedRow): Row {
  if (row[0] === 'n' && row.length === ENCODED_NODE_LENGTH) {
    return {
      collection: 'nodes',
      record: {
        id: row[1],
        mapId,
        parentId: row[2],
        order: row[3],
        text: row[4],
        markerColor: row[5],
        side: row[6],
        collapsed: row[7],
        offsetX: row[8],
        offsetY: row[9],
        updatedAt: row[10],
        updatedBy: row[11],
        deletedAt: row[12],
      },
    };
  }
  if (row[0] === 'd' && row[1].mapId === mapId) {
    return { collection: 'decorations', record: row[1] };
  }
  if (row[0] === 'r' && row[1].mapId === mapId) {
    return { collection: 'relations', record: row[1] };
  }
  if (row[0] === 'q' && typeof row[1] === 'string') {
    return { collection: 'queue', key: row[1], queueEntry: row[2] };
  }
  throw new TypeError(`row with tag ${row[0]} is malformed`);
}

export function encodeSegments(rows: readonly Row[]): string[] {
  return serializeChunks(rows.map(encodeRow));
}

/** Throws `UnreadableValueError` unless `value` is a segment of map `mapId`. */
export function decodeSegment(
  mapId: string,
  key: string,
  value: string | null | undefined,
): Row[] {
  try {
    const rows = JSON.parse(value ?? '') as EncodedRow[];
    return rows.map(row => decodeRow(mapId, row));
  } catch {
    throw new UnreadableValueError(key);
  }
}
