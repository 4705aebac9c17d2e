import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';

import { openZipArchive } from '../file-content/zipArchive';
import { parseXmind } from './parseXmind';
import { createZip, listNoteTexts, listRows } from './testing/outlineHelpers';
import { XMIND_JSON, XMIND_XML } from './testing/xmindContents';

const PLACEHOLDER_XML =
  '<xmap-content><sheet><topic><title>Warning</title></topic></sheet></xmap-content>';

const parseEntries = entries => parseXmind(openZipArchive(createZip(entries)));

it.each([
  [
    'content.json beside a placeholder',
    { 'content.xml': PLACEHOLDER_XML, 'content.json': XMIND_JSON },
  ],
  ['content.xml', { 'content.xml': XMIND_XML }],
])('reads each sheet of %s', (_description, entries) => {
  const [trip, budget] = parseEntries(entries);
  const [food, visa] = trip.nodes[0].children;

  expect(listRows(trip.nodes)).toEqual([
    'Trip',
    '>Food',
    '>>米',
    '>Visa',
    '>>https://a.example',
  ]);
  expect([trip.nodes[0], food, visa].map(listNoteTexts)).toEqual([
    [],
    ['Book early', 'cheap, local'],
    [],
  ]);
  expect(food.collapsed).toBe(true);
  expect(trip.relations).toEqual([
    { fromKey: 'rice', toKey: 'visa', label: 'after' },
  ]);
  expect(trip.omissions).toEqual(['icon', 'image']);
  expect(listRows(budget.nodes)).toEqual(['Budget']);
  expect(listNoteTexts(budget.nodes[0])).toEqual(['Second week']);
});

it('puts a summary after the attached topics in any key order', () => {
  const children = {
    summary: [{ title: 'Total' }],
    attached: [{ title: 'Rent' }],
  };
  const [sheet] = parseEntries({
    'content.json': JSON.stringify([
      { rootTopic: { title: 'Costs', children } },
    ]),
  });
  expect(listRows(sheet.nodes)).toEqual(['Costs', '>Rent', '>Total']);
});

it('converts comments.xml to notes', () => {
  const [trip] = parseEntries({
    'content.xml': XMIND_XML,
    'comments.xml':
      '<comments><comment object-id="root"><content>Agreed</content></comment></comments>',
  });
  expect(listNoteTexts(trip.nodes[0])).toEqual(['Agreed']);
});

it.each([
  [
    'encrypted',
    {
      'content.json': 'x',
      'manifest.json':
        '{"file-entries":{"content.json":{"encryption-data":{}}}}',
    },
  ],
  [
    'encrypted',
    {
      'content.xml': 'x',
      'META-INF/manifest.xml': '<manifest><encryption-data/></manifest>',
    },
  ],
  ['corrupt', { 'content.json': '[{"rootTopic":5}]' }],
  ['unsupportedFormat', { 'word/document.xml': '<document/>' }],
])('rejects with reason %s', (reason, entries) => {
  expect(() => parseEntries(entries)).toThrow(
    expect.objectContaining({ reason }),
  );
});

it('rejects an entry over MAX_IMPORT_BYTE_COUNT by its declared size', () => {
  const bytes = Buffer.from(createZip({ 'content.json': XMIND_JSON }, 0));
  const originalSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(MAX_IMPORT_BYTE_COUNT + 1, originalSizeOffset);

  expect(() => parseXmind(openZipArchive(bytes))).toThrow(
    expect.objectContaining({ reason: 'sizeLimit' }),
  );
});
