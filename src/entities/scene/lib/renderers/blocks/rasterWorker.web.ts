import { expose, transfer } from 'comlink';

import { cacheLoader } from '@shared/lib/cacheLoader';
import type { FontId } from '@shared/lib/fonts/typefaces';

import { initializeCanvasKit } from '../skia/initializeCanvasKit.web';
import type { RasterRequest } from './types';

export type RasterWorker = typeof rasterWorker;

/** These modules need CanvasKit when they are imported. */
const loadModules = cacheLoader(() =>
  Promise.all([import('./executeRequest.web'), import('../skia/skiaFonts')]),
);

const rasterWorker = {
  async initializeWorker(wasm: Blob): Promise<void> {
    await initializeCanvasKit(wasm);
    await loadModules();
  },
  async rasterizeRequest(
    request: RasterRequest,
    newFontFiles: [FontId, ArrayBuffer][],
  ): Promise<ImageBitmap[]> {
    const [{ executeRequest }, { registerFont }] = await loadModules();
    newFontFiles.forEach(([fontId, file]) => registerFont(fontId, file));
    const bitmaps = await executeRequest(request);
    return transfer(bitmaps, bitmaps);
  },
};

expose(rasterWorker);
