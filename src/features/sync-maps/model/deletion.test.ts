import { DAY_MS } from '@abstract/entitlement/constants';
import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import {
  deleteMap,
  purgeMap,
  renameMap,
  restoreMap,
} from '@entities/map/model/libraryThunks';

import { createMemorySpace } from '../testing/createMemorySpace';
import { createSyncedPair } from '../testing/createSyncedPair';
import { createTestDevice, waitForSync } from '../testing/createTestDevice';

let space, first, second, mapId, editOffline, getNotations;
beforeEach(async () => {
  ({ space, first, second, mapId, editOffline, getNotations } =
    await createSyncedPair('Trip(X Y Z)'));
});

async function expectMap(expectedNotation) {
  await waitForSync();
  await Promise.all([first.openMap(), second.openMap()]);
  expect([first.listTitles(), second.listTitles()]).toEqual([
    ['Trip'],
    ['Trip'],
  ]);
  expect(getNotations()).toEqual([expectedNotation, expectedNotation]);
}

async function skipDays(dayCount) {
  await waitForSync();
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  space.purgeTombstones();
}

it('restores on one device a map that another deleted', async () => {
  await first.dispatch(deleteMap(mapId));
  await waitForSync();
  expect(second.listDeletedTitles()).toEqual(['Trip']);

  await second.dispatch(restoreMap(mapId));
  await expectMap('Trip(X Y Z)');
});

it('drops the content of a purged map from every device', async () => {
  await first.dispatch(purgeMap(mapId));
  await waitForSync();

  for (const device of [first, second]) {
    expect(device.getRepository().listSummaries()).toEqual([]);
    expect([...device.getStorage().values.values()].join()).not.toContain(
      'Trip',
    );
  }
});

it.each([
  ['deleted', deleteMap, true],
  ['purged', purgeMap, false],
])(
  'keeps a map with unsent edits that was %s elsewhere',
  async (_name, removeMap, keepsId) => {
    await editOffline([
      () => second.addNode('X', 'Visa'),
      () => first.dispatch(removeMap(mapId)),
    ]);

    await expectMap('Trip(X(Visa) Y Z)');
    expect(first.getDocument().map.id === mapId).toBe(keepsId);
  },
);

it('names the copy of an open map that is purged while an edit of its title is unsaved', async () => {
  second.getStorage().getWriteFault = () => 'before';
  second.setText('Trip', 'Tour');
  await second.getRepository().flush();
  second.getStorage().getWriteFault = () => null;
  await first.dispatch(purgeMap(mapId));
  await waitForSync();

  expect(second.getDocument()).toBeNull();
  await second.openMap(second.getState().openMap.replacementMapId ?? mapId);
  expect(second.getNotation()).toBe('Tour(X Y Z)');
  expect([first.listTitles(), second.listTitles()]).toEqual([
    ['Tour'],
    ['Tour'],
  ]);
});

describe.each([
  ['deletion', deleteMap],
  ['purge', purgeMap],
])('an offline %s', (_name, removeMap) => {
  it('is cancelled by text that another device uploaded meanwhile', async () => {
    first.setOnline(false);
    await first.dispatch(removeMap(mapId));
    await skipDays(31);
    second.addNode('X', 'Visa');
    await waitForSync();
    first.setOnline(true);

    await expectMap('Trip(X(Visa) Y Z)');
  });

  it('is not cancelled by an unsent incidental write', async () => {
    await editOffline([
      () => first.dispatch(removeMap(mapId)),
      () => second.runCommand(collapseNode(second.getId('X'), true)),
    ]);

    expect([first.listTitles(), second.listTitles()]).toEqual([[], []]);
  });

  it('is not cancelled by the text of a device that also deleted the map', async () => {
    await editOffline(
      [
        () => second.addNode('X', 'Visa'),
        () => second.dispatch(deleteMap(mapId)),
        () => first.dispatch(removeMap(mapId)),
      ],
      [second, first],
    );

    expect([first.listTitles(), second.listTitles()]).toEqual([[], []]);
  });
});

