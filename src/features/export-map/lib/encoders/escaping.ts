const XML_ENTITIES: Partial<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '&#10;',
  '\t': '&#9;',
};

/**
 * Replaces what XML 1.0 forbids or no reader shows: lone surrogates, and
 * control characters other than the line feed and the tab.
 */
export function replaceControlCharacters(text: string): string {
  return text
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\uFFFE\uFFFF]/gu, ' ')
    .replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, units =>
      units.length > 1 ? units : '\uFFFD',
    );
}

/** The result is valid in element content and in a double-quoted attribute. */
export function escapeXml(text: string): string {
  return replaceControlCharacters(text).replace(
    /[&<>"\n\t]/g,
    character => XML_ENTITIES[character] ?? character,
  );
}

/** Returns an RFC 3986 URI that opens the same address as `url` does in a browser. */
export function encodeUrl(url: string): string {
  return (
    replaceControlCharacters(url)
      // A browser reads these as slashes. Encoded, they would change the host.
      .replace(/^https?:[^?#]*/, start => start.replace(/\\/g, '/'))
      .replace(/%(?![\da-f]{2})|[^\w!#-/:;=?@[\]~]+/gi, encodeURIComponent)
  );
}
