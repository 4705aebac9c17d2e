import wasmUrl from 'canvaskit-wasm/bin/canvaskit.wasm?url';

import { setDownloadProgress } from './downloadProgress';

/** Defined by the build, because `Content-Length` is the compressed size. */
declare const CANVASKIT_BYTE_COUNT: number;

let loading: Promise<void> | undefined;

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

/** Replaces `LoadSkiaWeb`, which cannot retry a failed download. */
async function initializeCanvasKit(): Promise<void> {
  const [{ default: createCanvasKit }, wasm] = await Promise.all([
    import('canvaskit-wasm/bin/canvaskit'),
    downloadWasm(),
  ]);
  const objectUrl = URL.createObjectURL(wasm);
  // React Native Skia reads this global when it is imported.
  Object.assign(globalThis, {
    CanvasKit: await createCanvasKit({ locateFile: () => objectUrl }),
  });
  URL.revokeObjectURL(objectUrl);
}

/** Resolves when modules that use Skia can be imported. */
export function loadSkia(): Promise<void> {
  loading ??= initializeCanvasKit().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
