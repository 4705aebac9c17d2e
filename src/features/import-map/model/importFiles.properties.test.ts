import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import {
  MAP_FONTS,
  MARKER_COLORS,
  PAPER_TYPES,
  STICKER_IDS,
} from '@abstract/records/constants';
import { schemaByCollection } from '@abstract/records/schemas';
import { setLapsedEntitlement } from '@entities/entitlement/testing/setLapsedEntitlement';
import { buildTree } from '@entities/map/lib/buildTree';
import {
  applyRecordEntries,
  listRecordEntries,
} from '@entities/map/lib/mapDocument';
import { addDocuments, deleteMap } from '@entities/map/model/libraryThunks';
import { createTestDocument } from '@entities/map/testing/generateDocument';
import { serializeMapJson } from '@features/export-map/lib/serializeMapJson';
import { shareBackup } from '@features/export-map/model/shareBackup';
import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';
import {
  createNode,
  createZip,
  outlineNodeArbitrary,
  textArbitrary,
} from '@shared/lib/outline/testing/outlineHelpers';

import { isZipArchive } from '../lib/zipArchive';
import { createImportHarness } from '../testing/createImportHarness';
import { describeContent, readFixture } from '../testing/documentContent';
import { MIND_MAP_FILES } from '../testing/mindMapFiles';
import { XMIND_JSON, XMIND_XML } from '../testing/xmindContents';

const coordinateArbitrary = fc
  .integer({ min: -9999, max: 9999 })
  .map(value => value / 7);
const decorationShape = {
  dx: coordinateArbitrary,
  dy: coordinateArbitrary,
  color: fc.constant('pink'),
};
const decorationArbitrary = fc.oneof(
  fc.record({
    ...decorationShape,
    kind: fc.constant('note'),
    text: textArbitrary,
  }),
  fc.record({
    ...decorationShape,
    kind: fc.constant('sticker'),
    stickerId: fc.constantFrom(...STICKER_IDS),
  }),
  fc.record({
    ...decorationShape,
    kind: fc.constant('stroke'),
    strokeTool: fc.constantFrom('pen', 'highlighter'),
    points: fc
      .array(fc.tuple(coordinateArbitrary, coordinateArbitrary), {
        minLength: 1,
      })
      .map(points => points.flat()),
  }),
);
const keyArbitrary = fc.constantFrom('a', 'b', 'c');
const rootChildArbitrary = fc.record({
  key: keyArbitrary,
  text: textArbitrary,
  markerColor: fc.constantFrom(null, ...MARKER_COLORS),
  collapsed: fc.boolean(),
  decorations: fc.array(decorationArbitrary, { maxLength: 1 }),
  children: fc.array(outlineNodeArbitrary, { maxLength: 2 }),
});
const documentArbitrary = fc
  .record({
    root: fc.record({
      text: textArbitrary,
      children: fc.array(rootChildArbitrary),
    }),
    relations: fc.array(
      fc.record({
        fromKey: keyArbitrary,
        toKey: keyArbitrary,
        label: fc.string({ unit: 'binary' }),
      }),
    ),
    style: fc.record({
      font: fc.constantFrom(...MAP_FONTS),
      paperType: fc.constantFrom(...PAPER_TYPES),
    }),
  })
  .map(createTestDocument);

async function createSubscriberHarness() {
  const harness = await createImportHarness();
  harness.store.dispatch(setLapsedEntitlement());
  return harness;
}

it('round-trips arbitrary documents through JSON', async () => {
  await fc.assert(
    fc.asyncProperty(documentArbitrary, async document => {
      const { importFile } = await createSubscriberHarness();
      const { documents } = await importFile(
        'a.json',
        serializeMapJson(buildTree(document)),
      );
      expect(documents.map(describeContent)).toEqual([
        describeContent(document),
      ]);
    }),
    { seed: 4, numRuns: 200 },
  );
});

it('exports no tombstone or device id, and re-parents the child of a tombstone', () => {
  const document = createTestDocument({
    root: createNode('Root', createNode('Deleted', createNode('Orphan'))),
  });
  const [root, { record }] = buildTree(document).nodes;
  const tombstone = {
    collection: 'nodes',
    record: { ...record, deletedAt: record.updatedAt },
  };
  const text = serializeMapJson(
    buildTree(applyRecordEntries(document, [tombstone])),
  );

  expect(text).not.toContain(record.updatedBy);
  expect(JSON.parse(text)).toMatchObject({
    schemaVersion: 1,
    nodes: [{ text: 'Root' }, { text: 'Orphan', parentId: root.id }],
  });
});

