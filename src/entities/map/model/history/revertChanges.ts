import { getFieldTable } from '@abstract/records/fields/fieldTables';
import type { CollectionName, RecordChange } from '@abstract/records/types';

import { findRecord } from '../../lib/mapDocument';
import { mergeRecord } from '../../lib/mergeRecord';
import {
  computePatch,
  listChangedFields,
  listTextFields,
} from '../../lib/recordContent';
import { createDeletion, createUpdate } from '../commands/recordChanges';
import type { CommandContext, MapCommand } from '../commands/types';

function revertChange(
  context: CommandContext,
  { collection, before, after, priority }: RecordChange,
): RecordChange[] {
  const current = findRecord(context.document, collection, after.id);
  if (!current) {
    return [];
  }
  if (!before || before.deletedAt) {
    const table = getFieldTable(current);
    const isEditedElsewhere = listChangedFields(after, current).some(
      name => table[name]?.priority !== 'low',
    );
    return isEditedElsewhere || current.deletedAt
      ? []
      : createDeletion(context, collection, current);
  }
  const { record } = mergeRecord(
    // A second deletion elsewhere does not prevent the restoration.
    { ...after, deletedAt: after.deletedAt && current.deletedAt },
    // Dated before every version, so that each change made elsewhere wins.
    { ...before, updatedAt: '' },
    current,
    // A restored text is not typed text, so it is joined with no other.
    listTextFields(current),
  );
  return createUpdate<CollectionName>(
    context,
    collection,
    current,
    computePatch(current, record),
    priority,
  );
}

/**
 * Restores the fields that `changes` wrote, as a new edit. A field changed
 * elsewhere since then is skipped, and a record edited elsewhere is not deleted.
 */
export function revertChanges(changes: readonly RecordChange[]): MapCommand {
  return context => changes.flatMap(change => revertChange(context, change));
}
