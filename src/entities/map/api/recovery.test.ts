import { addDecoration } from '../model/commands/decorationCommands';
import { selectMapSummary } from '../model/librarySlice';
import { dismissDataLoss, purgeMap } from '../model/libraryThunks';
import { createTestProfile } from '../testing/createTestProfile';
import { getManifestKey } from './store/storageKeys';

const NOTATION = 'Trip(Food(Rice Tea) Gear(Tent))';

let profile, tab, mapId;
beforeEach(async () => {
  jest.useFakeTimers();
  profile = createTestProfile();
  tab = await profile.openTab();
  mapId = tab.createMap(NOTATION);
  await tab.flush();
});

const listSegmentKeys = () =>
  [...profile.storage.values.keys()].filter(key => key.startsWith('map/'));
const getDataLoss = ({ getState }) =>
  selectMapSummary(getState(), mapId).dataLoss;

/** Yields a reloaded tab for each character that can be removed from the value of `key`. */
async function* removeEachCharacter(key) {
  const value = profile.storage.values.get(key);
  for (let index = 0; index < value.length; index++) {
    const copy = profile.copyProfile();
    const damagedValue = value.slice(0, index) + value.slice(index + 1);
    copy.storage.values.set(key, damagedValue);
    const reloadedTab = await copy.openTab(mapId);
    await reloadedTab.repository.mapStore.removeOrphanSegments();
    expect(getDataLoss(reloadedTab)).toBe('damagedValue');
    expect(copy.storage.values.get(key)).toBe(damagedValue);
    yield reloadedTab;
  }
}

it('loses at most the row of the newest log segment that lacks a character', async () => {
  tab.runCommand(
    addDecoration({
      id: 'note',
      nodeId: tab.getId('Tea'),
      dx: 0,
      dy: 40,
      kind: 'note',
      text: 'x',
      color: 'sky',
    }),
  );
  await tab.flush();

  for await (const reloadedTab of removeEachCharacter(
    listSegmentKeys().at(-1),
  )) {
    expect(reloadedTab.getNotation().replace('[x]', '')).toBe(NOTATION);
  }
});

it('loses at most one text of a snapshot that lacks a character', async () => {
  const texts = NOTATION.match(/\w+/g);
  for await (const reloadedTab of removeEachCharacter(listSegmentKeys()[0])) {
    const notation = reloadedTab.getNotation();
    expect(
      texts.filter(text => !notation.includes(text)).length,
    ).toBeLessThanOrEqual(1);
  }
});

it.each([
  ['truncated', value => value.slice(0, -1)],
  ['replaced', () => '{}'],
])('rebuilds a %s manifest from the segments', async (_name, damageValue) => {
  tab.setText('Tea', 'Matcha');
  await tab.flush();
  const { values } = profile.storage;
  const damagedValue = damageValue(values.get(getManifestKey(mapId)));
  values.set(getManifestKey(mapId), damagedValue);
  await profile.openTab(mapId);

  tab = await profile.openTab(mapId);
  expect(tab.listTitles()).toEqual(['Trip']);
  expect(tab.getNotation()).toBe(NOTATION.replace('Tea', 'Matcha'));
  expect([...values.values()]).toContain(damagedValue);
});

it('keeps the edits made after the damage, also while storage is full', async () => {
  tab.setText('Tea', 'Matcha');
  await tab.flush();
  profile.storage.values.delete(listSegmentKeys().at(-1));
  tab.setText('Tent', 'Tarp');
  await tab.flush();
  profile.storage.getWriteFault = () => 'before';

  tab = await profile.openTab(mapId);
  tab.setText('Rice', 'Soba');
  await tab.flush();
  expect(tab.getSaveStatus()).toBe('failed');

  profile.storage.getWriteFault = () => null;
  await tab.flush();
  expect((await profile.openTab(mapId)).getNotation()).toBe(
    'Trip(Food(Soba Tea) Gear(Tarp))',
  );
});

it('keeps the notice until it is dismissed, and the damaged value until a purge', async () => {
  const [key] = listSegmentKeys();
  const { values } = profile.storage;
  values.set(key, values.get(key).slice(0, -1));
  await profile.openTab(mapId);
  tab = await profile.openTab(mapId);
  expect(getDataLoss(tab)).toBe('damagedValue');

  tab.dispatch(dismissDataLoss(mapId));
  expect(getDataLoss(await profile.openTab(mapId))).toBeUndefined();
  expect(values.has(key)).toBe(true);

  await tab.dispatch(purgeMap(mapId));
  expect(listSegmentKeys()).toEqual([]);
});

it('removes the thumbnail of a repaired map', async () => {
  await tab.repository.writeThumbnail(mapId, { revision: 1, uris: {} });
  expect(await tab.repository.readThumbnail(mapId)).not.toBeNull();
  const [key] = listSegmentKeys();
  profile.storage.values.set(key, profile.storage.values.get(key).slice(1));

  const reloadedTab = await profile.copyProfile().openTab(mapId);

  expect(await reloadedTab.repository.readThumbnail(mapId)).toBeNull();
});
