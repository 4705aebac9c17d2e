import { DAY_MS } from '@abstract/entitlement/constants';
import { putRecord } from '@entities/map/api/store/storedMap';
import { getChangeEntry } from '@entities/map/lib/mapDocument';
import { addDecoration } from '@entities/map/model/commands/decorationCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { purgeMap } from '@entities/map/model/libraryThunks';
import { closeMap } from '@entities/map/model/openMapThunks';
import { removeSyncedMaps } from '@entities/map/model/spaceThunks';
import { createVersionDriver } from '@features/restore-version/testing/createVersionDriver';
import { createSyncedPair } from '@features/sync-maps/testing/createSyncedPair';
import { waitForSync } from '@features/sync-maps/testing/createTestDevice';

jest.mock('@shared/ui/showToast');

let pair, first, second, firstVersions, secondVersions;
beforeEach(async () => {
  pair = await createSyncedPair('R(A(A1 A2) B)');
  ({ first, second } = pair);
  firstVersions = createVersionDriver(first, pair.mapId);
  secondVersions = createVersionDriver(second, pair.mapId);
});

const listVersionKeys = device =>
  [...device.getStorage().values.keys()].filter(key =>
    key.startsWith('version/'),
  );

it('saves a version of a closed map before a synced removal, and syncs its restoration', async () => {
  expect(await secondVersions.listNotations()).toEqual([]);
  second.dispatch(closeMap(pair.mapId));
  firstVersions.deleteNode('A');
  await waitForSync();
  await second.restartApp();
  await second.openMap();
  expect(await secondVersions.listDescriptions()).toEqual([
    '3 branches removed',
  ]);

  await secondVersions.restoreVersion(0);
  await waitForSync();
  expect(pair.getNotations()).toEqual(['R(A(A1 A2) B)', 'R(A(A1 A2) B)']);

  second.dispatch(undoEdit());
  await waitForSync();
  expect(pair.getNotations()).toEqual(['R(B)', 'R(B)']);
});

it('keeps a removal that arrives record by record in one version', async () => {
  first.runCommand(
    addDecoration({
      id: 'sticker',
      nodeId: first.getId('A1'),
      kind: 'sticker',
      stickerId: 'star',
      color: 'ink',
      dx: 0,
      dy: 0,
    }),
  );
  await waitForSync();
  first.setOnline(false);
  const entries = firstVersions.deleteNode('A').changes.map(getChangeEntry);
  entries.sort(({ collection }) => (collection === 'decorations' ? -1 : 0));
  for (const entry of entries) {
    await jest.advanceTimersByTimeAsync(2000);
    await second
      .getRepository()
      .mapStore.updateMap(pair.mapId, storedMap => putRecord(storedMap, entry));
  }

  expect(await secondVersions.listDescriptions()).toEqual([
    '3 branches removed, 1 sticker removed',
  ]);
});

it('restores records that were purged here, over the tombstones of another device', async () => {
  second.setText('A1', 'X');
  await waitForSync();
  firstVersions.deleteNode('A');
  await waitForSync();
  for (const dayCount of [31, 2]) {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await second.restartApp();
    await waitForSync();
  }
  await second.openMap();
  expect(second.getDocument().nodes.size).toBe(2);

  await secondVersions.restoreVersion(1);
  await waitForSync();
  expect(pair.getNotations()).toEqual(['R(A(A1 A2) B)', 'R(A(A1 A2) B)']);
});

it.each([
  ['a purge on another device', () => first.dispatch(purgeMap(pair.mapId))],
  [
    'the removal of synced maps',
    async () => {
      second.joinSpace(null);
      await second.dispatch(removeSyncedMaps(pair.space.id));
    },
  ],
])('deletes versions with %s', async (_name, removeMap) => {
  firstVersions.deleteNode('A');
  await waitForSync();
  expect(listVersionKeys(second)).not.toEqual([]);

  await removeMap();
  await waitForSync();
  expect(listVersionKeys(second)).toEqual([]);
});
