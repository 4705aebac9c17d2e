import { formatCountdown } from './formatPairCode';

it.each([
  [600_000, '10:00'],
  [599_001, '10:00'],
  [61_000, '1:01'],
  [1, '0:01'],
])('formats %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
