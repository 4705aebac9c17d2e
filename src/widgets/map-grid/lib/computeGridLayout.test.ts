import { computeGridLayout } from './computeGridLayout';

it.each([
  [320, 1, 2],
  [390, 1, 2],
  [390, 2, 1],
  [320, 3.5, 1],
  [820, 1, 3],
  [2560, 1, 4],
])(
  'fits at width %d and fontScale %d %d columns',
  (width, fontScale, expected) =>
    expect(computeGridLayout(width, fontScale).columnCount).toBe(expected),
);
