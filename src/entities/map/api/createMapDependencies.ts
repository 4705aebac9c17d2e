import { createId } from '@shared/lib/createId';

import { createInstallation } from './createInstallation';
import { createMapRepository } from './createMapRepository';
import { createWriteQueue, getFailureStatus } from './edits/createWriteQueue';
import { createImageStore, type ImageStore } from './images/createImageStore';
import { MapStore } from './store/MapStore';
import type { MapRepository, StorageServices } from './types';

/** Never rejects: without storage, maps are kept in memory behind a warning. */
export async function createMapDependencies(
  services: StorageServices,
): Promise<{
  deviceId: string;
  imageStore: ImageStore;
  mapRepository: MapRepository;
}> {
  const { getDeviceId, prepareStorage } = createInstallation(services);
  const saveStatus = await prepareStorage().then(
    () => 'saved' as const,
    getFailureStatus,
  );
  const deviceId = getDeviceId();
  const mapStore = new MapStore(services, prepareStorage);
  const writeQueue = createWriteQueue(mapStore, services, saveStatus, () => ({
    time: services.clock.getTime(),
    deviceId,
    createId,
  }));
  await writeQueue.recoverJournal();
  return {
    deviceId,
    imageStore: createImageStore(
      services,
      prepareStorage,
      mapStore.writeEntries,
    ),
    mapRepository: createMapRepository(services.storage, mapStore, writeQueue),
  };
}