it.each([
  ['offline', device => device.setOnline(false)],
  [
    'suspended with open listeners',
    device => device.connection.setConnected(false),
  ],
])(
  'reconciles a device that was %s for 31 days',
  async (_name, disconnectDevice) => {
    disconnectDevice(second);
    ['X', 'Y', 'Z'].forEach(text =>
      first.runCommand(deleteNode(first.getId(text))),
    );
    jest.advanceTimersByTime(1000);
    second.runCommand(collapseNode(second.getId('Y'), true));
    second.setText('Z', 'Edited');
    second.addNode('Trip', 'New');
    await skipDays(31);

    second.setOnline(true);
    await expectMap('Trip(Edited New)');
  },
);

it('removes an unedited map that expired during an absence', async () => {
  second.setOnline(false);
  await first.dispatch(deleteMap(mapId));
  await skipDays(31);
  second.setOnline(true);
  await waitForSync();

  expect([second.getRepository().listSummaries(), space.listEntries()]).toEqual(
    [[], []],
  );
});

it('completes an expired map that a joining device uploads again', async () => {
  second.joinSpace(createMemorySpace());
  first.addNode('X', 'Visa');
  await first.dispatch(deleteMap(mapId));
  for (const dayCount of [15, 16]) {
    await skipDays(dayCount);
    first.joinSpace(space);
  }
  await waitForSync();
  expect(space.listEntries()).toEqual([]);

  second.joinSpace(space);
  await expectMap('Trip(X(Visa) Y Z)');
});

it('does not repeat an expired purge on the copy of a joining device', async () => {
  second.joinSpace(createMemorySpace());
  await first.dispatch(purgeMap(mapId));
  await skipDays(31);
  first.setOnline(false);
  second.joinSpace(space);
  await waitForSync();

  first.setOnline(true);
  await expectMap('Trip(X Y Z)');
});

it.each([1, 2])(
  'keeps the records of an unlinked device when schema %i uploads an expired map again',
  async schemaVersion => {
    const third = await createTestDevice();
    third.connection.schemaVersion = schemaVersion;
    for (const joinedSpace of [space, createMemorySpace()]) {
      third.joinSpace(joinedSpace);
      await waitForSync();
    }
    second.addNode('X', 'Visa');
    await waitForSync();
    await second.leaveSpace();
    await first.dispatch(deleteMap(mapId));
    await skipDays(31);
    first.setOnline(false);
    for (const device of [third, second]) {
      device.joinSpace(space);
      await waitForSync();
    }

    first.setOnline(true);
    await expectMap('Trip(X(Visa) Y Z)');
  },
);

it.each([
  ['stays deleted when its earlier text arrives', 'X', []],
  ['is restored by text typed after the deletion', 'Visa', ['Trip']],
])('a map deleted while loading %s', async (_name, text, expectedTitles) => {
  first.clockOffset = DAY_MS;
  first.runCommand(setMapStyle({ layout: 'down' }));
  await waitForSync();
  const third = await createTestDevice();
  third.joinSpace(space);
  while (third.getRepository().listSummaries().length === 0) {
    await jest.advanceTimersByTimeAsync(1);
  }
  third.setOnline(false);
  expect(third.getRepository().listSummaries()[0].isLoading).toBe(true);
  await third.dispatch(deleteMap(mapId));
  await waitForSync();
  second.setText('X', text);
  await waitForSync();
  third.setOnline(true);
  await waitForSync();

  expect(second.listTitles()).toEqual(expectedTitles);
});

it('never purges a queued tombstone', async () => {
  first.setOnline(false);
  first.runCommand(deleteNode(first.getId('X')));
  await skipDays(31);
  await first.restartApp();

  first.setOnline(true);
  await expectMap('Trip(Y Z)');
});

it('downloads a map again that is restored after it expired on this device', async () => {
  await first.dispatch(deleteMap(mapId));
  await skipDays(28);
  await first.restartApp();
  await waitForSync();
  for (const dayCount of [3, 5]) {
    first.clockOffset = dayCount * DAY_MS;
    await first.restartApp();
    await waitForSync();
  }
  expect(first.listDeletedTitles()).toEqual([]);

  await second.dispatch(restoreMap(mapId));
  await expectMap('Trip(X Y Z)');
});

it('keeps a map that was renamed before an unsent deletion', async () => {
  await editOffline([
    () => first.dispatch(renameMap(mapId, 'Kyoto')),
    () => second.dispatch(deleteMap(mapId)),
  ]);

  expect([first.listTitles(), second.listTitles()]).toEqual([
    ['Kyoto'],
    ['Kyoto'],
  ]);
});
