import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';
import { createTabGroup } from '@shared/services/tabs/testing/createTabGroup';

import { createMapDriver } from './createMapDriver';
import { createTestStore } from './createTestStore';

/** The storage of one browser profile, and tabs that share it. */
export function createTestProfile(
  storage = createMemoryStorage(),
  journalStorage = createMemoryStorage(),
) {
  const tabGroup = createTabGroup();
  return {
    storage,
    journalStorage,

    async openTab(mapId?: string) {
      const tabs = tabGroup.openTab();
      const { store, dependencies } = await createTestStore({
        services: { storage, journalStorage, tabs },
      });
      const driver = createMapDriver(() => store);
      await (mapId && driver.openMap(mapId));
      const { mapRepository: repository } = dependencies;
      return {
        ...driver,
        tabs,
        dependencies,
        repository,
        flush: repository.flush,
      };
    },

    /** Returns a profile with what is stored at this instant. */
    copyProfile: () =>
      createTestProfile(
        createMemoryStorage(new Map(storage.values)),
        createMemoryStorage(new Map(journalStorage.values)),
      ),
  };
}
