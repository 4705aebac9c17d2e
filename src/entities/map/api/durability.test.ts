import { seedGlobalRandom } from '@shared/lib/testing/seedGlobalRandom';

import { addDecoration } from '../model/commands/decorationCommands';
import { setNodeText } from '../model/commands/nodeCommands';
import { addDocuments } from '../model/libraryThunks';
import { applyRandomEdit } from '../testing/applyRandomEdit';
import { createTestProfile } from '../testing/createTestProfile';
import { generateDocument } from '../testing/generateDocument';
import { listSegmentKeys } from './store/storageKeys';

beforeEach(() => jest.useFakeTimers());

async function openGeneratedMap(options) {
  const profile = createTestProfile();
  const tab = await profile.openTab();
  const document = generateDocument(options);
  await tab.dispatch(addDocuments([document]));
  await tab.openMap();
  return { profile, tab, mapId: document.map.id };
}

it.each(Array.from({ length: 10 }, (_, index) => index + 1))(
  'reloads the same map after a write fails at any point, seed %i',
  async seed => {
    const random = seedGlobalRandom(seed);
    const { profile, tab, mapId } = await openGeneratedMap({
      nodeCount: 20,
      seed,
    });
    const { manifests } = tab.repository.mapStore;
    const generations = new Set();
    profile.storage.getWriteFault = () =>
      random.getFloat() < 0.1 ? random.pickItem(['before', 'after']) : null;

    for (let editIndex = 0; editIndex < 300; editIndex++) {
      applyRandomEdit(tab, random, () => `語"${editIndex}\n👩🏽‍🔬`);
      if (editIndex % 100 === 99) {
        await tab.repository.mapStore
          .updateMap(
            mapId,
            storedMap => (storedMap.transaction.hasRemovals = true),
          )
          .catch(() => {});
      }
      await (random.getFloat() < 0.9 && tab.flush());
      generations.add(manifests.get(mapId).layout.generation);
      if (random.getFloat() < 0.15) {
        tab.tabs.hideTab();
        const reloadedTab = await profile.copyProfile().openTab(mapId);
        expect(reloadedTab.getRecords()).toEqual(tab.getRecords());
      }
    }
    expect(generations.size).toBeGreaterThan(1);

    profile.storage.getWriteFault = () => null;
    await jest.advanceTimersByTimeAsync(60_000);
    const { mapStore } = (await profile.openTab()).repository;
    await mapStore.removeOrphanSegments();
    expect(tab.getSaveStatus()).toBe('saved');
    expect(profile.journalStorage.values.size).toBe(0);
    expect((await profile.openTab(mapId)).getRecords()).toEqual(
      tab.getRecords(),
    );
    expect(
      [...profile.storage.values.keys()]
        .filter(key => key.startsWith('map/'))
        .sort(),
    ).toEqual(
      listSegmentKeys(mapId, mapStore.manifests.get(mapId).layout).sort(),
    );
  },
);

it('reports "saved" only after the write, and recovers a write that never ends', async () => {
  const { profile, tab, mapId } = await openGeneratedMap({
    nodeCount: 1,
    title: 'Root',
  });
  profile.storage.setMany = () => new Promise(() => {});
  tab.setText('Root', 'Exam');
  await jest.advanceTimersByTimeAsync(60_000);
  tab.tabs.hideTab();
  tab.setText('Exam', 'Exam Friday');

  expect(tab.getSaveStatus()).toBe('saving');
  expect((await profile.copyProfile().openTab(mapId)).getNotation()).toBe(
    'Exam Friday',
  );
});

it('does not replay a journal over later edits', async () => {
  const { profile, tab, mapId } = await openGeneratedMap({
    nodeCount: 1,
    title: 'Root',
  });
  profile.journalStorage.removeMany = async () => {};
  tab.setText('Root', 'Earlier');
  tab.tabs.hideTab();
  const otherTab = await profile.openTab(mapId);
  otherTab.setText('Earlier', 'Later');
  await otherTab.flush();

  expect(profile.journalStorage.values.size).toBe(2);
  expect((await profile.openTab(mapId)).getNotation()).toBe('Later');
});

it('writes the same amount per edit at 100 and at 10,000 nodes', async () => {
  async function measureEdits(nodeCount) {
    const { profile, tab } = await openGeneratedMap({ nodeCount });
    const { id } = tab.getTree().nodes[1];
    profile.storage.writtenLength = 0;
    for (let editIndex = 0; editIndex < 10; editIndex++) {
      tab.runCommand(setNodeText(id, `Text ${editIndex}`));
      await tab.flush();
    }
    return profile.storage.writtenLength;
  }

  expect(await measureEdits(10_000)).toBeLessThan(
    (await measureEdits(100)) * 1.02,
  );
});

it('keeps the stored size bounded under repeated edits', async () => {
  const { profile, tab, mapId } = await openGeneratedMap({ nodeCount: 60 });
  const { nodes } = tab.getTree();
  for (let editIndex = 0; editIndex < 1500; editIndex++) {
    tab.runCommand(setNodeText(nodes[editIndex % 60].id, `Text ${editIndex}`));
    await tab.flush();
  }

  expect(profile.storage.values.size).toBeLessThan(80);
  expect([...profile.storage.values.values()].join('').length).toBeLessThan(
    100_000,
  );
  expect((await profile.openTab(mapId)).getRecords()).toEqual(tab.getRecords());
});

it('stores no value over 1 MB', async () => {
  const { profile, tab } = await openGeneratedMap({
    nodeCount: 1500,
    createText: () => '語'.repeat(500),
  });
  tab.runCommand(context =>
    Array.from({ length: 20 }, (_, index) =>
      addDecoration({
        id: `stroke-${index}`,
        nodeId: tab.getTree().root.id,
        dx: 0,
        dy: 0,
        kind: 'stroke',
        strokeTool: 'pen',
        color: 'ink',
        points: Array(4000).fill(Math.PI),
      })(context),
    ).flat(),
  );
  await tab.flush();

  const byteLengths = [...profile.storage.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(byteLengths.reduce((sum, length) => sum + length)).toBeGreaterThan(
    3_500_000,
  );
  expect(Math.max(...byteLengths)).toBeLessThan(1_000_000);
});
