import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';

import { createTestProfile } from '../../testing/createTestProfile';
import fixture from '../../testing/fixtures/version-1-storage.json';
import { FORMAT_VERSION } from '../store/storageErrors';
import { FORMAT_VERSION_KEY } from '../store/storageKeys';
import { findStoredEntry } from '../store/storedMap';

// Release 1.0.0 wrote the fixture, with two edits unsent and two only journaled.
const { mapId, expectedRecords } = fixture;

let profile;
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 2) });
  profile = createTestProfile(
    createMemoryStorage(new Map(Object.entries(fixture.storage))),
    createMemoryStorage(new Map(Object.entries(fixture.journal))),
  );
});

const getStoredVersion = () =>
  Number(profile.storage.values.get(FORMAT_VERSION_KEY));

async function expectMigratedStorage() {
  const tab = await profile.openTab(mapId);
  const queuedTexts = await tab.repository.mapStore.readMap(mapId, storedMap =>
    [...storedMap.queue.keys()].map(
      key => findStoredEntry(storedMap, key).record.text,
    ),
  );

  expect(tab.getRecords()).toEqual(expectedRecords);
  expect(queuedTexts.sort()).toEqual(['Gear', 'Soba', 'Stove', 'Tarp', 'Visa']);
  expect(tab.listDeletedTitles()).toEqual(['Draft']);
  expect(tab.dependencies.deviceId).toBe(fixture.storage['device-id']);
  expect(await tab.repository.readThumbnail(mapId)).toBeNull();
  expect(profile.journalStorage.values.size).toBe(0);
  expect(getStoredVersion()).toBe(FORMAT_VERSION);
}

it(
  'opens version 1 storage whole, with its queue and journal',
  expectMigratedStorage,
);

it.each([
  [1, 'before'],
  [1, 'after'],
  [2, 'before'],
  [2, 'after'],
  [3, 'after'],
])('resumes after write %i fails %s its effect', async (writeNumber, fault) => {
  let writeCount = 0;
  profile.storage.getWriteFault = () =>
    ++writeCount >= writeNumber ? fault : null;
  const tab = await profile.openTab(mapId);
  expect(tab.getRecords()).toEqual(expectedRecords);

  profile = profile.copyProfile();
  await expectMigratedStorage();
});

it('migrates before the first write when it could not at launch', async () => {
  profile.storage.getWriteFault = () => 'before';
  const tab = await profile.openTab(mapId);
  expect(getStoredVersion()).toBe(1);

  profile.storage.getWriteFault = () => null;
  await tab.flush();
  expect(getStoredVersion()).toBe(FORMAT_VERSION);
});
