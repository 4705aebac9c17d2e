import { omitReviewProgress } from '@abstract/records/reviewStates';
import type { MapTree } from '@abstract/records/tree';
import type { RecordMetadata } from '@abstract/records/types';
import { SCHEMA_VERSION } from '@shared/config/fileFormats';

function serializeRecord(record: RecordMetadata, references?: object): string {
  return JSON.stringify({ ...record, ...references, updatedBy: undefined });
}

function serializeArray(items: string[]): string {
  return items.length > 0 ? `[\n    ${items.join(',\n    ')}\n  ]` : '[]';
}

function serializeImage(id: string, mapId: string, uri: string): string {
  const [mimeType, bytes] = uri.slice('data:'.length).split(';base64,');
  return JSON.stringify({ id, mapId, mimeType, bytes });
}

/**
 * Writes the live records, one per line, without device ids. `parentId` and
 * `nodeId` come from the tree, so that none refers to an omitted tombstone.
 */
export function serializeMapJson(
  { map, nodes, relations }: MapTree,
  imageUris = new Map<string, string>(),
  { hasReviewProgress = false } = {},
): string {
  const nodeItems = nodes.map(({ record, parent }) =>
    serializeRecord(hasReviewProgress ? record : omitReviewProgress(record), {
      parentId: parent?.id ?? null,
    }),
  );
  const decorationItems = nodes.flatMap(({ id, decorations }) =>
    decorations.map(record => serializeRecord(record, { nodeId: id })),
  );
  const imageItems = Array.from(imageUris, ([id, uri]) =>
    serializeImage(id, map.id, uri),
  );
  const hasImages = imageItems.length > 0;
  const members = Object.entries({
    schemaVersion: SCHEMA_VERSION,
    // An import reads it from the header, to allow for the size of the images.
    ...(hasImages && { imageCount: imageItems.length }),
    map: serializeRecord(map),
    nodes: serializeArray(nodeItems),
    decorations: serializeArray(decorationItems),
    relations: serializeArray(relations.map(record => serializeRecord(record))),
    ...(hasImages && { images: serializeArray(imageItems) }),
  }).map(([name, value]) => `  "${name}": ${value}`);
  return `{\n${members.join(',\n')}\n}\n`;
}
