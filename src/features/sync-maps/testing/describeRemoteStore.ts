import { COLLECTION_NAMES } from '@abstract/records/constants';
import { getRecordKey } from '@entities/map/api/store/storedMap';
import { listRecordEntries } from '@entities/map/lib/mapDocument';
import {
  createTestDocument,
  generateDocument,
} from '@entities/map/testing/generateDocument';

export const TEST_PAGE_SIZE = 8;
const FUTURE_TIME = Date.UTC(3000, 0, 1);

const offset = { dx: -1.5, dy: 2 };
const entries = listRecordEntries(
  createTestDocument({
    root: {
      text: '東京 👩🏽‍🔬',
      children: ['A', 'B'].map(key => ({ key, text: key, children: [] })),
      decorations: [
        { ...offset, kind: 'note', text: 'Line\nbreak', color: 'pink' },
        { ...offset, kind: 'sticker', stickerId: 'star', color: 'ink' },
        {
          ...offset,
          kind: 'stroke',
          points: [0, 0.25],
          strokeTool: 'pen',
          color: 'red',
        },
      ],
    },
    relations: [{ fromKey: 'A', toKey: 'B', label: 'then' }],
  }),
);
const nodeEntry = entries.find(({ collection }) => collection === 'nodes');
const nodeKey = getRecordKey(nodeEntry);

const patchEntry = (entry, fields) => ({
  ...entry,
  record: { ...entry.record, ...fields },
});
const createVersion = year =>
  patchEntry(nodeEntry, { updatedAt: `${year}-01-01T00:00:00.000Z` });
const writeEntries = (store, newEntries) =>
  store.runTransaction([], () => newEntries);
const expectFailure = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ reason });

async function readEntries(store, keys) {
  let result;
  await store.runTransaction(keys, cloudEntries => {
    result = cloudEntries;
    return [];
  });
  return result;
}

async function fetchPages(
  store,
  collection,
  beforeTime = FUTURE_TIME,
  sinceTime = 0,
) {
  const pages = [];
  await store.fetchRecords(collection, { sinceTime, beforeTime }, async page =>
    pages.push(page.entries),
  );
  return pages;
}

/** Resolves to the first `count` current snapshots; `onFirst` runs after the first. */
function collectSnapshots(store, sinceTime, count = 1, onFirst = () => {}) {
  return new Promise((resolve, reject) => {
    const snapshots = [];
    const handleSnapshot = snapshot => {
      if (snapshot.state === 'current' && snapshots.push(snapshot) === 1) {
        onFirst();
      }
      if (snapshots.length === count) {
        unsubscribe();
        resolve(snapshots);
      }
    };
    const unsubscribe = store.subscribe(
      'nodes',
      sinceTime,
      handleSnapshot,
      reject,
    );
  });
}

/**
 * The contract of `RemoteStore`. `createSpace` resolves to the `store` of an
 * owner of a new free space, and the `deniedStore` of another user.
 */
