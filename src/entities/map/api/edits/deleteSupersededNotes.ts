import type { DecorationRecord } from '@abstract/records/types';

import { getText } from '../../lib/recordContent';
import { formatTimestamp } from '../../model/commands/recordChanges';
import type { WriteContext } from '../../model/commands/types';
import type { StoredMap } from '../store/types';
import { parseConflictNoteId } from './conflictNoteIds';
import { updateLocalRecord } from './writeLocalRecord';

export function listConflictNotes({ decorations }: StoredMap) {
  return [...decorations.values()].flatMap(record => {
    const origin = record.deletedAt ? null : parseConflictNoteId(record.id);
    return origin ? { ...origin, record, text: getText(record) } : [];
  });
}

/** An incidental write, so it never outranks a user's edit of the note. */
export function deleteConflictNote(
  storedMap: StoredMap,
  record: DecorationRecord,
  context: WriteContext,
): void {
  updateLocalRecord(storedMap, { ...context, time: 0 }, 'decorations', record, {
    deletedAt: formatTimestamp(context.time),
  });
}

/** A device that keeps typing loses with ever longer texts; only the longest stays. */
export function deleteSupersededNotes(
  storedMap: StoredMap,
  context: WriteContext,
): void {
  const notes = listConflictNotes(storedMap);
  for (const { record, text, sourceHash, versionHash } of notes) {
    const isSuperseded = notes.some(
      other =>
        other.sourceHash === sourceHash &&
        (other.text === text
          ? other.versionHash > versionHash
          : other.versionHash !== versionHash && other.text.startsWith(text)),
    );
    if (isSuperseded) {
      deleteConflictNote(storedMap, record, context);
    }
  }
}
