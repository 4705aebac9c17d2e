import { getFieldTable } from '@abstract/records/fields/fieldTables';
import { listFieldValues } from '@abstract/records/testing/listFieldValues';

import { listContentFields } from '../lib/recordContent';
import { createUpdate } from '../model/commands/recordChanges';

/** Structure, Plus content, references to stored images, and what only a merge writes. */
const EXCLUDED_FIELDS = `id mapId createdAt deletedAt purgeRequestedAt kind
  parentId order side nodeId fromNodeId toNodeId
  paperType paperColor stickerId imageId isConflict conflictSource`.split(
  /\s+/,
);
const MAX_VALUE_LENGTH = 400;

const fieldsByTable = new Map();

function listEditableFields(record) {
  const table = getFieldTable(record);
  if (!fieldsByTable.has(table)) {
    const names = listContentFields(record).filter(
      name => !EXCLUDED_FIELDS.includes(name),
    );
    fieldsByTable.set(
      table,
      listFieldValues(table).filter(({ name }) => names.includes(name)),
    );
  }
  return fieldsByTable.get(table);
}

/** Writes any field of the field table, so a new field needs no code here. */
export function setRandomField(record, random, createWord, isKnownField) {
  const { name, isOptional, isTypedText, isValid, validValues } =
    random.pickItem(listEditableFields(record).filter(isKnownField));
  const uniqueValue = isTypedText ? createWord() : random.getInteger(1e6);
  const values = isValid(uniqueValue)
    ? [uniqueValue]
    : validValues.filter(
        value => JSON.stringify(value).length < MAX_VALUE_LENGTH,
      );
  const value =
    isOptional && random.getInteger(4) === 0
      ? undefined
      : random.pickItem(values);
  return context => {
    const collection =
      ['nodes', 'decorations', 'relations'].find(collectionName =>
        context.document[collectionName].has(record.id),
      ) ?? 'maps';
    return createUpdate(context, collection, record, { [name]: value });
  };
}
