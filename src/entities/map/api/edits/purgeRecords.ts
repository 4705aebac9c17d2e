import type { RecordMetadata, RelationRecord } from '@abstract/records/types';

import { formatTimestamp } from '../../model/commands/recordChanges';
import type { WriteContext } from '../../model/commands/types';
import { removeRecord } from '../store/storedMap';
import type { ContentEntry, StoredMap } from '../store/types';
import { findNearestLiveNode } from './findNearestLiveNode';
import { keepHiddenLabels } from './keepHiddenLabels';
import { updateLocalRecord } from './writeLocalRecord';

/** Moves each live record under one of `entries` to the node under which it is displayed. */
export function reattachOrphans(
  storedMap: StoredMap,
  entries: ContentEntry[],
  context: WriteContext,
): void {
  const removedIds = new Set<string | null>(
    entries.map(({ record }) => record.id),
  );
  const findNewNodeId = (
    { id, deletedAt }: RecordMetadata,
    nodeId: string | null,
  ) =>
    !deletedAt &&
    !removedIds.has(id) &&
    removedIds.has(nodeId) &&
    findNearestLiveNode(storedMap, nodeId, removedIds)?.id;
  for (const node of storedMap.nodes.values()) {
    const parentId = findNewNodeId(node, node.parentId);
    if (parentId) {
      updateLocalRecord(storedMap, context, 'nodes', node, { parentId }, 'low');
    }
  }
  for (const record of storedMap.decorations.values()) {
    const nodeId = findNewNodeId(record, record.nodeId);
    if (nodeId) {
      updateLocalRecord(
        storedMap,
        context,
        'decorations',
        record,
        { nodeId },
        'low',
      );
    }
  }
}

/** Deletes the relations that end at one of `entries`, and keeps their labels. */
function deleteDanglingRelations(
  storedMap: StoredMap,
  entries: ContentEntry[],
  context: WriteContext,
): void {
  const removedIds = new Set(entries.map(({ record }) => record.id));
  const isDangling = ({
    id,
    deletedAt,
    fromNodeId,
    toNodeId,
  }: RelationRecord) =>
    !deletedAt &&
    !removedIds.has(id) &&
    (removedIds.has(fromNodeId) || removedIds.has(toNodeId));
  keepHiddenLabels(storedMap, isDangling);
  const patch = { deletedAt: formatTimestamp(context.time) };
  for (const record of [...storedMap.relations.values()].filter(isDangling)) {
    updateLocalRecord(storedMap, context, 'relations', record, patch, 'low');
  }
}

/** Removes `entries` without tombstones, and without rearranging the map. */
export function purgeRecords(
  storedMap: StoredMap,
  entries: ContentEntry[],
  context: WriteContext,
): void {
  deleteDanglingRelations(storedMap, entries, context);
  reattachOrphans(storedMap, entries, context);
  entries.forEach(entry => removeRecord(storedMap, entry));
}