export function describeRemoteStore(name, createSpace) {
  describe(name, () => {
    let store, deniedStore;
    beforeEach(async () => {
      ({ store, deniedStore } = await createSpace());
    });

    it('returns every kind of record as it was written', async () => {
      await writeEntries(store, entries);

      expect(
        await readEntries(store, [
          ...entries.map(getRecordKey),
          'nodes/missing',
        ]),
      ).toEqual(entries);
      const pages = await Promise.all(
        COLLECTION_NAMES.map(collection => fetchPages(store, collection)),
      );
      expect(new Set(pages.flat(2))).toEqual(new Set(entries));
    });

    it('stores an image once for each map', async () => {
      const key = { mapId: 'map', imageId: 'image' };
      const otherKey = { ...key, mapId: 'other' };
      const dataUri = 'data:image/png;base64,AP+A/w==';
      await store.writeImage(key, dataUri);

      expect(await store.hasImage(key)).toBe(true);
      expect(await store.readImage(key)).toBe(dataUri);
      expect(await store.hasImage(otherKey)).toBe(false);
      expect(await store.readImage(otherKey)).toBeNull();
      await expectFailure(store.writeImage(key, dataUri), 'refused');
    });

    it('counts and pages through a full commit, whose records share syncedAt', async () => {
      const [, ...nodeEntries] = listRecordEntries(
        generateDocument({ nodeCount: 20 }),
      );
      await store.runTransaction(
        nodeEntries.map(getRecordKey),
        () => nodeEntries,
      );

      const pages = await fetchPages(store, 'nodes');
      expect(pages.map(page => page.length)).toEqual([8, 8, 4]);
      expect(new Set(pages.flat())).toEqual(new Set(nodeEntries));
      expect(await store.countRecords('nodes', 0)).toBe(20);
    });

    it('splits records between pages and listeners at the same time', async () => {
      const serverTime = await store.getServerTime();
      await writeEntries(store, [nodeEntry]);
      const [{ latestSyncedAt }] = await collectSnapshots(store, serverTime);
      const time = Math.floor(latestSyncedAt);

      expect(await fetchPages(store, 'nodes', time)).toEqual([[]]);
      expect(await collectSnapshots(store, time)).toMatchObject([
        { keys: [nodeKey] },
      ]);
      expect(await fetchPages(store, 'nodes', time + 2)).toEqual([[nodeEntry]]);
      expect(await collectSnapshots(store, time + 2)).toMatchObject([
        { keys: [] },
      ]);
      for (const [sinceTime, expectedEntries] of [
        [time, [nodeEntry]],
        [time + 1, []],
      ]) {
        expect(
          await fetchPages(store, 'nodes', FUTURE_TIME, sinceTime),
        ).toEqual([expectedEntries]);
        expect(await store.countRecords('nodes', sinceTime)).toBe(
          expectedEntries.length,
        );
      }
    });

    it('reports only the changed records after the first snapshot', async () => {
      await writeEntries(store, entries);
      let write;
      const snapshots = await collectSnapshots(store, 0, 2, () => {
        write = writeEntries(store, [createVersion(2100)]);
      });
      await write;

      expect(snapshots[0].entries).toHaveLength(3);
      expect(snapshots[1].entries).toEqual([createVersion(2100)]);
    });

    it.each([
      ['stale', createVersion(2000)],
      ['malformed', patchEntry(nodeEntry, { text: 'x'.repeat(501) })],
      ['Plus', patchEntry(entries[0], { paperType: 'dot' })],
    ])(
      'refuses a whole commit that contains a %s record',
      async (_kind, entry) => {
        await writeEntries(store, [nodeEntry]);

        await expectFailure(
          writeEntries(store, [patchEntry(nodeEntry, { id: 'valid' }), entry]),
          'refused',
        );
        expect(await store.readRecords([nodeKey, 'nodes/valid'])).toEqual([
          nodeEntry,
        ]);
      },
    );

    it('never commits two transactions on the same version', async () => {
      await writeEntries(store, [nodeEntry]);
      const outcomes = await Promise.all(
        [2100, 2101, 2102].map(year => {
          let baseTimestamp;
          return store
            .runTransaction([nodeKey], ([{ record }]) => {
              baseTimestamp = record.updatedAt;
              return [createVersion(year)];
            })
            .then(
              () => baseTimestamp,
              error => error.reason,
            );
        }),
      );

      expect(
        outcomes.filter(outcome => outcome === nodeEntry.record.updatedAt),
      ).toHaveLength(1);
      outcomes.forEach(outcome => expect(outcome).toMatch(/^refused$|Z$/));
    });

    it('denies every read by another user', async () => {
      await expectFailure(readEntries(deniedStore, [nodeKey]), 'denied');
      await expectFailure(fetchPages(deniedStore, 'nodes'), 'denied');
      await expectFailure(deniedStore.countRecords('nodes', 0), 'denied');
      await expectFailure(collectSnapshots(deniedStore, 0), 'denied');
    });
  });
}
