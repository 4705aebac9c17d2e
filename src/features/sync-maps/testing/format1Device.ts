import { getFieldTable } from '@abstract/records/fields/fieldTables';
import { getBaseRecord } from '@entities/map/api/edits/queueEntries';
import {
  getRecordKey,
  listStoredEntries,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import { readSyncState, writeSyncState } from '@entities/map/api/syncState';
import { getLiveText, listTextFields } from '@entities/map/lib/recordContent';

export const isSchema1Field = ({ name, isOptional }) =>
  !isOptional || name === 'label';

/** Format 1 strips every field that it does not know, on each read. */
export function stripToSchema1({ collection, record }) {
  const table = getFieldTable(record);
  const values = Object.entries(record).filter(([name]) =>
    isSchema1Field({ name, ...table[name] }),
  );
  return { collection, record: Object.fromEntries(values) };
}

function convertQueueEntry(record, queueEntry) {
  const { baseVersion, isUnpublished, noteIds } = queueEntry;
  const [field] = listTextFields(record);
  const text = getLiveText(record, field);
  const replacedText = [
    getLiveText(getBaseRecord(record, queueEntry), field),
    baseVersion ? text : '',
  ].find(baseText => baseText !== text);
  return { baseVersion, isUnpublished, noteIds, replacedText };
}

/** Rewrites the storage of a stopped device as format 1 would have left it. */
export async function convertStorageToFormat1(device) {
  const { mapStore, flush } = device.getRepository();
  const storage = device.getStorage();
  storage.getWriteFault = () => null;
  await flush();
  await mapStore.updateReadableMaps(mapStore.manifests.keys(), storedMap => {
    storedMap.schemaVersion = storedMap.awaitedUpload = undefined;
    storedMap.firstUpload = storedMap.copyStartTime = undefined;
    for (const entry of listStoredEntries(storedMap).map(stripToSchema1)) {
      const key = getRecordKey(entry);
      const queueEntry = storedMap.queue.get(key);
      putRecord(storedMap, entry);
      if (queueEntry) {
        setQueueEntry(
          storedMap,
          key,
          convertQueueEntry(entry.record, queueEntry),
        );
      }
    }
  });
  await storage.removeItem('previous-sync-state');
  const state = await readSyncState(storage);
  await writeSyncState(
    storage,
    state && { ...state, schemaVersion: undefined },
  );
}
