import { DAY_MS } from '@abstract/entitlement/constants';
import {
  selectIsOpenMapArriving,
  stopAwaitingUpload,
} from '@entities/map/model/arrivingMaps';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';

import { createSyncedPair } from '../testing/createSyncedPair';
import { createTestDevice, waitForSync } from '../testing/createTestDevice';

const LEAF_COUNT = 60;

let space, first, second, mapId;
beforeEach(async () => {
  ({ space, first, second } = await createSyncedPair('Other'));
  const unsubscribe = space.subscribeToCommits(() => first.setOnline(false));
  mapId = first.createMap(
    `Root(X(${Array(LEAF_COUNT).fill('Leaf').join(' ')}))`,
  );
  await waitForSync();
  unsubscribe();
  await second.openMap(mapId);
});

const isArriving = device => selectIsOpenMapArriving(device.getState());

it('allows only edits that keep the structure until the map is whole', async () => {
  await second.restartApp();
  await second.openMap(mapId);
  expect(second.runCommand(deleteNode(second.getId('X'))).reason).toBe(
    'mapArriving',
  );
  expect(second.addNode('X', 'New').reason).toBe('mapArriving');
  expect(second.setText('Root', 'Title').isApplied).toBe(true);
  await waitForSync();

  const third = await createTestDevice();
  third.joinSpace(space);
  await waitForSync();
  await third.openMap(mapId);
  expect([first, second, third].map(isArriving)).toEqual([false, true, true]);

  first.setOnline(true);
  await waitForSync();
  expect([first, second, third].map(isArriving)).toEqual([false, false, false]);
  second.runCommand(deleteNode(second.getId('X')));
  await waitForSync();
  expect(first.getNotation()).toBe('Title');
});

it.each([
  ['at the request of the user', () => second.dispatch(stopAwaitingUpload())],
  ['when the device leaves the space', () => second.leaveSpace()],
  [
    'once tombstones may have expired',
    () => {
      jest.setSystemTime(Date.now() + 30 * DAY_MS);
      second.joinSpace(space);
    },
  ],
])('stops waiting %s', async (_name, runStep) => {
  expect(isArriving(second)).toBe(true);
  await runStep();
  await waitForSync();

  expect(second.addNode('X', 'New').isApplied).toBe(true);
});
