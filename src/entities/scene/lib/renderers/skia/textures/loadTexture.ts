import type { SkImage } from '@shopify/react-native-skia';

import type { ImageReader } from '@abstract/records/images';
import { imageCodec } from '@shared/lib/images/imageCodec';

import type { Size } from '../../../geometry/types';
import { createTexture } from './createTexture';

/** Resolves to `null` for an image that is missing or cannot be decoded. */
export async function loadTexture(
  imageStore: ImageReader | undefined,
  imageId: string,
  size: Size,
): Promise<SkImage | null> {
  const pixels = await imageStore
    ?.readImage(imageId)
    .then(uri => (uri ? imageCodec.decodePixels(uri, size) : null))
    .catch(() => null);
  return pixels ? createTexture(pixels, size) : null;
}
