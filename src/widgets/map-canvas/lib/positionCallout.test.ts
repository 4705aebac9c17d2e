import {
  containsRect,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';

import { positionCallout } from './positionCallout';

const size = { width: 200, height: 52 };
const area = { x: 10, y: 70, width: 300, height: 380 };

it('stays in the area and off the selection, wherever the selection is', () => {
  for (let x = -60; x < 300; x += 20) {
    for (let y = 50; y < 450; y += 10) {
      const target = { x, y, width: 90, height: 30 };
      const selectedRects = [-40, 0, 40].map(offset => ({
        ...target,
        y: y + offset,
      }));

      const rect = positionCallout(size, {
        area,
        target,
        selectedRects,
        otherRects: [],
      });

      expect(containsRect(area, rect)).toBe(true);
      expect(
        selectedRects.filter(selectedRect =>
          rectsIntersect(selectedRect, rect),
        ),
      ).toEqual([]);
    }
  }
});

it('is above its target unless a label is there', () => {
  const target = { x: 115, y: 250, width: 90, height: 30 };
  const getPosition = otherRects =>
    positionCallout(size, {
      area,
      target,
      selectedRects: [target],
      otherRects,
    });

  expect(getPosition([])).toMatchObject({ x: 60, y: 183 });
  expect(getPosition([{ ...target, y: 200 }])).toMatchObject({ x: 60, y: 295 });
});
