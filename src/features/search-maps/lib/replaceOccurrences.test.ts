import { replaceOccurrences } from './replaceOccurrences';

it.each([
  ['Cell wall, cell sap', 'cell', 'leaf', 'leaf wall, leaf sap'],
  ['aaa', 'a', 'aa', 'aaaaaa'],
  ['Cafe\u0301 au lait', 'café', 'Tea', 'Tea au lait'],
  ['Große Straße', 'strasse', 'Gasse', 'Große Gasse'],
  ['Maß', 's', 'x', 'Maß'],
  ['ｶﾞｽの圧力', 'がす', '気体', '気体の圧力'],
  ['👩‍🔬 👩', '👩', 'x', '👩‍🔬 x'],
  ['a.c abc', 'a.c', '$&$1', '$&$1 abc'],
  ['old map', 'old ', '', 'map'],
  ['map', '\u0301', 'x', 'map'],
])('in %j replaces %j with %j', (text, query, replacement, expectedText) => {
  expect(replaceOccurrences(text, query, replacement)).toBe(expectedText);
});
