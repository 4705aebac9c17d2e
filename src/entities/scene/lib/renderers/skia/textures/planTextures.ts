import type { NodeImage } from '@abstract/records/images';
import { MAX_IMAGE_PIXEL_LENGTH } from '@abstract/records/limits';

import type { Size } from '../../../geometry/types';

/** The budget of one canvas or export for decoded images. */
export const MAX_TEXTURE_BYTE_COUNT = 32 * 1024 * 1024;

const MIN_TEXTURE_LENGTH = 64;
const BYTES_PER_PIXEL = 4;

export function countTextureBytes(sizes: Iterable<Size>): number {
  return [...sizes].reduce(
    (sum, { width, height }) => sum + width * height * BYTES_PER_PIXEL,
    0,
  );
}

/** The longer side is a power of two, so that most zoom steps need no decoding. */
function getTextureSize(image: Size, scale: number, maxLength: number): Size {
  const length = Math.max(image.width, image.height);
  const exponent = Math.ceil(
    Math.log2(Math.max(MIN_TEXTURE_LENGTH, length * scale)),
  );
  const factor = Math.min(2 ** exponent, maxLength) / length;
  return {
    width: Math.max(1, Math.round(image.width * factor)),
    height: Math.max(1, Math.round(image.height * factor)),
  };
}

/** Returns a size for each image id at `scale` pixels per map pixel, lowered to fit the budget. */
export function planTextures(
  images: NodeImage[],
  scale: number,
  maxLength = MAX_IMAGE_PIXEL_LENGTH,
): Map<string, Size> {
  const sizes = new Map<string, Size>();
  for (const image of images) {
    const size = getTextureSize(image, scale, maxLength);
    if (size.width > (sizes.get(image.id)?.width ?? 0)) {
      sizes.set(image.id, size);
    }
  }
  return countTextureBytes(sizes.values()) > MAX_TEXTURE_BYTE_COUNT
    ? planTextures(images, scale, maxLength * Math.SQRT1_2)
    : sizes;
}
