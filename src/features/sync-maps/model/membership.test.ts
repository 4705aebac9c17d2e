import { DAY_MS } from '@abstract/entitlement/constants';
import { compareStrings } from '@abstract/records/versions';
import { addDecoration } from '@entities/map/model/commands/decorationCommands';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import {
  deleteNode,
  updateNode,
} from '@entities/map/model/commands/nodeCommands';
import { selectDeletedMaps } from '@entities/map/model/librarySlice';
import {
  deleteMap,
  purgeMap,
  restoreMap,
} from '@entities/map/model/libraryThunks';
import {
  detectPlusContent,
  removeSyncedMaps,
  replaceLocalMaps,
} from '@entities/map/model/spaceThunks';
import { seedGlobalRandom } from '@shared/lib/testing/seedGlobalRandom';

import { createMemorySpace } from '../testing/createMemorySpace';
import { createSyncedPair } from '../testing/createSyncedPair';
import { createTestDevice, waitForSync } from '../testing/createTestDevice';

let space, first, second, mapId, getNotations;
beforeEach(async () => {
  ({ space, first, second, mapId, getNotations } =
    await createSyncedPair('Trip(X Y)'));
});

it('merges the live maps of a joining device, and uploads none of its deleted ones', async () => {
  const third = await createTestDevice();
  third.createMap('Exam');
  await third.dispatch(deleteMap(third.createMap('Diary')));
  third.joinSpace(space);
  await waitForSync();

  expect(first.listTitles()).toEqual(['Exam', 'Trip']);
  expect(third.listTitles()).toEqual(['Exam', 'Trip']);
  expect(JSON.stringify(space.listEntries())).not.toContain('Diary');
});

it('replaces local maps with deleted copies that upload only when restored', async () => {
  await second.leaveSpace();
  second.setText('Trip', 'Local');
  await second.dispatch(replaceLocalMaps());
  second.joinSpace(space);
  await waitForSync();
  expect([second.listTitles(), second.listDeletedTitles()]).toEqual([
    ['Trip'],
    ['Local'],
  ]);
  expect(JSON.stringify(space.listEntries())).not.toContain('Local');

  const [copy] = selectDeletedMaps(second.getState());
  await second.dispatch(restoreMap(copy.id));
  await waitForSync();
  await first.openMap(copy.id);
  expect([first.listTitles(), first.getNotation()]).toEqual([
    ['Local', 'Trip'],
    'Local(X Y)',
  ]);
});

it('keeps the links between replaced maps', async () => {
  const third = await createTestDevice();
  const linkedMapId = third.createMap('Syllabus');
  third.createMap('Exam');
  third.runCommand(updateNode(third.getId('Exam'), { linkedMapId }));
  await third.dispatch(replaceLocalMaps());

  const getCopyId = title =>
    selectDeletedMaps(third.getState()).find(map => map.title === title).id;
  const { nodes } = await third.getRepository().readDocument(getCopyId('Exam'));
  expect([...nodes.values()]).toMatchObject([
    { linkedMapId: getCopyId('Syllabus') },
  ]);
});

it('merges the edits of two unlinked devices in a new space', async () => {
  await Promise.all([first.leaveSpace(), second.leaveSpace()]);
  first.runCommand(deleteNode(first.getId('X')));
  second.addNode('Y', 'Visa');
  const newSpace = createMemorySpace();
  [first, second].forEach(device => device.joinSpace(newSpace));
  await waitForSync();

  expect(getNotations()).toEqual(['Trip(Y(Visa))', 'Trip(Y(Visa))']);
});

it('adds no note for text that an unlinked device replaced', async () => {
  await Promise.all([first.leaveSpace(), second.leaveSpace()]);
  second.setText('X', 'Hotel');
  const newSpace = createMemorySpace();
  for (const device of [first, second]) {
    device.joinSpace(newSpace);
    await waitForSync();
  }

  expect(getNotations()).toEqual(['Trip(Hotel Y)', 'Trip(Hotel Y)']);
});

