import { MAX_IMPORT_BYTE_COUNT } from '@shared/config/fileFormats';
import { convertSourceOutline } from '@shared/lib/outline/convertSourceOutline';
import {
  createZip,
  listDetails,
  listRows,
} from '@shared/lib/outline/testing/outlineHelpers';

import { XMIND_JSON, XMIND_XML } from '../../../testing/xmindContents';
import { openZipArchive } from '../../zipArchive';
import { readXmind } from './readXmind';

const PLACEHOLDER_XML =
  '<xmap-content><sheet><topic><title>Warning</title></topic></sheet></xmap-content>';

const readEntries = entries => readXmind(openZipArchive(createZip(entries)));
const parseEntries = entries =>
  readEntries(entries).map(source => convertSourceOutline(source));

it.each([
  [
    'content.json beside a placeholder',
    { 'content.xml': PLACEHOLDER_XML, 'content.json': XMIND_JSON },
  ],
  ['content.xml', { 'content.xml': XMIND_XML }],
])('reads each sheet of %s', (_description, entries) => {
  const [trip, budget] = parseEntries(entries);
  const [food, visa] = trip.nodes[0].children;

  expect(listRows(trip.nodes)).toEqual(['Trip', '>Food', '>>米', '>Visa']);
  expect(visa.linkUrl).toBe('https://a.example');
  expect([trip.nodes[0], food, visa].map(listDetails)).toEqual([
    [],
    ['Book early', 'cheap, local'],
    [],
  ]);
  expect(food.collapsed).toBe(true);
  expect(trip.relations).toEqual([
    { fromKey: 'rice', toKey: 'visa', label: 'after' },
  ]);
  expect(trip.omissions).toEqual(['image', 'icon']);
  expect(listRows(budget.nodes)).toEqual(['Budget']);
  expect(listDetails(budget.nodes[0])).toEqual(['Second week']);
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

it.each([
  {
    'content.json': JSON.stringify([
      {
        rootTopic: {
          title: 'Jobs',
          numbering: { numberFormat: 'org.xmind.numbering.arabic' },
          boundaries: [{ range: '(0,0)' }],
          children: {
            attached: [
              {
                title: 'Wash',
                markers: [{ markerId: 'task-done' }, { markerId: 'star-red' }],
                image: { src: 'xap:a.png' },
                style: {
                  properties: {
                    'svg:fill': '#FFFFFF',
                    'line-color': '#00AA00',
                    'fo:font-weight': 700,
                    'fo:text-decoration': 'line-through',
                  },
                },
              },
            ],
          },
        },
      },
    ]),
  },
  {
    'content.xml': `<xmap-content><sheet><topic><title>Jobs</title><numbering number-format="org.xmind.numbering.arabic"/>
      <boundaries><boundary range="(0,0)"/></boundaries><children><topics><topic style-id="s"><title>Wash</title><xhtml:img xhtml:src="xap:a.png"/>
      <marker-refs><marker-ref marker-id="task-done"/><marker-ref marker-id="star-red"/></marker-refs></topic></topics></children></topic></sheet></xmap-content>`,
    'styles.xml':
      '<xmap-styles><styles><style id="s"><topic-properties line-color="#00AA00" fo:font-weight="bold" fo:text-decoration="line-through"/></style></styles></xmap-styles>',
  },
])('reports the state and style of a topic, form %#', entries => {
  expect(readEntries(entries)[0].document.children[0]).toMatchObject({
    hasNumberedChildren: true,
    children: [
      {
        taskState: 'done',
        icons: ['star-red'],
        images: [{ uri: 'a.png' }],
        color: '#00AA00',
        isBold: true,
        isStruckThrough: true,
        hasBoundary: true,
      },
    ],
  });
});

it('converts comments.xml to details', () => {
  const [trip] = parseEntries({
    'content.xml': XMIND_XML,
    'comments.xml':
      '<comments><comment object-id="root"><content>Agreed</content></comment></comments>',
  });
  expect(listDetails(trip.nodes[0])).toEqual(['Agreed']);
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
  ['unsupportedFormat', { 'content.xml': '<document-content/>' }],
])('rejects with reason %s', (reason, entries) => {
  expect(() => parseEntries(entries)).toThrow(
    expect.objectContaining({ reason }),
  );
});

it('rejects an entry over MAX_IMPORT_BYTE_COUNT by its declared size', () => {
  const bytes = Buffer.from(createZip({ 'content.json': XMIND_JSON }, 0));
  const originalSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(MAX_IMPORT_BYTE_COUNT + 1, originalSizeOffset);

  expect(() => readXmind(openZipArchive(bytes))).toThrow(
    expect.objectContaining({ reason: 'sizeLimit' }),
  );
});
