/** One interpretation of the number or letter that starts a line. */
export type Ordinal = {
  /** Includes the punctuation and the white space after it. */
  length: number;
  /** The first marker of the sequence, such as `1.`, `(a)` or `1.1`. */
  style: string;
  /** One-based values, outermost first: `[2, 1]` for `2.1`. */
  values: number[];
  separator: string;
};

const MAX_ORDINAL_LENGTH = 48;
const ORDINAL_PATTERN =
  /^(\(?)(\d{1,9}(?:[.-]\d{1,3}){0,8}|[ivx]{2,5}|[IVX]{2,5}|[a-zA-Zア-ト①-⑳])([.)、]?)/;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_NUMERALS =
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx';
const LABEL_SEQUENCES = [
  [...LETTERS],
  [...LETTERS.toUpperCase()],
  ROMAN_NUMERALS.split(' '),
  ROMAN_NUMERALS.toUpperCase().split(' '),
  [...'アイウエオカキクケコサシスセソタチツテト'],
  [...'①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳'],
];

/** Returns every interpretation: `i.` is the ninth letter or the first numeral. */
export function parseOrdinals(content: string): Ordinal[] {
  const halfWidthPrefix = content
    .slice(0, MAX_ORDINAL_LENGTH)
    .replace(/[！-～]+/g, characters => characters.normalize('NFKC'));
  const [match = '', opening = '', label = '', closing = ''] =
    ORDINAL_PATTERN.exec(halfWidthPrefix) ?? [];
  const remainder = content.slice(match.length);
  const separator = /^\s*/.exec(remainder)?.[0] ?? '';
  // Japanese has no space after a marker.
  const isUnspacedMarker =
    /[.)、①-⑳]$/.test(match) &&
    !/^[\d０-９]/.test(remainder) &&
    (!remainder || /[^ -~]/.test(content.slice(0, match.length + 1)));
  if (
    !match ||
    (opening && closing !== ')') ||
    (/[a-z]/i.test(label) && !closing) ||
    !(separator || isUnspacedMarker)
  ) {
    return [];
  }

  const createOrdinal = (firstLabel: string, values: number[]): Ordinal => ({
    length: match.length + separator.length,
    style: opening + firstLabel + closing,
    values,
    separator,
  });
  if (/\d/.test(label)) {
    const values = label.split(/[.-]/).map(Number);
    return [createOrdinal(label.replace(/\d+/g, '1'), values)];
  }
  return LABEL_SEQUENCES.filter(labels => labels.includes(label)).map(labels =>
    createOrdinal(labels[0] ?? '', [labels.indexOf(label) + 1]),
  );
}
