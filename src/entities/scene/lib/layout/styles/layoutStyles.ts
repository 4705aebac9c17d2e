import type { BranchStyle, MapRecord } from '@abstract/records/types';

import { estimateAdvance } from '../../text/estimatedTextEngine';
import type { MeasureContext } from '../types';
import { MARKER_STYLE } from './markerStyle';
import { PEN_STYLE } from './penStyle';
import type { LayoutStyle, NodeStyle, NoteStyle } from './types';

const LAYOUT_STYLES: Record<BranchStyle, LayoutStyle> = {
  pen: PEN_STYLE,
  marker: MARKER_STYLE,
};
/** A hyphen or a CJK character. */
const LINE_BREAK_OPPORTUNITY = /[\u2e80-\uffff-]/;
/** Lengths are in em. */
const MAX_UNBROKEN_LENGTH = 8;
const MAX_NOTE_WORD_LENGTH = 6;

export function getLayoutStyle({ branchStyle }: MapRecord): LayoutStyle {
  return LAYOUT_STYLES[branchStyle ?? 'pen'];
}

/** Returns a length in em that is the same in every typeface. */
export function estimateLength(text: string): number {
  return [...text].reduce(
    (length, character) => length + estimateAdvance(character.charCodeAt(0)),
    0,
  );
}

function findShortRootStyle(
  { layoutStyle, textEngine }: MeasureContext,
  text: string,
) {
  const textLength = estimateLength(text);
  const words = text
    .split(/\s/)
    .flatMap(word =>
      estimateLength(word) > MAX_UNBROKEN_LENGTH
        ? word.split(LINE_BREAK_OPPORTUNITY)
        : word,
    );
  return layoutStyle.shortRootStyles.find(
    style =>
      textLength <= style.maxTextLength &&
      words.every(
        word => textEngine.measureText(word, style).height <= style.lineHeight,
      ),
  );
}

export function getNodeStyle(
  context: MeasureContext,
  depth: number,
  text: string,
): NodeStyle {
  return (
    (depth === 0 ? findShortRootStyle(context, text) : undefined) ??
    context.layoutStyle.nodeStyles[depth] ??
    context.layoutStyle.deepNodeStyle
  );
}

export function getNoteStyle(
  { noteStyle, wordNoteStyle = noteStyle }: LayoutStyle,
  text: string,
): NoteStyle {
  return /\s/.test(text.trim()) || estimateLength(text) > MAX_NOTE_WORD_LENGTH
    ? noteStyle
    : wordNoteStyle;
}
