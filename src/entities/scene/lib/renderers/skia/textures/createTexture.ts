import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Size } from '../../../geometry/types';

/** `pixels` are opaque RGBA. */
export function createTexture(pixels: Uint8Array, size: Size): SkImage | null {
  const data = Skia.Data.fromBytes(pixels);
  const texture = Skia.Image.MakeImage(
    { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    data,
    pixels.length / size.height,
  );
  data.dispose();
  return texture;
}