it('keeps text whose author replaced its copy and typed in another', async () => {
  const third = await createTestDevice();
  const newSpace = createMemorySpace();
  for (const joinedSpace of [space, newSpace]) {
    third.joinSpace(joinedSpace);
    await waitForSync();
  }
  first.setText('X', 'Visa');
  await waitForSync();
  await first.leaveSpace();
  await first.dispatch(replaceLocalMaps());
  first.joinSpace(newSpace);
  await waitForSync();
  await first.openMap(mapId);
  first.setText('X', 'Hotel');
  await waitForSync();
  second.joinSpace(newSpace);
  await waitForSync();

  expect(getNotations()).toEqual([
    'Trip(Hotel[Visa] Y)',
    'Trip(Hotel[Visa] Y)',
  ]);
});

it('adds no note for its own text that the first uploader replaced in a new space', async () => {
  const newSpace = createMemorySpace();
  first.joinSpace(newSpace);
  await waitForSync();
  first.setText('X', 'Hotel');
  await waitForSync();
  second.joinSpace(newSpace);
  await waitForSync();

  expect(getNotations()).toEqual(['Trip(Hotel Y)', 'Trip(Hotel Y)']);
});

it('orders two origins with equal updatedAt by device id', async () => {
  const [loser, winner] = [first, second].sort((left, right) =>
    compareStrings(left.getDeviceId(), right.getDeviceId()),
  );
  winner.setOnline(false);
  loser.setText('X', 'Hotel');
  winner.setText('X', 'Visa');
  await waitForSync();
  const newSpace = createMemorySpace();
  loser.joinSpace(newSpace);
  winner.setOnline(true);
  await waitForSync();
  const expectedNotation = winner.getNotation();
  winner.joinSpace(newSpace);
  await waitForSync();

  expect(expectedNotation).toContain('Visa');
  expect(getNotations()).toEqual([expectedNotation, expectedNotation]);
});

describe.each([
  ['the same', () => space],
  ['a new', createMemorySpace],
])('when an unlinked device joins %s space', (_spaceName, getSpace) => {
  it.each([
    ['deletion', deleteMap, ['Trip']],
    ['purge', purgeMap, []],
  ])(
    'does not upload its earlier %s',
    async (_name, removeMap, expectedDeletedTitles) => {
      await first.leaveSpace();
      await first.dispatch(removeMap(mapId));
      const joinedSpace = getSpace();
      for (const device of [second, first]) {
        device.joinSpace(joinedSpace);
        await waitForSync();
      }

      expect([first.listTitles(), second.listTitles()]).toEqual([
        ['Trip'],
        ['Trip'],
      ]);
      expect(getNotations()).toEqual(['Trip(X Y)', 'Trip(X Y)']);
      expect(first.listDeletedTitles()).toEqual(expectedDeletedTitles);
    },
  );

  it.each([
    ['deleted', 0, deleteMap],
    ['deleted', 31, deleteMap],
    ['purged', 0, purgeMap],
    ['purged', 31, purgeMap],
  ])(
    'keeps its copy of a map that was %s %i days ago',
    async (_name, dayCount, removeMap) => {
      await second.leaveSpace();
      await first.dispatch(removeMap(mapId));
      await waitForSync();
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      space.purgeTombstones();
      const joinedSpace = getSpace();
      for (const device of [first, second]) {
        device.joinSpace(joinedSpace);
        await waitForSync();
      }
      await Promise.all([first.openMap(), second.openMap()]);

      expect([...first.listTitles(), ...second.listTitles()]).toEqual([
        'Trip',
        'Trip',
      ]);
      expect(getNotations()).toEqual(['Trip(X Y)', 'Trip(X Y)']);
    },
  );
});

it('keeps the maps with unacknowledged edits at sign-out', async () => {
  second.setOnline(false);
  second.setText('X', 'Visa');
  second.createMap('Exam');
  await second.leaveSpace();
  await second.dispatch(removeSyncedMaps(space.id));
  expect(second.listTitles()).toEqual(['Exam', 'Trip']);

  second.setOnline(true);
  second.joinSpace(space);
  await waitForSync();
  expect(first.getNotation()).toBe('Trip(Visa Y)');
});

