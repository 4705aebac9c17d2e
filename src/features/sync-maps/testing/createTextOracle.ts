import { getTree } from '@entities/map/lib/buildTree';
import { listRecordEntries } from '@entities/map/lib/mapDocument';
import {
  getLiveText,
  listPreservedFields,
} from '@entities/map/lib/recordContent';

const MAX_IMMEDIATE_UPLOAD_DELAY_MS = 10_000;

const listEntryWords = entries =>
  entries.flatMap(
    ({ record }) =>
      listPreservedFields(record)
        .map(field => getLiveText(record, field))
        .join()
        .match(/<\d+>/g) ?? [],
  );

const listCloudWords = (space, mapId) =>
  listEntryWords(
    space.listEntries().filter(({ record }) => record.mapId === mapId),
  );

const countWord = (words, word) => words.filter(other => other === word).length;

/** Lists the visible words. A relation is hidden while either end is deleted. */
export const listWords = document =>
  document
    ? listEntryWords(
        listRecordEntries({
          ...document,
          relations: getTree(document).relations,
        }),
      )
    : [];

/**
 * Tracks which words must still exist. Every typed word is unique, and is
 * marked as removed only when a user removes it from their own screen or deletes its map.
 */
export function createTextOracle() {
  const typedWords = new Set<string>();
  const removedWords = new Set<string>();
  /** Removed only with their map, which another device can keep. */
  const deletedMapWords = new Set<string>();
  let wordCount = 0;
  const markWordsRemoved = words =>
    words.forEach(word => deletedMapWords.add(word));

  return {
    createWord: () => `<${wordCount++}>`,
    markDocumentRemoved: document =>
      markWordsRemoved(
        listWords(
          document && {
            ...document,
            map: { ...document.map, deletedAt: null },
          },
        ),
      ),

    markDocumentKept: document =>
      listWords(document).forEach(word => deletedMapWords.delete(word)),

    observeEdit(before, after) {
      const [wordsBefore, wordsAfter] = [before, after].map(listWords);
      wordsAfter.forEach(word => typedWords.add(word));
      wordsBefore
        .filter(
          word => countWord(wordsAfter, word) < countWord(wordsBefore, word),
        )
        .forEach(word => removedWords.add(word));
    },

    markCloudMapRemoved: (space, mapId) =>
      markWordsRemoved(listCloudWords(space, mapId)),

    /**
     * A purge, or a deletion uploaded at once, also covers the text in the cloud.
     * A delayed deletion covers only the text still in transit to its device.
     */
    observeSpace(space, devices) {
      space.subscribeToCommits(entries => {
        const map = entries.find(
          ({ collection }) => collection === 'maps',
        )?.record;
        if (map?.deletedAt) {
          const device = devices.find(
            ({ getDeviceId }) => getDeviceId() === map.updatedBy,
          );
          const uploadDelay =
            Date.now() + device.clockOffset - Date.parse(map.deletedAt);
          const storedText =
            map.purgeRequestedAt || uploadDelay < MAX_IMMEDIATE_UPLOAD_DELAY_MS
              ? ''
              : [...device.getStorage().values.values()].join();
          markWordsRemoved(
            listEntryWords([{ record: { ...map, deletedAt: null } }]),
          );
          markWordsRemoved(
            listCloudWords(space, map.id).filter(
              word => !storedText.includes(word),
            ),
          );
        }
      });
    },

    listExpectedWords: () =>
      [...typedWords].filter(
        word => !removedWords.has(word) && !deletedMapWords.has(word),
      ),
  };
}
