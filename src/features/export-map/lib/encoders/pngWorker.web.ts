import { expose } from 'comlink';

import type { Size } from '@entities/scene/lib/geometry/types';

export type PngWorker = typeof pngWorker;

const canvas = new OffscreenCanvas(1, 1);
// `willReadFrequently` keeps the pixels off the GPU, whose textures are smaller.
const context = canvas.getContext('2d', { willReadFrequently: true });

function hasFirstPixel(): boolean {
  try {
    return Boolean(context?.getImageData(0, 0, 1, 1).data[3]);
  } catch {
    return false;
  }
}

const pngWorker = {
  allocateImage({ width, height }: Size): void {
    Object.assign(canvas, { width, height });
    // A canvas allocates its pixels when they are first written. One that is
    // too large ignores the write.
    context?.fillRect(0, 0, 1, 1);
    if (!hasFirstPixel()) {
      throw new RangeError(
        `Cannot allocate a canvas of width ${width} and height ${height}`,
      );
    }
    context?.clearRect(0, 0, 1, 1);
  },
  drawBitmap(bitmap: ImageBitmap, top: number): void {
    context?.drawImage(bitmap, 0, top);
    bitmap.close();
    // A canvas defers the drawing, and retains `bitmap`, until it is read.
    context?.getImageData(0, 0, 1, 1);
  },
  encodeImage: () => canvas.convertToBlob(),
};

expose(pngWorker);
