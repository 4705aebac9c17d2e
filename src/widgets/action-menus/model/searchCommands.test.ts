import { searchCommands } from './searchCommands';

const commands = [
  { label: 'Unfold all' },
  { label: 'Add', keywords: 'Add a child' },
  { label: 'Fold to level…' },
  { label: 'Fold', isDisabled: true },
  { label: 'Café' },
];

it.each([
  ['', ['Unfold all', 'Add', 'Fold to level…', 'Café']],
  [' FOLD ', ['Fold', 'Fold to level…', 'Unfold all']],
  ['child add', ['Add']],
  ['cafe', ['Café']],
  ['(', []],
])('finds %j', (query, expectedLabels) => {
  expect(searchCommands(commands, query).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});
