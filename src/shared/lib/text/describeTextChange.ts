import { findInsertedRange, type TextRange } from './findInsertedRange';
import { truncateText } from './truncateText';

export type TextChange = {
  previousText: string;
  insertedText: string;
  /** `previousText` without the part that the change replaced. */
  remainingText: string;
  /** The new text, in which only the insertion is shortened to fit `maxLength`. */
  text: string;
  isTruncated: boolean;
};

/** A copied paragraph or spreadsheet cell ends with a line break. */
function trimFinalLineBreak(text: string): string {
  const content = text.trimEnd();
  return content && /[\r\n]/.test(text.slice(content.length)) ? content : text;
}

/** `selection` precedes the change, and is ignored when it cannot explain it. */
export function describeTextChange(
  previousText: string,
  nextText: string,
  maxLength: number,
  selection?: TextRange,
): TextChange {
  const head = previousText.slice(0, selection?.start);
  const tail = previousText.slice(selection?.end);
  const { start, end } =
    selection &&
    head.length + tail.length < nextText.length &&
    nextText.startsWith(head) &&
    nextText.endsWith(tail)
      ? { start: head.length, end: nextText.length - tail.length }
      : findInsertedRange(previousText, nextText);
  const insertedText = nextText.slice(start, end);
  const remainingText = nextText.slice(0, start) + nextText.slice(end);
  const trimmedText = trimFinalLineBreak(insertedText);
  const fittingText = truncateText(
    trimmedText,
    Math.max(0, maxLength - remainingText.length),
  );
  return {
    previousText,
    insertedText,
    remainingText,
    text: nextText.slice(0, start) + fittingText + nextText.slice(end),
    isTruncated: fittingText !== trimmedText,
  };
}
