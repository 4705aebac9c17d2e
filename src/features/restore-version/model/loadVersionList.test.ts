import { VERSION_INTERVAL_MS } from '@entities/map/lib/versions/versionLimits';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { updateMapRecords } from '@entities/map/model/libraryThunks';
import { closeMap } from '@entities/map/model/openMapThunks';

import { createVersionPreview } from '../lib/createVersionPreview';
import {
  createVersionedMap,
  openVersionedTab,
  START_TIME,
} from '../testing/createVersionedMap';
import { loadVersionList } from './loadVersionList';

it('saves a version at the first edit after opening, at intervals and before removals', async () => {
  const tab = await createVersionedMap('R(A(A1 A2) B)');
  await tab.editAfter(1000, () => tab.setText('B', 'C'));
  await tab.editAfter(1000, () => tab.setText('C', 'D'));
  await tab.editAfter(VERSION_INTERVAL_MS, () => tab.addNode('A', 'A3'));
  await tab.editAfter(1000, () => tab.deleteNode('A'));
  tab.dispatch(closeMap(tab.mapId));
  await tab.openMap();
  await tab.editAfter(1000, () => tab.setText('R', 'S'));

  expect(await tab.listNotations()).toEqual([
    'R(D)',
    'R(A(A1 A2 A3) D)',
    'R(A(A1 A2) D)',
    'R(A(A1 A2) B)',
  ]);
  expect(await tab.listDescriptions()).toEqual([
    '1 branch edited, Title changed',
    '4 branches removed',
    '1 branch added',
    '1 branch edited',
  ]);
  expect((await tab.listVersions()).slice(2).map(({ time }) => time)).toEqual([
    START_TIME + 2000,
    START_TIME,
  ]);
});

it('shares a version between quick removals only while it holds all of them', async () => {
  const tab = await createVersionedMap('R(A B C(C1) D)');
  await tab.editAfter(1000, () => tab.deleteNode('A'));
  await tab.editAfter(1000, () => tab.deleteNode('B'));
  await tab.editAfter(1000, () => tab.deleteNode('C'));
  await tab.editAfter(1000, () => tab.setText('D', 'E'));
  await tab.editAfter(1000, () => tab.deleteNode('E'));

  expect(await tab.listNotations()).toEqual([
    'R(E)',
    'R(C(C1) D)',
    'R(A B C(C1) D)',
  ]);
});

it('lists no version for a new map, a fold, a pin, an empty node or an undone removal', async () => {
  const tab = await createVersionedMap('R(A(A1))');
  for (const runEdit of [
    () => tab.runCommand(updateNode(tab.getId('A'), { collapsed: true })),
    () =>
      tab.dispatch(updateMapRecords([tab.mapId], () => ({ isPinned: true }))),
    () => tab.deleteNode('A'),
    () => tab.dispatch(undoEdit()),
    () => tab.addNode('R', ''),
    () => tab.deleteNode(''),
  ]) {
    await tab.editAfter(20_000, runEdit);
  }
  expect(await tab.listNotations()).toEqual([]);

  const newMapId = tab.createMap('T');
  await tab.flush();
  await tab.editAfter(100, () => tab.setText('T', 'Trip'));
  expect(await tab.dispatch(loadVersionList(newMapId))).toBeNull();
});

it('keeps a subtree that is typed and removed just before a reload', async () => {
  const tab = await createVersionedMap('R(A)');
  tab.profile.storage.setMany = () => new Promise(() => {});
  tab.addNode('A', 'A1');
  tab.deleteNode('A');
  tab.tabs.hideTab();

  const nextTab = await openVersionedTab(tab.profile.copyProfile(), tab.mapId);
  expect(nextTab.getNotation()).toBe('R');
  expect((await nextTab.listNotations())[0]).toBe('R(A(A1))');
});

it('combines the versions of two tabs', async () => {
  const tab = await createVersionedMap('R(A(A1) B)');
  const otherTab = await openVersionedTab(tab.profile, tab.mapId);
  for (const [editingTab, runEdit] of [
    [tab, () => tab.setText('B', 'C')],
    [otherTab, () => otherTab.setText('C', 'D')],
    [tab, () => tab.setText('D', 'E')],
    [otherTab, () => otherTab.deleteNode('A')],
  ]) {
    await editingTab.editAfter(1000, runEdit);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(await tab.listNotations()).toEqual([
    'R(A(A1) E)',
    'R(A(A1) C)',
    'R(A(A1) B)',
  ]);
});

it('omits only the versions that need a damaged segment', async () => {
  const tab = await createVersionedMap('R(0)');
  for (let index = 0; index < 3; index++) {
    await tab.editAfter(VERSION_INTERVAL_MS, () =>
      tab.setText(`${index}`, `${index + 1}`),
    );
  }
  tab.profile.storage.values.set(tab.listVersionKeys()[1], '[["n","trunc');

  expect(await tab.listNotations()).toEqual(['R(2)']);
});

it('marks removed and edited nodes, and expands their ancestors', async () => {
  const tab = await createVersionedMap('R(B A(A1(A2)))');
  const ids = ['A', 'A1', 'A2', 'B'].map(tab.getId);
  tab.deleteNode('A1');
  tab.setText('B', 'C');
  tab.runCommand(updateNode(ids[0], { collapsed: true }));

  const [document] = await tab.listDocuments();
  const preview = createVersionPreview(document, tab.getDocument());
  expect(preview).toMatchObject({
    removedIds: new Set([ids[1], ids[2]]),
    editedIds: new Set([ids[3]]),
    changedNodeIds: [ids[1], ids[3]],
  });
  expect(preview.document.nodes.get(ids[0]).collapsed).toBe(false);
});
