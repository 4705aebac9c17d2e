import { MAX_NODE_COUNT } from '@abstract/records/limits';
import { setLapsedEntitlement } from '@entities/entitlement/testing/setLapsedEntitlement';
import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';
import { createZip } from '@shared/lib/outline/testing/outlineHelpers';
import { createInputFile } from '@shared/services/files/testing/createMemoryFileService';

import { createImportHarness } from '../testing/createImportHarness';
import { describeContent, readFixture } from '../testing/documentContent';
import { XMIND_JSON } from '../testing/xmindContents';

const EXPORT_TEXT = readFixture('version-1-export.json').toString();

const createExport = fields =>
  JSON.stringify({ ...JSON.parse(EXPORT_TEXT), ...fields });

const LATIN1_OPML =
  '<?xml version="1.0" encoding="ISO-8859-1"?><opml><body><outline text="café"/></body></opml>';

const VERSION_1_CONTENT = {
  map: {
    title: '京都 trip',
    layout: 'balanced',
    wobble: 72,
    font: 'kalam',
    paperType: 'dot',
    paperColor: 'mint',
  },
  nodes: [
    { text: 'Kyoto', depth: 0, decorations: [{ stickerId: 'cat', dy: -80 }] },
    {
      text: 'Temples',
      depth: 1,
      markerColor: 'red',
      decorations: [{ text: 'Opens at 9', color: 'pink' }],
    },
    {
      text: '金閣寺',
      depth: 2,
      offsetX: 24,
      decorations: [{ strokeTool: 'pen', points: [0, 0, 30.5, 2, 60, -1] }],
    },
    { text: 'Food\nand drink', depth: 1, side: 'L', collapsed: true },
    { text: 'Tea 🍵', depth: 2, markerColor: 'lime' },
  ],
  relations: new Set([[2, 3, 'same day']]),
};

it.each([
  ['version-1-export.json', ['京都 trip']],
  ['version-1-backup.zip', ['京都 trip', 'Packing']],
])('opens %s', async (name, expectedTitles) => {
  const { store, importFile, confirmSubstitution } =
    await createImportHarness();
  store.dispatch(setLapsedEntitlement());
  const { documents } = await importFile(name, readFixture(name));

  expect(documents.map(document => document.map.title)).toEqual(expectedTitles);
  expect(describeContent(documents[0])).toMatchObject(VERSION_1_CONTENT);
  expect(confirmSubstitution).not.toHaveBeenCalled();
});

it('converts a timestamp with an offset to UTC', async () => {
  const { importFile } = await createImportHarness();
  const text = EXPORT_TEXT.replace('T08:00:00.000Z', ' 17:00:00+09:00');
  const { documents } = await importFile('Trip.json', text);
  expect(documents[0].map.createdAt).toBe('2026-01-02T08:00:00.000Z');
});

it('resets coordinates that no export could contain', async () => {
  const { importFile } = await createImportHarness();
  const json = JSON.parse(EXPORT_TEXT);
  json.nodes[2].offsetY = 1e308;
  Object.assign(json.decorations[2], { dx: -1e308, points: [1, 2, 1e308, 4] });
  const { documents } = await importFile('Trip.json', JSON.stringify(json));
  expect(describeContent(documents[0]).nodes[2]).toMatchObject({
    offsetX: 24,
    offsetY: 0,
    decorations: [{ dx: 0, points: [1, 2, 0, 4] }],
  });
});

it('gives each import of one file its own ids', async () => {
  const { runImport, getMapCount } = await createImportHarness();
  const file = createInputFile('Trip.json', EXPORT_TEXT);
  const { documents } = await runImport(file, file);
  const ids = documents.flatMap(({ map, nodes, decorations, relations }) => [
    map.id,
    ...nodes.keys(),
    ...decorations.keys(),
    ...relations.keys(),
  ]);

  expect(getMapCount()).toBe(2);
  expect(new Set(ids).size).toBe(20);
  expect(ids.filter(id => EXPORT_TEXT.includes(id))).toEqual([]);
});

it('substitutes Plus content only after a user who never had Plus confirms', async () => {
  const { importFile, confirmSubstitution, getMapCount } =
    await createImportHarness();
  confirmSubstitution.mockResolvedValueOnce(false);
  await importFile('Trip.json', EXPORT_TEXT);
  expect(getMapCount()).toBe(0);

  const { documents } = await importFile('Trip.json', EXPORT_TEXT);
  const { map, nodes } = describeContent(documents[0]);
  expect(map).toMatchObject({ paperType: 'grid', paperColor: 'cream' });
  expect(nodes[0].decorations).toMatchObject([{ stickerId: 'star', dy: -80 }]);
});

it.each([
  ['Plan v1.2.txt', 'A\nB', ['Plan v1.2']],
  ['Plan.MD', '\uFEFF# Heading\r\n- A', ['Heading']],
  [
    'export',
    '<opml><head><title>Title</title></head><body><outline/><outline/></body></opml>',
    ['Title'],
  ],
  ['Plan.xmind', createZip({ 'content.json': XMIND_JSON }), ['Trip', 'Budget']],
])('names the maps of %s', async (name, content, expectedTitles) => {
  const { importFile } = await createImportHarness();
  const { documents } = await importFile(name, content);
  expect(documents.map(document => document.map.title)).toEqual(expectedTitles);
});

