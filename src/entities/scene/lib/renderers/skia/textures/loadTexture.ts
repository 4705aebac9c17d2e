import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import type { ImageReader } from '@abstract/records/images';
import { imageCodec } from '@shared/lib/images/imageCodec';

import type { Size } from '../../../geometry/types';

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
  if (!pixels) {
    return null;
  }
  const data = Skia.Data.fromBytes(pixels);
  const texture = Skia.Image.MakeImage(
    { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    data,
    pixels.length / size.height,
  );
  data.dispose();
  return texture;
}
