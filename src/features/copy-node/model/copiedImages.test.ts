import { DAY_MS } from '@abstract/entitlement/constants';
import { editorReducer } from '@entities/editor/model/editorSlice';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { entitlementReducer } from '@entities/entitlement/model/entitlementSlice';
import { listStoredImageIds } from '@entities/map/api/images/imageKeys';
import { purgeOrphanImages } from '@entities/map/api/images/purgeImages';
import { watchMapRemovals } from '@entities/map/api/images/watchMapRemovals';
import { purgeMap } from '@entities/map/model/libraryThunks';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { setTestImage } from '@entities/map/testing/setTestImage';
import { createMemoryClipboardService } from '@shared/services/clipboard/testing/createMemoryClipboardService';

import { copySelection } from './copyThunks';
import { pasteIntoSelection } from './pasteThunks';

jest.mock('@shared/ui/showToast');

let dependencies, driver, mapId;
beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  const app = await createTestStore({
    reducers: { editor: editorReducer, entitlement: entitlementReducer },
    services: { clipboard: createMemoryClipboardService() },
  });
  dependencies = app.dependencies;
  watchMapRemovals(dependencies);
  driver = createMapDriver(() => app.store);
  mapId = driver.createMap('Trip(A B)');
  await setTestImage(driver, 'A', 'cat');
  await runOnNode('A', copySelection);
});

function runOnNode(text, createThunk) {
  driver.dispatch(selectionActions.setNode(driver.getId(text)));
  return driver.dispatch(createThunk());
}

async function listImageIds() {
  await jest.advanceTimersByTimeAsync(0);
  return listStoredImageIds(await dependencies.services.storage.getAllKeys());
}

async function launchAfter(dayCount) {
  await jest.advanceTimersByTimeAsync(dayCount * DAY_MS);
  await purgeOrphanImages(dependencies);
  return listImageIds();
}

it('removes the copied image of a purged map at the first launch a day after the copy', async () => {
  await driver.dispatch(purgeMap(mapId));

  expect(await launchAfter(0.5)).toEqual(['cat']);
  expect(await launchAfter(0.5)).toEqual([]);
});

it('removes an image with its map when the copy is over a day old', async () => {
  expect(await launchAfter(1)).toEqual(['cat']);
  await driver.dispatch(purgeMap(mapId));

  expect(await listImageIds()).toEqual([]);
});

it('removes an image with its map after another copy', async () => {
  await runOnNode('B', copySelection);
  await driver.dispatch(purgeMap(mapId));

  expect(await listImageIds()).toEqual([]);
});

it('pastes the image of a purged map, and keeps it as long as the new map', async () => {
  await driver.dispatch(purgeMap(mapId));
  await listImageIds();
  const newMapId = driver.createMap('Exam');
  await runOnNode('Exam', pasteIntoSelection);
  expect(await launchAfter(2)).toEqual(['cat']);

  await driver.dispatch(purgeMap(newMapId));
  expect(await listImageIds()).toEqual([]);
});
