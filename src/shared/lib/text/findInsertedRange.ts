export type TextRange = { start: number; end: number };

const isLowSurrogateAt = (text: string, index: number) =>
  /[\uDC00-\uDFFF]/.test(text.charAt(index));

/** Returns the range of `nextText` that differs from `previousText`. */
export function findInsertedRange(
  previousText: string,
  nextText: string,
): TextRange {
  const maxCommonLength = Math.min(previousText.length, nextText.length);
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
  return { start: prefixLength, end: nextText.length - suffixLength };
}
