import { v5 } from 'uuid';

import type { RecordEntry } from '@abstract/records/types';

import { getText } from '../../lib/recordContent';

const hashText = (text: string) =>
  v5(text, v5.URL).replace(/-/g, '').slice(0, 18);

/** Every device and every retry derives the same id for part `index` of a text. */
export function createConflictNoteId(
  { collection, record }: RecordEntry,
  index: number,
): string {
  return [
    'conflict',
    collection,
    hashText(`${record.id}/${record.updatedBy}`),
    // Two tabs share a device id, so a version alone does not identify a text.
    hashText(`${record.updatedAt}/${getText(record)}`),
    index,
  ].join('-');
}

/** Returns `null` unless `id` is that of a conflict note. */
export function parseConflictNoteId(id: string) {
  if (!id.startsWith('conflict-')) {
    return null;
  }
  const [, collection, sourceHash, versionHash = ''] = id.split('-');
  return { isTitle: collection === 'maps', sourceHash, versionHash };
}
