import { createTestDocument } from '@entities/map/testing/generateDocument';

import { foldDocumentText } from '../lib/foldDocumentText';
import { parseQueryTerms } from '../lib/foldText';
import { listResultEntries, narrowQuery, searchMaps } from './searchMaps';
import { listMapEntries } from './useMapEntries';

const createNode = (text, children = [], fields = {}) => ({
  text,
  children,
  ...fields,
});
const note = {
  kind: 'note',
  text: 'Visa photo',
  color: 'yellow',
  dx: 0,
  dy: 0,
};
const trip = createTestDocument({
  root: createNode('Trip', [
    createNode('Papers', [createNode('VISA')], {
      key: 'a',
      collapsed: true,
      details: 'Ask the embassy',
    }),
    createNode('Packing', [createNode('Trip')], {
      key: 'b',
      decorations: [note],
      linkUrl: 'https://example.com/luggage',
    }),
  ]),
  relations: [{ fromKey: 'a', toKey: 'b', label: 'after the visa' }],
});
const documents = [
  trip,
  ...[
    createNode(
      'Safari',
      ['Zebra', 'Zebra foal', 'Lion', 'Safari hat'].map(text =>
        createNode(text),
      ),
    ),
    createNode('Zoo', [createNode('Lion'), createNode('Zebra and lion')]),
    createNode(''),
  ].map(root => createTestDocument({ root })),
];
const index = new Map(
  documents.map(document => [
    document.map.id,
    { foldedText: foldDocumentText(document) },
  ]),
);
const summaries = [
  ...documents.map(({ map }) => map),
  { id: 'unindexed', title: 'Visa rules' },
];

/** Returns the title of each result, followed by its rows. */
function listResults(query) {
  const terms = parseQueryTerms(query);
  return searchMaps(summaries, index, terms).map(({ id, title }) => {
    const document = documents.find(({ map }) => map.id === id);
    const entries = document ? listMapEntries(document) : [];
    return [
      title,
      ...listResultEntries(entries, title, terms).map(({ text }) => text),
    ];
  });
}

it.each([
  [
    'a title before its map is indexed, then folded nodes, notes and labels',
    'visa',
    [['Visa rules'], ['Trip', 'VISA', 'Visa photo', 'after the visa']],
  ],
  [
    'details and links',
    'embassy luggage',
    [['Trip', 'Ask the embassy', 'https://example.com/luggage']],
  ],
  [
    'one term in the title and one in a node',
    'safari zebra',
    [['Safari', 'Zebra', 'Zebra foal']],
  ],
  [
    'terms in one text before terms in several',
    'lion zebra',
    [
      ['Zoo', 'Zebra and lion'],
      ['Safari', 'Lion', 'Zebra', 'Zebra foal'],
    ],
  ],
  ['a node that equals the title', 'trip', [['Trip', 'Trip']]],
  ['a map without a title', 'untitled', [['']]],
  ['nothing when the terms are in different maps', 'zebra visa', []],
])('finds %s', (_description, query, expected) =>
  expect(listResults(query)).toEqual(expected),
);

it('omits deleted nodes and the relations that end at them', () => {
  const nodes = new Map(trip.nodes);
  const record = [...nodes.values()].find(({ text }) => text === 'Papers');
  nodes.set(record.id, { ...record, deletedAt: record.updatedAt });

  expect(foldDocumentText({ ...trip, nodes })).not.toMatch(
    /papers|embassy|after/,
  );
});

it('passes to Find only the words that the opened entry has', () => {
  expect(narrowQuery(' Safari ZEBRA ', { foldedText: 'zebra foal' })).toBe(
    'ZEBRA',
  );
});
