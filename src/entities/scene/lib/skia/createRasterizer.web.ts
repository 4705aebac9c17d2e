import type { SkPicture } from '@shopify/react-native-skia';
import type { SkPicture as CanvasKitPicture } from 'canvaskit-wasm';

import type { Size } from '../../model/types';
import { canvasKit, getCanvasKitObject } from './canvasKit.web';

const BYTES_PER_PIXEL = 4;

function unpremultiplyPixels(channels: Uint8ClampedArray): void {
  for (let offset = 0; offset < channels.length; offset += BYTES_PER_PIXEL) {
    const alpha = channels[offset + 3] as number;
    if (alpha > 0 && alpha < 255) {
      for (let index = offset; index < offset + 3; index++) {
        channels[index] = ((channels[index] as number) * 255) / alpha;
      }
    }
  }
}

/** Draws directly into WebAssembly memory, with no WebGL and no read-back. */
export function createRasterizer(
  { width, height }: Size,
  isTransparent: boolean,
) {
  const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
  const surface = canvasKit.MakeRasterDirectSurface(
    {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      // Skia blends into unpremultiplied pixels several times more slowly.
      alphaType: canvasKit.AlphaType.Premul,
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
    /** The pixels are valid until the next Skia call. An opaque `picture` must cover them all. */
    rasterizePicture(picture: SkPicture): ImageData {
      if (isTransparent) {
        pixels.toTypedArray().fill(0);
      }
      canvas.drawPicture(getCanvasKitObject<CanvasKitPicture>(picture));
      const { buffer, byteOffset, length } = pixels.toTypedArray();
      const channels = new Uint8ClampedArray(
        buffer as ArrayBuffer,
        byteOffset,
        length,
      );
      if (isTransparent) {
        unpremultiplyPixels(channels);
      }
      return new ImageData(channels, width);
    },
    dispose() {
      surface.delete();
      canvasKit.Free(pixels);
    },
  };
}
