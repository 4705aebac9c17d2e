import type { SkPicture } from '@shopify/react-native-skia';
import type { SkPicture as CanvasKitPicture } from 'canvaskit-wasm';

import type { Size } from '../../geometry/types';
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
export function createRasterizer(maxPixelCount: number) {
  const memory = canvasKit.Malloc(Uint8Array, maxPixelCount * BYTES_PER_PIXEL);
  return {
    /** The pixels are valid until the next Skia call. An opaque `picture` must cover them all. */
    rasterizePicture(
      picture: SkPicture,
      { width, height }: Size,
      isTransparent: boolean,
    ): ImageData {
      const surface =
        width * height <= maxPixelCount &&
        canvasKit.MakeRasterDirectSurface(
          {
            width,
            height,
            colorType: canvasKit.ColorType.RGBA_8888,
            // Skia blends into unpremultiplied pixels several times more slowly.
            alphaType: canvasKit.AlphaType.Premul,
            colorSpace: canvasKit.ColorSpace.SRGB,
          },
          memory,
          width * BYTES_PER_PIXEL,
        );
      if (!surface) {
        throw new Error(
          `Cannot allocate width ${width} and height ${height} within maxPixelCount ${maxPixelCount}`,
        );
      }
      const byteCount = width * height * BYTES_PER_PIXEL;
      if (isTransparent) {
        memory.toTypedArray().fill(0, 0, byteCount);
      }
      surface
        .getCanvas()
        .drawPicture(getCanvasKitObject<CanvasKitPicture>(picture));
      surface.delete();
      const { buffer, byteOffset } = memory.toTypedArray();
      const channels = new Uint8ClampedArray(
        buffer as ArrayBuffer,
        byteOffset,
        byteCount,
      );
      if (isTransparent) {
        unpremultiplyPixels(channels);
      }
      return new ImageData(channels, width);
    },
    dispose: () => canvasKit.Free(memory),
  };
}
