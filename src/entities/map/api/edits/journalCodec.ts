import type { RecordChange } from '@abstract/records/types';

import { serializeChunks } from '../store/serializeChunks';
import type { PendingEdit } from './pendingEdits';

/** One change of an edit. The changes of an edit share its `sequence`. */
type JournalItem = Omit<PendingEdit, 'changes'> & {
  change: RecordChange;
  /** The number of changes in the edit. Absent means 1. */
  changeCount?: number;
};

/** The first value holds one change, so that it fits in a nearly full journal. */
export function encodeJournalValues({ changes, ...edit }: PendingEdit) {
  const items = changes.map((change): JournalItem => ({
    ...edit,
    change,
    changeCount: changes.length,
  }));
  return [items.slice(0, 1), items.slice(1)].flatMap(serializeChunks);
}

/** Returns `null` for a malformed value. */
export function parseJournalValue(value: string | null | undefined) {
  try {
    const items = JSON.parse(value ?? '') as JournalItem[];
    return items.every(({ mapId, change }) => mapId && change.after.id)
      ? items
      : null;
  } catch {
    return null;
  }
}

/** Groups `items` by edit. An edit that lacks any of its changes gets none. */
export function assembleEdits(items: JournalItem[]): PendingEdit[] {
  const editsByKey = new Map<string, PendingEdit & { changeCount: number }>();
  for (const { change, changeCount = 1, ...header } of items) {
    const key = `${header.writerId}/${header.sequence}`;
    const edit = editsByKey.get(key) ?? { ...header, changeCount, changes: [] };
    edit.changes.push(change);
    editsByKey.set(key, edit);
  }
  return [...editsByKey.values()].map(({ changeCount, ...edit }) =>
    edit.changes.length < changeCount ? { ...edit, changes: [] } : edit,
  );
}
