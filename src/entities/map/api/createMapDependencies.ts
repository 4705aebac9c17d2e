import { createId } from '@shared/lib/createId';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { createMapRepository } from './createMapRepository';
import { createWriteQueue } from './edits/createWriteQueue';
import { MapStore } from './store/MapStore';
import { FORMAT_VERSION, isNewerFormat } from './store/storageErrors';
import { DEVICE_ID_KEY, FORMAT_VERSION_KEY } from './store/storageKeys';
import type { MapRepository, SaveStatus, StorageServices } from './types';

type Installation = { deviceId: string; saveStatus: SaveStatus };

async function initializeStorage(
  storage: KeyValueStorage,
): Promise<Installation> {
  const { [FORMAT_VERSION_KEY]: version, [DEVICE_ID_KEY]: storedDeviceId } =
    await storage.getMany([FORMAT_VERSION_KEY, DEVICE_ID_KEY]);
  const deviceId = storedDeviceId || createId();
  if (isNewerFormat(version)) {
    return { deviceId, saveStatus: 'newerFormat' };
  }
  if (!version || !storedDeviceId) {
    await storage.setMany({
      [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
      [DEVICE_ID_KEY]: deviceId,
    });
  }
  return { deviceId, saveStatus: 'saved' };
}

/** Never rejects: without storage, maps are kept in memory behind a warning. */
export async function createMapDependencies(
  services: StorageServices,
): Promise<{ deviceId: string; mapRepository: MapRepository }> {
  const { storage, tabs, clock } = services;
  const { deviceId, saveStatus } = await tabs
    .runExclusive('installation', () => initializeStorage(storage))
    .catch((): Installation => ({
      deviceId: createId(),
      saveStatus: 'failed',
    }));
  const mapStore = new MapStore(storage, tabs);
  const writeQueue = createWriteQueue(mapStore, services, saveStatus, () => ({
    time: clock.getTime(),
    deviceId,
    createId,
  }));
  await writeQueue.recoverJournal();
  return {
    deviceId,
    mapRepository: createMapRepository(storage, mapStore, writeQueue),
  };
}
