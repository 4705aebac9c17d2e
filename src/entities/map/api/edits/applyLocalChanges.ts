import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import type {
  AnyRecord,
  CollectionName,
  RecordChange,
} from '@abstract/records/types';

import { getChangeEntry } from '../../lib/mapDocument';
import { mergeRecord, type TypedText } from '../../lib/mergeRecord';
import { computePatch, listChangedFields } from '../../lib/recordContent';
import { formatTimestamp } from '../../model/commands/recordChanges';
import type { WriteContext } from '../../model/commands/types';
import { findStoredEntry, getRecordKey } from '../store/storedMap';
import type { StoredMap } from '../store/types';
import { cleanUpConflicts } from './cleanUpConflicts';
import { isNodeDeleted, keepHiddenLabels } from './keepHiddenLabels';
import { keepLosingText } from './keepLosingText';
import { updateLocalRecord, writeLocalRecord } from './writeLocalRecord';

/** Merges `change` into `current`, which another tab or device has changed meanwhile. */
function rebaseChange(
  storedMap: StoredMap,
  { collection, before, after, priority }: RecordChange,
  current: AnyRecord,
  context: WriteContext,
): TypedText[] {
  const base = before ?? current;
  // The change is stored after `current`, whatever the clocks say.
  const updatedAt = formatTimestamp(Date.parse(current.updatedAt) + 1);
  const { record, losingTexts } = mergeRecord(
    base,
    { ...after, updatedAt },
    current,
    priority && listChangedFields(base, after),
  );
  updateLocalRecord<CollectionName>(
    storedMap,
    context,
    collection,
    current,
    computePatch(current, record),
    priority,
  );
  return losingTexts;
}

/** Covers a label or a deleted end that the author of `changes` had not seen. */
function keepUnseenLabels(storedMap: StoredMap, changes: RecordChange[]): void {
  const changedIds = new Set(
    changes
      .filter(
        ({ collection, after }) =>
          collection === (after.deletedAt ? 'nodes' : 'relations'),
      )
      .map(({ after }) => after.id),
  );
  if (changedIds.size > 0) {
    keepHiddenLabels(
      storedMap,
      ({ id }, nodeId) =>
        (changedIds.has(id) || changedIds.has(nodeId)) &&
        isNodeDeleted(storedMap, nodeId),
    );
  }
}

/** Writes `changes`, at most one per record. Returns whether it wrote exactly them. */
export function applyLocalChanges(
  storedMap: StoredMap,
  changes: RecordChange[],
  context: WriteContext,
): boolean {
  const rebasedChanges: [CollectionName, TypedText[]][] = [];
  for (const change of changes) {
    const { collection, before, priority } = change;
    const entry = getChangeEntry(change);
    const current = findStoredEntry(storedMap, getRecordKey(entry))?.record;
    if (!current || areValuesEqual(current, before)) {
      writeLocalRecord(storedMap, entry, { hasNewId: !before, priority });
    } else {
      const losingTexts = rebaseChange(storedMap, change, current, context);
      rebasedChanges.push([collection, losingTexts]);
    }
  }
  const decorationCount = storedMap.decorations.size;
  for (const [collection, losingTexts] of rebasedChanges) {
    losingTexts.forEach(text => keepLosingText(storedMap, collection, text));
  }
  keepUnseenLabels(storedMap, changes);
  const isVerbatim =
    rebasedChanges.length === 0 &&
    storedMap.decorations.size === decorationCount;
  if (!isVerbatim) {
    cleanUpConflicts(storedMap, context);
  }
  // Edits made without knowledge of the map's deletion restore it.
  if (storedMap.map?.deletedAt && hasEditsOfLiveMap(changes)) {
    updateLocalRecord(storedMap, context, 'maps', storedMap.map, {
      deletedAt: null,
    });
    return false;
  }
  return isVerbatim;
}

/** True unless `changes` all have low priority or leave the map deleted. */
export function hasEditsOfLiveMap(changes: RecordChange[]): boolean {
  const mapChanges = changes.filter(change => change.collection === 'maps');
  return (
    changes.some(change => change.priority !== 'low') &&
    !mapChanges.at(-1)?.after.deletedAt
  );
}
