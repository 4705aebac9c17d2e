import { INK_COLOR, MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import { inflateRect } from '../../geometry/rects';
import type { Point, Size } from '../../geometry/types';
import type { TextEngine, TextStyle } from '../../text/types';
import { createTextShapes } from '../textShapes';
import type { Drawable, Shape } from '../types';

export const MARK_SIZE: Size = { width: 76, height: 22 };

const MARK_TEXT = 'Inksprig';
const MARK_TEXT_STYLE: TextStyle = {
  fontSize: 17,
  lineHeight: 22,
  maxWidth: 100,
};
const LEAVES = [
  {
    path: 'M566 404C540 286 614 190 752 172c22 128-54 226-186 232z',
    fill: MARKER_COLOR_VALUES.green,
  },
  {
    path: 'M456 520C340 520 258 438 256 314c124 0 204 84 200 206z',
    fill: MARKER_COLOR_VALUES.red,
  },
  {
    path: 'M560 606c42-94 142-126 254-84-42 104-146 136-254 84z',
    fill: MARKER_COLOR_VALUES.yellow,
  },
  {
    path: 'M388 708c-78 30-160-2-200-80 86-34 168-2 200 80z',
    fill: MARKER_COLOR_VALUES.sky,
  },
];
const STEMS = {
  path: 'M420 856c14-170 52-320 146-452M480 570l-24-50M446 704q44-70 114-98M432 756l-44-48',
};
/** The app icon's drawing, reduced from its 1024 px box. */
const LOGO_SHAPE: Shape = {
  x: -6,
  y: -5.5,
  scale: 0.032,
  children: [...LEAVES, STEMS].map(shape => ({
    ...shape,
    stroke: INK_COLOR,
    strokeWidth: 34,
  })),
};

export function createMarkDrawable(
  position: Point,
  textEngine: TextEngine,
): Drawable {
  const rect = { x: 25, y: 0, ...MARK_SIZE };
  return {
    key: `${MARK_TEXT} ${textEngine.key}`,
    position,
    bounds: inflateRect({ ...position, ...MARK_SIZE }, 4),
    opacity: 0.8,
    text: MARK_TEXT,
    createShapes: () => ({
      foreground: [
        LOGO_SHAPE,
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
