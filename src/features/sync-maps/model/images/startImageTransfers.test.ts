import { deleteElements } from '@entities/map/model/commands/deleteElements';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { duplicateMap } from '@entities/map/model/libraryThunks';
import {
  removeSyncedMaps,
  replaceLocalMaps,
} from '@entities/map/model/spaceThunks';
import { setTestImage } from '@entities/map/testing/setTestImage';

import { RemoteError } from '../../api/types';
import { createMemorySpace } from '../../testing/createMemorySpace';
import { createSyncedPair } from '../../testing/createSyncedPair';
import { waitForSync } from '../../testing/createTestDevice';

const readImage = (device, imageId) =>
  device.getImageStore().readImage(imageId);
const failWith = reason => () =>
  Promise.reject(new RemoteError(reason, 'injected'));

let space, first, second, mapId, editOffline;
beforeEach(async () => {
  ({ space, first, second, mapId, editOffline } =
    await createSyncedPair('Trip(A B)'));
});

it('downloads the images of a map that is not open', async () => {
  first.createMap('Other(C)');
  await setTestImage(first, 'C', 'cat');
  await waitForSync();

  expect(await readImage(second, 'cat')).toBe('uri of cat');
  expect([first.getPhase(), second.getPhase()]).toEqual(['synced', 'synced']);
});

it('syncs text while an image upload hangs, and sends the image after a restart', async () => {
  first.connection.sendImage = () => new Promise(() => {});
  await setTestImage(first, 'A', 'cat');
  await waitForSync();
  first.setText('A', 'Cat');
  await waitForSync();

  expect(second.getNotation()).toBe('Trip(Cat B)');
  expect(await readImage(second, 'cat')).toBeNull();
  expect(second.getPhase()).toBe('synced');

  first.connection.sendImage = async () => {};
  await first.restartApp();
  await waitForSync();
  await waitForSync();

  expect(await readImage(second, 'cat')).toBe('uri of cat');
});

it('keeps a map whose image is unsent when synced maps are removed', async () => {
  first.connection.sendImage = failWith('refused');
  await setTestImage(first, 'A', 'cat');
  await waitForSync();
  expect(first.getPhase()).toBe('retrying');
  first.joinSpace(null);
  await first.dispatch(removeSyncedMaps(space.id));
  expect(first.listTitles()).toEqual(['Trip']);

  first.connection.sendImage = async () => {};
  first.joinSpace(space);
  await waitForSync();
  first.joinSpace(null);
  await first.dispatch(removeSyncedMaps(space.id));
  expect(first.listTitles()).toEqual([]);
});

describe('after Replace', () => {
  async function replaceMaps(options) {
    await setTestImage(first, 'A', 'cat');
    await waitForSync();
    first.joinSpace(null);
    await first.dispatch(replaceLocalMaps());
    first.joinSpace(space, options);
    await waitForSync();
  }
  const listUnsentIds = () =>
    first.getRepository().mapStore.manifests.get(mapId).unsentImageIds ?? [];

  it.each(['readWrite', 'readOnly'])(
    'sends an image that was unsent, from a space that was %s',
    async access => {
      first.connection.sendImage = failWith('unreachable');
      await replaceMaps({ access });
      expect(listUnsentIds()).toEqual(['cat']);

      first.connection.sendImage = async () => {};
      first.joinSpace(space);
      await waitForSync();
      await jest.advanceTimersByTimeAsync(120_000);

      expect(await readImage(second, 'cat')).toBe('uri of cat');
      expect(listUnsentIds()).toEqual([]);
    },
  );

  it('counts no image as unsent that a read-only space has', async () => {
    await replaceMaps({ access: 'readOnly' });

    expect(listUnsentIds()).toEqual([]);
  });

  it('does not poll a read-only space for an image that it lacks', async () => {
    first.connection.sendImage = failWith('unreachable');
    await replaceMaps({ access: 'readOnly' });
    const lookUpImage = jest.spyOn(space.images, 'has');
    first.setText('B', 'Edited');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(lookUpImage).not.toHaveBeenCalled();
    expect(first.getPhase()).toBe('synced');
  });
});

it('uploads downloaded images into a new space', async () => {
  await setTestImage(first, 'A', 'cat');
  await waitForSync();
  const newSpace = createMemorySpace();

  await second.leaveSpace();
  second.joinSpace(newSpace);
  await waitForSync();

  expect([...newSpace.images]).toEqual([[`${mapId}.cat`, 'uri of cat']]);
});

it('uploads an image for a duplicate that was made before the image arrived', async () => {
  first.connection.sendImage = failWith('unreachable');
  await setTestImage(first, 'A', 'cat');
  await waitForSync();
  const copyId = await second.dispatch(duplicateMap(mapId, 'Copy'));
  await waitForSync();

  first.connection.sendImage = async () => {};
  await waitForSync();
  await waitForSync();
  await waitForSync();

  expect(new Set(space.images.keys())).toEqual(
    new Set([`${mapId}.cat`, `${copyId}.cat`]),
  );
});

it('uploads a purged image again when undo restores it', async () => {
  await setTestImage(first, 'A', 'cat');
  await waitForSync();
  await setTestImage(first, 'A');
  await waitForSync();
  space.images.clear();

  first.dispatch(undoEdit());
  await waitForSync();

  expect([...space.images.keys()]).toEqual([`${mapId}.cat`]);
});

it('sends no image that was replaced while offline, and none for a text edit', async () => {
  first.setOnline(false);
  await setTestImage(first, 'A', 'cat');
  await setTestImage(first, 'A', 'dog');
  first.setOnline(true);
  await waitForSync();
  const lookUpImage = jest.spyOn(space.images, 'has');
  first.setText('A', 'Dog');
  await waitForSync();

  expect([...space.images.keys()]).toEqual([`${mapId}.dog`]);
  expect(lookUpImage).not.toHaveBeenCalled();
});

const listNodeImageIds = device =>
  device.getTree().nodes.map(({ record }) => record.imageId);

it('keeps both images that two devices put on one node', async () => {
  await editOffline([
    () => setTestImage(first, 'A', 'cat'),
    () => setTestImage(second, 'A', 'dog'),
  ]);

  for (const device of [first, second]) {
    expect(device.getNotation()).toBe('Trip(A(Other version) B)');
    expect(listNodeImageIds(device)).toEqual([
      undefined,
      'dog',
      'cat',
      undefined,
    ]);
    expect(await readImage(device, 'cat')).toBe('uri of cat');
    expect(await readImage(device, 'dog')).toBe('uri of dog');
  }
});

it.each(['earlier', 'later'])(
  'keeps an image that was added %s than a deletion of its node',
  async order => {
    const edits = [
      () => setTestImage(second, 'A', 'cat'),
      () =>
        first.runCommand(
          deleteElements({
            nodeIds: [first.getId('A')],
            decorationIds: [],
            relationIds: [],
          }),
        ),
    ];
    await editOffline(order === 'earlier' ? edits : edits.reverse());

    expect(listNodeImageIds(first).filter(Boolean)).toEqual(['cat']);
    expect(await readImage(first, 'cat')).toBe('uri of cat');
  },
);
