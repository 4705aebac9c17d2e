import { MAX_NOTE_TEXT_LENGTH } from '@abstract/records/limits';
import type { RecordEntry } from '@abstract/records/types';
import { splitText } from '@shared/lib/text/truncateText';

import { buildTree } from '../../lib/buildTree';
import { estimateNoteOffset } from '../../lib/estimateNoteOffset';
import { getLiveText } from '../../lib/recordContent';
import type { WriteContext } from '../../model/commands/types';
import { getRecordKey, setQueueEntry } from '../store/storedMap';
import type { StoredMap } from '../store/types';
import { createConflictNoteId } from './conflictNoteIds';
import { deleteSupersededNotes } from './deleteSupersededNotes';
import { findNearestLiveNode } from './findNearestLiveNode';
import { getVersion, writeLocalRecord } from './writeLocalRecord';

function getAnchorNodeId({ collection, record }: RecordEntry): string | null {
  switch (collection) {
    case 'nodes':
      return record.id;
    case 'decorations':
      return record.nodeId;
    case 'relations':
      return record.fromNodeId;
    case 'maps':
      return null;
  }
}

function findFreeOffset(storedMap: StoredMap, nodeId: string) {
  const { map } = storedMap;
  const node = map && buildTree({ ...storedMap, map }).nodesById.get(nodeId);
  return node ? estimateNoteOffset(node, map.layout) : { dx: 0, dy: 0 };
}

/**
 * Keeps the text of `losingEntry` on sticky notes beside the nearest live node.
 * If the winning record is queued, the notes are committed together with it.
 */
export function addConflictNotes(
  storedMap: StoredMap,
  losingEntry: RecordEntry,
  context: WriteContext,
): void {
  const text = getLiveText(losingEntry.record);
  const node = findNearestLiveNode(storedMap, getAnchorNodeId(losingEntry));
  const isCopyOfRoot = losingEntry.collection === 'maps' && node?.text === text;
  if (text.trim() === '' || isCopyOfRoot) {
    return;
  }
  const { mapId, decorations, queue } = storedMap;
  const nodeId = node?.id ?? mapId;
  const noteIds = splitText(text, MAX_NOTE_TEXT_LENGTH).map(
    (noteText, index) => {
      const id = createConflictNoteId(losingEntry, index);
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
            ...getVersion(losingEntry.record),
            deletedAt: null,
          },
        });
      }
      return id;
    },
  );
  deleteSupersededNotes(storedMap, context);

  const key = getRecordKey(losingEntry);
  const queueEntry = queue.get(key);
  if (queueEntry) {
    setQueueEntry(storedMap, key, {
      ...queueEntry,
      noteIds: [...(queueEntry.noteIds ?? []), ...noteIds].filter(id =>
        queue.has(`decorations/${id}`),
      ),
    });
  }
}
