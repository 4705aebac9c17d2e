import { wrap } from 'comlink';

import { isWebKit } from '@shared/lib/isWebKit';

import { loadWasm } from '../skia/loadSkia.web';
import { fontFiles } from '../skia/skiaFonts';
import { createRequestQueue } from './createRequestQueue';
import { rasterizeOnMainThread } from './rasterizeOnMainThread.web';
import type { RasterWorker } from './rasterWorker.web';
import type { Block } from './types';

/** WebKitGTK's page process has crashed after a reload with the worker running. */
const CAN_USE_WORKER = !isWebKit();

let connection: ReturnType<typeof connectWorker> | undefined;

/** After a failure the worker's cache is unknown, so the next call starts another worker. */
function connectWorker() {
  const worker = new Worker(new URL('./rasterWorker.web.ts', import.meta.url), {
    type: 'module',
  });
  const remote = wrap<RasterWorker>(worker);
  const pendingRejections = new Set<(error: unknown) => void>();
  const closeWorker = (error: unknown) => {
    worker.terminate();
    connection = undefined;
    pendingRejections.forEach(reject => reject(error));
  };
  worker.onerror = () => closeWorker(new Error('rasterWorker failed to load'));
  const runCall = <Result>(call: () => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      pendingRejections.add(reject);
      void call()
        .then(resolve, closeWorker)
        .finally(() => pendingRejections.delete(reject));
    });
  const initialization = runCall(async () =>
    remote.initializeWorker(await loadWasm()),
  );
  const sentFontFiles = new WeakSet<ArrayBuffer>();
  const takeNewFontFiles = () => {
    const entries = [...fontFiles].filter(
      ([, file]) => !sentFontFiles.has(file),
    );
    entries.forEach(([, file]) => sentFontFiles.add(file));
    return entries;
  };
  const enqueueBlocks = createRequestQueue(
    request => remote.rasterizeRequest(request, takeNewFontFiles()),
    initialization,
  );

  return {
    initialization,
    rasterizeBlocks: (blocks: Block[]) => runCall(() => enqueueBlocks(blocks)),
  };
}

export function startRasterWorker(): Promise<void> {
  return CAN_USE_WORKER
    ? (connection ??= connectWorker()).initialization
    : Promise.resolve();
}

/** Resolves to the tiles of all `blocks`, in order. */
export function rasterizeInWorker(blocks: Block[]): Promise<ImageBitmap[]> {
  return CAN_USE_WORKER
    ? (connection ??= connectWorker()).rasterizeBlocks(blocks)
    : rasterizeOnMainThread(blocks);
}
