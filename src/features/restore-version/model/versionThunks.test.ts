import { DAY_MS } from '@abstract/entitlement/constants';
import { getFieldTable } from '@abstract/records/fields/fieldTables';
import { getTree } from '@entities/map/lib/buildTree';
import { listContentFields } from '@entities/map/lib/recordContent';
import { VERSION_INTERVAL_MS } from '@entities/map/lib/versions/versionLimits';
import { addDecoration } from '@entities/map/model/commands/decorationCommands';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { updateMapRecords } from '@entities/map/model/libraryThunks';
import { applyRandomEdit } from '@entities/map/testing/applyRandomEdit';
import { cleanUpStorage } from '@jobs/startLibrary';
import { seedGlobalRandom } from '@shared/lib/testing/seedGlobalRandom';
import { showToast } from '@shared/ui/showToast';

import { createVersionedMap } from '../testing/createVersionedMap';
import { openVersionCopy, restoreVersion } from './versionThunks';

jest.mock('@shared/ui/showToast');

function getContent(document) {
  const { map, nodes, decorations, relations } = getTree(document);
  return Object.fromEntries(
    [map, ...relations]
      .concat([...nodes, ...decorations].map(({ record }) => record))
      .map(record => [
        record.id,
        listContentFields(record)
          .filter(name => getFieldTable(record)[name].priority !== 'low')
          .map(name => record[name]),
      ]),
  );
}

it('restores in one undo step, after saving the present state', async () => {
  const tab = await createVersionedMap('R(A(A1) B(B1))');
  const libraryFields = { isPinned: true, notebookName: 'Work' };
  tab.deleteNode('A');
  tab.addNode('R', 'C');
  tab.runCommand(updateNode(tab.getId('B'), { collapsed: true, text: 'D' }));
  tab.setText('R', 'S');
  await tab.dispatch(updateMapRecords([tab.mapId], () => libraryFields));

  await tab.restoreVersion(0);
  expect(tab.getNotation()).toBe('R(A(A1) B(B1))');
  expect(tab.getDocument().map).toMatchObject({ title: 'R', ...libraryFields });
  expect(tab.getRecords()[tab.getId('B')].collapsed).toBe(true);
  expect(await tab.listNotations()).toEqual(['S(D(B1) C)', 'R(A(A1) B(B1))']);
  expect((await tab.listVersions())[0].trigger).toBe('restore');

  tab.dispatch(undoEdit());
  expect(tab.getNotation()).toBe('S(D(B1) C)');
});

it.each([1, 2, 3, 4])(
  'rebuilds and restores each state of a random session after a purge, seed %i',
  async seed => {
    const tab = await createVersionedMap('R(A(A1 A2) B(B1) C)');
    const random = seedGlobalRandom(seed);
    const expectedContents = [];
    for (let roundIndex = 0; roundIndex < 8; roundIndex++) {
      expectedContents.push(getContent(tab.getDocument()));
      await tab.editAfter(VERSION_INTERVAL_MS, () =>
        tab.runCommand(setMapStyle({ wobble: roundIndex })),
      );
      for (let index = 0; index < 15; index++) {
        applyRandomEdit(tab, random, () => `${roundIndex}.${index}`);
        await (random.getFloat() < 0.7 && tab.flush());
      }
      await tab.flush();
      await (random.getFloat() < 0.5 && cleanUpStorage(tab.dependencies));
    }
    for (const dayCount of [31, 2]) {
      await tab.editAfter(dayCount * DAY_MS, () =>
        cleanUpStorage(tab.dependencies),
      );
    }
    const documents = await tab.listDocuments();
    expect(
      Object.values(tab.getRecords()).filter(({ deletedAt }) => deletedAt),
    ).toEqual([]);
    expect(documents.map(getContent)).toEqual(
      expect.arrayContaining(expectedContents),
    );

    for (const document of documents) {
      await tab.dispatch(restoreVersion(document));
      expect(getContent(tab.getDocument())).toEqual(getContent(document));
    }
  },
);

it('restores Plus stickers after a lapse, and keeps the present paper', async () => {
  const tab = await createVersionedMap('R(A(A1))', { paperType: 'dot' });
  tab.runCommand(
    addDecoration({
      id: 'sticker',
      nodeId: tab.getId('A'),
      kind: 'sticker',
      stickerId: 'cat',
      color: 'ink',
      dx: 0,
      dy: 0,
    }),
  );
  tab.deleteNode('A');
  tab.runCommand(setMapStyle({ paperType: 'grid' }));
  tab.dependencies.canAddPlusContent = () => false;

  await tab.restoreVersion(0);
  expect(tab.getTree().decorations[0].record.stickerId).toBe('cat');
  expect(tab.getDocument().map.paperType).toBe('grid');
  expect(showToast.mock.lastCall[0].message).toContain('comes with Plus');
});

it('restores nothing while the present state cannot be stored', async () => {
  const tab = await createVersionedMap('R(A)');
  tab.deleteNode('A');
  const [document] = await tab.listDocuments();
  tab.profile.storage.getWriteFault = () => 'before';
  tab.addNode('R', 'B');

  await tab.dispatch(restoreVersion(document));
  expect(tab.getNotation()).toBe('R(B)');
  expect(showToast.mock.lastCall[0].tone).toBe('error');
});

it('opens a version as a new map, and leaves the original as it is', async () => {
  const tab = await createVersionedMap('Trip(A(A1))');
  tab.deleteNode('A');
  const [document] = await tab.listDocuments();

  await tab.editAfter(1000, () =>
    tab.dispatch(openVersionCopy(document, new Date(2027, 0, 1).getTime())),
  );
  expect(tab.getNotation()).toBe('Trip');
  expect(tab.listTitles()).toEqual(['Trip', 'Trip (copy from Jan 1, 2027)']);
  await tab.openMap();
  expect(tab.getNotation()).toBe('Trip(A(A1))');
});
