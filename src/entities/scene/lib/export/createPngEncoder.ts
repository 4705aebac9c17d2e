import type { Size } from '../../model/types';
import { assemblePngFile } from './assemblePngFile';
import { DeflateWriter } from './DeflateWriter';

const UP_FILTER = 2;
const ADLER_MODULUS = 65_521;
const HIGH_BITS = 0x80808080 | 0;

/** Subtracts each of the four bytes separately, modulo 256. */
function subtractPixels(
  row: Int32Array,
  rowAbove: Int32Array,
  index: number,
): number {
  const pixel = row[index] as number;
  const pixelAbove = rowAbove[index] as number;
  return (
    ((pixel | HIGH_BITS) - (pixelAbove & ~HIGH_BITS)) ^
    ((pixel ^ ~pixelAbove) & HIGH_BITS)
  );
}

/** Returns the first index from `startIndex` at which the rows do not differ by `difference`. */
function findRunEnd(
  row: Int32Array,
  rowAbove: Int32Array,
  startIndex: number,
  difference: number,
): number {
  const { length } = row;
  let index = startIndex;
  while (
    difference === 0 &&
    index + 4 <= length &&
    row[index] === rowAbove[index] &&
    row[index + 1] === rowAbove[index + 1] &&
    row[index + 2] === rowAbove[index + 2] &&
    row[index + 3] === rowAbove[index + 3]
  ) {
    index += 4;
  }
  while (
    index < length &&
    subtractPixels(row, rowAbove, index) === difference
  ) {
    index++;
  }
  return index;
}

/**
 * Encodes RGBA rows as they are rendered, so that the whole image is never in
 * memory. Most of a map equals the row above it, so the Up filter followed by
 * run-length encoding compresses it at many times the speed of a general search.
 */
export function createPngEncoder({ width, height }: Size) {
  const writer = new DeflateWriter();
  let previousRow: Int32Array = new Int32Array(width);
  const adler = { low: 1, high: 0 };

  const writeRun = (difference: number, pixelCount: number) => {
    const red = difference & 0xff;
    const green = (difference >> 8) & 0xff;
    const blue = (difference >> 16) & 0xff;
    const alpha = difference >>> 24;
    writer.writeLiteral(red);
    if (difference === 0) {
      writer.writeRepetition(1, 4 * pixelCount - 1);
    } else {
      writer.writeLiteral(green);
      writer.writeLiteral(blue);
      writer.writeLiteral(alpha);
      writer.writeRepetition(4, 4 * (pixelCount - 1));
    }
    // The closed form of Adler-32 over `pixelCount` copies of four bytes.
    const sum = red + green + blue + alpha;
    adler.high +=
      pixelCount *
      (4 * (adler.low + red) +
        3 * green +
        2 * blue +
        alpha +
        2 * sum * (pixelCount - 1));
    adler.low += pixelCount * sum;
  };

  const writeRow = (row: Int32Array, rowAbove: Int32Array) => {
    writer.writeLiteral(UP_FILTER);
    adler.low += UP_FILTER;
    adler.high += adler.low;
    for (let index = 0; index < row.length;) {
      const difference = subtractPixels(row, rowAbove, index);
      const endIndex = findRunEnd(row, rowAbove, index + 1, difference);
      writeRun(difference, endIndex - index);
      index = endIndex;
    }
    adler.low %= ADLER_MODULUS;
    adler.high %= ADLER_MODULUS;
  };

  return {
    writeRows({ buffer, byteOffset }: Uint8Array, rowCount: number): void {
      for (let index = 0; index < rowCount; index++) {
        const row = new Int32Array(
          buffer,
          byteOffset + 4 * width * index,
          width,
        );
        writeRow(row, previousRow);
        previousRow = row;
      }
      previousRow = previousRow.slice();
    },
    finishFile: () =>
      assemblePngFile(
        { width, height },
        writer.finishStream((adler.high << 16) | adler.low),
      ),
  };
}
