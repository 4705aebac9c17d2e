import { v5 } from 'uuid';

import { MAX_NOTE_TEXT_LENGTH } from '@abstract/records/limits';
import type { DecorationRecord, RecordEntry } from '@abstract/records/types';

import { findNearestLiveNode } from './findNearestLiveNode';
import {
  getVersion,
  updateLocalRecord,
  writeLocalRecord,
} from './writeLocalRecord';
import { getLiveText } from '../../lib/recordContent';
import { formatTimestamp } from '../../model/commands/recordChanges';
import type { WriteContext } from '../../model/commands/types';
import { getRecordKey, setQueueEntry } from '../store/storedMap';
import type { StoredMap } from '../store/types';

// Offsets from the centre of the node, in map units.
const FIRST_NOTE_OFFSET = { dx: 40, dy: 110 };
const NOTE_SPACING = 170;

const ID_PREFIX = 'conflict-';

export const isConflictNote = ({ id }: DecorationRecord) =>
  id.startsWith(ID_PREFIX);

const hashText = (text: string) =>
  v5(text, v5.URL).replace(/-/g, '').slice(0, 24);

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

async function splitNoteText(text: string): Promise<string[]> {
  if (text.length <= MAX_NOTE_TEXT_LENGTH) {
    return [text];
  }
  // The grapheme tables are too large for the start-up bundle.
  const { splitText } = await import('@shared/lib/text/truncateText');
  return splitText(text, MAX_NOTE_TEXT_LENGTH);
}

/**
 * Keeps the text of `losingEntry` on sticky notes beside the nearest live node.
 * Their ids and version derive from the losing version,
 * so every device and every retry creates the same records.
 */
export async function addConflictNotes(
  storedMap: StoredMap,
  losingEntry: RecordEntry,
  context: WriteContext,
): Promise<void> {
  const { record } = losingEntry;
  const text = getLiveText(record);
  const node = findNearestLiveNode(storedMap, getAnchorNodeId(losingEntry));
  const isCopyOfRoot = losingEntry.collection === 'maps' && node?.text === text;
  if (text.trim() === '' || isCopyOfRoot) {
    return;
  }
  const nodeId = node?.id ?? storedMap.mapId;
  const idPrefix = `${ID_PREFIX}${hashText(`${record.id}/${record.updatedBy}`)}-`;
  const listNodeNotes = () =>
    [...storedMap.decorations.values()].filter(
      note => note.nodeId === nodeId && getLiveText(note) !== '',
    );

  const noteIds = (await splitNoteText(text)).map((noteText, index) => {
    // Two tabs share a device id, so a version alone does not identify a text.
    const id = idPrefix + hashText(`${record.updatedAt}/${index}/${text}`);
    if (storedMap.decorations.has(id)) {
      return id;
    }
    const isEarlierNote = (note: DecorationRecord) =>
      note.id.startsWith(idPrefix) && note.updatedAt < record.updatedAt;
    // A device that keeps typing loses with ever longer texts: keep the longest.
    listNodeNotes()
      .filter(
        note => isEarlierNote(note) && noteText.startsWith(getLiveText(note)),
      )
      .forEach(note =>
        updateLocalRecord(
          storedMap,
          { ...context, time: 0 },
          'decorations',
          note,
          { deletedAt: formatTimestamp(context.time) },
        ),
      );
    writeLocalRecord(storedMap, {
      collection: 'decorations',
      record: {
        id,
        mapId: storedMap.mapId,
        nodeId,
        dx: FIRST_NOTE_OFFSET.dx + listNodeNotes().length * NOTE_SPACING,
        dy: FIRST_NOTE_OFFSET.dy,
        kind: 'note',
        text: noteText,
        color: 'orange',
        ...getVersion(record),
        deletedAt: null,
      },
    });
    return id;
  });

  const key = getRecordKey(losingEntry);
  const queueEntry = storedMap.queue.get(key);
  if (queueEntry) {
    const unsentNoteIds = (queueEntry.noteIds ?? []).filter(id =>
      storedMap.queue.has(`decorations/${id}`),
    );
    setQueueEntry(storedMap, key, {
      ...queueEntry,
      noteIds: [...unsentNoteIds, ...noteIds],
    });
  }
}
