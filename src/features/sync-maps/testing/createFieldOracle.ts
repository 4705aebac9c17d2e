import { isConflictNote } from '@abstract/records/conflictNotes';
import { getFieldTable } from '@abstract/records/fields/fieldTables';
import { compareVersions } from '@abstract/records/versions';
import { loadStoredMap } from '@entities/map/api/store/loadStoredMap';
import { getRecordKey } from '@entities/map/api/store/storedMap';
import { findRecord, listRecordEntries } from '@entities/map/lib/mapDocument';
import { hasNewText, listContentFields } from '@entities/map/lib/recordContent';

/** The expiry of a tombstone makes the app rewrite these. */
const STRUCTURAL_GROUPS = ['position', 'geometry', 'deletion'];

/** Serializes each merge group. The text oracle covers the title and the details, which a merge rewrites. */
function serializeGroups(record) {
  const table = getFieldTable(record);
  const values = new Map();
  for (const name of listContentFields(record)) {
    const { mergeGroup = name, defaultValue = null } = table[name];
    const value = JSON.stringify(record[name] ?? defaultValue);
    values.set(mergeGroup, `${values.get(mergeGroup) ?? ''}${value};`);
  }
  values.set('deletion', record.deletedAt ? 'deleted' : 'live');
  values.delete('details');
  if (values.delete('title')) {
    values.delete('deletion');
  }
  return values;
}

/**
 * Checks that each merge group ends with a value that a user wrote, and that
 * no value returns after a user replaced it.
 */
export function createFieldOracle() {
  /** By record key and group: the write count of each value, and the replaced ones. */
  const histories = new Map();
  /** Records that may have been merged without their true base. */
  const inexactKeys = new Set();
  /** Records whose unsent edits a user gave up. */
  const discardedKeys = new Set();
  const discardedMapIds = new Set();
  const spacesByMapId = new Map();
  let hasExpiredTombstones = false;

  function observeWrite(key, before, after) {
    const previousValues = serializeGroups(before ?? after);
    serializeGroups(after).forEach((value, group) => {
      const previousValue = previousValues.get(group);
      const history = histories.get(`${key}/${group}`) ?? {
        writeCounts: new Map([[previousValue, 1]]),
        replacedValues: new Set(),
      };
      histories.set(`${key}/${group}`, history);
      const isChanged = value !== previousValue;
      // Typing can restore a record.
      if (
        isChanged ||
        (group === 'deletion' && before && hasNewText(after, before))
      ) {
        history.writeCounts.set(
          value,
          (history.writeCounts.get(value) ?? 0) + 1,
        );
      }
      if (isChanged) {
        history.replacedValues.add(previousValue);
      }
    });
  }

  function checkRecord(entry, mapId, result) {
    const key = getRecordKey(entry);
    const isInOneSpace = spacesByMapId.get(mapId)?.size === 1;
    const wasDeleted = histories
      .get(`${key}/deletion`)
      ?.writeCounts.has('deleted');
    if (
      discardedKeys.has(key) ||
      (discardedMapIds.has(mapId) && (!isInOneSpace || hasExpiredTombstones)) ||
      (hasExpiredTombstones && wasDeleted)
    ) {
      return;
    }
    const isExact = isInOneSpace && !inexactKeys.has(key);
    const table = getFieldTable(entry.record);
    serializeGroups(entry.record).forEach((value, group) => {
      const history = histories.get(`${key}/${group}`);
      if (
        !history ||
        (hasExpiredTombstones && STRUCTURAL_GROUPS.includes(group))
      ) {
        return;
      }
      const writeCount = history.writeCounts.get(value) ?? 0;
      const isReverted = writeCount === 1 && history.replacedValues.has(value);
      // Even an inexact merge must not erase a field.
      const isAbsent = table[group]?.isOptional && !(group in entry.record);
      if (isExact ? writeCount === 0 || isReverted : isAbsent && isReverted) {
        result.faults.push(`${key}/${group} is ${value}`);
      }
      result.checkedCount += Number(isExact && history.replacedValues.size > 0);
    });
  }

  /** Lists the records of `mapId` that `device` has yet to store or to send. */
  async function listUnsentKeys(device, mapId) {
    const { queue } = await loadStoredMap(device.getStorage(), mapId);
    const changes = device
      .getRepository()
      .listPendingEdits(mapId)
      .flatMap(edit => edit.changes);
    return [
      ...queue.keys(),
      ...changes.map(({ collection, after }) => `${collection}/${after.id}`),
    ];
  }

  return {
    /** With `isStripped`, the device shows its records without their newer fields. */
    observeEdit(before, after, isStripped) {
      for (const entry of listRecordEntries(after)) {
        const { collection, record } = entry;
        const previous = before && findRecord(before, collection, record.id);
        if (previous !== record && !isConflictNote(record)) {
          observeWrite(getRecordKey(entry), previous, record);
          if (isStripped) {
            inexactKeys.add(getRecordKey(entry));
          }
        }
      }
    },

    /** A device that lacks the response to a commit keeps an outdated base. */
    observeSpace(space, devices) {
      async function observeReplacement({ entry, connection }, mapId) {
        const key = getRecordKey(entry);
        const device = devices.find(other => other.connection === connection);
        const { queue } = await loadStoredMap(device.getStorage(), mapId);
        const { baseVersion = entry.record } = queue.get(key) ?? {};
        if (!baseVersion || compareVersions(baseVersion, entry.record) < 0) {
          inexactKeys.add(key);
        }
      }
      const previousDocuments = new Map();
      space.subscribeToCommits(entries => {
        for (const entry of entries) {
          const key = getRecordKey(entry);
          const { id, mapId = id } = entry.record;
          const [previous, document] = [
            previousDocuments.get(key),
            space.documents.get(key),
          ];
          if (previous && previous.connection !== document.connection) {
            void observeReplacement(previous, mapId);
          }
          previousDocuments.set(key, document);
          spacesByMapId.set(
            mapId,
            (spacesByMapId.get(mapId) ?? new Set()).add(space),
          );
        }
      });
    },

    async markEditsDiscarded(device, mapId) {
      discardedMapIds.add(mapId);
      (await listUnsentKeys(device, mapId)).forEach(key =>
        discardedKeys.add(key),
      );
    },

    /** Format 1 queue entries have no base values. */
    async markQueueUntracked(device) {
      for (const mapId of [
        ...device.getRepository().mapStore.manifests.keys(),
      ]) {
        (await listUnsentKeys(device, mapId)).forEach(key =>
          inexactKeys.add(key),
        );
      }
    },

    markTombstonesExpired: () => (hasExpiredTombstones = true),

    checkDocuments(documents) {
      const result = { faults: [], checkedCount: 0 };
      for (const document of documents) {
        listRecordEntries(document).forEach(entry =>
          checkRecord(entry, document.map.id, result),
        );
      }
      return result;
    },
  };
}
