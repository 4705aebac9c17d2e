import type { Size } from '../geometry/types';
import type { TextEngine, TextStyle } from './types';
import { wrapText } from './wrapText';

const FIRST_WIDE_CODE = 0x2e80;

/** Returns a typical advance in em. */
export function estimateAdvance(charCode: number): number {
  return charCode < FIRST_WIDE_CODE ? 0.42 : 0.92;
}

export function getTextSize(
  lines: { width: number }[],
  style: TextStyle,
): Size {
  const width = lines.reduce(
    (maxWidth, line) => Math.max(maxWidth, line.width),
    0,
  );
  return {
    width: Math.min(style.maxWidth, Math.ceil(width)),
    height: lines.length * style.lineHeight,
  };
}

function estimateLines(text: string, { maxWidth, fontSize }: TextStyle) {
  return wrapText(
    text,
    maxWidth,
    charCode => estimateAdvance(charCode) * fontSize,
  );
}

/** Lays out text without glyphs, until a font has loaded. */
export const estimatedTextEngine: TextEngine = {
  key: 'estimated',
  font: null,
  baselineRatio: 0.36,
  measureText: (text, style) => getTextSize(estimateLines(text, style), style),
  shapeText: (text, style) =>
    estimateLines(text, style).map(({ width }) => ({
      width,
      runs: [],
      pathGlyphs: [],
    })),
};
