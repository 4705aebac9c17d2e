import { selectOpenMapStatus } from '../model/documentSlice';
import { selectMapSummary } from '../model/librarySlice';
import {
  addDocuments,
  deleteMap,
  readDocument,
  renameMap,
} from '../model/libraryThunks';
import { closeMap } from '../model/openMapThunks';
import { createTestProfile } from '../testing/createTestProfile';
import { generateDocument } from '../testing/generateDocument';
import { FORMAT_VERSION } from './store/storageErrors';

let profile, tab;
beforeEach(async () => {
  jest.useFakeTimers();
  profile = createTestProfile();
  tab = await profile.openTab();
});

it('keeps unsaved maps readable, and stores them when storage recovers', async () => {
  profile.storage.getWriteFault = () => 'before';
  const mapId = tab.createMap('Trip');
  await tab.flush();
  tab.addNode('Trip', 'Visa');
  tab.dispatch(closeMap(mapId));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(tab.getSaveStatus()).toBe('failed');
  expect(tab.listTitles()).toEqual(['Trip']);
  expect((await tab.dispatch(readDocument(mapId))).nodes.size).toBe(2);

  profile.storage.getWriteFault = () => null;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(tab.getSaveStatus()).toBe('saved');
  expect((await profile.openTab(mapId)).getNotation()).toBe('Trip(Visa)');
});

it('works in memory when storage cannot even be read', async () => {
  profile.storage.getMany = () =>
    Promise.reject(new Error('storage is disabled'));
  tab = await profile.openTab();
  expect(tab.getSaveStatus()).toBe('failed');

  const mapId = tab.createMap('Trip(Visa)');
  tab.dispatch(closeMap(mapId));
  await tab.openMap(mapId);
  expect(tab.getNotation()).toBe('Trip(Visa)');
});

it.each(['before', 'after'])(
  'stores no map of an import whose write fails %s its effect',
  async fault => {
    let writeCount = 0;
    profile.storage.getWriteFault = () => (++writeCount === 1 ? fault : null);
    const documents = [1, 2, 3].map(nodeCount =>
      generateDocument({ nodeCount }),
    );

    await expect(tab.dispatch(addDocuments(documents))).rejects.toThrow(
      'injected fault',
    );
    expect((await profile.openTab()).listTitles()).toEqual([]);
  },
);

it.each([
  ['map/', '[["n","truncated"]]'],
  ['map/', 'null'],
])(
  'keeps a %s value of %s, and opens the other maps',
  async (prefix, value) => {
    const damagedId = tab.createMap('Damaged');
    const intactId = tab.createMap('Intact');
    await tab.flush();
    const { values } = profile.storage;
    values.set(
      [...values.keys()].find(key => key.startsWith(prefix + damagedId)),
      value,
    );
    const expectedValues = [...values.values()].sort();

    tab = await profile.openTab(damagedId);
    expect(selectOpenMapStatus(tab.getState())).toBe('unreadable');
    expect(selectMapSummary(tab.getState(), damagedId).isUnreadable).toBe(true);
    await tab.dispatch(renameMap(damagedId, 'Renamed'));
    await tab.repository.mapStore.removeOrphanSegments();
    await tab.dispatch(deleteMap(damagedId));

    tab = await profile.openTab(intactId);
    await tab.repository.mapStore.removeOrphanSegments();
    expect([tab.listTitles(), tab.getNotation()]).toEqual([
      ['Intact'],
      'Intact',
    ]);
    expect([...values.values()].sort()).toEqual(expectedValues);
  },
);

it('stops writing as soon as the stored format is newer', async () => {
  tab.createMap('Trip');
  await tab.flush();
  profile.storage.values.set('format-version', String(FORMAT_VERSION + 1));
  const expectedValues = new Map(profile.storage.values);

  tab.addNode('Trip', 'Visa');
  await tab.flush();
  const otherTab = await profile.openTab();

  expect([tab.getSaveStatus(), otherTab.getSaveStatus()]).toEqual([
    'newerFormat',
    'newerFormat',
  ]);
  expect(profile.storage.values).toEqual(expectedValues);
});
