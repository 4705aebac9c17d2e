import { MAX_NOTE_TEXT_LENGTH } from '@abstract/records/limits';
import type { AnyRecord, CollectionName } from '@abstract/records/types';
import { getVersion } from '@abstract/records/versions';
import { splitText } from '@shared/lib/text/truncateText';

import { buildTree } from '../../lib/buildTree';
import { estimateNoteOffset } from '../../lib/estimateNoteOffset';
import type { TypedText } from '../../lib/mergeRecord';
import { getText } from '../../lib/recordContent';
import { createConflictNoteId, hashTextVersion } from '../../lib/textConflicts';
import { setQueueEntry } from '../store/storedMap';
import type { StoredMap } from '../store/types';
import { findNearestLiveNode } from './findNearestLiveNode';
import { writeLocalRecord } from './writeLocalRecord';

function getAnchorNodeId({ nodes }: StoredMap, record: AnyRecord) {
  if ('fromNodeId' in record) {
    const { fromNodeId, toNodeId } = record;
    const isLive = (id: string) => nodes.get(id)?.deletedAt === null;
    return [fromNodeId, toNodeId].find(isLive) ?? fromNodeId;
  }
  if ('nodeId' in record) {
    return record.nodeId;
  }
  return 'parentId' in record ? record.id : null;
}

function findFreeOffset(storedMap: StoredMap, nodeId: string) {
  const { map } = storedMap;
  const node = map && buildTree({ ...storedMap, map }).nodesById.get(nodeId);
  return node ? estimateNoteOffset(node, map.layout) : { dx: 0, dy: 0 };
}

/**
 * Keeps a text that lost a merge on sticky notes beside the nearest live node.
 * If the winning record is queued, the notes are committed together with it.
 */
export function addConflictNotes(
  storedMap: StoredMap,
  collection: CollectionName,
  { record, field }: TypedText,
): void {
  const { map, mapId, decorations, queue } = storedMap;
  const text = getText(record, field);
  const node = findNearestLiveNode(
    storedMap,
    getAnchorNodeId(storedMap, record),
  );
  // A title is usually a copy of the root's text, and a deleted map keeps it.
  const isTitleKept =
    collection === 'maps' && [node?.text, map?.title].includes(text);
  if (isTitleKept || storedMap.contentState === 'dropped') {
    return;
  }
  const nodeId = node?.id ?? mapId;
  const source = {
    collection,
    recordId: record.id,
    field,
    textHash: hashTextVersion(record.updatedAt, text),
  };
  const noteIds = splitText(text, MAX_NOTE_TEXT_LENGTH).map(
    (noteText, partIndex) => {
      const conflictSource = { ...source, partIndex };
      const id = createConflictNoteId(conflictSource, record.updatedBy);
      if (!decorations.has(id)) {
        writeLocalRecord(storedMap, {
          collection: 'decorations',
          record: {
            id,
            mapId,
            nodeId,
            ...findFreeOffset(storedMap, nodeId),
            kind: 'note',
            text: noteText,
            color: 'orange',
            isConflict: true,
            conflictSource,
            ...getVersion(record),
            deletedAt: null,
          },
        });
      }
      return id;
    },
  );

  const key = `${collection}/${record.id}` as const;
  const queueEntry = queue.get(key);
  if (queueEntry) {
    setQueueEntry(storedMap, key, {
      ...queueEntry,
      noteIds: [...new Set([...(queueEntry.noteIds ?? []), ...noteIds])].filter(
        id => queue.has(`decorations/${id}`),
      ),
    });
  }
}
