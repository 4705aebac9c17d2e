import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';
import { SYNC_LOCK_NAME } from '@entities/map/api/syncState';
import { resetSyncState } from '@entities/map/model/spaceThunks';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { cleanUpStorage } from '@jobs/startLibrary';
import { createFakeNetwork } from '@shared/services/network/testing/createFakeNetwork';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';

import { countUnsentRecords } from '../model/countUnsentRecords';
import { startSyncEngine } from '../model/startSyncEngine';
import {
  createConnection,
  createMemoryRemoteStore,
} from './createMemoryRemoteStore';
import { convertStorageToFormat1 } from './format1Device';

/** Longer than the longest backoff. Requires fake timers. */
export const waitForSync = () => jest.advanceTimersByTimeAsync(120_000);

/** The real store, repository and sync engine, on memory storage. */
export async function createTestDevice() {
  const connection = createConnection();
  const network = createFakeNetwork();
  let app, engine, engineOptions;

  function startEngine() {
    const { space } = device;
    engine?.stopSync();
    engine =
      space &&
      startSyncEngine(
        {
          ...app.dependencies,
          spaceId: space.id,
          access: 'readWrite',
          loadRemoteStore: async () =>
            createMemoryRemoteStore(space, connection),
          getPlusContentPolicy: () => 'upload',
          ...engineOptions,
        },
        status => device.statuses.push(status),
      );
  }

  const device = {
    ...createMapDriver(() => app.store),
    connection,
    space: null,
    clockOffset: 0,
    statuses: [],
    getPhase: () => device.statuses.at(-1).phase,
    getDeviceId: () => app.dependencies.deviceId,
    getStorage: () => app.services.storage,
    getImageStore: () => app.dependencies.imageStore,
    getRepository: () => app.dependencies.mapRepository,
    countUnsentRecords: () =>
      countUnsentRecords(
        device.getRepository().mapStore.listReadableManifests(),
        device.space.id,
      ),

    setOnline(isOnline) {
      connection.setConnected(isOnline);
      network.setOnline(isOnline);
    },
    joinSpace(space, options = {}) {
      device.space = space;
      engineOptions = options;
      startEngine();
    },
    leaveSpace() {
      device.joinSpace(null);
      return device.dispatch(resetSyncState());
    },

    /** Replaces a build of format 1 with this one. */
    async updateApp() {
      engine?.stopSync();
      await app.services.tabs.runExclusive(SYNC_LOCK_NAME, () =>
        convertStorageToFormat1(device),
      );
      connection.schemaVersion = RECORD_SCHEMA_VERSION;
      await device.restartApp();
    },

    /** Ends the app at any point of its work, and starts it from what is stored. */
    async restartApp() {
      engine?.stopSync();
      app?.services.tabs.hideTab();
      const [storage, journalStorage] = ['storage', 'journalStorage'].map(
        name => {
          const previousStorage = app?.services[name] ?? createMemoryStorage();
          previousStorage.getWriteFault = () => null;
          return createMemoryStorage(new Map(previousStorage.values));
        },
      );
      const clock = { getTime: () => Date.now() + device.clockOffset };
      app = await createTestStore({
        services: { storage, journalStorage, network, clock },
      });
      await cleanUpStorage(app.dependencies);
      startEngine();
    },
  };
  await device.restartApp();
  return device;
}
