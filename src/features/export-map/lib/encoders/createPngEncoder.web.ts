import { transfer, wrap } from 'comlink';

import { createRasterizer } from '@entities/scene/lib/renderers/skia/createRasterizer.web';

import type { PngWorker } from './pngWorker.web';
import type { PngEncoder, PngEncoderOptions } from './types';

/** Bounds the memory of the strips that wait for the worker. */
const MAX_PENDING_STRIP_COUNT = 24;

let spareWorker: ReturnType<typeof startWorker> | undefined;

function startWorker() {
  const worker = new Worker(new URL('./pngWorker.web.ts', import.meta.url), {
    type: 'module',
  });
  const loadFailure = new Promise<never>((_resolve, reject) => {
    worker.onerror = () => reject(new Error('pngWorker failed to load'));
  });
  return { worker, loadFailure };
}

/** Starts the worker of the next encoder. */
export function preloadPngEncoder(): void {
  spareWorker ??= startWorker();
  spareWorker.loadFailure.catch(() => (spareWorker = undefined));
}

/**
 * A worker allocates the image while strips are drawn, and then runs the
 * browser's encoder, which is faster than CanvasKit's. Only one strip is in
 * WebAssembly memory, which never shrinks.
 */
export function createPngEncoder({
  width,
  height,
  stripHeight,
  isTransparent,
}: PngEncoderOptions): PngEncoder {
  const { worker, loadFailure } = spareWorker ?? startWorker();
  spareWorker = undefined;
  const pngWorker = wrap<PngWorker>(worker);
  /** A failure is reported by the next `drawStrip` or `encodeImage`. */
  const trackCall = <Result>(call: Promise<Result>) => {
    const result = Promise.race([call, loadFailure]);
    result.catch(() => undefined);
    return result;
  };
  const calls: Promise<unknown>[] = [
    trackCall(pngWorker.allocateImage({ width, height })),
  ];
  const freeBuffers: ArrayBuffer[] = [];
  const rasterizer = createRasterizer(width * stripHeight);

  return {
    async drawStrip(picture, top) {
      await calls.at(-MAX_PENDING_STRIP_COUNT);
      const { data } = rasterizer.rasterizePicture(
        picture,
        { width, height: stripHeight },
        isTransparent,
      );
      const buffer = freeBuffers.pop() ?? new ArrayBuffer(data.length);
      new Uint8ClampedArray(buffer).set(data);
      calls.push(
        trackCall(
          pngWorker
            .writeRows(transfer(buffer, [buffer]), top)
            .then(freeBuffer => freeBuffers.push(freeBuffer)),
        ),
      );
    },
    async encodeImage() {
      const [image] = await Promise.all([
        trackCall(pngWorker.encodeImage()),
        ...calls,
      ]);
      return image;
    },
    dispose() {
      rasterizer.dispose();
      worker.terminate();
    },
  };
}
