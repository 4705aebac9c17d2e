import { imageDimensionsFromData } from 'image-dimensions';

import type { InputFile } from '@shared/services/files/types';

import {
  ImageError,
  MAX_SOURCE_MEGABYTE_COUNT,
  MAX_SOURCE_MEGAPIXEL_COUNT,
} from './ImageError';
import type { EncodedImage } from './types';

async function readImageFile(file: InputFile): Promise<EncodedImage> {
  if (file.byteCount > MAX_SOURCE_MEGABYTE_COUNT * 1024 * 1024) {
    throw new ImageError(
      'byteLimit',
      `byteCount ${file.byteCount} exceeds ${MAX_SOURCE_MEGABYTE_COUNT} MiB`,
    );
  }
  const bytes = await file.readBytes();
  const header = imageDimensionsFromData(bytes);
  if (!header) {
    throw new ImageError('unreadable', `file ${file.name} has no image header`);
  }
  const pixelCount = header.width * header.height;
  if (pixelCount > MAX_SOURCE_MEGAPIXEL_COUNT * 1e6) {
    throw new ImageError(
      'pixelLimit',
      `pixelCount ${pixelCount} exceeds ${MAX_SOURCE_MEGAPIXEL_COUNT} megapixels`,
    );
  }
  const { imageCodec } = await import('./imageCodec');
  return imageCodec.reencodeImage(bytes, ['png', 'gif'].includes(header.type));
}

/** Returns `file` as a map stores it. Rejects with `ImageError`, where possible before decoding. */
export function convertImageFile(file: InputFile): Promise<EncodedImage> {
  return readImageFile(file).catch((error: unknown) => {
    throw error instanceof ImageError
      ? error
      : new ImageError('unreadable', `file ${file.name}: ${String(error)}`);
  });
}
