import { parseRecordKey } from './storedMap';
import type { QueueEntry, RecordKey } from './types';

/** Format 1 tracked only the one text of a record. */
type Format1QueueEntry = Omit<QueueEntry, 'baseValues'> & {
  replacedText?: string;
};

const FORMAT_1_TEXT_FIELDS: Record<string, string> = {
  maps: 'title',
  relations: 'label',
};

export function decodeQueueEntry(
  key: RecordKey,
  storedEntry: QueueEntry | Format1QueueEntry | null,
): QueueEntry | null {
  if (!storedEntry || 'baseValues' in storedEntry) {
    return storedEntry;
  }
  const { replacedText, ...queueEntry } = storedEntry;
  const field = FORMAT_1_TEXT_FIELDS[parseRecordKey(key)[0]] ?? 'text';
  return {
    ...queueEntry,
    baseValues: replacedText === undefined ? {} : { [field]: replacedText },
    hasUntrackedChanges: true,
  };
}
