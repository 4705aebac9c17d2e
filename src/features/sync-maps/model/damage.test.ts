import { createSyncedPair } from '../testing/createSyncedPair';
import { waitForSync } from '../testing/createTestDevice';

it('downloads the records that a damaged segment held, and uploads the unsent ones', async () => {
  const { first, mapId, getNotations } = await createSyncedPair('Trip(Food)');
  first.addNode('Food', 'Rice');
  await waitForSync();
  // Moves the cursors past the overlap in which a listener would deliver Rice again.
  await jest.advanceTimersByTimeAsync(3_600_000);
  await first.restartApp();
  await waitForSync();
  await first.openMap(mapId);
  first.setOnline(false);
  first.addNode('Trip', 'Gear');
  await waitForSync();

  const { values } = first.getStorage();
  values.forEach((value, key) => {
    if (key.startsWith('map/')) {
      values.set(key, value.replace('"Rice"', '"Rice').replace('["q"', '[q"'));
    }
  });
  await first.restartApp();
  first.setOnline(true);
  await waitForSync();
  await first.openMap(mapId);

  expect(getNotations()).toEqual(Array(2).fill('Trip(Food(Rice) Gear)'));
});
