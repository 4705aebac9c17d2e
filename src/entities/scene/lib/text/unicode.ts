const LETTER_PATTERN = /\p{L}/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** Latin, Greek, Cyrillic, symbols, CJK and Hangul, without combining marks. */
const SIMPLE_TEXT_PATTERN =
  /^[\n -~\u00A0-\u00AC\u00AE-\u02FF\u0370-\u0482\u048A-\u052F\u1E00-\u1FFF\u2010-\u2027\u2030-\u205E\u20A0-\u20CF\u2100-\u2BFF\u3000-\u3029\u3030-\u3096\u309B-\u9FFF\uAC00-\uD7A3\uFF01-\uFF9D\uFFE0-\uFFEE]*$/;
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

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

/** Removes the code points that need no glyph, such as joiners. */
export function removeIgnorableCodePoints(text: string): string {
  return text.replace(IGNORABLE_PATTERN, '');
}

/** Composes accents, and replaces control characters and rare spaces with U+0020. */
export function normalizeDisplayText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)[\p{Cc}\u2000-\u200A\u202F\u205F]/gu, ' ');
}
