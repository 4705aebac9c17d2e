import { v5 } from 'uuid';

import {
  CONFLICT_NOTE_ID_PREFIX,
  isConflictNote,
} from '@abstract/records/conflictNotes';
import type { DecorationRecord, NoteRecord } from '@abstract/records/types';
import { compareStrings } from '@abstract/records/versions';

type ConflictSource = NonNullable<NoteRecord['conflictSource']>;

/** A text that lost a merge. A long one spans several notes. */
export type TextConflict = {
  id: string;
  text: string;
  notes: [NoteRecord, ...NoteRecord[]];
  /** `undefined` for the notes of schema 1. */
  source: ConflictSource | undefined;
};

const hashText = (text: string) =>
  v5(text, v5.URL).replace(/-/g, '').slice(0, 18);

/** Two tabs share a device id, so a version alone does not identify a text. */
export const hashTextVersion = (updatedAt: string, text: string) =>
  hashText(`${updatedAt}/${text}`);

/** Every device and every retry derives the same id. */
export function createConflictNoteId(
  { collection, recordId, textHash, partIndex }: ConflictSource,
  deviceId: string,
): string {
  const sourceHash = hashText(`${recordId}/${deviceId}`);
  return `${CONFLICT_NOTE_ID_PREFIX}${collection}-${sourceHash}-${textHash}-${partIndex}`;
}

function getConflictId({ id, conflictSource: source }: NoteRecord): string {
  if (source) {
    return `${source.recordId}/${source.field}/${source.textHash}`;
  }
  return id.startsWith(CONFLICT_NOTE_ID_PREFIX) ? id.replace(/-\d$/, '') : id;
}

const getPartIndex = (note: NoteRecord) => note.conflictSource?.partIndex ?? 0;

export function listTextConflicts(
  decorations: Iterable<DecorationRecord>,
): TextConflict[] {
  const notes = [...decorations]
    .filter(record => record.kind === 'note')
    .filter(note => !note.deletedAt && isConflictNote(note))
    .sort(
      (first, second) =>
        getPartIndex(first) - getPartIndex(second) ||
        compareStrings(first.id, second.id),
    );
  const conflictsById = new Map<string, TextConflict>();
  for (const note of notes) {
    const id = getConflictId(note);
    const conflict = conflictsById.get(id);
    conflictsById.set(id, {
      id,
      text: (conflict?.text ?? '') + note.text,
      notes: conflict ? [...conflict.notes, note] : [note],
      source: note.conflictSource,
    });
  }
  return [...conflictsById.values()];
}

/** True when every note of `conflict` is present and as the merge wrote it. */
export function isConflictUnmodified({ text, notes, source }: TextConflict) {
  const { updatedAt } = notes[0];
  return (
    notes.every(note => note.updatedAt === updatedAt) &&
    hashTextVersion(updatedAt, text) === source?.textHash
  );
}
