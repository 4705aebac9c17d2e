import { INK_COLOR, MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import type { Point, Size } from '../../model/types';
import { inflateRect } from '../geometry/rects';
import { createTextShapes } from '../shapes/textShapes';
import type { Drawable, Shape } from '../shapes/types';
import type { TextEngine, TextStyle } from '../text/types';

export const MARK_SIZE: Size = { width: 76, height: 22 };

const MARK_TEXT = 'Inksprig';
const MARK_TEXT_STYLE: TextStyle = {
  fontSize: 17,
  lineHeight: 22,
  maxWidth: 100,
};
const OUTLINE = { stroke: INK_COLOR, strokeWidth: 1.2 };
const SPRIG_SHAPES: Shape[] = [
  {
    path: 'M9.5 11C8.5 5 12.5 1.5 18 1.5C18.5 7 15.5 11 9.5 11Z',
    fill: MARKER_COLOR_VALUES.green,
    ...OUTLINE,
  },
  {
    path: 'M7.4 15C3 15 .8 12 1 8C5.2 8.2 7.8 10.8 7.4 15Z',
    fill: MARKER_COLOR_VALUES.lime,
    ...OUTLINE,
  },
  { path: 'M6.5 21C6.8 14.5 9 10 14 5.5', ...OUTLINE },
];

export function createMarkDrawable(
  position: Point,
  textEngine: TextEngine,
): Drawable {
  const rect = { x: 23, y: 0, ...MARK_SIZE };
  return {
    key: MARK_TEXT,
    position,
    bounds: inflateRect({ ...position, ...MARK_SIZE }, 4),
    opacity: 0.8,
    text: MARK_TEXT,
    createShapes: () => ({
      foreground: [
        ...SPRIG_SHAPES,
        ...createTextShapes(MARK_TEXT, textEngine, {
          rect,
          style: MARK_TEXT_STYLE,
          color: INK_COLOR,
          align: 'left',
        }),
      ],
    }),
  };
}
