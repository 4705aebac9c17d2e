import fs from 'node:fs';
import path from 'node:path';

import { buildTree } from '@entities/map/lib/buildTree';

/** Fixtures are files of released versions. Add new ones; never regenerate one. */
export function readFixture(name: string): Buffer {
  return fs.readFileSync(path.join(__dirname, 'fixtures', name));
}

/** Everything in a document that a user can see, with indices instead of ids. */
export function describeContent(document) {
  const { map, nodes, relations } = buildTree(document);
  const indicesById = new Map(nodes.map((node, index) => [node.id, index]));
  const omitMetadata = ({
    id,
    mapId,
    nodeId,
    parentId,
    updatedBy,
    rev,
    ...content
  }) => content;
  return {
    map: omitMetadata(map),
    nodes: nodes.map(({ record, depth, decorations }) => ({
      ...omitMetadata(record),
      depth,
      decorations: decorations.map(omitMetadata),
    })),
    relations: new Set(
      relations.map(({ fromNodeId, toNodeId, label }) => [
        indicesById.get(fromNodeId),
        indicesById.get(toNodeId),
        label,
      ]),
    ),
  };
}
