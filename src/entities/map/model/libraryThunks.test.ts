import { DAY_MS } from '@abstract/entitlement/constants';

import { purgeTombstones } from '../api/purgeTombstones';
import { createTestProfile } from '../testing/createTestProfile';
import { createDeletion } from './commands/recordChanges';
import { addRelation } from './commands/relationCommands';
import { createWriteContext } from './executeCommand';
import { selectMapSummaries } from './librarySlice';
import {
  deleteMap,
  duplicateMap,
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

function purgeAfterDays(dayCount) {
  jest.advanceTimersByTime(dayCount * DAY_MS);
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
  const thumbnail = { revision: 1, uri: 'data:,' };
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

it('removes a deleted map after 30 days', async () => {
  await tab.dispatch(deleteMap(mapId));
  await purgeAfterDays(29.9);
  expect(tab.listDeletedTitles()).toEqual(['Trip']);

  await purgeAfterDays(0.2);
  expect(listStoredKeys()).toEqual(['format-version', 'device-id']);
});

it('removes a tombstone after 30 days without moving its live child', async () => {
  const { record } = tab.getTree().nodesById.get(tab.getId('Rice'));
  tab.runCommand(context => createDeletion(context, 'nodes', record));
  await tab.flush();
  await purgeAfterDays(31);

  tab = await profile.openTab(mapId);
  expect(tab.getDocument().nodes.has(record.id)).toBe(false);
  expect(tab.getNotation()).toBe('Trip(Food(Brown) Gear)');
});
