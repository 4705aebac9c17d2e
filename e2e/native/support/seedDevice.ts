import { expect } from '@playwright/test';

import { parseNotation } from '@entities/map/testing/createCommandHarness';
import { createTestDocument } from '@entities/map/testing/generateDocument';

import { openRepository } from '../../support/seed';

/** Stores maps before the first launch. A string is a tree: `Root(A(A1) B)`. */
export async function seedDevice(device, maps) {
  const { storage, mapRepository } = await openRepository([]);
  for (const map of maps) {
    await mapRepository.addDocument(
      map.map ? map : createTestDocument({ root: parseNotation(map) }),
    );
  }
  storage.values.forEach((value, key) => device.storage.set(key, value));
}

/** Launches the app and opens `map`, whose title must be "Trip". */
export async function openTripMap(device, app, map = 'Trip(Food(Tea) Gear)') {
  await seedDevice(device, [map]);
  device.launchApp();
  await app.tapButton('Trip');
  await app.findView('treeitem', 'Trip');
  // A relaunch returns to the map only after this asynchronous write.
  await app.waitUntil(() => {
    const settings = JSON.parse(device.storage.get('persist:settings'));
    expect(JSON.parse(settings.lastOpenMapId)).not.toBeNull();
  });
}
