import type { RecordEntry } from '@abstract/records/types';
import { compareVersions } from '@abstract/records/versions';
import {
  addConflictNotes,
  isConflictNote,
} from '@entities/map/api/edits/addConflictNotes';
import { findRootNode } from '@entities/map/api/edits/findNearestLiveNode';
import {
  getVersion,
  updateLocalRecord,
} from '@entities/map/api/edits/writeLocalRecord';
import {
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { QueueEntry, StoredMap } from '@entities/map/api/store/types';
import { getLiveText, getText } from '@entities/map/lib/recordContent';
import type { WriteContext } from '@entities/map/model/commands/types';

type Conflict = {
  localEntry: RecordEntry;
  cloudEntry: RecordEntry;
  queueEntry: QueueEntry;
};

function setTitle(storedMap: StoredMap, title: string, context: WriteContext) {
  if (storedMap.map) {
    updateLocalRecord(
      storedMap,
      { ...context, time: 0 },
      'maps',
      storedMap.map,
      {
        title,
      },
    );
  }
}

/** A title that followed the losing text of the root follows the winning one. */
function relinkTitle(storedMap: StoredMap, context: WriteContext): void {
  const note = [...storedMap.decorations.values()].find(
    record =>
      isConflictNote(record) &&
      record.deletedAt === null &&
      getText(record) === storedMap.map?.title,
  );
  const node = note && storedMap.nodes.get(note.nodeId);
  if (node?.parentId === null) {
    setTitle(storedMap, node.text, context);
  }
}

async function acceptCloudRecord(
  storedMap: StoredMap,
  { localEntry, cloudEntry, queueEntry }: Conflict,
  context: WriteContext,
): Promise<void> {
  putRecord(storedMap, cloudEntry);
  setQueueEntry(storedMap, getRecordKey(cloudEntry), null);
  if (
    queueEntry.replacedText !== undefined &&
    getText(localEntry.record) !== getText(cloudEntry.record)
  ) {
    await addConflictNotes(storedMap, localEntry, context);
  }
}

async function keepLocalRecord(
  storedMap: StoredMap,
  { localEntry, cloudEntry, queueEntry }: Conflict,
  context: WriteContext,
): Promise<void> {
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
    cloudText === replacedText ||
    cloudText === localText
  ) {
    return;
  }
  const isTitleCopiedFromRoot =
    localEntry.collection === 'maps' &&
    localText === findRootNode(storedMap)?.text;
  if (isTitleCopiedFromRoot && cloudText !== '') {
    setTitle(storedMap, cloudText, context);
  } else {
    await addConflictNotes(storedMap, cloudEntry, context);
  }
}

/**
 * Resolves a record that changed both here and in the cloud. The last writer
 * wins, and text that it overwrote unseen goes on conflict notes.
 */
export async function resolveConflict(
  storedMap: StoredMap,
  conflict: Conflict,
  context: WriteContext,
): Promise<void> {
  const isCloudNewer =
    compareVersions(conflict.cloudEntry.record, conflict.localEntry.record) > 0;
  await (isCloudNewer ? acceptCloudRecord : keepLocalRecord)(
    storedMap,
    conflict,
    context,
  );
  const { collection, record } = conflict.cloudEntry;
  if (collection === 'maps' || (collection === 'nodes' && !record.parentId)) {
    relinkTitle(storedMap, context);
  }
}
