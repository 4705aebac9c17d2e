import { computeMenuPosition } from './computeMenuPosition';

const menuSize = { width: 200, height: 300 };
const bounds = { left: 8, top: 8, right: 312, bottom: 560 };
const buttonSize = { width: 44, height: 44 };

it.each([
  ['below a button', { x: 250, y: 10, ...buttonSize }, { left: 94, top: 58 }],
  [
    'above a low button',
    { x: 20, y: 500, ...buttonSize },
    { left: 8, top: 196 },
  ],
  ['at a point', { x: 40, y: 40 }, { left: 40, top: 44 }],
  [
    'inside bounds when no side fits',
    { x: 300, y: 290 },
    { left: 112, top: 260 },
  ],
])('positions the menu %s', (_title, anchor, expected) =>
  expect(computeMenuPosition(anchor, menuSize, bounds)).toEqual(expected),
);
