import { describeTextChange } from './describeTextChange';

it.each([
  ['Fish', 'Fishy', [4, 4], { insertedText: 'y', text: 'Fishy' }],
  ['Fish', 'Fsh', [2, 2], { insertedText: '', text: 'Fsh' }],
  ['Fish', 'Fi\nsh', [2, 2], { text: 'Fi\nsh' }],
  ['A\nB', 'A\nBC', [0, 0], { insertedText: 'C' }],
  ['Fish', 'Fish soup\r\n', [4, 4], { text: 'Fish soup' }],
  ['Fis', 'Fish ', [3, 3], { text: 'Fish ' }],
  ['Fish', 'Food\n\tRiceFish', [0, 0], { insertedText: 'Food\n\tRice' }],
  [
    'Fish pie',
    'Food\nFish pie',
    [0, 4],
    { insertedText: 'Food\nFish', remainingText: ' pie' },
  ],
  ['', 'Food\n\tRice', [10, 10], { insertedText: 'Food\n\tRice' }],
  ['😀', '😁', [9, 9], { insertedText: '😁', remainingText: '' }],
  [
    'the first and last',
    'the first 👩🏽‍🔬and last',
    [10, 10],
    { text: 'the first and last', isTruncated: true },
  ],
  [
    'the first and last',
    'the first 123and last',
    [10, 10],
    { text: 'the first 12and last', isTruncated: true },
  ],
])(
  'describes %j to %j with selection %j',
  (previousText, nextText, [start, end], expected) => {
    expect(
      describeTextChange(previousText, nextText, 20, { start, end }),
    ).toMatchObject(expected);
  },
);
