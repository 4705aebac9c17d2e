import {
  BLOCK_HEADER_CODES,
  CODE_LENGTH_BIT_COUNT,
  DISTANCE_CODES,
  END_OF_BLOCK_CODE,
  LENGTH_CODES,
  LITERAL_CODES,
  MAX_MATCH_LENGTH,
  MIN_MATCH_LENGTH,
  packCode,
} from './deflateCodes';

const ZLIB_HEADER = 0x0178;
const CODE_LENGTH_MASK = (1 << CODE_LENGTH_BIT_COUNT) - 1;

/** Writes a zlib stream of one block, from literals and repetitions that the caller finds. */
export class DeflateWriter {
  private words = new Uint16Array(1 << 16);
  private wordCount = 0;
  private pendingBits = 0;
  private pendingBitCount = 0;

  constructor() {
    [packCode(ZLIB_HEADER, 16), ...BLOCK_HEADER_CODES].forEach(code =>
      this.writeCode(code),
    );
  }

  writeLiteral(byte: number): void {
    this.writeCode(LITERAL_CODES[byte] as number);
  }

  /** Repeats the last `distance` bytes for `totalLength` bytes, which is 0 or at least 3. */
  writeRepetition(distance: 1 | 4, totalLength: number): void {
    for (let remaining = totalLength; remaining > 0;) {
      const length =
        remaining <= MAX_MATCH_LENGTH
          ? remaining
          : Math.min(MAX_MATCH_LENGTH, remaining - MIN_MATCH_LENGTH);
      this.writeCode(LENGTH_CODES[length] as number);
      this.writeCode(DISTANCE_CODES[distance]);
      remaining -= length;
    }
  }

  finishStream(adlerChecksum: number): Uint8Array {
    this.writeCode(END_OF_BLOCK_CODE);
    this.writeCode(packCode(0, (16 - this.pendingBitCount) % 8));
    [24, 16, 8, 0].forEach(shift =>
      this.writeCode(packCode((adlerChecksum >>> shift) & 0xff, 8)),
    );
    this.words[this.wordCount] = this.pendingBits;
    return new Uint8Array(
      this.words.buffer,
      0,
      2 * this.wordCount + this.pendingBitCount / 8,
    );
  }

  private writeCode(code: number): void {
    this.pendingBits |= (code >> CODE_LENGTH_BIT_COUNT) << this.pendingBitCount;
    this.pendingBitCount += code & CODE_LENGTH_MASK;
    if (this.pendingBitCount >= 16) {
      this.words[this.wordCount++] = this.pendingBits;
      this.pendingBits >>= 16;
      this.pendingBitCount -= 16;
      if (this.wordCount === this.words.length) {
        this.growBuffer();
      }
    }
  }

  private growBuffer(): void {
    const words = new Uint16Array(this.words.length * 2);
    words.set(this.words);
    this.words = words;
  }
}
