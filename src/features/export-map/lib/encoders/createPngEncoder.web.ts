import { transfer, wrap } from 'comlink';

import type { Size } from '@entities/scene/lib/geometry/types';

import type { PngWorker } from './pngWorker.web';

/** Bounds the memory of the bitmaps that wait for the worker. */
const MAX_PENDING_CALL_COUNT = 8;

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
 * A worker collects the image in a canvas, outside WebAssembly memory, which
 * never shrinks. It then runs the browser's encoder, which is faster than CanvasKit's.
 */
export function createPngEncoder({ width, height }: Size) {
  const { worker, loadFailure } = spareWorker ?? startWorker();
  spareWorker = undefined;
  const pngWorker = wrap<PngWorker>(worker);
  const calls: Promise<unknown>[] = [];
  /** A failure is reported by a later `waitForCapacity` or `encodeImage`. */
  const trackCall = <Result>(call: Promise<Result>) => {
    const result = Promise.race([call, loadFailure]);
    result.catch(() => undefined);
    calls.push(result);
    return result;
  };
  void trackCall(pngWorker.allocateImage({ width, height }));

  return {
    waitForCapacity: () => Promise.all(calls.slice(0, -MAX_PENDING_CALL_COUNT)),
    /** Takes ownership of `bitmap`. */
    drawBitmap(bitmap: ImageBitmap, top: number): void {
      void trackCall(pngWorker.drawBitmap(transfer(bitmap, [bitmap]), top));
    },
    async encodeImage(): Promise<Blob> {
      const image = trackCall(pngWorker.encodeImage());
      await Promise.all(calls);
      return image;
    },
    dispose: () => worker.terminate(),
  };
}
