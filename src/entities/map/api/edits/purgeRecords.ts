import type { RecordMetadata } from '@abstract/records/types';

import type { WriteContext } from '../../model/commands/types';
import { removeRecord } from '../store/storedMap';
import type { ContentEntry, StoredMap } from '../store/types';
import { findNearestLiveNode } from './findNearestLiveNode';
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
  const incidentalContext = { ...context, time: 0 };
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
      updateLocalRecord(storedMap, incidentalContext, 'nodes', node, {
        parentId,
      });
    }
  }
  for (const record of storedMap.decorations.values()) {
    const nodeId = findNewNodeId(record, record.nodeId);
    if (nodeId) {
      updateLocalRecord(storedMap, incidentalContext, 'decorations', record, {
        nodeId,
      });
    }
  }
}

/** Removes `entries` without tombstones, and without rearranging the map. */
export function purgeRecords(
  storedMap: StoredMap,
  entries: ContentEntry[],
  context: WriteContext,
): void {
  reattachOrphans(storedMap, entries, context);
  entries.forEach(entry => removeRecord(storedMap, entry));
}
