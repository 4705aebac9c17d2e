import { coalesceChanges } from '../../model/commands/recordChanges';
import type { MapHeader } from '../store/types';
import { listUnsavedEdits, type PendingEdit } from './pendingEdits';

/** A keystroke changes one record, or the root node and the Map record. */
const MAX_KEYSTROKE_CHANGE_COUNT = 2;

function canCoalesce(previous: PendingEdit, edit: PendingEdit): boolean {
  return (
    previous.writerId === edit.writerId &&
    previous.changes.length <= MAX_KEYSTROKE_CHANGE_COUNT &&
    edit.changes.length === previous.changes.length &&
    edit.changes.every(
      ({ after }, index) => after.id === previous.changes[index]?.after.id,
    )
  );
}

/** The pending edits of one map. Consecutive keystrokes become one edit. */
export function createEditBuffer() {
  let edits: PendingEdit[] = [];
  /** Storage may already contain this many leading edits, so they stay as they are. */
  let sealedCount = 0;

  function addEdit(edit: PendingEdit): void {
    const previous = edits.length > sealedCount && edits.at(-1);
    if (previous && canCoalesce(previous, edit)) {
      const changes = coalesceChanges([...previous.changes, ...edit.changes]);
      edits[edits.length - 1] = { ...edit, changes };
    } else {
      edits.push(edit);
    }
  }

  return {
    addEdit,
    listEdits: (): readonly PendingEdit[] => edits,

    /** Adds an edit that storage may already contain. */
    addSealedEdit(edit: PendingEdit): void {
      sealedCount = edits.push(edit);
    },

    /** Returns the edits for a write. */
    sealEdits(): PendingEdit[] {
      sealedCount = edits.length;
      return [...edits];
    },

    /** Keeps the edits that the stored map with `header` lacks, and unseals them. */
    removeStoredEdits(header: MapHeader): void {
      const unsavedEdits = listUnsavedEdits(header, edits);
      edits = [];
      sealedCount = 0;
      unsavedEdits.forEach(addEdit);
    },

    removeLeadingEdits(editCount: number): void {
      edits = edits.slice(editCount);
      sealedCount -= editCount;
    },
  };
}

export type EditBuffer = ReturnType<typeof createEditBuffer>;
