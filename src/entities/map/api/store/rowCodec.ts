import type { Fields } from '@abstract/records/fields/fieldValues';
import { NODE_FIELDS } from '@abstract/records/fields/nodeFields';
import type {
  DecorationRecord,
  MarkerColor,
  NodeRecord,
  NodeSide,
  RelationRecord,
} from '@abstract/records/types';

import { decodeQueueEntry } from './decodeQueueEntry';
import { serializeChunks } from './serializeChunks';
import type { QueueEntry, RecordKey, Row } from './types';

/** Nodes dominate a map, so the names of their required fields are not stored. */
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
  optionalValues?: Partial<NodeRecord>,
];
const MIN_ENCODED_NODE_LENGTH = 13;

const OPTIONAL_NODE_FIELDS = Object.entries(NODE_FIELDS).flatMap(
  ([name, field]) => ('isOptional' in field ? name : []),
);

export type EncodedRow =
  | EncodedNode
  | [tag: 'd', record: DecorationRecord]
  | [tag: 'r', record: RelationRecord]
  | [tag: 'q', key: RecordKey, queueEntry: QueueEntry | null];

function encodeNode(record: NodeRecord & Fields): EncodedNode {
  const row: EncodedNode = [
    'n',
    record.id,
    record.parentId,
    record.order,
    record.text,
    record.markerColor,
    record.side,
    record.collapsed,
    record.offsetX,
    record.offsetY,
    record.updatedAt,
    record.updatedBy,
    record.deletedAt,
  ];
  for (const name of OPTIONAL_NODE_FIELDS) {
    if (name in record) {
      row[13] = { ...row[13], [name]: record[name] };
    }
  }
  return row;
}

export function encodeRow(row: Row): EncodedRow {
  switch (row.collection) {
    case 'queue':
      return ['q', row.key, row.queueEntry];
    case 'decorations':
      return ['d', row.record];
    case 'relations':
      return ['r', row.record];
    case 'nodes':
      return encodeNode(row.record);
  }
}

export function decodeRow(mapId: string, row: EncodedRow): Row {
  if (row[0] === 'n' && row.length >= MIN_ENCODED_NODE_LENGTH) {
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
        ...row[13],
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
    return {
      collection: 'queue',
      key: row[1],
      queueEntry: decodeQueueEntry(row[1], row[2]),
    };
  }
  throw new TypeError(`row with tag ${row[0]} is malformed`);
}

/** Returns JSON arrays that each fit in one stored value. */
export function encodeRows(rows: readonly Row[]): string[] {
  return serializeChunks(rows.map(encodeRow));
}
