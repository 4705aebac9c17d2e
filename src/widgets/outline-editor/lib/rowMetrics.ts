import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

export const MIN_ROW_HEIGHT = TOUCH_TARGET_SIZE;
export const LINE_HEIGHT = 28;
export const INDENT_WIDTH = 22;
const MAX_INDENT_RATIO = 0.5;

/** Indents past half of the maximum shrink, so that a deep row keeps width for text. */
export function computeIndent(depth: number, listWidth: number): number {
  const indent = depth * INDENT_WIDTH;
  const linearLimit = (listWidth * MAX_INDENT_RATIO) / 2;
  return indent <= linearLimit
    ? indent
    : linearLimit * (2 - linearLimit / indent);
}

export function getFontSize(depth: number): number {
  return [26, 22][depth] ?? 19;
}
