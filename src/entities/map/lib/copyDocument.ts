import { omitReviewProgress } from '@abstract/records/reviewStates';
import type {
  CollectionName,
  MapDocument,
  RecordEntry,
  RecordMetadata,
} from '@abstract/records/types';

import { formatTimestamp } from '../model/commands/recordChanges';
import type { WriteContext } from '../model/commands/types';
import { getTree } from './buildTree';
import { assembleDocument } from './mapDocument';

type Options = {
  /** The new ids of the maps that are copied together, which keeps the links between them. */
  mapIds?: ReadonlyMap<string | undefined, string>;
  /** The result stands in for a lost map, so it keeps the review progress. */
  isReplacement?: boolean;
};

/**
 * Returns the live records of `document`, linked as displayed, under new ids.
 * Timestamps that are not in the future are kept: they order cards and decorations.
 */
export function copyDocument(
  document: MapDocument,
  { time, deviceId, createId }: WriteContext,
  { mapIds = new Map(), isReplacement = false }: Options = {},
): MapDocument {
  const tree = getTree(document);
  const mapId = mapIds.get(document.map.id) ?? createId();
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
  const newIds = new Map([[`maps/${document.map.id}`, mapId]]);
  const getNewId = (collection: CollectionName, id: string) => {
    const key = `${collection}/${id}`;
    const newId = newIds.get(key) ?? createId();
    newIds.set(key, newId);
    return newId;
  };

  const entries: RecordEntry[] = [];
  for (const { id, record, parent, decorations } of tree.nodes) {
    const nodeId = getNewId('nodes', id);
    const linkedMapId = mapIds.get(record.linkedMapId);
    const parentId = parent && getNewId('nodes', parent.id);
    entries.push({
      collection: 'nodes',
      record: {
        ...copyRecord(
          isReplacement ? record : omitReviewProgress(record),
          nodeId,
        ),
        mapId,
        parentId,
        ...(linkedMapId && { linkedMapId }),
      },
    });
    for (const decoration of decorations) {
      const copy = copyRecord(
        decoration,
        getNewId('decorations', decoration.id),
      );
      if (copy.kind === 'note' && copy.conflictSource) {
        const { collection, recordId } = copy.conflictSource;
        copy.conflictSource = {
          ...copy.conflictSource,
          recordId: getNewId(collection, recordId),
        };
      }
      entries.push({
        collection: 'decorations',
        record: { ...copy, mapId, nodeId },
      });
    }
  }
  for (const record of tree.relations) {
    entries.push({
      collection: 'relations',
      record: {
        ...copyRecord(record, getNewId('relations', record.id)),
        mapId,
        fromNodeId: getNewId('nodes', record.fromNodeId),
        toNodeId: getNewId('nodes', record.toNodeId),
      },
    });
  }
  return assembleDocument(
    { ...copyRecord(document.map, mapId), rev: 1, purgeRequestedAt: null },
    entries,
  );
}
