import wasmUrl from 'canvaskit-wasm/bin/canvaskit.wasm?url';

import { cacheLoader } from '@shared/lib/cacheLoader';

import { setDownloadProgress } from './downloadProgress';

/** Defined by the build, because `Content-Length` is the compressed size. */
declare const CANVASKIT_BYTE_COUNT: number;

/** CanvasKit's own download reports a failure as an unhandled rejection. */
async function downloadWasm(): Promise<Blob> {
  const response = await fetch(wasmUrl);
  if (!response.ok) {
    throw new Error(`wasmUrl ${wasmUrl} returned HTTP ${response.status}`);
  }
  let byteCount = 0;
  const body = response.body?.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        setDownloadProgress(byteCount / CANVASKIT_BYTE_COUNT);
        controller.enqueue(chunk);
      },
    }),
  );
  const headers = { 'Content-Type': 'application/wasm' };
  return new Response(body, { headers }).blob();
}

export const loadWasm = cacheLoader(downloadWasm);

/** Resolves when modules that use Skia can be imported. `LoadSkiaWeb` cannot retry. */
export const loadSkia = cacheLoader(async () => {
  const [{ initializeCanvasKit }, wasm] = await Promise.all([
    import('./initializeCanvasKit.web'),
    loadWasm(),
  ]);
  await initializeCanvasKit(wasm);
});
