import { normalizePairCode } from '@abstract/spaces/pairCode';

import { findCodeInputError } from './findCodeInputError';
import { formatPairCode } from './formatPairCode';

it.each([
  [formatPairCode('ABCD2345'), null],
  [' ａｂｃｄー２３４５\n', null],
  ['', 'invalidLength'],
  ['ABCD 234', 'invalidLength'],
  ['ABCD 23456', 'invalidLength'],
  ['ABCD 2340', 'invalidCharacter'],
  ['あBCD 2345', 'invalidCharacter'],
])('classifies %j as %s', (input, expectedError) => {
  expect(findCodeInputError(normalizePairCode(input))).toBe(expectedError);
});
