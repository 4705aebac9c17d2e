import { crc32, inflateSync } from 'node:zlib';

import fc from 'fast-check';

import { createPngEncoder } from './createPngEncoder';

const IDAT_TYPE_OFFSET = 37;
const IDAT_CHECKSUM_OFFSET = -16;

function decodePixels(file: Buffer, width: number) {
  const chunk = file.subarray(IDAT_TYPE_OFFSET, IDAT_CHECKSUM_OFFSET);
  expect(file.readUInt32BE(file.length + IDAT_CHECKSUM_OFFSET)).toBe(
    crc32(chunk),
  );
  const rowLength = 4 * width;
  const pixels = inflateSync(chunk.subarray(4)).filter(
    (_, index) => index % (rowLength + 1) > 0,
  );
  for (let index = rowLength; index < pixels.length; index++) {
    pixels[index] += pixels[index - rowLength];
  }
  return pixels;
}

describe('createPngEncoder', () => {
  it('encodes any pixels without loss, from a reused strip buffer', () => {
    const runArbitrary = fc.tuple(
      fc.integer(),
      fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 900 })),
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 400 }),
        fc.array(runArbitrary, { minLength: 1, maxLength: 40 }),
        (width, runs) => {
          const values = runs.flatMap(([value, count]) =>
            Array(count).fill(value),
          );
          const height = Math.ceil(values.length / width);
          const pixels = new Int32Array(width * height);
          pixels.set(values);
          const encoder = createPngEncoder({ width, height });
          const strip = new Int32Array(width * 3);
          for (let top = 0; top < height; top += 3) {
            strip.set(pixels.subarray(top * width, (top + 3) * width));
            encoder.writeRows(
              new Uint8Array(strip.buffer),
              Math.min(3, height - top),
            );
          }
          expect(
            decodePixels(Buffer.from(encoder.finishFile()), width).equals(
              Buffer.from(pixels.buffer),
            ),
          ).toBe(true);
        },
      ),
      { seed: 5, endOnFailure: true },
    );
  });
});
