import { expose, transfer } from 'comlink';

import type { Size } from '../../model/types';

export type PngWorker = typeof pngWorker;

const canvas = new OffscreenCanvas(1, 1);
// `willReadFrequently` keeps the pixels off the GPU, whose textures are smaller.
const context = canvas.getContext('2d', { willReadFrequently: true });

const pngWorker = {
  allocateImage({ width, height }: Size): void {
    Object.assign(canvas, { width, height });
    // A canvas allocates its pixels when they are first written.
    context?.putImageData(new ImageData(1, 1), 0, 0);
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
