import { wrap } from 'comlink';

import type { ImageCodec } from './types';

let connection: ReturnType<typeof startWorker> | undefined;

function startWorker() {
  const worker = new Worker(new URL('./imageWorker.web.ts', import.meta.url), {
    type: 'module',
  });
  worker.addEventListener('error', () => (connection = undefined));
  return { worker, codec: wrap<ImageCodec>(worker) };
}

function callWorker<Result>(
  task: (codec: ImageCodec) => Promise<Result>,
): Promise<Result> {
  const { worker, codec } = (connection ??= startWorker());
  return new Promise((resolve, reject) => {
    const handleError = () => reject(new Error('imageWorker failed to load'));
    worker.addEventListener('error', handleError);
    task(codec)
      .finally(() => worker.removeEventListener('error', handleError))
      .then(resolve, reject);
  });
}

/** The browser's decoders run in a worker, outside WebAssembly memory, which never shrinks. */
export const imageCodec: ImageCodec = {
  decodePixels: (dataUri, size) =>
    callWorker(codec => codec.decodePixels(dataUri, size)),
  reencodeImage: (bytes, isLossless) =>
    callWorker(codec => codec.reencodeImage(bytes, isLossless)),
};
