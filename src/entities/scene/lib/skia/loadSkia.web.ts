import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

let loading: Promise<void> | undefined;

async function initializeCanvasKit(): Promise<void> {
  const { default: createCanvasKit } =
    await import('canvaskit-wasm/bin/full/canvaskit');
  const canvasKit = await createCanvasKit({ locateFile: () => wasmUrl });
  // React Native Skia reads this global when it is imported. Its own loader,
  // LoadSkiaWeb, does the same but cannot retry a failed download.
  Object.assign(globalThis, { CanvasKit: canvasKit });
}

/** Resolves when modules that use Skia can be imported. */
export function loadSkia(): Promise<void> {
  loading ??= initializeCanvasKit().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
