import type { RecordChange } from '@abstract/records/types';

import {
  isConflictUnmodified,
  type TextConflict,
} from '../../lib/textConflicts';
import { createUpdate, formatTimestamp } from './recordChanges';
import type { WriteContext } from './types';

/** Deletes the notes of `conflict` at low priority, unless the user changed one. */
export function createSupersededDeletion(
  context: WriteContext,
  conflict: TextConflict,
): RecordChange[] {
  const patch = { deletedAt: formatTimestamp(context.time) };
  return isConflictUnmodified(conflict)
    ? conflict.notes.flatMap(note =>
        createUpdate(context, 'decorations', note, patch, 'low'),
      )
    : [];
}
