import { DAY_MS } from '@abstract/entitlement/constants';

import { readLaunchMapIds, writeLaunchMapIds } from '../api/launchMapIds';
import { purgeTombstones } from '../api/purgeTombstones';
import { countRemainingDays } from '../lib/tombstoneExpiry';
import { createTestProfile } from '../testing/createTestProfile';
import { createDeletion } from './commands/recordChanges';
import { addRelation } from './commands/relationCommands';
import { createWriteContext } from './executeCommand';
import { selectDeletedMaps, selectMapSummaries } from './librarySlice';
import {
  deleteMap,
  duplicateMap,
  loadLibrary,
  purgeMap,
  renameMap,
  restoreMap,
} from './libraryThunks';

let profile, tab, mapId;
beforeEach(async () => {
  jest.useFakeTimers();
  profile = createTestProfile();
  tab = await profile.openTab();
  mapId = tab.createMap('Trip(Food(Rice(Brown)) Gear)');
  await tab.flush();
});

const listStoredKeys = () => [...profile.storage.values.keys()];

function getRemainingDayCount() {
  const [{ deletedAt, expiry }] = selectDeletedMaps(tab.getState());
  return countRemainingDays(deletedAt, expiry, Date.now());
}

function purgeAfterDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  return purgeTombstones(
    tab.repository.mapStore,
    null,
    createWriteContext(tab.dependencies),
  );
}

it('lists maps by their latest edit, reading manifests only', async () => {
  jest.advanceTimersByTime(1000);
  tab.createMap('Exam');
  jest.advanceTimersByTime(1000);
  await tab.openMap(mapId);
  tab.addNode('Gear', 'Tent');
  await tab.flush();

  const getMany = jest.spyOn(profile.storage, 'getMany');
  const summaries = selectMapSummaries((await profile.openTab()).getState());
  expect(summaries.map(({ title }) => title)).toEqual(['Trip', 'Exam']);
  expect(
    getMany.mock.calls.flat(2).filter(key => key.startsWith('map/')),
  ).toEqual([]);
});

it('shows the launch maps first, then every map, and stops that for a small library', async () => {
  tab.createMap('Exam');
  await tab.flush();
  const laterTab = await createTestProfile().openTab();
  const { storage } = laterTab.dependencies.services;
  await storage.setMany(Object.fromEntries(profile.storage.values));
  writeLaunchMapIds(storage, [mapId, 'purged']);

  const loading = laterTab.dispatch(loadLibrary());
  await jest.advanceTimersByTimeAsync(1);
  expect(laterTab.listTitles()).toEqual(['Trip']);
  await jest.advanceTimersByTimeAsync(1000);
  await loading;

  expect(laterTab.listTitles()).toEqual(['Exam', 'Trip']);
  expect(await readLaunchMapIds(storage)).toEqual([]);
});

it('scans maps with their unsaved edits, and skips a missing one', async () => {
  const otherId = tab.createMap('Exam');
  await tab.flush();
  tab.addNode('Exam', 'Maths');
  const nodeCounts = [];

  await tab.repository.scanDocuments([mapId, 'missing', otherId], ({ nodes }) =>
    nodeCounts.push(nodes.size),
  );

  expect(nodeCounts).toEqual([5, 2]);
});

it('duplicates every record under new ids, and limits the title', async () => {
  tab.runCommand(
    addRelation({
      id: 'arrow',
      fromNodeId: tab.getId('Rice'),
      toNodeId: tab.getId('Gear'),
    }),
  );
  const sourceIds = Object.keys(tab.getRecords());
  await tab.openMap(
    await tab.dispatch(duplicateMap(mapId, `${'x'.repeat(499)}😀`)),
  );

  expect(tab.getNotation()).toBe('Trip(Food(Rice(Brown)) Gear)');
  expect(tab.getTree().relations).toMatchObject([
    { fromNodeId: tab.getId('Rice') },
  ]);
  expect(
    Object.keys(tab.getRecords()).filter(id => sourceIds.includes(id)),
  ).toEqual([]);
  expect(tab.listTitles()).toEqual(['Trip', 'x'.repeat(499)]);
});

it('renames, deletes, restores and purges a map', async () => {
  const thumbnail = { revision: 1, uris: { card: 'data:,' } };
  await tab.repository.writeThumbnail(mapId, thumbnail);
  await tab.dispatch(renameMap(mapId, 'Kyoto'));
  await tab.dispatch(deleteMap(mapId));
  tab = await profile.openTab();
  expect([tab.listTitles(), tab.listDeletedTitles()]).toEqual([[], ['Kyoto']]);

  await tab.dispatch(restoreMap(mapId));
  await tab.openMap();
  expect(tab.getNotation()).toBe('Trip(Food(Rice(Brown)) Gear)');
  expect(await tab.repository.readThumbnail(mapId)).toEqual(thumbnail);

  await tab.dispatch(purgeMap(mapId));
  expect([tab.listTitles(), tab.listDeletedTitles()]).toEqual([[], []]);
  expect(listStoredKeys()).toEqual(['format-version', 'device-id']);
});

it('removes a deleted map after 30 days, once a later day confirms them', async () => {
  await tab.dispatch(deleteMap(mapId));
  for (const dayCount of [29.9, 0.2, 0.9]) {
    await purgeAfterDays(dayCount);
    expect(getRemainingDayCount()).toBe(1);
  }

  await purgeAfterDays(0.2);
  expect(listStoredKeys()).toEqual(['format-version', 'device-id']);
});

it('keeps a deleted map through launches with the clock a year ahead', async () => {
  await tab.dispatch(deleteMap(mapId));
  for (const dayCount of [365, 0.1, 2, -365, 400, -399]) {
    await purgeAfterDays(dayCount);
  }

  expect(getRemainingDayCount()).toBe(27);
});

it('keeps a map for 30 days after the correction of a clock that was behind', async () => {
  await purgeAfterDays(-365);
  await tab.dispatch(deleteMap(mapId));
  await purgeAfterDays(365);
  expect(getRemainingDayCount()).toBe(30);
  await purgeAfterDays(29);
  expect(getRemainingDayCount()).toBe(1);

  await purgeAfterDays(1.1);
  expect(tab.listDeletedTitles()).toEqual([]);
});

it('removes a tombstone after 30 days without moving its live child', async () => {
  const { record } = tab.getTree().nodesById.get(tab.getId('Rice'));
  tab.runCommand(context => createDeletion(context, 'nodes', record));
  await tab.flush();
  await purgeAfterDays(31);
  await purgeAfterDays(2);

  tab = await profile.openTab(mapId);
  expect(tab.getDocument().nodes.has(record.id)).toBe(false);
  expect(tab.getNotation()).toBe('Trip(Food(Brown) Gear)');
});
