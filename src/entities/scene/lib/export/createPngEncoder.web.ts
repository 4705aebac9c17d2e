import { createRasterizer } from '../skia/createRasterizer.web';
import type { PngEncoder, PngEncoderOptions } from './types';

/**
 * The browser's encoder is faster than CanvasKit's and does not block input.
 * Only one strip is in WebAssembly memory, which never shrinks.
 */
export function createPngEncoder({
  width,
  height,
  stripHeight,
  isTransparent,
}: PngEncoderOptions): PngEncoder {
  const canvas = new OffscreenCanvas(width, height);
  // `willReadFrequently` keeps the pixels off the GPU, whose textures are smaller.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(
      `Cannot allocate a canvas of width ${width} and height ${height}`,
    );
  }
  const rasterizer = createRasterizer(width * stripHeight);
  return {
    drawStrip: (picture, top) =>
      context.putImageData(
        rasterizer.rasterizePicture(
          picture,
          { width, height: stripHeight },
          isTransparent,
        ),
        0,
        top,
      ),
    async encodeImage() {
      const blob = await canvas.convertToBlob();
      return new Uint8Array(await blob.arrayBuffer());
    },
    dispose() {
      rasterizer.dispose();
      canvas.width = 0;
    },
  };
}
