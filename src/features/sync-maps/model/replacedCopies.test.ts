import { replaceLocalMaps } from '@entities/map/model/spaceThunks';

import { createMemorySpace } from '../testing/createMemorySpace';
import { createSyncedPair } from '../testing/createSyncedPair';
import { createTestDevice, waitForSync } from '../testing/createTestDevice';

async function joinSpace(device, joinedSpace) {
  device.joinSpace(joinedSpace);
  await waitForSync();
}

describe.each([1, 2])(
  'an author who replaced its copy with one that schema %i uploaded',
  schemaVersion => {
    let space, newSpace, first, second, third, mapId, getNotations;
    const expectedNotations = ['Trip(Hotel[Visa] Y)', 'Trip(Hotel[Visa] Y)'];

    // `second` has the text Visa from `first`, whose new copy lacks it.
    beforeEach(async () => {
      ({ space, first, second, mapId, getNotations } =
        await createSyncedPair('Trip(X Y)'));
      third = await createTestDevice();
      newSpace = createMemorySpace();
      await joinSpace(third, space);
      third.connection.schemaVersion = schemaVersion;
      await joinSpace(third, newSpace);
      first.setText('X', 'Visa');
      await waitForSync();
      await first.leaveSpace();
      await first.dispatch(replaceLocalMaps());
      await joinSpace(first, newSpace);
      await first.openMap(mapId);
    });

    async function typeInNewCopy() {
      first.setText('X', 'Hotel');
      await waitForSync();
    }

    it('keeps both texts when the other device joins', async () => {
      await typeInNewCopy();
      await joinSpace(second, newSpace);

      expect(getNotations()).toEqual(expectedNotations);
    });

    it('keeps both texts as the first uploader of a later space', async () => {
      await typeInNewCopy();
      const laterSpace = createMemorySpace();
      await joinSpace(first, laterSpace);
      await joinSpace(second, laterSpace);

      expect(getNotations()).toEqual(expectedNotations);
    });

    it('keeps both texts when it returns to the first space', async () => {
      await typeInNewCopy();
      await joinSpace(first, space);

      expect(getNotations()).toEqual(expectedNotations);
    });

    it('keeps both texts when a third device brings the later one to the first space', async () => {
      await typeInNewCopy();
      await (schemaVersion === 1 && third.updateApp());
      await joinSpace(third, space);

      expect(second.getNotation()).toBe(expectedNotations[1]);
    });

    it('keeps both texts when the earlier one arrives during an unsent edit', async () => {
      first.setOnline(false);
      await typeInNewCopy();
      await joinSpace(second, newSpace);
      first.setOnline(true);
      await waitForSync();

      // Schema 1 uploads no origin, so nothing shows that Visa replaced X.
      const notes = schemaVersion === 1 ? '[X][Visa]' : '[Visa]';
      expect(getNotations()).toEqual(Array(2).fill(`Trip(Hotel${notes} Y)`));
    });
  },
);

it('adds no note for text that any device replaced in the new space before the join', async () => {
  const { first, second, mapId, getNotations } =
    await createSyncedPair('Trip(X Y)');
  const newSpace = createMemorySpace();
  const third = await createTestDevice();
  await joinSpace(first, newSpace);
  await joinSpace(third, newSpace);
  await third.openMap(mapId);
  first.setText('X', 'Hotel');
  third.setText('Y', 'Visa');
  await waitForSync();
  await joinSpace(second, newSpace);

  expect(getNotations()).toEqual(['Trip(Hotel Visa)', 'Trip(Hotel Visa)']);
});

it('adds no note for its own text when a device returns to its previous space', async () => {
  const { space, first, getNotations } = await createSyncedPair('Trip(X Y)');
  await joinSpace(first, createMemorySpace());
  first.setText('X', 'Hotel');
  await waitForSync();
  await joinSpace(first, space);

  expect(getNotations()).toEqual(['Trip(Hotel Y)', 'Trip(Hotel Y)']);
});

it('keeps no replaced text in the origin of a cloud record', async () => {
  const { first } = await createSyncedPair('Trip(Secret)');
  const newSpace = createMemorySpace();
  await first.leaveSpace();
  first.setText('Secret', 'Hotel');
  await joinSpace(first, newSpace);
  first.setText('Hotel', 'Visa');
  await waitForSync();

  expect(JSON.stringify(newSpace.listEntries())).not.toMatch(/Secret|Hotel/);
});
