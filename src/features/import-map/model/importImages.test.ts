/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@entities/scene/testing/setUpSkia';

import { zipSync } from 'fflate';

import { getTree } from '@entities/map/lib/buildTree';
import { readImages } from '@features/export-map/lib/readImages';
import { serializeMapJson } from '@features/export-map/lib/serializeMapJson';
import { shareBackup } from '@features/export-map/model/shareBackup';
import { addExif } from '@shared/lib/images/testing/addExif';
import { createTestImage } from '@shared/lib/images/testing/createTestImage';
import { createInputFile } from '@shared/services/files/testing/createMemoryFileService';

import { createImportHarness } from '../testing/createImportHarness';

const jpeg = createTestImage(400, 200, 'JPEG');
const dataUri = `data:image/jpeg;base64,${jpeg.toString('base64')}`;

const createArchive = entries =>
  zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, content]) => [
        name,
        Uint8Array.from(Buffer.from(content)),
      ]),
    ),
  );
const describeNodes = document =>
  getTree(document).nodes.map(
    ({ record: { text, imageId, imageWidth, imageHeight } }) =>
      imageId ? `${text}<${imageWidth}×${imageHeight}>` : text,
  );

async function createSource() {
  const harness = await createImportHarness();
  const { documents } = await harness.importFile(
    'a.md',
    `# Trip ![](${dataUri})`,
  );
  const tree = getTree(documents[0]);
  const { imageId } = tree.root.record;
  return {
    ...harness,
    tree,
    imageId,
    imageUris: await readImages(harness.imageStore, [imageId]),
  };
}

it('keeps the embedded images of an Xmind file, and counts the others', async () => {
  const attached = ['a.jpg', 'a.jpg', 'damaged.png', 'absent.png']
    .map(name => `xap:resources/${name}`)
    .concat('https://example.com/a.png')
    .map((src, index) => ({
      id: `${index}`,
      title: `T${index}`,
      image: { src },
    }));
  const { importFile } = await createImportHarness();

  const { documents, omissions } = await importFile(
    'a.xmind',
    createArchive({
      'content.json': JSON.stringify([
        { rootTopic: { id: 'root', title: 'Trip', children: { attached } } },
      ]),
      'resources/a.jpg': jpeg,
      'resources/damaged.png': 'text',
    }),
  );

  expect(describeNodes(documents[0])).toEqual([
    'Trip',
    'T0<156×78>',
    'T1<156×78>',
    'T2',
    'T3',
    'T4',
  ]);
  expect(omissions).toEqual(['image', 'image', 'image']);
});

it('puts further images of a Markdown item on children', async () => {
  const { importFile } = await createImportHarness();
  const pages = createArchive({
    'Trip.md': `# Trip\n- Sea ![](Trip/my%20sea.jpg) ![](${dataUri})`,
    'Trip/my sea.jpg': jpeg,
  });

  const { documents } = await importFile(
    'a.zip',
    createArchive({ 'Part-1.zip': pages }),
  );

  expect(describeNodes(documents[0])).toEqual([
    'Trip',
    'Sea<156×78>',
    '<156×78>',
  ]);
});

it('keeps 200 images of a map', async () => {
  const { importFile } = await createImportHarness();

  const { documents, omissions } = await importFile(
    'a.md',
    `- A ![](${dataUri})\n`.repeat(202),
  );

  expect(getTree(documents[0]).root.subtree.imageCount).toBe(200);
  expect(omissions).toEqual(['image', 'image']);
});

it('adds no map when an image cannot be stored', async () => {
  const { importFile, services } = await createImportHarness();
  services.storage.getWriteFault = jest.fn().mockReturnValueOnce('before');

  expect(await importFile('a.md', `# Trip ![](${dataUri})`)).toMatchObject({
    mapIds: [],
    failures: [{ reason: 'storageFull' }],
  });
});

it('restores images unchanged from a backup, and from JSON of over 50 MB', async () => {
  const { store, sharedFiles, tree, imageId, imageUris } = await createSource();
  await store.dispatch(shareBackup(() => {}));

  for (const file of [
    createInputFile('a.zip', sharedFiles[0].content),
    {
      ...createInputFile('a.json', serializeMapJson(tree, imageUris)),
      byteCount: 81e6,
    },
  ]) {
    const { runImport, imageStore } = await createImportHarness();
    const { documents } = await runImport(file);

    expect(describeNodes(documents[0])).toEqual(['Trip<156×78>']);
    expect(await imageStore.readImage(imageId)).toBe(imageUris.get(imageId));
  }
});

it('re-encodes a JSON image with metadata, and never overwrites a stored image', async () => {
  const source = await createSource();
  const { tree, imageId, imageUris } = source;
  const target = await createImportHarness();
  const json = serializeMapJson(
    tree,
    new Map([
      [
        imageId,
        `data:image/jpeg;base64,${addExif(jpeg, '35.68N').toString('base64')}`,
      ],
    ]),
  );

  await source.importFile('a.json', json);
  await target.importFile('a.json', json);

  expect(await source.imageStore.readImage(imageId)).toBe(
    imageUris.get(imageId),
  );
  const [, base64] = (await target.imageStore.readImage(imageId)).split(',');
  expect(Buffer.from(base64, 'base64').includes('35.68N')).toBe(false);
});
