/**
 * Converts line breaks to LF and replaces lone surrogates with U+FFFD, since
 * neither UTF-8 files nor Firestore can hold them.
 */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, match =>
      match.length === 2 ? match : '\uFFFD',
    );
}
