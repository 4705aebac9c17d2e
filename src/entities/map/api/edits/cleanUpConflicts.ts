import { getChangeEntry } from '../../lib/mapDocument';
import { getLiveText, listTextFields } from '../../lib/recordContent';
import { listTextConflicts, type TextConflict } from '../../lib/textConflicts';
import { createSupersededDeletion } from '../../model/commands/conflictCommands';
import type { WriteContext } from '../../model/commands/types';
import { findStoredEntry } from '../store/storedMap';
import type { StoredMap } from '../store/types';
import { findRootNode } from './findNearestLiveNode';
import { updateLocalRecord, writeLocalRecord } from './writeLocalRecord';

/** True for a duplicate, and for a text that its device has since continued. */
function isSuperseded(
  storedMap: StoredMap,
  { id, text, source, notes: [note] }: TextConflict,
  conflicts: TextConflict[],
): boolean {
  if (!source) {
    return false;
  }
  const { collection, recordId, field } = source;
  const record = findStoredEntry(
    storedMap,
    `${collection}/${recordId}`,
  )?.record;
  const isTypedText = !record || listTextFields(record).includes(field);
  const isContinuation = (otherText: string, deviceId?: string) =>
    isTypedText &&
    deviceId === note.updatedBy &&
    otherText !== text &&
    otherText.startsWith(text);
  return (
    (collection === 'maps' && text === findRootNode(storedMap)?.text) ||
    (!!record &&
      record.updatedAt > note.updatedAt &&
      isContinuation(getLiveText(record, field), record.updatedBy)) ||
    conflicts.some(
      other =>
        other.source?.recordId === recordId &&
        other.source.field === field &&
        ((other.text === text && other.id > id) ||
          isContinuation(other.text, other.notes[0].updatedBy)),
    )
  );
}

/**
 * The title and the root usually hold the same text but are merged separately.
 * Makes a title that followed a losing root text follow the winning one.
 */
function relinkTitle(
  storedMap: StoredMap,
  conflicts: TextConflict[],
  context: WriteContext,
): void {
  const { map, spaceId, queue } = storedMap;
  const root = findRootNode(storedMap);
  const hasLosingTitle = conflicts.some(
    ({ text, source, notes: [note] }) =>
      source?.recordId === root?.id &&
      text === map?.title &&
      (spaceId === null || queue.has(`decorations/${note.id}`)),
  );
  if (map && root && hasLosingTitle) {
    const patch = { title: root.text };
    updateLocalRecord(storedMap, context, 'maps', map, patch, 'low');
  }
}

/** Runs after a batch of merges. */
export function cleanUpConflicts(
  storedMap: StoredMap,
  context: WriteContext,
): void {
  const conflicts = listTextConflicts(storedMap.decorations.values());
  if (conflicts.length === 0) {
    return;
  }
  relinkTitle(storedMap, conflicts, context);
  conflicts
    .filter(conflict => isSuperseded(storedMap, conflict, conflicts))
    .flatMap(conflict => createSupersededDeletion(context, conflict))
    .forEach(change =>
      writeLocalRecord(storedMap, getChangeEntry(change), change),
    );
}
