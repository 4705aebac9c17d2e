const ZERO_CODE = 48;
const SPACE_CODE = 32;
const MINUS_CODE = 45;
const POINT_CODE = 46;
const MAX_NUMBER_LENGTH = 16;

/**
 * Collects ASCII text. A map has about a thousand coordinates per node, so they
 * are written as bytes, without strings.
 */
export class AsciiBuffer {
  length = 0;
  private bytes = new Uint8Array(1024);

  writeText(text: string): void {
    const { length } = text;
    const bytes = this.reserveBytes(length);
    const startIndex = this.length;
    for (let index = 0; index < length; index++) {
      bytes[startIndex + index] = text.charCodeAt(index);
    }
    this.length += length;
  }

  /**
   * Writes the 32-bit integer `hundredths` divided by 100, without trailing
   * zeros. With `isSeparated`, a number without a minus sign starts with a space.
   */
  writeHundredths(hundredths: number, isSeparated = false): void {
    const bytes = this.reserveBytes(MAX_NUMBER_LENGTH);
    let endIndex = this.length;
    if (hundredths < 0) {
      bytes[endIndex++] = MINUS_CODE;
    } else if (isSeparated) {
      bytes[endIndex++] = SPACE_CODE;
    }
    const fraction = Math.abs(hundredths) % 100;
    let integer = (Math.abs(hundredths) / 100) | 0;
    for (let limit = 10; limit <= integer; limit *= 10) {
      endIndex++;
    }
    let index = endIndex++;
    do {
      bytes[index--] = ZERO_CODE + (integer % 10);
      integer = (integer / 10) | 0;
    } while (integer > 0);
    if (fraction > 0) {
      bytes[endIndex++] = POINT_CODE;
      bytes[endIndex++] = ZERO_CODE + ((fraction / 10) | 0);
    }
    if (fraction % 10 > 0) {
      bytes[endIndex++] = ZERO_CODE + (fraction % 10);
    }
    this.length = endIndex;
  }

  /** Empties the buffer. The result is valid until the next write. */
  drainBytes(): Uint8Array {
    const bytes = this.bytes.subarray(0, this.length);
    this.length = 0;
    return bytes;
  }

  private reserveBytes(byteCount: number): Uint8Array {
    if (this.length + byteCount > this.bytes.length) {
      const bytes = new Uint8Array(2 * (this.length + byteCount));
      bytes.set(this.bytes);
      this.bytes = bytes;
    }
    return this.bytes;
  }
}
