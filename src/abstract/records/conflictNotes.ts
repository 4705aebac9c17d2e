import type { DecorationContent } from './types';

export const CONFLICT_NOTE_ID_PREFIX = 'conflict-';

/** True for a note that holds text which lost a merge. */
export function isConflictNote(
  record: DecorationContent & { id?: string },
): boolean {
  return (
    record.kind === 'note' &&
    // Schema 1 marks a conflict note only by its id.
    (record.isConflict ?? !!record.id?.startsWith(CONFLICT_NOTE_ID_PREFIX))
  );
}
