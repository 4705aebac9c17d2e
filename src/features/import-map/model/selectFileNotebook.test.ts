import { strToU8, zipSync } from 'fflate';

import {
  libraryActions,
  selectMapSummaries,
} from '@entities/map/model/librarySlice';
import { updateMapRecords } from '@entities/map/model/libraryThunks';
import { selectOpenNotebook } from '@entities/map/model/notebookSelectors';
import { shareBackup } from '@features/export-map/model/shareBackup';

import { createImportHarness } from '../testing/createImportHarness';

const workbook = zipSync({
  'content.json': strToU8(
    JSON.stringify(
      ['A', 'B'].map(title => ({
        id: title,
        rootTopic: { id: `${title}0`, title },
      })),
    ),
  ),
});

const listLibraryFields = ({ store }) =>
  selectMapSummaries(store.getState())
    .map(({ map }) =>
      [map.title, map.notebookName, map.notebookColor, map.isPinned]
        .filter(Boolean)
        .join(),
    )
    .sort();

let harness;
beforeEach(async () => {
  harness = await createImportHarness();
  await harness.importFile('Term.xmind', workbook);
  await harness.importFile('c.txt', 'C');
  harness.store.dispatch(libraryActions.openNotebook('Term'));
});

it('puts a map into the open notebook, and each workbook into a new one', async () => {
  await harness.importFile('d.txt', 'D');
  expect(selectOpenNotebook(harness.store.getState()).mapCount).toBe(3);
  await harness.importFile('term.xmind', workbook);

  expect(listLibraryFields(harness)).toEqual([
    'A,Term,green',
    'A,term 2,orange',
    'B,Term,green',
    'B,term 2,orange',
    'C',
    'D,Term,green',
  ]);
  expect(selectOpenNotebook(harness.store.getState())).toBeUndefined();
});

it('restores the notebooks and pins of the maps selected for a backup', async () => {
  const { store, sharedFiles } = harness;
  const listSelection = () =>
    selectMapSummaries(store.getState()).filter(({ title }) => title !== 'B');
  await store.dispatch(
    updateMapRecords(
      listSelection().map(({ id }) => id),
      () => ({ isPinned: true }),
    ),
  );
  await store.dispatch(shareBackup(() => {}, listSelection()));

  const otherHarness = await createImportHarness();
  await otherHarness.importFile('backup.zip', sharedFiles[0].content);

  expect(listLibraryFields(otherHarness)).toEqual([
    'A,Term,green,true',
    'C,true',
  ]);
});
