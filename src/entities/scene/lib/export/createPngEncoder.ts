import { assemblePngFile } from './assemblePngFile';
import { createDeflateWriter } from './createDeflateWriter';
import type { Size } from '../../model/types';

const UP_FILTER = 2;
const ADLER_MODULUS = 65_521;
const HIGH_BITS = 0x80808080 | 0;

/** Subtracts each of the four bytes separately, modulo 256. */
function subtractBytes(first: number, second: number): number {
  return (
    ((first | HIGH_BITS) - (second & ~HIGH_BITS)) ^
    ((first ^ ~second) & HIGH_BITS)
  );
}

/**
 * Encodes RGBA rows as they are rendered, so that the whole image is never in
 * memory. Most of a map equals the row above it, so the Up filter followed by
 * run-length encoding compresses it at many times the speed of a general search.
 */
export function createPngEncoder({ width, height }: Size) {
  const writer = createDeflateWriter();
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
    let runStart = 0;
    let runDifference = subtractBytes(row[0] as number, rowAbove[0] as number);
    for (let index = 1; index < row.length; index++) {
      const pixel = row[index] as number;
      const pixelAbove = rowAbove[index] as number;
      const difference =
        pixel === pixelAbove ? 0 : subtractBytes(pixel, pixelAbove);
      if (difference !== runDifference) {
        writeRun(runDifference, index - runStart);
        runStart = index;
        runDifference = difference;
      }
    }
    writeRun(runDifference, row.length - runStart);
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
