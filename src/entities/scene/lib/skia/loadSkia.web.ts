import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

let loading: Promise<void> | undefined;

/** CanvasKit's own download reports a failure as an unhandled rejection. */
async function downloadWasm(): Promise<Blob> {
  const response = await fetch(wasmUrl);
  if (!response.ok) {
    throw new Error(`wasmUrl ${wasmUrl} returned HTTP ${response.status}`);
  }
  return new Blob([await response.blob()], { type: 'application/wasm' });
}

/** Replaces `LoadSkiaWeb`, which cannot retry a failed download. */
async function initializeCanvasKit(): Promise<void> {
  const [{ default: createCanvasKit }, wasm] = await Promise.all([
    import('canvaskit-wasm/bin/full/canvaskit'),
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
