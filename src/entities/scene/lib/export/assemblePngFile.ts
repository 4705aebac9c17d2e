import type { Size } from '../../model/types';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bit depth, colour type (RGBA), compression, filter and interlace methods. */
const PIXEL_FORMAT = [8, 6, 0, 0, 0];
/** Length, type and checksum. */
const CHUNK_OVERHEAD = 12;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? 0xedb88320 : 0);
  }
  return remainder;
});

function computeCrc32(bytes: Uint8Array): number {
  let remainder = -1;
  for (let index = 0; index < bytes.length; index++) {
    remainder =
      (remainder >>> 8) ^
      (CRC_TABLE[(remainder ^ (bytes[index] as number)) & 0xff] as number);
  }
  return ~remainder;
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
}

/** Wraps the zlib stream of filtered RGBA rows in PNG chunks. */
export function assemblePngFile(
  { width, height }: Size,
  imageData: Uint8Array,
): Uint8Array {
  const chunks: [string, ArrayLike<number>][] = [
    [
      'IHDR',
      [...encodeUint32(width), ...encodeUint32(height), ...PIXEL_FORMAT],
    ],
    ['IDAT', imageData],
    ['IEND', []],
  ];
  const file = new Uint8Array(
    chunks.reduce(
      (size, [, data]) => size + CHUNK_OVERHEAD + data.length,
      SIGNATURE.length,
    ),
  );
  let offset = 0;
  const appendBytes = (bytes: ArrayLike<number>) => {
    file.set(bytes, offset);
    offset += bytes.length;
  };
  appendBytes(SIGNATURE);
  for (const [type, data] of chunks) {
    appendBytes(encodeUint32(data.length));
    const typeOffset = offset;
    appendBytes([...type].map(character => character.charCodeAt(0)));
    appendBytes(data);
    appendBytes(encodeUint32(computeCrc32(file.subarray(typeOffset, offset))));
  }
  return file;
}
