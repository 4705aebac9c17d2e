export const MIN_MATCH_LENGTH = 3;
export const MAX_MATCH_LENGTH = 258;

/** A code is `bits << CODE_LENGTH_BIT_COUNT | length`, with at most 16 bits. */
export const CODE_LENGTH_BIT_COUNT = 5;

const END_OF_BLOCK = 256;
const MAX_LENGTH_SYMBOL = 285;
/** Only distances 1 and 4 have a code. */
const DISTANCE_CODE_LENGTHS = [1, 0, 0, 1];

export function packCode(bits: number, length: number): number {
  return (bits << CODE_LENGTH_BIT_COUNT) | length;
}

/** A complete prefix code that favours small differences and long runs. */
function getCodeLength(symbol: number): number {
  if (symbol === MAX_LENGTH_SYMBOL) {
    return 4;
  }
  if (symbol > END_OF_BLOCK) {
    return symbol <= 276 ? 7 : 8;
  }
  const magnitude = Math.min(symbol, 256 - symbol);
  if (symbol === END_OF_BLOCK || magnitude > 32) {
    return 10;
  }
  if (magnitude === 0) {
    return 2;
  }
  return magnitude <= 8 ? 7 : 8;
}

const CODE_LENGTHS = Array.from(
  { length: MAX_LENGTH_SYMBOL + 1 },
  (_, symbol) => getCodeLength(symbol),
);

/** The canonical code of RFC 1951, section 3.2.2, followed by extra bits. */
function encodeSymbol(
  symbol: number,
  extraBits = 0,
  extraBitCount = 0,
): number {
  const length = getCodeLength(symbol);
  const value = CODE_LENGTHS.reduce(
    (sum, otherLength, otherSymbol) =>
      otherLength < length || (otherLength === length && otherSymbol < symbol)
        ? sum + (1 << (length - otherLength))
        : sum,
    0,
  );
  const reversedBits = parseInt(
    [...value.toString(2).padStart(length, '0')].reverse().join(''),
    2,
  );
  return packCode(reversedBits | (extraBits << length), length + extraBitCount);
}

/** RFC 1951, section 3.2.5. */
function encodeMatchLength(matchLength: number): number {
  if (matchLength === MAX_MATCH_LENGTH) {
    return encodeSymbol(MAX_LENGTH_SYMBOL);
  }
  const offset = Math.max(0, matchLength - MIN_MATCH_LENGTH);
  const extraBitCount = Math.max(0, 29 - Math.clz32(offset));
  return encodeSymbol(
    END_OF_BLOCK + 1 + 4 * extraBitCount + (offset >> extraBitCount),
    offset % (1 << extraBitCount),
    extraBitCount,
  );
}

export const LITERAL_CODES = Int32Array.from({ length: 256 }, (_, byte) =>
  encodeSymbol(byte),
);
export const LENGTH_CODES = Int32Array.from(
  { length: MAX_MATCH_LENGTH + 1 },
  (_, length) => encodeMatchLength(length),
);
export const DISTANCE_CODES = { 1: packCode(0, 1), 4: packCode(1, 1) };
export const END_OF_BLOCK_CODE = encodeSymbol(END_OF_BLOCK);

const REVERSED_NIBBLES = [0, 8, 4, 12, 2, 10, 6, 14, 1, 9, 5, 13, 3, 11, 7, 15];

/** Starts a final block that uses these codes (RFC 1951, section 3.2.7). */
export const BLOCK_HEADER_CODES = [
  packCode(0b101, 3),
  packCode(CODE_LENGTHS.length - 257, 5),
  packCode(DISTANCE_CODE_LENGTHS.length - 1, 5),
  packCode(19 - 4, 4),
  // The three repeat symbols are unused, and each code length takes four bits.
  ...Array.from({ length: 19 }, (_, index) => packCode(index < 3 ? 0 : 4, 3)),
  ...[...CODE_LENGTHS, ...DISTANCE_CODE_LENGTHS].map(length =>
    packCode(REVERSED_NIBBLES[length] ?? 0, 4),
  ),
];
