import { INK_COLOR } from '@shared/config/mapColors';
import { i18n } from '@shared/lib/i18n/i18n';

import { createPolygonPath } from '../geometry/paths';
import { ORIGIN } from '../geometry/points';
import { createCenteredRect } from '../geometry/rects';
import type { TextEngine } from '../text/types';
import { createTextShapes } from './textShapes';
import type { Shape } from './types';

const CAPTION_STYLE = { fontSize: 13, lineHeight: 18, maxWidth: 160 };
const CAPTION_PADDING = 7;
const CAPTION_COLOR = '#FFFDF4';

/** Returns a labelled strip that holds a conflict note in place of its tape. */
export function createConflictCaption(
  noteTop: number,
  textEngine: TextEngine,
): Shape {
  const text = i18n.t('conflicts:caption');
  const rect = createCenteredRect(
    ORIGIN,
    textEngine.measureText(text, CAPTION_STYLE),
  );
  const [x, y] = [rect.x - CAPTION_PADDING, rect.y];
  const path = createPolygonPath([
    { x, y },
    { x: -x, y },
    { x: -x, y: -y },
    { x, y: -y },
  ]);
  return {
    x: 0,
    y: noteTop,
    children: [
      { path, fill: INK_COLOR },
      ...createTextShapes(text, textEngine, {
        rect,
        style: CAPTION_STYLE,
        color: CAPTION_COLOR,
      }),
    ],
  };
}
