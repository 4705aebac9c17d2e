/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';

import { randomBytes } from 'node:crypto';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { createInputFile } from '@shared/services/files/testing/createMemoryFileService';

import { convertImageFile } from './convertImageFile';
import { encodeDataUri } from './dataUris';
import { imageCodec } from './imageCodec';
import { addExif } from './testing/addExif';
import { createTestImage } from './testing/createTestImage';

const convertBytes = bytes => convertImageFile(createInputFile('a', bytes));

/** Returns each channel of each pixel as 0 or 1. */
async function readChannels(image, width, height) {
  const pixels = await imageCodec.decodePixels(encodeDataUri(image), {
    width,
    height,
  });
  return Array.from(pixels, value => Math.round(value / 255)).join('');
}

it('rotates a JPEG upright, reduces it and drops its metadata', async () => {
  const image = await convertBytes(
    addExif(createTestImage(2000, 1000, 'JPEG'), '35.68N'),
  );

  expect(image).toMatchObject({
    width: 640,
    height: 1280,
    mimeType: 'image/jpeg',
  });
  expect(await readChannels(image, 1, 2)).toBe('10010011');
  expect(Buffer.from(image.bytes).toString('latin1')).not.toMatch(
    /Exif|35\.68N/,
  );
});

it('keeps a small PNG lossless, at its size and on white', async () => {
  const image = await convertBytes(
    createTestImage(40, 20, 'PNG', 'transparent'),
  );

  expect(image).toMatchObject({ width: 40, height: 20, mimeType: 'image/png' });
  expect(await readChannels(image, 2, 1)).toBe('10011111');
});

it('fits incompressible pixels into 300 kB', async () => {
  const noise = Skia.Image.MakeImage(
    {
      width: 1280,
      height: 1280,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    Skia.Data.fromBytes(Uint8Array.from(randomBytes(4 * 1280 ** 2))),
    4 * 1280,
  );

  const { bytes, width } = await convertBytes(noise.encodeToBytes());

  expect(bytes.length).toBeLessThanOrEqual(300_000);
  expect(width).toBeGreaterThan(600);
});

it('refuses large, foreign and damaged files', async () => {
  const png = createTestImage(4, 4);
  const largePng = Buffer.from(png);
  largePng.writeUInt32BE(10_001, 16);
  largePng.writeUInt32BE(10_000, 20);
  const readBytes = jest.fn();
  const conversions = [
    convertImageFile({ name: 'a', byteCount: 51 * 2 ** 20, readBytes }),
    ...[largePng, 'text', '', png.subarray(0, 30)].map(convertBytes),
  ];

  expect(
    await Promise.all(
      conversions.map(conversion => conversion.catch(error => error.reason)),
    ),
  ).toEqual([
    'byteLimit',
    'pixelLimit',
    'unreadable',
    'unreadable',
    'unreadable',
  ]);
  expect(readBytes).not.toHaveBeenCalled();
});
