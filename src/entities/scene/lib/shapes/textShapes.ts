import type { Rect } from '../../model/types';
import type { TextAlign, TextEngine, TextStyle } from '../text/types';
import type { TextShape } from './types';

export type TextLineShape = TextShape & { width: number };

type Options = {
  rect: Rect;
  style: TextStyle;
  color: string;
  align?: TextAlign;
};

const ALIGN_RATIOS: Record<TextAlign, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

/** Positions each line as CSS does, so that a text input over `rect` matches. */
export function createTextShapes(
  text: string,
  textEngine: TextEngine,
  { rect, style, color, align = 'center' }: Options,
): TextLineShape[] {
  const firstBaseline =
    rect.y + style.lineHeight / 2 + textEngine.baselineRatio * style.fontSize;
  return textEngine.shapeText(text, style).map(({ width, runs }, index) => ({
    x: rect.x + (rect.width - width) * ALIGN_RATIOS[align],
    y: Math.round(firstBaseline) + index * style.lineHeight,
    width,
    runs,
    color,
  }));
}
