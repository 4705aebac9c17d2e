import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import { findInsertedRange } from '@shared/lib/text/findInsertedRange';
import { limitInsertedText } from '@shared/lib/text/limitInsertedText';

/**
 * Returns the row's next `text`, or the `outlineText` of a multi-line paste.
 * Phones report a paste only as a text change. `caretIndex` precedes the change.
 */
export function resolveTextChange(
  previousText: string,
  nextText: string,
  caretIndex: number,
): { text: string } | { outlineText: string } {
  const insertedLength = nextText.length - previousText.length;
  const isInsertedAtCaret =
    insertedLength > 0 &&
    nextText.startsWith(previousText.slice(0, caretIndex)) &&
    nextText.endsWith(previousText.slice(caretIndex)) &&
    caretIndex <= previousText.length;
  const { start, end } = isInsertedAtCaret
    ? { start: caretIndex, end: caretIndex + insertedLength }
    : findInsertedRange(previousText, nextText);
  const insertedText = nextText.slice(start, end);
  if (insertedText.trim().includes('\n')) {
    return { outlineText: insertedText };
  }
  // A copied paragraph or spreadsheet cell ends with a line break.
  const text =
    nextText.slice(0, start) +
    insertedText.replace(/([^\r\n])[\r\n]+$/, '$1') +
    nextText.slice(end);
  return { text: limitInsertedText(previousText, text, MAX_NODE_TEXT_LENGTH) };
}
