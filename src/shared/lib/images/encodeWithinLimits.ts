import {
  MAX_IMAGE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_LENGTH,
} from '@abstract/records/limits';

import type { ImageFile } from './dataUris';
import type { EncodedImage, PixelSize } from './types';

type Encoding = { mimeType: ImageFile['mimeType']; quality: number };
type Encoder = (encoding: Encoding) => Uint8Array | Promise<Uint8Array>;

const PNG_ENCODING: Encoding = { mimeType: 'image/png', quality: 100 };
/** Below the last quality, fewer pixels look better than more artefacts. */
const JPEG_ENCODINGS = [88, 78, 66, 52, 40].map((quality): Encoding => ({
  mimeType: 'image/jpeg',
  quality,
}));
const SCALE_STEP = 0.8;

/** A lossless source, such as a screenshot, stays lossless if that fits. */
export async function encodeWithinLimits(
  { width, height }: PixelSize,
  isLossless: boolean,
  createEncoder: (size: PixelSize) => Encoder,
): Promise<EncodedImage> {
  const encodings = isLossless
    ? [PNG_ENCODING, ...JPEG_ENCODINGS]
    : JPEG_ENCODINGS;
  const maxScale = MAX_IMAGE_PIXEL_LENGTH / Math.max(width, height);
  for (let scale = Math.min(1, maxScale); ; scale *= SCALE_STEP) {
    const size = {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    };
    const encodePixels = createEncoder(size);
    for (const encoding of encodings) {
      const bytes = await encodePixels(encoding);
      if (bytes.length <= MAX_IMAGE_BYTE_COUNT) {
        return { ...size, mimeType: encoding.mimeType, bytes };
      }
    }
  }
}
