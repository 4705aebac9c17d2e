import { addDocuments } from '@entities/map/model/libraryThunks';
import { generateDocument } from '@entities/map/testing/generateDocument';

import { createSyncedPair } from '../../testing/createSyncedPair';
import { createTestDevice, waitForSync } from '../../testing/createTestDevice';
import { CURSOR_OVERLAP_MS } from './watchCollection';

const NODE_COUNT = 1000;

let space, first, second, mapId, uploadTime;
beforeEach(async () => {
  ({ space, first, second, mapId } = await createSyncedPair('Trip(X Y)'));
  uploadTime = Date.now();
});

async function uploadLargeMap() {
  await first.dispatch(
    addDocuments([generateDocument({ nodeCount: NODE_COUNT })]),
  );
  await jest.advanceTimersByTimeAsync(5000);
}

const countListenerDocuments = ({ connection }) =>
  [...connection.listenerQueries].flatMap(runQuery => runQuery()).length;

/** Commits a new version of the node with `text`, requested at `uploadTime`. */
function commitLate(text, fields) {
  const { entry } = space.documents.get(`nodes/${first.getId(text)}`);
  const updatedAt = new Date().toISOString();
  space.commitEntries(
    [{ ...entry, record: { ...entry.record, updatedAt, ...fields } }],
    uploadTime,
  );
}

it('keeps no bulk upload in the listeners of its sender, its receiver or a new device', async () => {
  await uploadLargeMap();
  const third = await createTestDevice();
  third.joinSpace(space);
  await jest.advanceTimersByTimeAsync(5000);
  await third.openMap(mapId);
  first.setText('X', 'Visa');
  await jest.advanceTimersByTimeAsync(1000);

  // Both Map records and the edited node.
  expect([first, second, third].map(countListenerDocuments)).toEqual([3, 3, 3]);
  expect([second.getNotation(), third.getNotation()]).toEqual([
    'Trip(Visa Y)',
    'Trip(Visa Y)',
  ]);
});

it('downloads a late commit that the new listener does not match', async () => {
  await uploadLargeMap();
  commitLate('X', { text: 'Late' });
  await jest.advanceTimersByTimeAsync(CURSOR_OVERLAP_MS);

  expect(second.getNotation()).toBe('Trip(Late Y)');
});

it('holds the stored cursor back until it has fetched the gap', async () => {
  await uploadLargeMap();
  commitLate('X', { text: 'Late' });
  // The timer of the gap does not run while the app is suspended.
  jest.setSystemTime(Date.now() + 2 * CURSOR_OVERLAP_MS);
  first.setText('Y', 'Visa');
  await jest.advanceTimersByTimeAsync(1000);
  expect(second.getNotation()).toBe('Trip(X Visa)');

  await second.restartApp();
  await jest.advanceTimersByTimeAsync(5000);
  await second.openMap(mapId);
  expect(second.getNotation()).toBe('Trip(Late Visa)');
});

it('keeps a listener whose stream is behind the server', async () => {
  await first.dispatch(
    addDocuments([generateDocument({ nodeCount: NODE_COUNT })]),
  );
  await jest.advanceTimersByTimeAsync(1000);
  const { getLatency } = second.connection;
  second.connection.getLatency = () => 10_000;
  commitLate('X', { id: 'late', text: 'Late', order: 9999 });
  second.connection.getLatency = getLatency;
  await jest.advanceTimersByTimeAsync(15_000);

  expect(second.getNotation()).toBe('Trip(X Y Late)');
  expect(countListenerDocuments(second)).toBe(2);
});

it('reads a gap once on each device, and not again at launch', async () => {
  await uploadLargeMap();
  space.readCount = 0;
  await jest.advanceTimersByTimeAsync(3 * CURSOR_OVERLAP_MS);
  expect(space.readCount).toBe(2 * (NODE_COUNT + 3));

  space.readCount = 0;
  await second.restartApp();
  await waitForSync();
  // Both Map records.
  expect(space.readCount).toBe(2);
});
