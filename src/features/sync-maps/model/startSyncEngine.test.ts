import { selectMapSummary } from '@entities/map/model/librarySlice';
import { addDocuments } from '@entities/map/model/libraryThunks';
import { generateDocument } from '@entities/map/testing/generateDocument';

import { createSyncedPair } from '../testing/createSyncedPair';
import { createTestDevice, waitForSync } from '../testing/createTestDevice';

const TEN_MINUTES_MS = 600_000;

let space, first, second, mapId;
beforeEach(async () => {
  ({ space, first, second, mapId } = await createSyncedPair('Trip(X)'));
});

async function addGeneratedMap(nodeCount) {
  const document = generateDocument({ nodeCount });
  await first.dispatch(addDocuments([document]));
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  return document.map.id;
}

async function countOperations(runAction) {
  Object.assign(space, { readCount: 0, writeCount: 0 });
  await runAction();
  await waitForSync();
  return [space.readCount, space.writeCount];
}

it.each([10, 1000])(
  'costs the same reads and writes in a space of %i nodes',
  async nodeCount => {
    await addGeneratedMap(nodeCount);
    await countOperations(first.restartApp);

    expect(await countOperations(first.restartApp)).toEqual([0, 0]);
    await first.openMap(mapId);
    await countOperations(() => first.setText('Trip', 'Tour'));
    // The Map record, the node unless it is new, and the listeners of both devices.
    expect(await countOperations(() => first.addNode('X', 'Visa'))).toEqual([
      3, 1,
    ]);
    expect(await countOperations(() => first.setText('Visa', 'Hotel'))).toEqual(
      [4, 1],
    );
    expect(second.getNotation()).toBe('Tour(X(Hotel))');
  },
);

it('coalesces keystrokes into few writes', async () => {
  const [, writeCount] = await countOperations(async () => {
    for (let text = 'X'; text.length <= 20; text += 'x') {
      first.setText(text, `${text}x`);
      await jest.advanceTimersByTimeAsync(100);
    }
  });

  expect(writeCount).toBeLessThanOrEqual(6);
  expect(second.getNotation()).toBe(first.getNotation());
});

it('reports the progress of large transfers, and opens a map only when complete', async () => {
  const mapId = await addGeneratedMap(600);
  const third = await createTestDevice();
  third.joinSpace(space);
  await jest.advanceTimersByTimeAsync(100);
  expect(selectMapSummary(third.getState(), mapId).isLoading).toBe(true);
  await third.openMap(mapId);
  expect(third.getDocument()).toBeNull();

  await waitForSync();
  expect(third.getDocument().nodes.size).toBe(600);
  for (const [device, direction] of [
    [first, 'upload'],
    [third, 'download'],
  ]) {
    const fractions = device.statuses
      .filter(({ progress }) => progress?.direction === direction)
      .map(({ progress }) => progress.completedCount / progress.totalCount);
    expect(new Set(fractions).size).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort());
    expect(device.statuses.at(-1)).toMatchObject({
      phase: 'synced',
      progress: null,
    });
  }
});

it('downloads a commit whose syncedAt is before the stored cursor', async () => {
  second.setOnline(false);
  first.setText('X', 'Slow');
  await waitForSync();
  space.documents.get(`nodes/${first.getId('Slow')}`).syncedAt =
    Date.UTC(2027, 0, 1) - 60_000;
  second.setOnline(true);
  await waitForSync();

  expect(second.getNotation()).toBe('Trip(Slow)');
});

it('backs off while the server is unreachable, and keeps the queue across a restart', async () => {
  const getLatency = jest.spyOn(first.connection, 'getLatency');
  first.connection.setConnected(false);
  getLatency.mockClear();
  first.setText('X', 'Visa');
  await waitForSync();
  expect(first.getPhase()).toBe('offline');
  expect(getLatency.mock.calls.length).toBeGreaterThanOrEqual(7);
  expect(getLatency.mock.calls.length).toBeLessThanOrEqual(8);

  await first.restartApp();
  await waitForSync();
  expect(first.statuses.at(-1).lastSyncedAt).toBeLessThan(Date.now() - 240_000);
  first.connection.setConnected(true);
  await waitForSync();
  expect([first.getPhase(), second.getNotation()]).toEqual([
    'synced',
    'Trip(Visa)',
  ]);
});

it.each([0, 1, 2])(
  'syncs a new map when write %i succeeds but reports a failure',
  async faultIndex => {
    let writeIndex = 0;
    first.getStorage().getWriteFault = () =>
      writeIndex++ === faultIndex ? 'after' : null;
    first.createMap('Exam');
    await waitForSync();

    expect(second.listTitles()).toEqual(['Exam', 'Trip']);
    expect([first.getPhase(), first.countUnsentRecords()]).toEqual([
      'synced',
      0,
    ]);
  },
);

it('reports a denial and keeps the unsent edit', async () => {
  first.connection.isAuthorized = false;
  first.setText('X', 'Visa');
  await waitForSync();

  expect([first.getPhase(), first.countUnsentRecords()]).toEqual(['denied', 1]);
});
