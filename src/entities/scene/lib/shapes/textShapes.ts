import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';
import { TYPEFACES } from '@shared/lib/fonts/typefaces';

import type { Rect } from '../geometry/types';
import type {
  GlyphRun,
  PositionedPathGlyph,
  TextAlign,
  TextEngine,
  TextStyle,
} from '../text/types';
import type { GroupShape, TextShape } from './types';

export type TextLineShape = TextShape & {
  width: number;
  text: string;
  fontSize: number;
};

type Options = {
  rect: Rect;
  style: TextStyle;
  color: string;
  align?: TextAlign;
  /** Replaces `style.boldWidth`. */
  boldWidth?: number;
};

const ALIGN_RATIOS: Record<TextAlign, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

function createPathGlyphShape(
  { x, y, fontSize, getLayers }: PositionedPathGlyph,
  textColor: string,
): GroupShape {
  return {
    x,
    y,
    scale: fontSize / GLYPH_UNITS_PER_EM,
    children: getLayers().map(({ pathData, color = textColor, opacity }) => ({
      path: pathData,
      fill: color,
      opacity,
    })),
  };
}

function emboldenRuns(runs: GlyphRun[], boldWidth: number): GlyphRun[] {
  return runs.map(run => ({
    ...run,
    outlineWidth:
      run.outlineWidth + boldWidth * (TYPEFACES[run.fontId].boldScale ?? 1),
  }));
}

/** Positions each line as CSS does, so that a text input over `rect` matches. */
export function createTextShapes(
  text: string,
  textEngine: TextEngine,
  {
    rect,
    style,
    color,
    align = 'center',
    boldWidth = style.boldWidth,
  }: Options,
): TextLineShape[] {
  const firstBaseline =
    rect.y + style.lineHeight / 2 + textEngine.baselineRatio * style.fontSize;
  return textEngine
    .shapeText(text, style)
    .map(({ text: lineText = '', width, runs, pathGlyphs }, index) => ({
      x: rect.x + (rect.width - width) * ALIGN_RATIOS[align],
      y: Math.round(firstBaseline) + index * style.lineHeight,
      width,
      text: lineText,
      fontSize: style.fontSize,
      runs: boldWidth ? emboldenRuns(runs, boldWidth) : runs,
      pathGlyphs: pathGlyphs.map(glyph => createPathGlyphShape(glyph, color)),
      color,
    }));
}
