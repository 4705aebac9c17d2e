import { ClipOp } from '@shopify/react-native-skia';

import { createSurface } from '@entities/scene/lib/renderers/skia/createSurface';

import type { PngEncoder, PngEncoderOptions } from './types';

/** Skia's encoder is part of the app. */
export const preloadPngEncoder: (() => void) | null = null;

export function createPngEncoder({
  width,
  height,
  stripHeight,
}: PngEncoderOptions): PngEncoder {
  const surface = createSurface({ width, height });
  const canvas = surface.getCanvas();
  return {
    drawStrip(picture, top) {
      canvas.save();
      canvas.translate(0, top);
      canvas.clipRect(
        { x: 0, y: 0, width, height: stripHeight },
        ClipOp.Intersect,
        false,
      );
      canvas.drawPicture(picture);
      canvas.restore();
    },
    encodeImage() {
      const image = surface.makeImageSnapshot();
      const bytes = image.encodeToBytes();
      image.dispose();
      return Promise.resolve(bytes);
    },
    dispose: () => surface.dispose(),
  };
}
