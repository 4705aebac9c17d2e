import { readSyncState } from '@entities/map/api/syncState';

import { createFieldOracle } from './createFieldOracle';
import { createTextOracle, listWords } from './createTextOracle';

/** A map keeps `createdAt` when it is copied under new ids. */
function hasUnsentDeletion(device, createdAt) {
  const { mapStore, listPendingEdits } = device.getRepository();
  return [...mapStore.manifests.values()].some(
    ({ mapId, map, unsentCount }) =>
      map?.createdAt === createdAt &&
      ((map.deletedAt && unsentCount > 0) ||
        listPendingEdits(mapId).length > 0),
  );
}

/** Follows what users do, and tells which maps, words and values must remain. */
export function createOracle(devices) {
  const textOracle = createTextOracle();
  const fieldOracle = createFieldOracle();
  /** The `createdAt` of each map that a device brought into a space. */
  const keptMaps = new Set();
  let hasRemovedMaps = false;

  return {
    createWord: textOracle.createWord,
    markQueueUntracked: fieldOracle.markQueueUntracked,
    markTombstonesExpired: fieldOracle.markTombstonesExpired,

    observeEdit(before, after, isStripped) {
      textOracle.observeEdit(before, after);
      fieldOracle.observeEdit(before, after, isStripped);
    },

    observeSpace(space) {
      textOracle.observeSpace(space, devices);
      fieldOracle.observeSpace(space, devices);
    },

    /** A user is about to delete, purge or replace the map. */
    async markMapRemoved(device, { id, map, isLoading, isArriving }) {
      hasRemovedMaps = true;
      keptMaps.delete(map.createdAt);
      textOracle.markDocumentRemoved(
        await device.getRepository().readDocument(id),
      );
      if ((isLoading || isArriving) && device.space) {
        textOracle.markCloudMapRemoved(device.space, id);
      }
      await fieldOracle.markEditsDiscarded(device, id);
    },

    /** Only a deletion that has yet to reach the space may remove a joining device's map. */
    async observeJoin(device, space) {
      const { listSummaries, readDocument } = device.getRepository();
      const state = await readSyncState(device.getStorage());
      for (const { id, map, isLoading } of listSummaries()) {
        if (
          state?.spaceId !== space.id &&
          !map.deletedAt &&
          !isLoading &&
          !devices.some(other => hasUnsentDeletion(other, map.createdAt))
        ) {
          keptMaps.add(map.createdAt);
          textOracle.markDocumentKept(await readDocument(id));
        }
      }
    },

    /** Fails on a loss in the final `documents`, and returns how much it checked. */
    checkDocuments(documents, summaries) {
      const words = documents.flatMap(listWords);
      const expectedWords = textOracle.listExpectedWords();
      const { faults, checkedCount } = fieldOracle.checkDocuments(documents);
      expect({
        lostMaps: [...keptMaps].filter(createdAt =>
          documents.every(({ map }) => map.createdAt !== createdAt),
        ),
        // A removal can interrupt a first upload for good.
        incompleteMaps: summaries.filter(
          ({ isLoading, isArriving }) =>
            isLoading || (isArriving && !hasRemovedMaps),
        ),
        lostWords: expectedWords.filter(word => !words.includes(word)),
        wrongValues: faults,
      }).toEqual({
        lostMaps: [],
        incompleteMaps: [],
        lostWords: [],
        wrongValues: [],
      });
      return {
        mapCount: keptMaps.size,
        wordCount: expectedWords.length,
        valueCount: checkedCount,
      };
    },
  };
}
