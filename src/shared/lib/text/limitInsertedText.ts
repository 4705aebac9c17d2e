import { findInsertedRange } from './findInsertedRange';
import { truncateText } from './truncateText';

/**
 * Returns `nextText` within `maxLength` code units. Only the part that differs
 * from `previousText` is shortened, at a grapheme boundary, so that an
 * insertion in the middle never removes the end of the text.
 */
export function limitInsertedText(
  previousText: string,
  nextText: string,
  maxLength: number,
): string {
  if (nextText.length <= maxLength) {
    return nextText;
  }
  const { start, end } = findInsertedRange(previousText, nextText, maxLength);
  const head = truncateText(
    nextText.slice(0, end),
    maxLength - (nextText.length - end),
  );
  return nextText.slice(0, Math.max(start, head.length)) + nextText.slice(end);
}
