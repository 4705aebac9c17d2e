import type { MapTree } from '@abstract/records/tree';
import type { RecordMetadata } from '@abstract/records/types';
import { SCHEMA_VERSION } from '@shared/config/fileFormats';

function serializeRecord(record: RecordMetadata, references?: object): string {
  return JSON.stringify({ ...record, ...references, updatedBy: undefined });
}

function serializeArray(items: string[]): string {
  return items.length > 0 ? `[\n    ${items.join(',\n    ')}\n  ]` : '[]';
}

/**
 * Writes the live records, one per line, without device ids. `parentId` and
 * `nodeId` come from the tree, so that none refers to an omitted tombstone.
 */
export function serializeMapJson({ map, nodes, relations }: MapTree): string {
  const nodeItems = nodes.map(({ record, parent }) =>
    serializeRecord(record, { parentId: parent?.id ?? null }),
  );
  const decorationItems = nodes.flatMap(({ id, decorations }) =>
    decorations.map(record => serializeRecord(record, { nodeId: id })),
  );
  return `{
  "schemaVersion": ${SCHEMA_VERSION},
  "map": ${serializeRecord(map)},
  "nodes": ${serializeArray(nodeItems)},
  "decorations": ${serializeArray(decorationItems)},
  "relations": ${serializeArray(relations.map(record => serializeRecord(record)))}
}
`;
}