it.each([
  [{ reason: 'empty' }, 'a.md', ' \n'],
  [{ reason: 'empty' }, 'a.opml', '<opml><body/></opml>'],
  [{ reason: 'encoding' }, 'a.txt', Buffer.from('café au lait', 'latin1')],
  [{ reason: 'encoding' }, 'a.txt', Buffer.from('Trip', 'utf16le')],
  [
    { reason: 'unsupportedFormat' },
    'a.png',
    Buffer.from([0x89, 0x50, 0x4e, 0x47]),
  ],
  [{ reason: 'unsupportedFormat' }, 'a.json', '{"name":"package"}'],
  [{ reason: 'encodingDeclaration' }, 'a.opml', LATIN1_OPML],
  [{ reason: 'unsupportedFormat' }, 'a.ics', 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
  [{ reason: 'unsupportedFormat' }, 'event', 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
  [{ reason: 'unsupportedFormat' }, 'a.drawio', '<mxfile><diagram/></mxfile>'],
  [{ reason: 'unsupportedFormat' }, 'a.html', '<!-- saved -->\n<html></html>'],
  [{ reason: 'unsupportedFormat' }, 'a.py', 'def run():\n  pass'],
  [{ reason: 'unsupportedFormat' }, 'a.mmd', 'flowchart LR\n  a --> b'],
  [{ reason: 'unsupportedFormat' }, 'a.puml', '@startuml\na -> b\n@enduml'],
  [
    { reason: 'unsupportedFormat' },
    'a.docx',
    createZip({ 'word/document.xml': '<document/>' }),
  ],
  [{ reason: 'corrupt', lineNumber: 2 }, 'a.csv', 'a,b\nc,"d\ne,f'],
  [
    { reason: 'nodeCountLimit' },
    'a.json',
    createExport({ nodes: Array(MAX_NODE_COUNT + 1).fill({}) }),
  ],
  [
    { reason: 'nodeCountLimit' },
    'a.json',
    `{"nodes":[${'{},'.repeat(1_000_000)}`,
  ],
  [
    { reason: 'corrupt', fieldPath: 'relations[0].id' },
    'a.json',
    createExport({ relations: Array(100_000).fill({}) }),
  ],
  [{ reason: 'newerVersion' }, 'a.json', '{"schemaVersion":2}'],
  [
    { reason: 'newerVersion' },
    'a.zip',
    createZip({ 'inksprig-backup.json': '{"schemaVersion":2}' }),
  ],
  [{ reason: 'corrupt' }, 'a.json', EXPORT_TEXT.slice(0, 500)],
  [{ reason: 'corrupt' }, 'a.xmind', 'text'],
  [
    { reason: 'corrupt', fieldPath: 'nodes[1].markerColor' },
    'a.json',
    EXPORT_TEXT.replace('"red"', '"ruby"'),
  ],
  [
    { reason: 'corrupt', entryName: 'maps/2.json' },
    'a.zip',
    createZip({
      'inksprig-backup.json': '{"schemaVersion":1}',
      'maps/1.json': EXPORT_TEXT,
      'maps/2.json': '{',
    }),
  ],
  [{ reason: 'nodeCountLimit' }, 'a.txt', 'a\n'.repeat(MAX_NODE_COUNT)],
])(
  'reports %j for %s and stores nothing',
  async (expected, fileName, content) => {
    const { importFile, getMapCount } = await createImportHarness();
    expect((await importFile(fileName, content)).failures).toEqual([
      { fileName, ...expected },
    ]);
    expect(getMapCount()).toBe(0);
  },
);

it('refuses an oversized file from its header, and imports the other files', async () => {
  const { runImport } = await createImportHarness();
  const readBytes = jest.fn(async byteCount => new Uint8Array(byteCount));
  const { failures, mapIds } = await runImport(
    { name: 'large.opml', byteCount: MAX_IMPORT_BYTE_COUNT + 1, readBytes },
    createInputFile('small.txt', 'A'),
  );

  expect(failures).toEqual([{ fileName: 'large.opml', reason: 'sizeLimit' }]);
  expect(readBytes.mock.calls).toEqual([[64], [64]]);
  expect(mapIds).toHaveLength(1);
});

it.each([
  ['UTF-16LE', Buffer.from('\uFEFFcafé\r\n\t京都', 'utf16le')],
  ['UTF-16BE', Buffer.from('\uFEFFcafé\r\n\t京都', 'utf16le').swap16()],
  ['declared ISO-8859-1', Buffer.from(LATIN1_OPML, 'latin1')],
  ['UTF-8 declared as UTF-16', LATIN1_OPML.replace('ISO-8859-1', 'utf-16')],
])('decodes %s', async (_encoding, content) => {
  const { importFile } = await createImportHarness();
  const { documents } = await importFile('a.txt', content);
  expect(documents[0].map.title).toBe('café');
});

it('keeps no map of a backup when storage fails after the first one', async () => {
  const { services, importFile, getMapCount } = await createImportHarness();
  const backup = readFixture('version-1-backup.zip');
  let isFull = false;
  services.storage.getWriteFault = () => {
    isFull ||= getMapCount() > 0;
    return isFull ? 'before' : null;
  };
  expect(await importFile('a.zip', backup)).toMatchObject({
    mapIds: [],
    failures: [{ reason: 'storageFull' }],
  });
  expect(getMapCount()).toBe(0);

  services.storage.getWriteFault = () => null;
  await importFile('a.zip', backup);
  expect(getMapCount()).toBe(2);
});

it('reports a storage failure', async () => {
  const { services, importFile, getMapCount } = await createImportHarness();
  services.storage.getWriteFault = () => 'before';
  expect((await importFile('a.txt', 'A')).failures).toMatchObject([
    { reason: 'storageFull' },
  ]);
  expect(getMapCount()).toBe(0);
});
