const MIN_MATCH_LENGTH = 3;
const MAX_MATCH_LENGTH = 258;
const END_OF_BLOCK = 256;
const ZLIB_HEADER = 0x0178;
const FINAL_FIXED_BLOCK_HEADER = 0b011;
const DISTANCE_CODE_LENGTH = 5;

type Code = { bits: number; length: number };

function createCode(value: number, length: number): Code {
  // Deflate stores Huffman codes from their most significant bit.
  const bits = parseInt(
    [...value.toString(2).padStart(length, '0')].reverse().join(''),
    2,
  );
  return { bits, length };
}

/** The fixed literal/length code of RFC 1951, section 3.2.6. */
function getSymbolCode(symbol: number): Code {
  if (symbol < 144) {
    return createCode(0x30 + symbol, 8);
  }
  if (symbol < 256) {
    return createCode(0x190 + symbol - 144, 9);
  }
  return symbol < 280
    ? createCode(symbol - 256, 7)
    : createCode(0xc0 + symbol - 280, 8);
}

/** The length symbol and its extra bits, from RFC 1951, section 3.2.5. */
function getLengthCode(matchLength: number): Code {
  if (matchLength === MAX_MATCH_LENGTH) {
    return getSymbolCode(285);
  }
  const offset = Math.max(0, matchLength - MIN_MATCH_LENGTH);
  const extraBitCount = Math.max(0, 29 - Math.clz32(offset));
  const { bits, length } = getSymbolCode(
    257 + 4 * extraBitCount + (offset >> extraBitCount),
  );
  return {
    bits: bits | ((offset % (1 << extraBitCount)) << length),
    length: length + extraBitCount,
  };
}

const LITERAL_CODES = Array.from({ length: 256 }, (_, byte) =>
  getSymbolCode(byte),
);
const LENGTH_CODES = Array.from({ length: MAX_MATCH_LENGTH + 1 }, (_, length) =>
  getLengthCode(length),
);
const DISTANCE_CODES = {
  1: createCode(0, DISTANCE_CODE_LENGTH),
  4: createCode(3, DISTANCE_CODE_LENGTH),
};

/** Writes a zlib stream of one fixed-Huffman block, from matches that the caller finds. */
export function createDeflateWriter() {
  let output = new Uint8Array(1 << 16);
  let byteCount = 0;
  let pendingBits = 0;
  let pendingBitCount = 0;

  const writeCode = ({ bits, length }: Code) => {
    if (byteCount + 4 > output.length) {
      const largerOutput = new Uint8Array(output.length * 2);
      largerOutput.set(output);
      output = largerOutput;
    }
    pendingBits |= bits << pendingBitCount;
    for (
      pendingBitCount += length;
      pendingBitCount >= 8;
      pendingBitCount -= 8
    ) {
      output[byteCount++] = pendingBits;
      pendingBits >>= 8;
    }
  };

  writeCode({ bits: ZLIB_HEADER, length: 16 });
  writeCode({ bits: FINAL_FIXED_BLOCK_HEADER, length: 3 });

  return {
    writeLiteral: (byte: number) => writeCode(LITERAL_CODES[byte] as Code),
    /** Repeats the last `distance` bytes for `totalLength` bytes, which is 0 or at least 3. */
    writeRepetition(distance: 1 | 4, totalLength: number): void {
      for (let remaining = totalLength; remaining > 0;) {
        const length =
          remaining <= MAX_MATCH_LENGTH
            ? remaining
            : Math.min(MAX_MATCH_LENGTH, remaining - MIN_MATCH_LENGTH);
        writeCode(LENGTH_CODES[length] as Code);
        writeCode(DISTANCE_CODES[distance]);
        remaining -= length;
      }
    },
    finishStream(adlerChecksum: number): Uint8Array {
      writeCode(getSymbolCode(END_OF_BLOCK));
      writeCode({ bits: 0, length: (8 - pendingBitCount) % 8 });
      [24, 16, 8, 0].forEach(shift =>
        writeCode({ bits: (adlerChecksum >>> shift) & 0xff, length: 8 }),
      );
      return output.subarray(0, byteCount);
    },
  };
}
