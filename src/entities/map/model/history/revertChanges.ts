import type { CollectionName, RecordChange } from '@abstract/records/types';

import { findRecord } from '../../lib/mapDocument';
import {
  areFieldValuesEqual,
  createDeletion,
  createIncidentalUpdate,
  createUpdate,
} from '../commands/recordChanges';
import type { CommandContext, MapCommand } from '../commands/types';

type Fields = Record<string, unknown>;

const VERSION_FIELDS = ['updatedAt', 'updatedBy', 'rev'];

/** Fields that are only valid together, so they are reverted all or none. */
const FIELD_GROUPS = [
  ['parentId', 'order'],
  ['nodeId', 'dx', 'dy'],
];

function listChangedFields(first: Fields, second: Fields): string[] {
  return Object.keys({ ...first, ...second }).filter(field =>
    field === 'deletedAt'
      ? !first.deletedAt !== !second.deletedAt
      : !VERSION_FIELDS.includes(field) &&
        !areFieldValuesEqual(first[field], second[field]),
  );
}

function revertChange(
  context: CommandContext,
  { collection, before, after }: RecordChange,
): RecordChange[] {
  const current = findRecord(context.document, collection, after.id);
  if (!current) {
    return [];
  }
  const externalFields = listChangedFields(after, current).flatMap(
    field => FIELD_GROUPS.find(group => group.includes(field)) ?? field,
  );
  if (!before || before.deletedAt) {
    return externalFields.length > 0 || current.deletedAt
      ? []
      : createDeletion(context, collection, current);
  }
  const previousFields: Fields = before;
  const patch = Object.fromEntries(
    listChangedFields(before, after)
      .filter(field => !externalFields.includes(field))
      // `label` is the only optional field, and `undefined` cannot be stored.
      .map(field => [
        field,
        field in previousFields ? previousFields[field] : '',
      ]),
  );
  const isIncidental =
    Date.parse(after.updatedAt) - Date.parse(before.updatedAt) === 1;
  return (isIncidental ? createIncidentalUpdate : createUpdate)<CollectionName>(
    context,
    collection,
    current,
    patch,
  );
}

/**
 * Restores the fields that `changes` wrote, as a new edit. A field changed
 * elsewhere since then is skipped, and a record edited elsewhere is not deleted.
 */
export function revertChanges(changes: readonly RecordChange[]): MapCommand {
  return context => changes.flatMap(change => revertChange(context, change));
}
