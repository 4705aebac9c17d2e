import type { SkPicture } from 'canvaskit-wasm';

import type { Size } from '../../model/types';
import { canvasKit, getCanvasKitObject } from './canvasKit.web';
import type { Rasterizer } from './types';

const BYTES_PER_PIXEL = 4;

/** Draws directly into WebAssembly memory, with no WebGL and no read-back. */
export function createRasterizer(
  { width, height }: Size,
  isTransparent: boolean,
): Rasterizer {
  const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
  const surface = canvasKit.MakeRasterDirectSurface(
    {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      // Opaque pixels are equal in both formats, and premultiplied ones blend faster.
      alphaType: isTransparent
        ? canvasKit.AlphaType.Unpremul
        : canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    },
    pixels,
    width * BYTES_PER_PIXEL,
  );
  if (!surface) {
    throw new Error(
      `Cannot allocate a surface of width ${width} and height ${height}`,
    );
  }
  const canvas = surface.getCanvas();
  return {
    rasterizePicture(picture) {
      pixels.toTypedArray().fill(0);
      canvas.drawPicture(getCanvasKitObject<SkPicture>(picture));
      return pixels.toTypedArray() as Uint8Array;
    },
    dispose() {
      surface.delete();
      canvasKit.Free(pixels);
    },
  };
}
