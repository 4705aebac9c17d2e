import type {
  MapDocument,
  RecordEntry,
  RecordMetadata,
} from '@abstract/records/types';

import { formatTimestamp } from '../model/commands/recordChanges';
import type { WriteContext } from '../model/commands/types';
import { getTree } from './buildTree';
import { assembleDocument } from './mapDocument';

/**
 * Returns the live records of `document`, linked as displayed, under new ids.
 * Timestamps that are not in the future are kept: they order cards and decorations.
 */
export function copyDocument(
  document: MapDocument,
  { time, deviceId, createId }: WriteContext,
): MapDocument {
  const tree = getTree(document);
  const mapId = createId();
  const currentTimestamp = formatTimestamp(time);
  const copyRecord = <Type extends RecordMetadata>(
    record: Type,
    id: string,
  ) => ({
    ...record,
    id,
    updatedAt:
      record.updatedAt < currentTimestamp ? record.updatedAt : currentTimestamp,
    updatedBy: deviceId,
    deletedAt: null,
  });
  const newNodeIds = new Map(tree.nodes.map(node => [node.id, createId()]));
  const getNewNodeId = (nodeId: string) => newNodeIds.get(nodeId) ?? nodeId;

  const entries: RecordEntry[] = [];
  for (const { id, record, parent, decorations } of tree.nodes) {
    const nodeId = getNewNodeId(id);
    const parentId = parent && getNewNodeId(parent.id);
    entries.push({
      collection: 'nodes',
      record: { ...copyRecord(record, nodeId), mapId, parentId },
    });
    for (const decoration of decorations) {
      entries.push({
        collection: 'decorations',
        record: { ...copyRecord(decoration, createId()), mapId, nodeId },
      });
    }
  }
  for (const record of tree.relations) {
    entries.push({
      collection: 'relations',
      record: {
        ...copyRecord(record, createId()),
        mapId,
        fromNodeId: getNewNodeId(record.fromNodeId),
        toNodeId: getNewNodeId(record.toNodeId),
      },
    });
  }
  return assembleDocument(
    { ...copyRecord(document.map, mapId), rev: 1, purgeRequestedAt: null },
    entries,
  );
}
