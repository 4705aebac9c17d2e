import { COLLECTION_NAMES } from '@abstract/records/constants';
import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';
import {
  deleteNode,
  setMarkerColor,
} from '@entities/map/model/commands/nodeCommands';
import { createUpdate } from '@entities/map/model/commands/recordChanges';

import { parseCloudDocuments } from '../api/cloudDocuments';
import { createMemorySpace } from '../testing/createMemorySpace';
import { createSyncedPair } from '../testing/createSyncedPair';
import { createTestDevice, waitForSync } from '../testing/createTestDevice';
import fixture from '../testing/fixtures/version-1-space.json';

const parseDocuments = (collection, documents) =>
  parseCloudDocuments(
    collection,
    documents.map(data => ({ id: data.id, data: () => data })),
  );

let space, first, mapId;
beforeEach(async () => {
  ({ space, first, mapId } = await createSyncedPair('Root(X Y)'));
});

it('opens a space that release 1.0.0 wrote whole, and edits it', async () => {
  const oldSpace = createMemorySpace();
  for (const collection of COLLECTION_NAMES) {
    const { entries, hasNewerRecords } = parseDocuments(
      collection,
      fixture[collection],
    );
    expect(hasNewerRecords).toBeUndefined();
    oldSpace.commitEntries(entries, Date.now(), { schemaVersion: 1 });
  }
  const device = await createTestDevice();
  device.joinSpace(oldSpace);
  await waitForSync();
  await device.openMap();

  const documents = Object.values(fixture).flat();
  expect(device.getRecords()).toEqual(
    Object.fromEntries(
      documents.map(({ syncedAt, ...record }) => [record.id, record]),
    ),
  );
  device.runCommand(setMarkerColor(device.getId('Food'), 'blue'));
  await waitForSync();
  expect(oldSpace.writeCount).toBe(documents.length + 1);
});

it('reads what it can of a newer document, and reports the rest', () => {
  const [node] = fixture.nodes;
  const newerNode = {
    ...node,
    schemaVersion: RECORD_SCHEMA_VERSION + 1,
    extra: 1,
  };

  expect(parseDocuments('nodes', [newerNode])).toMatchObject({
    entries: [{ record: { text: node.text } }],
    hasNewerRecords: true,
  });
  expect(
    parseDocuments('nodes', [{ ...node, markerColor: 'gold' }]),
  ).toMatchObject({
    entries: [],
    hasNewerRecords: true,
  });
});

it('reads firstUpload from a newer Map document', () => {
  const firstUpload = { recordCount: 3, startTime: 1000 };
  const schemaVersion = RECORD_SCHEMA_VERSION + 1;
  const newerMap = { ...fixture.maps[0], schemaVersion, firstUpload };

  expect(parseDocuments('maps', [newerMap]).entries).toMatchObject([
    { firstUpload },
  ]);
});

it('keeps reporting a newer record, and keeps its edit queued', async () => {
  const { entry } = space.documents.get(`nodes/${first.getId('X')}`);
  space.commitEntries([entry], Date.now(), {
    schemaVersion: RECORD_SCHEMA_VERSION + 1,
  });
  first.setText('X', 'Held');
  first.setText('Y', 'Sent');
  await waitForSync();
  first.setOnline(false);
  await first.restartApp();
  await waitForSync();

  expect(first.statuses.at(-1).hasNewerRecords).toBe(true);
  expect(first.countUnsentRecords()).toBe(1);
});

describe('a device with format 1', () => {
  let oldDevice, nodeId;
  const getNode = device => device.getRecords()[nodeId];
  const expectedNode = expect.objectContaining({
    text: 'Old',
    rootChildColor: 'teal',
  });

  beforeEach(async () => {
    nodeId = first.getId('X');
    for (const { record } of first.getTree().root.children) {
      first.runCommand(context =>
        createUpdate(context, 'nodes', record, { rootChildColor: 'teal' }),
      );
    }
    oldDevice = await createTestDevice();
    oldDevice.connection.schemaVersion = 1;
    oldDevice.joinSpace(space);
    await waitForSync();
    await oldDevice.openMap(mapId);
    oldDevice.setText('X', 'Old');
    await jest.advanceTimersByTimeAsync(600_000);
  });

  it('sends its edit and downloads what it skipped once it is updated', async () => {
    oldDevice.joinSpace(space);
    await waitForSync();
    expect([first.getNotation(), oldDevice.countUnsentRecords()]).toEqual([
      'Root(X Y)',
      1,
    ]);

    await oldDevice.updateApp();
    await waitForSync();
    await oldDevice.openMap(mapId);
    expect(getNode(first)).toEqual(expectedNode);
    expect(oldDevice.getRecords()).toEqual(first.getRecords());
  });

  it.each([
    ['details', 'Unseen'],
    ['linkUrl', 'https://example.com/'],
    ['imageId', 'cat'],
  ])('deletes no %s that it could not show', async (field, value) => {
    first.runCommand(context =>
      createUpdate(context, 'nodes', getNode(first), { [field]: value }),
    );
    await waitForSync();
    oldDevice.runCommand(deleteNode(nodeId));
    await oldDevice.updateApp();
    await waitForSync();

    const { nodes, decorations } = first.getTree();
    expect([
      ...nodes.map(({ record }) => record[field]),
      ...decorations.map(({ record }) => record.text),
    ]).toContain(value);
  });

  it.each([
    ['details', 'Unseen', 'Typed'],
    ['linkUrl', 'https://unseen.example/', 'https://typed.example/'],
  ])(
    'overwrites no %s that it has yet to download after its update',
    async (field, unseenValue, typedValue) => {
      const setField = (device, value) =>
        device.runCommand(context =>
          createUpdate(context, 'nodes', getNode(device), { [field]: value }),
        );
      nodeId = first.getId('Y');
      setField(first, unseenValue);
      await waitForSync();
      oldDevice.joinSpace(space);
      await waitForSync();
      oldDevice.setOnline(false);
      await oldDevice.updateApp();
      await oldDevice.openMap(mapId);
      setField(oldDevice, typedValue);
      oldDevice.setOnline(true);
      await waitForSync();

      expect(getNode(first)[field]).toContain(typedValue);
      expect(JSON.stringify(first.getRecords())).toContain(unseenValue);
    },
  );

  it('erases no field by uploading the map to a new space', async () => {
    const newSpace = createMemorySpace();
    for (const device of [oldDevice, first]) {
      device.joinSpace(newSpace);
      await waitForSync();
    }

    expect(getNode(first)).toEqual(expectedNode);
    expect(
      newSpace.listEntries().filter(({ record }) => record.rootChildColor),
    ).toHaveLength(2);
  });
});