it('restores every live map of a backup on another device', async () => {
  const [deletedDocument, ...liveDocuments] = fc.sample(documentArbitrary, {
    seed: 4,
    numRuns: 40,
  });
  const source = await createImportHarness();
  await source.store.dispatch(
    addDocuments([deletedDocument, ...liveDocuments]),
  );
  await source.store.dispatch(deleteMap(deletedDocument.map.id));
  await source.store.dispatch(shareBackup(() => {}));

  const [{ name, content }] = source.sharedFiles;
  const { documents } = await (
    await createSubscriberHarness()
  ).importFile(name, content);
  expect(new Set(documents.map(describeContent))).toEqual(
    new Set(liveDocuments.map(describeContent)),
  );
});

it('restores a backup whose file and entry exceed MAX_IMPORT_BYTE_COUNT', async () => {
  const entries = unzipSync(readFixture('version-1-backup.zip'));
  const paddedEntry = new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1).fill(
    ' '.charCodeAt(0),
  );
  paddedEntry.set(entries['maps/2 Packing.json']);
  const content = zipSync(
    { ...entries, 'maps/2 Packing.json': paddedEntry },
    { level: 0 },
  );

  const { importFile } = await createImportHarness();
  expect((await importFile('renamed', content)).mapIds).toHaveLength(2);
});

it.each([
  ['a.json', readFixture('version-1-export.json')],
  ['a.zip', readFixture('version-1-backup.zip')],
  [
    'a.md',
    '---\ntitle: T\n---\n# A\n\n- *B* [c](https://d.example)\n  1. 計画\n\n```\ncode\n```\n| a |\n|---|',
  ],
  ['a.txt', 'A\n\t・B\n\t\t1. C'],
  [
    'a.opml',
    '<?xml version="1.0"?><opml><body><outline text="A&nbsp;" _note="N"><outline text="B"/></outline></body></opml>',
  ],
  [
    'a.mm',
    '<map><node ID="a" TEXT="A"><node><richcontent><p>B</p></richcontent><arrowlink DESTINATION="a"/></node></node></map>',
  ],
  ['a.csv', 'A,B\n,"C\nD"'],
  ['a.mmd', 'mindmap\n  a((A))\n    b["`**B**`"]\n    ::icon(star)'],
  ['a.puml', '@startmindmap\n* A\n**[#red]:B\nC;\n@endmindmap'],
  ['b.zip', createZip({ 'A.md': '[B](A/B.md)', 'A/B.md': '- C' }, 0)],
  ...Object.entries(MIND_MAP_FILES),
  ['json.xmind', createZip({ 'content.json': XMIND_JSON }, 0)],
  ['xml.xmind', createZip({ 'content.xml': XMIND_XML }, 0)],
])(
  'turns a mutated or truncated %s into valid maps or a named cause',
  async (name, content) => {
    const indexArbitrary = fc.noBias(fc.nat(Buffer.byteLength(content) - 1));
    const mutationArbitrary = fc.tuple(
      indexArbitrary,
      fc.oneof(fc.nat(255), fc.integer({ min: 32, max: 126 })),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(mutationArbitrary, { maxLength: 3 }),
        fc.oneof(fc.constant(undefined), indexArbitrary),
        fc.constantFrom(true, true, true, false),
        async (mutations, endIndex, mutatesEntry) => {
          const bytes = Buffer.from(content);
          // Within an entry, a mutation must get past the checksum to reach the reader.
          const entries =
            isZipArchive(bytes) && mutatesEntry && unzipSync(bytes);
          const target = entries ? Object.values(entries).at(-1) : bytes;
          mutations.forEach(
            ([index, byte]) => (target[index % target.length] = byte),
          );
          const { importFile, getMapCount } = await createImportHarness();
          const { failures, documents } = await importFile(
            name,
            (entries ? zipSync(entries) : bytes).subarray(0, endIndex),
          );

          expect(failures).toHaveLength(getMapCount() > 0 ? 0 : 1);
          // These two reasons are what an unexpected exception is reported as.
          expect(['unreadable', 'storageFull']).not.toContain(
            failures[0]?.reason,
          );
          for (const { collection, record } of documents.flatMap(
            listRecordEntries,
          )) {
            expect(
              schemaByCollection[collection].safeParse(record).error,
            ).toBeUndefined();
          }
        },
      ),
      { seed: 4, numRuns: 300 },
    );
  },
);
