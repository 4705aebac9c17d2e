const NON_ASCII_PATTERN = /[^ -~]/;
/** Latin, Greek, Cyrillic, Hebrew and Arabic diacritics; variation selectors. */
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036F]|[\u05B0-\u05BD]|[\u064B-\u065F]|[\uFE00-\uFE0F]/g;
const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_OFFSET = 0x60;
/** Characters that have no Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Removes differences of case, accents, character width and kana script.
 * Voiced kana and Hangul syllables are recomposed, so they stay distinct.
 */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .normalize('NFC')
    .replace(REPLACEMENT_PATTERN, match => REPLACEMENTS[match] ?? match)
    .replace(KATAKANA_PATTERN, match =>
      String.fromCharCode(match.charCodeAt(0) - KATAKANA_OFFSET),
    );
}

export function parseQueryTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function matchesTerms(foldedText: string, terms: string[]): boolean {
  return terms.length > 0 && terms.every(term => foldedText.includes(term));
}
