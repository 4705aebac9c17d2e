import type {
  CollectionName,
  RecordChange,
  RecordEntry,
} from '@abstract/records/types';

import { getChangeEntry } from '../../lib/mapDocument';
import {
  areRecordsEqual,
  getChangedFields,
  getLiveText,
} from '../../lib/recordContent';
import type { WriteContext } from '../../model/commands/types';
import { findStoredEntry, getRecordKey } from '../store/storedMap';
import type { StoredMap } from '../store/types';
import { addConflictNotes } from './addConflictNotes';
import { updateLocalRecord, writeLocalRecord } from './writeLocalRecord';

/**
 * Applies only the fields that `change` wrote to `current`, which another tab
 * or device has changed meanwhile. Returns whether that overwrote unseen text.
 */
function rebaseChange(
  storedMap: StoredMap,
  { collection, before, after }: RecordChange,
  current: RecordEntry['record'],
  context: WriteContext,
): boolean {
  const { updatedAt, updatedBy, ...patch } = getChangedFields(
    before ?? {},
    after,
  );
  const isTextEdited = getLiveText(before) !== getLiveText(after);
  updateLocalRecord<CollectionName>(storedMap, context, collection, current, {
    ...patch,
    // Typing into a record restores it.
    ...(isTextEdited && { deletedAt: after.deletedAt }),
  });
  return (
    (isTextEdited || after.deletedAt !== null) &&
    getLiveText(current) !== getLiveText(before) &&
    getLiveText(current) !== getLiveText(after)
  );
}

/** Writes `changes`, at most one per record. Returns whether none needed a rebase. */
export function applyLocalChanges(
  storedMap: StoredMap,
  changes: RecordChange[],
  context: WriteContext,
): boolean {
  let isVerbatim = true;
  const losingEntries: RecordEntry[] = [];
  for (const change of changes) {
    const entry = getChangeEntry(change);
    const current = findStoredEntry(storedMap, getRecordKey(entry));
    if (!current || areRecordsEqual(current.record, change.before ?? {})) {
      writeLocalRecord(storedMap, entry, { hasNewId: !change.before });
    } else {
      isVerbatim = false;
      if (rebaseChange(storedMap, change, current.record, context)) {
        losingEntries.push(current);
      }
    }
  }
  for (const entry of losingEntries) {
    const isCopyOfRootText =
      entry.collection === 'maps' &&
      losingEntries.some(
        ({ collection, record }) =>
          collection === 'nodes' && record.text === entry.record.title,
      );
    if (!isCopyOfRootText) {
      addConflictNotes(storedMap, entry, context);
    }
  }
  // Edits made without knowledge of the map's deletion restore it.
  const mapChange = changes.find(change => change.collection === 'maps');
  if (storedMap.map?.deletedAt && !mapChange?.after.deletedAt) {
    updateLocalRecord(storedMap, context, 'maps', storedMap.map, {
      deletedAt: null,
    });
    return false;
  }
  return isVerbatim;
}
