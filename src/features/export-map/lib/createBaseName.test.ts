import { createBaseName } from './createBaseName';

it.each([
  ['京都の旅 👩🏽‍🔬', '京都の旅 👩🏽‍🔬'],
  ['خطة (2027) v2!', 'خطة (2027) v2!'],
  ['../Q1/Q2: "plan"?\nDraft.', 'Q1 Q2 plan Draft'],
  ['photo\u202Egnp', 'photo gnp'],
  ['CON', 'CON_'],
  [' ?* ', ''],
])('converts title %j to %j', (title, expected) => {
  expect(createBaseName(title)).toBe(expected);
});

it('fits a long title into 255 bytes without splitting a grapheme', () => {
  expect(
    Buffer.byteLength(`${createBaseName('計'.repeat(500))}.json`),
  ).toBeLessThan(255);
  expect(createBaseName('👩🏽‍🔬'.repeat(50))).toBe('👩🏽‍🔬'.repeat(10));
});
