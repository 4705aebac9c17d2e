const LETTER_PATTERN = /\p{L}/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** Latin, Greek, Cyrillic, symbols, CJK and Hangul, without combining marks. */
const SIMPLE_TEXT_PATTERN =
  /^[\n -~\u00A0-\u00AC\u00AE-\u02FF\u0370-\u0482\u048A-\u052F\u1D00-\u1DBF\u1E00-\u1FFF\u2010-\u2027\u2030-\u205E\u2070-\u20CF\u2100-\u2BFF\u3000-\u3029\u3030-\u3096\u309B-\u9FFF\uAC00-\uD7A3\uFF01-\uFF9D\uFFE0-\uFFEE]*$/;
const IGNORABLE_PATTERN = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
/** Scripts from Arabic to Sundanese, whose letters change shape with their neighbours. */
const COMPLEX_SCRIPT_PATTERN =
  /^(?:[\u0600-\u109F\u1700-\u1BFF]|\u200C|\u200D)+$/;
const SUPERSCRIPT_PATTERN =
  /^[²³¹\u02B0-\u02B8\u02E0-\u02E4\u1D2C-\u1D61\u1D9B-\u1DBF\u2070-\u207F\u2C7D]$/;
const SUBSCRIPT_PATTERN = /^[\u1D62-\u1D6A\u2080-\u209C\u2C7C]$/;

/** True when the first letter of `text` is right-to-left, as for `dir="auto"`. */
export function isRightToLeft(text: string): boolean {
  return (
    RIGHT_TO_LEFT_PATTERN.test(text) &&
    RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '')
  );
}

/** True when each code unit of `text` is one left-to-right grapheme. */
export function isSimpleText(text: string): boolean {
  return SIMPLE_TEXT_PATTERN.test(text);
}

/** Omits the code points that need no glyph, such as joiners and line feeds. */
export function listVisibleCharacters(text: string): string[] {
  return [...text.replace(IGNORABLE_PATTERN, '')];
}

export function isBlank(text: string): boolean {
  return text.replace(IGNORABLE_PATTERN, '').trim() === '';
}

export function isComplexScript(text: string): boolean {
  return COMPLEX_SCRIPT_PATTERN.test(text);
}

/** Returns `null` unless `grapheme` is a raised or lowered form of another character. */
export function decomposeScript(
  grapheme: string,
): { base: string; position: 'superscript' | 'subscript' } | null {
  const isSubscript = SUBSCRIPT_PATTERN.test(grapheme);
  if (!isSubscript && !SUPERSCRIPT_PATTERN.test(grapheme)) {
    return null;
  }
  // The minus sign is full-width in Japanese typefaces.
  const base = grapheme.normalize('NFKC').replace('\u2212', '-');
  return base === grapheme
    ? null
    : { base, position: isSubscript ? 'subscript' : 'superscript' };
}

/** Composes accents, and replaces control characters and rare spaces with U+0020. */
export function normalizeDisplayText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)[\p{Cc}\u2000-\u200A\u202F\u205F]/gu, ' ');
}
