import {
  getRecordKey,
  listStoredEntries,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { StoredMap } from '@entities/map/api/store/types';
import { getLiveText } from '@entities/map/lib/recordContent';

/**
 * Queues every record of a map that is new to space `spaceId`. What another
 * space acknowledged says nothing about this one, so all text counts as edited.
 */
export function attachMap(storedMap: StoredMap, spaceId: string): void {
  if (storedMap.spaceId === spaceId) {
    return;
  }
  for (const entry of listStoredEntries(storedMap)) {
    const key = getRecordKey(entry);
    const replacedText = storedMap.queue.get(key)?.replacedText ?? '';
    setQueueEntry(storedMap, key, {
      baseVersion: null,
      ...(getLiveText(entry.record) !== '' && { replacedText }),
      ...(storedMap.spaceId === null && { isUnpublished: true }),
    });
  }
  storedMap.spaceId = spaceId;
}