it('removes maps at sign-out without deleting them elsewhere, and downloads them again', async () => {
  await second.leaveSpace();
  await second.dispatch(removeSyncedMaps(space.id));
  expect([...second.getStorage().values.values()].join()).not.toContain('Trip');

  second.joinSpace(space);
  await waitForSync();
  expect(getNotations()).toEqual(['Trip(X Y)', 'Trip(X Y)']);
});

it.each([
  ['readOnly', 'Trip(Remote Lapsed)'],
  ['hidden', 'Trip(X Lapsed)'],
])(
  'keeps edits made with %s access, and uploads them afterwards',
  async (access, expectedNotation) => {
    second.joinSpace(space, { access });
    first.setText('X', 'Remote');
    second.setText('Y', 'Lapsed');
    await waitForSync();
    expect(getNotations()).toEqual(['Trip(Remote Y)', expectedNotation]);
    expect(second.countUnsentRecords()).toBe(1);

    second.joinSpace(space);
    await waitForSync();
    expect(getNotations()).toEqual([
      'Trip(Remote Lapsed)',
      'Trip(Remote Lapsed)',
    ]);
  },
);

it.each([
  [deleteMap, deleteMap],
  [deleteMap, purgeMap],
  [purgeMap, deleteMap],
])(
  'leaves a map deleted after %p and %p during a lapse',
  async (...removals) => {
    for (let seed = 1; seed <= 10; seed++) {
      ({ space, first, second, mapId } = await createSyncedPair('Trip(X Y)'));
      const { getInteger } = seedGlobalRandom(100 + seed);
      const devices = [first, second];
      for (const [index, device] of devices.entries()) {
        device.connection.getLatency = () => 1 + getInteger(300);
        device.joinSpace(space, { access: 'readOnly' });
        Array.from({ length: 3 * seed }, () => device.addNode('X', 'Lapsed'));
        await device.dispatch(removals[index](mapId));
        await waitForSync();
      }
      devices.forEach(device => device.joinSpace(space));
      await waitForSync();

      expect([...first.listTitles(), ...second.listTitles()]).toEqual([]);
    }
  },
);

describe('Plus content in a space that does not allow it', () => {
  const getPlusFields = device => [
    device.getDocument().map.paperType,
    device.getTree().root.decorations[0]?.stickerId,
  ];

  async function addPlusContent(policy) {
    first.joinSpace(space, { getPlusContentPolicy: () => policy });
    first.setOnline(false);
    expect(await first.dispatch(detectPlusContent())).toBe(false);
    const anchor = { id: 'sticker', nodeId: first.getId('Trip'), dx: 0, dy: 0 };
    first.runCommand(setMapStyle({ paperType: 'dot' }));
    first.runCommand(
      addDecoration({
        ...anchor,
        kind: 'sticker',
        stickerId: 'cat',
        color: 'ink',
      }),
    );
    first.setText('X', 'Visa');
    expect(await first.dispatch(detectPlusContent())).toBe(true);
    first.setOnline(true);
    await waitForSync();
    expect(second.getNotation()).toBe('Trip(Visa Y)');
  }

  it('is substituted for someone who never had Plus', async () => {
    await addPlusContent('substitute');

    expect([first, second].flatMap(getPlusFields)).toEqual([
      'grid',
      'star',
      'grid',
      'star',
    ]);
  });

  it.each([
    ['defer', 'synced'],
    ['upload', 'retrying'],
  ])(
    'blocks no other record under policy %s, and follows once allowed',
    async (policy, expectedPhase) => {
      await addPlusContent(policy);
      expect([first.getPhase(), first.countUnsentRecords()]).toEqual([
        expectedPhase,
        2,
      ]);

      space.allowsPlusContent = true;
      if (policy === 'defer') {
        first.joinSpace(space);
      }
      await waitForSync();
      expect([first.getPhase(), ...getPlusFields(second)]).toEqual([
        'synced',
        'dot',
        'cat',
      ]);
    },
  );
});
