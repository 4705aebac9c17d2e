import { expose, transfer } from 'comlink';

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
  },
  /** Returns `buffer` for reuse. */
  writeRows(buffer: ArrayBuffer, top: number): ArrayBuffer {
    const rows = new ImageData(new Uint8ClampedArray(buffer), canvas.width);
    context?.putImageData(rows, 0, top);
    return transfer(buffer, [buffer]);
  },
  encodeImage: () => canvas.convertToBlob(),
};

expose(pngWorker);
