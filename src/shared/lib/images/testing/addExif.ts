/** Adds an EXIF segment that rotates `jpeg` clockwise by 90° and contains `text`. */
export function addExif(jpeg, text) {
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0MM'),
    Buffer.from('002a00000008000101120003000000010006000000000000', 'hex'),
    Buffer.from(text),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, payload.length + 2]),
    payload,
    jpeg.subarray(2),
  ]);
}
