import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * Returns the longest prefix of `text` that ends on a grapheme boundary and
 * has at most `maxLength` UTF-16 code units.
 */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // One code point past `maxLength` decides whether the last grapheme is whole.
  const prefix = text.slice(0, maxLength + 2);
  let endIndex = 0;
  for (const { length } of splitGraphemes(prefix)) {
    if (endIndex + length > maxLength) {
      break;
    }
    endIndex += length;
  }
  return text.slice(0, endIndex);
}

/**
 * Splits `text` into chunks of at most `maxLength` code units whose
 * concatenation equals `text`. Prefers a break after white space or a sentence.
 */
export function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text;
  while (remainder.length > maxLength) {
    // A single grapheme longer than `maxLength` is split between code points.
    const prefix =
      truncateText(remainder, maxLength) ||
      remainder.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
    const wordPrefix = /^[\s\S]*[\s。！？]/.exec(prefix)?.[0] ?? '';
    const chunk = wordPrefix.length > maxLength / 2 ? wordPrefix : prefix;
    chunks.push(chunk);
    remainder = remainder.slice(chunk.length);
  }
  return [...chunks, remainder];
}
