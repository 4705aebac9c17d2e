import type { SkImage } from '@shopify/react-native-skia';
import type { Image } from 'canvaskit-wasm';

import { canvasKit, getCanvasKitObject } from './canvasKit.web';

/** CanvasKit's default build has no JPEG encoder, so this uses the browser's. */
export function encodeJpeg(image: SkImage, quality: number): string {
  const size = { width: image.width(), height: image.height() };
  const imageData = new ImageData(size.width, size.height);
  imageData.data.set(
    getCanvasKitObject<Image>(image).readPixels(0, 0, {
      ...size,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Unpremul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    }) as Uint8Array,
  );
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.putImageData(imageData, 0, 0);
  return canvas.toDataURL('image/jpeg', quality / 100);
}
