import { resolveTextChange } from './resolveTextChange';

it.each([
  ['Fish', 'Fishy', 4, { text: 'Fishy' }],
  ['Fish', 'Fsh', 2, { text: 'Fsh' }],
  ['Fish', 'Fi\nsh', 2, { text: 'Fi\nsh' }],
  ['A\nB', 'A\nBC', 0, { text: 'A\nBC' }],
  ['Fish', 'Fish soup\n', 4, { text: 'Fish soup' }],
  ['Fish', 'Food\n\tRiceFish', 0, { outlineText: 'Food\n\tRice' }],
  ['', 'Food\n\tRice', 10, { outlineText: 'Food\n\tRice' }],
])(
  'resolves %j to %j at caretIndex %i',
  (previousText, nextText, caretIndex, expected) => {
    expect(resolveTextChange(previousText, nextText, caretIndex)).toEqual(
      expected,
    );
  },
);
