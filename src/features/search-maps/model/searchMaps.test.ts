import { buildTree } from '@entities/map/lib/buildTree';
import { createTestDocument } from '@entities/map/testing/generateDocument';

import { findMatches, listSearchEntries } from '../lib/searchEntries';
import { searchMaps } from './searchMaps';

const note = {
  kind: 'note',
  text: 'Visa photo',
  color: 'yellow',
  dx: 0,
  dy: 0,
};
const document = createTestDocument({
  root: {
    text: 'Trip',
    children: [
      {
        key: 'a',
        text: 'Papers',
        collapsed: true,
        children: [{ text: 'VISA', children: [] }],
      },
      { key: 'b', text: 'Packing', decorations: [note], children: [] },
    ],
  },
  relations: [{ fromKey: 'a', toKey: 'b', label: 'after the visa' }],
});
const index = new Map([
  ['trip', { entries: listSearchEntries(buildTree(document)) }],
]);
const summaries = [
  { id: 'trip', title: 'Trip' },
  { id: 'recipes', title: 'Recipes' },
  { id: 'rules', title: 'Visa rules' },
];

it('finds collapsed nodes, notes and relation labels', () => {
  const { entries } = searchMaps(summaries, index, ['visa']).at(-1);
  const matches = findMatches(entries, ['visa']);

  expect(matches.map(({ element, text }) => [element.kind, text])).toEqual([
    ['node', 'VISA'],
    ['decoration', 'Visa photo'],
    ['relation', 'after the visa'],
  ]);
});

it('lists a title match first, before its map is indexed', () => {
  const results = searchMaps(summaries, index, ['visa']);

  expect(results.map(result => result.summary.id)).toEqual(['rules', 'trip']);
});
