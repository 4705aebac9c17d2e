import {
  deleteConflictNote,
  listConflictNotes,
} from '@entities/map/api/edits/deleteSupersededNotes';
import { findRootNode } from '@entities/map/api/edits/findNearestLiveNode';
import { updateLocalRecord } from '@entities/map/api/edits/writeLocalRecord';
import type { StoredMap } from '@entities/map/api/store/types';
import type { WriteContext } from '@entities/map/model/commands/types';

export function setTitle(
  storedMap: StoredMap,
  title: string,
  context: WriteContext,
): void {
  if (storedMap.map) {
    updateLocalRecord(
      storedMap,
      { ...context, time: 0 },
      'maps',
      storedMap.map,
      { title },
    );
  }
}

/**
 * The title and the root usually hold the same text but are merged separately.
 * Makes a title that followed a losing root text follow the winning one, and
 * deletes the note of a losing title that the root still holds.
 */
export function relinkTitle(storedMap: StoredMap, context: WriteContext): void {
  const root = findRootNode(storedMap);
  for (const { record, text, isTitle } of listConflictNotes(storedMap)) {
    if (record.nodeId !== root?.id) {
      continue;
    }
    if (isTitle && text === root.text) {
      deleteConflictNote(storedMap, record, context);
    } else if (
      text === storedMap.map?.title &&
      storedMap.queue.has(`decorations/${record.id}`)
    ) {
      setTitle(storedMap, root.text, context);
    }
  }
}
