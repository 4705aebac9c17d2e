import { unzipSync, zipSync } from 'fflate';

import { getTree } from '@entities/map/lib/buildTree';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import { selectDeletedMaps } from '@entities/map/model/librarySlice';
import {
  addDocuments,
  deleteMap,
  readDocument,
  renameMap,
} from '@entities/map/model/libraryThunks';
import { createTestDocument } from '@entities/map/testing/generateDocument';
import { serializeMapJson } from '@features/export-map/lib/serializeMapJson';
import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';
import {
  createNode,
  createZip,
} from '@shared/lib/outline/testing/outlineHelpers';

import { createImportHarness } from '../testing/createImportHarness';
import { readFixture } from '../testing/documentContent';

const BACKUP = readFixture('version-1-backup.zip');
const DOCUMENT = createTestDocument({
  root: createNode(
    'Trip',
    { ...createNode('Food', createNode('Rice')), key: 'food' },
    {
      ...createNode('Gear'),
      key: 'gear',
      decorations: [{ kind: 'note', text: 'Buy', color: 'pink', dx: 1, dy: 2 }],
    },
  ),
  relations: [{ fromKey: 'food', toKey: 'gear', label: 'needs' }],
});

function createBackup(...documents) {
  return createZip({
    'inksprig-backup.json': '{"schemaVersion":1}',
    ...Object.fromEntries(
      documents.map((document, index) => [
        `maps/${index}.json`,
        serializeMapJson(getTree(document), undefined, {
          hasReviewProgress: true,
        }),
      ]),
    ),
  });
}

it('adds nothing and asks nothing when a restore is repeated', async () => {
  const { importFile, getMapCount, confirmSubstitution } =
    await createImportHarness();
  await importFile('a.zip', BACKUP);
  await importFile('a.zip', BACKUP);

  expect(await importFile('a.zip', BACKUP)).toMatchObject({
    mapIds: [],
    skippedMapCount: 2,
    failures: [],
  });
  expect(getMapCount()).toBe(2);
  expect(confirmSubstitution).toHaveBeenCalledTimes(1);
});

it('completes an interrupted restore', async () => {
  const { importFile, getMapCount, reportProgress } =
    await createImportHarness();
  await new Promise(resolveInterruption => {
    reportProgress.mockImplementation(async () => {
      if (getMapCount() === 1) {
        await new Promise(() => resolveInterruption(null));
      }
    });
    void importFile('a.zip', BACKUP);
  });
  reportProgress.mockReset();

  expect((await importFile('a.zip', BACKUP)).skippedMapCount).toBe(1);
  expect(getMapCount()).toBe(2);
});

it('restores a deleted map, and keeps both versions of a changed one once', async () => {
  const { store, importFile, getMapCount } = await createImportHarness();
  const { mapIds } = await importFile('a.zip', BACKUP);
  await store.dispatch(renameMap(mapIds[0], 'Renamed'));
  await store.dispatch(deleteMap(mapIds[1]));

  expect((await importFile('a.zip', BACKUP)).mapIds).toHaveLength(2);
  expect((await importFile('a.zip', BACKUP)).mapIds).toHaveLength(0);
  expect(getMapCount()).toBe(3);
});

