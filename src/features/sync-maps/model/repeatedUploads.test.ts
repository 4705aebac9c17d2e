import { DAY_MS } from '@abstract/entitlement/constants';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { deleteMap, renameMap } from '@entities/map/model/libraryThunks';
import { seedGlobalRandom } from '@shared/lib/testing/seedGlobalRandom';

import { createMemorySpace } from '../testing/createMemorySpace';
import { createTestDevice, waitForSync } from '../testing/createTestDevice';

let space, uploader, holder, mapId;

async function createDevice(schemaVersion) {
  const device = await createTestDevice();
  device.connection.schemaVersion = schemaVersion;
  device.joinSpace(space);
  await waitForSync();
  return device;
}

/** A build of format 1 uploads the map, so its Map document has no `firstUpload`. */
async function uploadMap(holderSchemaVersion) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  seedGlobalRandom(1);
  space = createMemorySpace();
  uploader = await createDevice(1);
  mapId = uploader.createMap('Trip(X Y)', { branchStyle: 'pen' });
  holder = await createDevice(holderSchemaVersion);
  await holder.openMap(mapId);
}

async function skipDays(dayCount) {
  await waitForSync();
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  space.purgeTombstones();
}

async function reconnectHolder() {
  if (holder.connection.schemaVersion === 1) {
    await holder.updateApp();
  }
  holder.setOnline(true);
  holder.joinSpace(space);
  await waitForSync();
  await holder.openMap(mapId);
}

const goOffline = () => holder.setOnline(false);
const leaveSpace = () => holder.leaveSpace();

describe.each([
  ['offline', 1, goOffline],
  ['offline', 2, goOffline],
  ['unlinked', 1, leaveSpace],
  ['unlinked', 2, leaveSpace],
])(
  'a device that was %s with schema %i',
  (_name, schemaVersion, disconnect) => {
    beforeEach(() => uploadMap(schemaVersion));

    it.each([
      [1, 'before'],
      [1, 'after'],
      [2, 'before'],
    ])(
      'keeps its text when schema %i uploads again a map that was deleted, if it left %s the deletion',
      async (joinerSchemaVersion, disconnectTime) => {
        const joiner = await createDevice(joinerSchemaVersion);
        joiner.joinSpace(createMemorySpace());
        await joiner.openMap(mapId);
        holder.addNode('X', 'Visa');
        holder.setText('Y', 'Hotel');
        await waitForSync();
        await (disconnectTime === 'before' && disconnect());
        // Format 1 cannot replace a record of schema 2.
        await uploader.updateApp();
        await waitForSync();
        await uploader.dispatch(deleteMap(mapId));
        await waitForSync();
        await (disconnectTime === 'after' && disconnect());
        uploader.setOnline(false);
        await skipDays(31);
        expect(space.listEntries()).toEqual([]);
        await joiner.restartApp();
        await joiner.openMap(mapId);
        joiner.setText('Y', 'Train');
        joiner.joinSpace(space);
        await waitForSync();
        await reconnectHolder();

        expect(holder.getNotation()).toBe('Trip(X(Visa) Train[Hotel])');
      },
    );

    it('drops a map that expired and was not uploaded again', async () => {
      await disconnect();
      await uploader.dispatch(deleteMap(mapId));
      await skipDays(31);
      if (schemaVersion === 1) {
        await holder.updateApp();
      }
      holder.setOnline(true);
      await holder.restartApp();
      await waitForSync();

      expect(space.listEntries()).toEqual([]);
    });
  },
);

it.each([
  ['offline', 1, goOffline],
  ['offline', 2, goOffline],
  ['unlinked', 2, leaveSpace],
])(
  'accepts the changes to a map of one upload on a device that was %s with schema %i',
  async (_name, schemaVersion, disconnect) => {
    await uploadMap(schemaVersion);
    await disconnect();
    await uploader.dispatch(renameMap(mapId, 'Tour'));
    uploader.runCommand(deleteNode(uploader.getId('Y')));
    await skipDays(31);
    await reconnectHolder();

    expect(holder.getNotation()).toBe('Trip(X)');
    expect(holder.listTitles()).toEqual(['Tour']);
  },
);

it('adds no note when every record was rewritten during a short absence', async () => {
  await uploadMap(2);
  await leaveSpace();
  ['Trip', 'X', 'Y'].forEach(text => uploader.setText(text, `New${text}`));
  await skipDays(1);
  await reconnectHolder();

  expect(holder.getNotation()).toBe('NewTrip(NewX NewY)');
});
