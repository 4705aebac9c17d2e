import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import type { Size } from '../../model/types';
import type { Rasterizer } from './types';

export function createRasterizer(
  { width, height }: Size,
  isTransparent: boolean,
): Rasterizer {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(
      `Cannot allocate a surface of width ${width} and height ${height}`,
    );
  }
  const canvas = surface.getCanvas();
  return {
    rasterizePicture(picture) {
      canvas.clear(Skia.Color('transparent'));
      canvas.drawPicture(picture);
      return canvas.readPixels(0, 0, {
        width,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: isTransparent ? AlphaType.Unpremul : AlphaType.Premul,
      }) as Uint8Array;
    },
    dispose: () => surface.dispose(),
  };
}
