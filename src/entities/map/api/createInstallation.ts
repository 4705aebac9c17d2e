import { createId } from '@shared/lib/createId';

import { migrateStorage } from './migrations/migrateStorage';
import { assertKnownFormat, FORMAT_VERSION } from './store/storageErrors';
import { DEVICE_ID_KEY, FORMAT_VERSION_KEY } from './store/storageKeys';
import type { StorageServices } from './types';

/** The device id and the format version of this storage. */
export function createInstallation({ storage, tabs }: StorageServices) {
  let deviceId = createId();
  let isPrepared = false;

  async function initializeStorage(): Promise<void> {
    const { [FORMAT_VERSION_KEY]: version, [DEVICE_ID_KEY]: storedDeviceId } =
      await storage.getMany([FORMAT_VERSION_KEY, DEVICE_ID_KEY]);
    deviceId = storedDeviceId || deviceId;
    assertKnownFormat(version);
    if (!version || !storedDeviceId) {
      await storage.setMany({
        [FORMAT_VERSION_KEY]: version || String(FORMAT_VERSION),
        [DEVICE_ID_KEY]: deviceId,
      });
    }
    await migrateStorage(storage, Number(version || FORMAT_VERSION));
    isPrepared = true;
  }

  return {
    getDeviceId: () => deviceId,
    /** Resolves once storage is at `FORMAT_VERSION`. Tries again after a failure. */
    prepareStorage: async (): Promise<void> => {
      if (!isPrepared) {
        await tabs.runExclusive('installation', initializeStorage);
      }
    },
  };
}
