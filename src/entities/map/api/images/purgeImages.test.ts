import { DAY_MS } from '@abstract/entitlement/constants';

import { deleteMap, duplicateMap, purgeMap } from '../../model/libraryThunks';
import { replaceLocalMaps } from '../../model/spaceThunks';
import { createMapDriver } from '../../testing/createMapDriver';
import { createTestStore } from '../../testing/createTestStore';
import { setTestImage } from '../../testing/setTestImage';
import { listStoredImageIds } from './imageKeys';
import { purgeOrphanImages } from './purgeImages';
import { watchMapRemovals } from './watchMapRemovals';

let dependencies, driver, mapId;
beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  const app = await createTestStore();
  dependencies = app.dependencies;
  watchMapRemovals(dependencies);
  driver = createMapDriver(() => app.store);
  mapId = driver.createMap('Trip(A B)');
  await setTestImage(driver, 'A', 'cat');
});

async function listImageIds() {
  await jest.advanceTimersByTimeAsync(0);
  return listStoredImageIds(await dependencies.services.storage.getAllKeys());
}

async function launchAfter(...dayCounts) {
  for (const dayCount of dayCounts) {
    await jest.advanceTimersByTimeAsync(dayCount * DAY_MS);
    await purgeOrphanImages(dependencies).catch(() => {});
  }
  return listImageIds();
}

it('removes an image without a node only on the second day', async () => {
  await dependencies.imageStore.writeImage('dog', 'uri');

  expect(await launchAfter(0, 0)).toEqual(['cat', 'dog']);
  expect(await launchAfter(1)).toEqual(['cat']);
});

it('keeps a replaced image for 30 days', async () => {
  await dependencies.mapRepository.flush();
  await setTestImage(driver, 'A', 'dog');

  expect(await launchAfter(0, 14, 14)).toEqual(['cat', 'dog']);
  expect(await launchAfter(3, 1)).toEqual(['dog']);
});

it('removes an image with the last map that has it', async () => {
  const copyId = await driver.dispatch(duplicateMap(mapId, 'Copy'));
  await driver.dispatch(deleteMap(copyId));
  await driver.dispatch(purgeMap(mapId));
  expect(await launchAfter(1, 1)).toEqual(['cat']);

  await driver.dispatch(purgeMap(copyId));
  expect(await listImageIds()).toEqual([]);
});

it('keeps the images of maps that a pairing replaces', async () => {
  await driver.dispatch(replaceLocalMaps());

  expect(await launchAfter(1, 1)).toEqual(['cat']);
});

it('removes nothing while a manifest is damaged', async () => {
  await dependencies.mapRepository.flush();
  await dependencies.services.storage.setItem(`manifest/${mapId}`, '{');

  expect(await launchAfter(1, 1)).toEqual(['cat']);
});
