import type { RecordEntry } from '@abstract/records/types';
import { compareVersions } from '@abstract/records/versions';
import { addConflictNotes } from '@entities/map/api/edits/addConflictNotes';
import { findRootNode } from '@entities/map/api/edits/findNearestLiveNode';
import { getVersion } from '@entities/map/api/edits/writeLocalRecord';
import {
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { QueueEntry, StoredMap } from '@entities/map/api/store/types';
import { getLiveText, getText } from '@entities/map/lib/recordContent';
import type { WriteContext } from '@entities/map/model/commands/types';

import { setTitle } from './titleConflicts';

type Conflict = {
  localEntry: RecordEntry;
  cloudEntry: RecordEntry;
  queueEntry: QueueEntry;
};

function acceptCloudRecord(
  storedMap: StoredMap,
  { localEntry, cloudEntry, queueEntry }: Conflict,
  context: WriteContext,
): void {
  putRecord(storedMap, cloudEntry);
  setQueueEntry(storedMap, getRecordKey(cloudEntry), null);
  const { replacedText } = queueEntry;
  const localText = getLiveText(localEntry.record);
  const cloudText = getText(cloudEntry.record);
  if (
    replacedText === undefined ||
    localText === '' ||
    localText === cloudText
  ) {
    return;
  }
  if (localEntry.collection === 'maps' && cloudText === replacedText) {
    setTitle(storedMap, localText, context);
  } else {
    addConflictNotes(storedMap, localEntry, context);
  }
}

function keepLocalRecord(
  storedMap: StoredMap,
  { localEntry, cloudEntry, queueEntry }: Conflict,
  context: WriteContext,
): void {
  const { isUnpublished, replacedText, ...otherFields } = queueEntry;
  const localText = getText(localEntry.record);
  const cloudText = getLiveText(cloudEntry.record);
  setQueueEntry(storedMap, getRecordKey(localEntry), {
    ...otherFields,
    baseVersion: getVersion(cloudEntry.record),
    ...(replacedText !== undefined && { replacedText: cloudText }),
  });
  if (
    cloudEntry.record.updatedBy === context.deviceId ||
    cloudText === '' ||
    cloudText === replacedText ||
    cloudText === localText
  ) {
    return;
  }
  const isLocalTitleTyped =
    replacedText !== undefined && localText !== findRootNode(storedMap)?.text;
  if (localEntry.collection === 'maps' && !isLocalTitleTyped) {
    setTitle(storedMap, cloudText, context);
  } else {
    addConflictNotes(storedMap, cloudEntry, context);
  }
}

/**
 * Resolves a record that changed both here and in the cloud. The last writer
 * wins, and text that it overwrote unseen goes on conflict notes. A title that
 * only one side typed is kept as the title instead.
 */
export function resolveConflict(
  storedMap: StoredMap,
  conflict: Conflict,
  context: WriteContext,
): void {
  const isCloudNewer =
    compareVersions(conflict.cloudEntry.record, conflict.localEntry.record) > 0;
  (isCloudNewer ? acceptCloudRecord : keepLocalRecord)(
    storedMap,
    conflict,
    context,
  );
}
