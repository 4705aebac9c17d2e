import { INK_COLOR } from '@shared/config/mapColors';

import type { Rect } from '../../geometry/types';
import { getLetterSpacing } from '../../text/letterSpacing';
import type { TextStyle } from '../../text/types';
import type { LabelFrame } from '../types';

export function createLabelFrame(
  text: string,
  rect: Rect,
  style: TextStyle,
  overrides: Partial<LabelFrame>,
): LabelFrame {
  const { fontSize, lineHeight, maxWidth, boldWidth = 0 } = style;
  return {
    ...rect,
    fontSize,
    lineHeight,
    maxWidth,
    boldWidth,
    letterSpacing: getLetterSpacing(text, style),
    textAlign: 'center',
    color: INK_COLOR,
    isOnInk: false,
    rotation: 0,
    ...overrides,
  };
}
