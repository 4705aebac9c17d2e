import {
  isValidPairCode,
  normalizePairCode,
  PAIR_CODE_ALPHABET,
} from './pairCode';

it('uses A-Z and 2-9 without O and I', () => {
  expect(PAIR_CODE_ALPHABET).toMatch(/^[A-HJ-NP-Z2-9]+$/);
  expect(new Set(PAIR_CODE_ALPHABET).size).toBe(32);
});

it.each([
  'abcd2345',
  ' ABCD 2345\r\n',
  'ABCD-2345',
  'ABCD\u20132345',
  'ａｂｃｄ\u3000２３４５',
  'ＡＢＣＤー２３４５',
  'ＡＢＣＤ－２３４５',
  '\ufeffABCD\u200b2345',
])('normalizes %j', input => {
  expect(normalizePairCode(input)).toBe('ABCD2345');
});

it.each([
  ['ABCD2345', true],
  ['ABCD234', false],
  ['ABCD23456', false],
  ['ABCD234O', false],
  ['ABCD2341', false],
])('isValidPairCode(%j) is %s', (code, expected) => {
  expect(isValidPairCode(code)).toBe(expected);
});
