import { truncateText } from './truncateText';

const isLowSurrogateAt = (text: string, index: number) =>
  /[\uDC00-\uDFFF]/.test(text.charAt(index));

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
  const maxCommonLength = Math.min(previousText.length, maxLength);
  let prefixLength = 0;
  while (
    prefixLength < maxCommonLength &&
    previousText[prefixLength] === nextText[prefixLength]
  ) {
    prefixLength++;
  }
  if (prefixLength > 0 && isLowSurrogateAt(nextText, prefixLength)) {
    prefixLength--;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText[previousText.length - 1 - suffixLength] ===
      nextText[nextText.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  if (isLowSurrogateAt(nextText, nextText.length - suffixLength)) {
    suffixLength--;
  }
  const suffixIndex = nextText.length - suffixLength;
  const head = truncateText(
    nextText.slice(0, suffixIndex),
    maxLength - suffixLength,
  );
  return (
    nextText.slice(0, Math.max(prefixLength, head.length)) +
    nextText.slice(suffixIndex)
  );
}