it.each([
  [0, 'nodes', { collapsed: true }],
  [1, 'nodes', { text: 'Tea' }],
  [1, 'nodes', { parentId: getTree(DOCUMENT).nodes[3].id }],
  [1, 'nodes', { deletedAt: DOCUMENT.map.createdAt }],
  [1, 'decorations', { dx: 0 }],
  [1, 'relations', { label: 'blocks' }],
])(
  'adds %d maps after a change to %s of %j',
  async (expectedCount, collection, patch) => {
    const { store, importFile } = await createImportHarness();
    const record =
      collection === 'nodes'
        ? getTree(DOCUMENT).nodes[2].record
        : [...DOCUMENT[collection].values()][0];
    await store.dispatch(
      addDocuments([
        applyRecordEntries(DOCUMENT, [
          { collection, record: { ...record, ...patch } },
        ]),
      ]),
    );

    const { mapIds, divergedMapCount } = await importFile(
      'a.zip',
      createBackup(DOCUMENT),
    );
    expect([mapIds.length, divergedMapCount]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  },
);

it('adds the notebook, pin and later reviews of a backup to an equal map', async () => {
  const { store, importFile, getMapCount } = await createImportHarness();
  const restoreBackup = (mapFields, reviewTimes) =>
    importFile(
      'a.zip',
      createBackup(
        applyRecordEntries(DOCUMENT, [
          { collection: 'maps', record: { ...DOCUMENT.map, ...mapFields } },
          ...reviewTimes.map((reviewTime, index) => ({
            collection: 'nodes',
            record: {
              ...getTree(DOCUMENT).nodes[index + 1].record,
              reviewState: {
                phase: 'review',
                stability: 3,
                difficulty: 5,
                dueDay: 3,
                reviewTime,
              },
            },
          })),
        ]),
      ),
    );
  const mapFields = {
    notebookName: 'Travel',
    notebookColor: 'sky',
    isPinned: true,
  };
  const { mapIds } = await restoreBackup({}, [20, 20]);

  expect(await restoreBackup(mapFields, [10, 30, 40])).toMatchObject({
    updatedMapCount: 1,
    skippedMapCount: 0,
  });
  expect(await restoreBackup({ notebookName: 'Work' }, [])).toMatchObject({
    updatedMapCount: 0,
    skippedMapCount: 1,
  });

  const { map, nodes } = getTree(await store.dispatch(readDocument(mapIds[0])));
  expect(map).toMatchObject(mapFields);
  expect(nodes.map(({ record }) => record.reviewState?.reviewTime)).toEqual([
    undefined,
    20,
    30,
    40,
  ]);
  expect(getMapCount()).toBe(1);
});

it('restores both of two equal maps', async () => {
  const { importFile, getMapCount } = await createImportHarness();
  await importFile('a.zip', createBackup(DOCUMENT));
  await importFile('a.zip', createBackup(DOCUMENT, DOCUMENT));
  expect(getMapCount()).toBe(2);
});

it('keeps the links between restored maps, also to a map that is restored again', async () => {
  const { store, importFile } = await createImportHarness();
  const backup = createBackup(
    createTestDocument({
      root: { ...createNode('Index'), linkedMapId: DOCUMENT.map.id },
    }),
    DOCUMENT,
  );
  const { mapIds } = await importFile('a.zip', backup);
  const readLink = async () =>
    getTree(await store.dispatch(readDocument(mapIds[0]))).root.record
      .linkedMapId;

  expect(await readLink()).toBe(mapIds[1]);
  expect((await importFile('a.zip', backup)).mapIds).toEqual([]);

  await store.dispatch(deleteMap(mapIds[1]));
  expect((await importFile('a.zip', backup)).mapIds).toEqual([
    await readLink(),
  ]);
});

it('leaves no map after a cancellation', async () => {
  const { store, importFile, getMapCount, reportProgress, controller } =
    await createImportHarness();
  reportProgress.mockImplementation(async () => {
    if (getMapCount() === 1) {
      controller.abort();
    }
  });
  await importFile('a.zip', BACKUP);

  expect(controller.signal.aborted).toBe(true);
  expect(getMapCount()).toBe(0);
  expect(selectDeletedMaps(store.getState())).toEqual([]);
});

it('refuses a backup whose entries expand further than maps can', async () => {
  const { importFile } = await createImportHarness();
  const bytes = Buffer.from(zipSync(unzipSync(BACKUP), { level: 0 }));
  const originalSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(MAX_IMPORT_BYTE_COUNT, originalSizeOffset);
  expect((await importFile('a.zip', bytes)).failures).toMatchObject([
    { reason: 'sizeLimit' },
  ]);
});
