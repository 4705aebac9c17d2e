import { seedGlobalRandom } from '@shared/lib/testing/seedGlobalRandom';

import { createMemorySpace } from './createMemorySpace';
import { createTestDevice, waitForSync } from './createTestDevice';

/** Two devices in one space, with the map `notation` open on both. */
export async function createSyncedPair(notation) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  seedGlobalRandom(1);
  const space = createMemorySpace();
  const devices = [await createTestDevice(), await createTestDevice()];
  const [first, second] = devices;
  const mapId = first.createMap(notation);
  devices.forEach(device => device.joinSpace(space));
  await waitForSync();
  await second.openMap(mapId);

  return {
    space,
    first,
    second,
    mapId,
    getNotations: () => devices.map(device => device.getNotation()),

    /** Runs `edits` a minute apart while offline, then reconnects in `order`. */
    async editOffline(edits, order = devices) {
      devices.forEach(device => device.setOnline(false));
      for (const runEdit of edits) {
        await runEdit();
        await jest.advanceTimersByTimeAsync(60_000);
      }
      for (const device of order) {
        device.setOnline(true);
        await waitForSync();
      }
    },
  };
}
