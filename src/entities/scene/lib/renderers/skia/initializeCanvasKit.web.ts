import createCanvasKit from 'canvaskit-wasm/bin/canvaskit';

/** Sets the global that React Native Skia reads when it is imported. */
export async function initializeCanvasKit(wasm: Blob): Promise<void> {
  const objectUrl = URL.createObjectURL(wasm);
  Object.assign(globalThis, {
    CanvasKit: await createCanvasKit({ locateFile: () => objectUrl }),
  });
  URL.revokeObjectURL(objectUrl);
}
