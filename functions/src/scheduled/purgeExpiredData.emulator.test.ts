import { Query } from 'firebase-admin/firestore';

import { COLLECTION_NAMES } from '@abstract/records/constants';
import { PAIR_CODE_LIFETIME_MS } from '@abstract/spaces/pairCode';

import indexConfiguration from '../../../firestore.indexes.json';
import { PAGE_SIZE, processInPages } from '../database/processInPages';
import {
  createTestServer,
  formatDay,
  getDayTime,
} from '../testing/createTestServer';

// A device's clock sets `deletedAt`, so retention must not depend on it.
const tombstone = { deletedAt: formatDay(-500) };

let server;
beforeEach(() => {
  server = createTestServer();
});

async function writeRecords(fieldsByPath) {
  const batch = server.firestore.batch();
  for (const [path, fields] of Object.entries(fieldsByPath)) {
    batch.set(server.firestore.doc(`spaces/${path}`), {
      deletedAt: null,
      syncedAt: new Date(getDayTime(0)),
      ...fields,
    });
  }
  await batch.commit();
}

async function listRecordPaths() {
  const snapshots = await Promise.all(
    [...COLLECTION_NAMES, 'images'].map(name =>
      server.firestore.collectionGroup(name).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ ref }) => ref.path.replace('spaces/', '')),
  );
}

async function runJobAt(time) {
  server.clock.time = time;
  await server.functions.purgeExpiredData.run({});
  return listRecordPaths();
}

const createNodes = (count, fields) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`a/nodes/${index}`, fields]),
  );

it('deletes tombstones 30 days after syncedAt, across pages', async () => {
  await writeRecords({
    ...createNodes(PAGE_SIZE + 1, tombstone),
    'a/maps/live': {},
    'a/nodes/live': {},
    'b/decorations/deleted': tombstone,
    'b/relations/deleted': { deletedAt: formatDay(500) },
    'b/relations/recent': { ...tombstone, syncedAt: new Date(getDayTime(1)) },
  });

  expect(await runJobAt(getDayTime(30) - 1)).toHaveLength(PAGE_SIZE + 6);
  expect(await runJobAt(getDayTime(30))).toEqual([
    'a/maps/live',
    'a/nodes/live',
    'b/relations/recent',
  ]);
});

it('delays the purge by no more than the clock of the device was ahead', async () => {
  await writeRecords({ 'a/nodes/deleted': { deletedAt: formatDay(2) } });

  expect(await runJobAt(getDayTime(1))).toHaveLength(1);
  expect(await runJobAt(getDayTime(32))).toEqual([]);
});

it.each(COLLECTION_NAMES)(
  'indexes no field of %s across spaces that an edit changes',
  collection => {
    const fieldPaths = indexConfiguration.fieldOverrides
      .filter(
        ({ collectionGroup, indexes }) =>
          collectionGroup === collection &&
          indexes.some(({ queryScope }) => queryScope === 'COLLECTION_GROUP'),
      )
      .map(({ fieldPath }) => fieldPath);

    expect(indexConfiguration.indexes).toEqual([]);
    expect(fieldPaths).toEqual(
      collection === 'maps' ? ['deletedAt', 'purgeRequestedAt'] : ['deletedAt'],
    );
  },
);

describe('the records of a deleted map', () => {
  const unrelatedPaths = ['a/nodes/other-map', 'b/nodes/other-space'];
  beforeEach(() =>
    writeRecords({
      'a/nodes/node': { mapId: 'map' },
      'a/decorations/note': { mapId: 'map' },
      'a/relations/relation': { mapId: 'map' },
      'a/images/map.image': { id: 'image', mapId: 'map' },
      'a/nodes/other-map': { mapId: 'other' },
      'b/nodes/other-space': { mapId: 'map' },
    }),
  );

  it('are deleted with the map after 30 days', async () => {
    await writeRecords({
      'a/maps/map': { ...tombstone, purgeRequestedAt: null },
    });

    expect(await runJobAt(getDayTime(30) - 1)).toHaveLength(7);
    expect(await runJobAt(getDayTime(30))).toEqual(unrelatedPaths);
  });

  it('are deleted on a purge request, while the tombstone stays 30 days', async () => {
    await writeRecords({
      'a/maps/map': { ...tombstone, purgeRequestedAt: formatDay(0) },
    });

    expect(await runJobAt(getDayTime(0))).toEqual([
      'a/maps/map',
      ...unrelatedPaths,
    ]);
    expect(await runJobAt(getDayTime(30))).toEqual(unrelatedPaths);
  });

  it.each(['a/maps/map', 'a/nodes/node'])(
    'survive when %s is restored after the job has read it',
    async path => {
      await writeRecords({ 'a/maps/map': {}, [path]: tombstone });
      const expectedPaths = await listRecordPaths();
      const runQuery = Query.prototype.get;
      const querySpy = jest
        .spyOn(Query.prototype, 'get')
        .mockImplementation(async function () {
          const snapshot = await runQuery.call(this);
          if (!snapshot.empty) {
            querySpy.mockRestore();
            await writeRecords({ [path]: {} });
          }
          return snapshot;
        });

      expect(await runJobAt(getDayTime(30))).toEqual(expectedPaths);
    },
  );
});

it('deletes, within 16 days, the old images that no node of their map names', async () => {
  await writeRecords({
    'a/nodes/node': { mapId: 'map', imageId: 'used' },
    'a/images/map.used': { id: 'used', mapId: 'map' },
    'a/images/copy.used': { id: 'used', mapId: 'copy' },
    'b/images/map.used': { id: 'used', mapId: 'map' },
    'a/images/map.0': { id: '0', mapId: 'map' },
    'a/images/map.Z': { id: 'Z', mapId: 'map' },
    'a/images/map.new': {
      id: 'new',
      mapId: 'map',
      syncedAt: new Date(getDayTime(20)),
    },
  });

  for (let day = 30; day < 46; day++) {
    await runJobAt(getDayTime(day));
  }

  expect(await listRecordPaths()).toEqual([
    'a/nodes/node',
    'a/images/map.new',
    'a/images/map.used',
  ]);
});

it('deletes the images of a deleted space', async () => {
  await writeRecords({ 'a/images/map.image': {}, 'b/images/map.image': {} });

  await server.functions.deleteSpaceRecords.run({ params: { spaceId: 'a' } });

  expect(await listRecordPaths()).toEqual(['b/images/map.image']);
});

it('deletes expired pair codes and rate limit windows', async () => {
  const device = await server.createAnonymousDevice();
  const { code } = await device.call('createPairCode');
  const readDocuments = () =>
    Promise.all(
      [`pairCodes/${code}`, `rateLimits/createPairCode:${device.uid}`].map(
        server.readDocument,
      ),
    );

  await runJobAt(getDayTime(0) + PAIR_CODE_LIFETIME_MS - 1);
  expect(await readDocuments()).not.toContain(undefined);
  await runJobAt(getDayTime(0) + PAIR_CODE_LIFETIME_MS);
  expect(await readDocuments()).toEqual([undefined, undefined]);
});

it('processes the remaining pages before it reports a failure', async () => {
  await writeRecords(createNodes(PAGE_SIZE + 1, {}));
  const processDocument = jest
    .fn()
    .mockResolvedValue(undefined)
    .mockRejectedValueOnce(new Error('unavailable'));

  await expect(
    processInPages(
      server.firestore.collection('spaces/a/nodes'),
      processDocument,
    ),
  ).rejects.toThrow('failed for 1 documents');
  expect(processDocument).toHaveBeenCalledTimes(PAGE_SIZE + 1);
});
