import { createTestProfile } from '@entities/map/testing/createTestProfile';

import { createVersionDriver } from './createVersionDriver';

export const START_TIME = Date.UTC(2027, 0, 1, 9);

export async function openVersionedTab(profile, mapId) {
  const tab = await profile.openTab(mapId);
  return {
    ...tab,
    ...createVersionDriver(tab, mapId),
    profile,
    mapId,
    listVersionKeys: () =>
      [...profile.storage.values.keys()].filter(key =>
        key.startsWith('version/'),
      ),
    /** Stores the edit `runEdit` after moving the clock by `offsetMs`. */
    async editAfter(offsetMs, runEdit) {
      jest.setSystemTime(Date.now() + offsetMs);
      await runEdit();
      await tab.flush();
    },
  };
}

/** Stores the map `notation`, and opens it in a new tab. */
export async function createVersionedMap(notation, style?) {
  jest.useFakeTimers({ now: START_TIME });
  const profile = createTestProfile();
  const firstTab = await profile.openTab();
  const mapId = firstTab.createMap(notation, style);
  await firstTab.flush();
  firstTab.tabs.closeTab();
  return openVersionedTab(profile, mapId);
}
