import { listRecordEntries } from '@entities/map/lib/mapDocument';
import { getLiveText } from '@entities/map/lib/recordContent';

const MAX_IMMEDIATE_UPLOAD_DELAY_MS = 10_000;

const listEntryWords = entries =>
  entries.flatMap(({ record }) => getLiveText(record).match(/<\d+>/g) ?? []);

const listCloudWords = (space, mapId) =>
  listEntryWords(
    space.listEntries().filter(({ record }) => record.mapId === mapId),
  );

const countWord = (words, word) => words.filter(other => other === word).length;

export const listWords = document =>
  document ? listEntryWords(listRecordEntries(document)) : [];

/**
 * Tracks which words must still exist. Every typed word is unique, and is
 * marked as removed only when a user removes it from their own screen or deletes its map.
 */
export function createTextOracle() {
  const typedWords = new Set<string>();
  const removedWords = new Set<string>();
  const deletedNodeIds = new Set<string>();
  const relationRecords = new Set();
  let wordCount = 0;
  const markWordsRemoved = words =>
    words.forEach(word => removedWords.add(word));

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

    /** Records the difference that `runEdit` makes to the document on screen. */
    observeEdit(getDocument, runEdit) {
      const wordsBefore = listWords(getDocument());
      runEdit();
      const { nodes, relations } = getDocument();
      const wordsAfter = listWords(getDocument());
      wordsAfter.forEach(word => typedWords.add(word));
      markWordsRemoved(
        wordsBefore.filter(
          word => countWord(wordsAfter, word) < countWord(wordsBefore, word),
        ),
      );
      nodes.forEach(({ id, deletedAt }) => deletedAt && deletedNodeIds.add(id));
      relations.forEach(record => relationRecords.add(record));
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

    listExpectedWords() {
      // Deleting a node also deletes the arrows that end at it.
      [...relationRecords]
        .filter(
          record =>
            deletedNodeIds.has(record.fromNodeId) ||
            deletedNodeIds.has(record.toNodeId),
        )
        .forEach(record => markWordsRemoved(listEntryWords([{ record }])));
      return [...typedWords].filter(word => !removedWords.has(word));
    },
  };
}
