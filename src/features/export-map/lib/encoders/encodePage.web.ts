import { MAX_BLOCK_PIXEL_COUNT } from '@entities/scene/lib/renderers/blocks/limits';
import { rasterizeInWorker } from '@entities/scene/lib/renderers/blocks/rasterizeInWorker.web';
import { rasterizeOnMainThread } from '@entities/scene/lib/renderers/blocks/rasterizeOnMainThread.web';
import type { Block } from '@entities/scene/lib/renderers/blocks/types';
import { createContentLoader } from '@entities/scene/lib/renderers/page/createContentLoader';
import type { ImageSize, Page } from '@entities/scene/lib/renderers/page/types';
import { yieldToEventLoop } from '@shared/lib/yieldToEventLoop';

import { createPngEncoder } from './createPngEncoder.web';
import { listStrips, type Strip } from './listStrips';
import { runSteps } from './runSteps';
import type { ProgressOptions } from './types';

export { preloadPngEncoder } from './createPngEncoder.web';

/** The second strip keeps the worker busy while the main thread rasterizes its own. */
const MAX_WORKER_STRIP_COUNT = 2;
/** A strip with more nodes would block the main thread, and leave the worker waiting for shapes. */
const MAX_STRIP_NODE_COUNT = 200;

/** Renders `page` as a PNG file. The canvas's worker and the main thread share its strips. */
export async function encodePage(
  page: Page,
  size: ImageSize,
  options: ProgressOptions,
): Promise<Uint8Array | Blob> {
  const { scale } = size;
  const pixelsPerNode = (size.width * size.height) / page.scene.nodes.length;
  const strips = listStrips(
    page,
    size,
    Math.min(MAX_BLOCK_PIXEL_COUNT, pixelsPerNode * MAX_STRIP_NODE_COUNT),
  );
  const encoder = createPngEncoder(size);
  const loader = createContentLoader(page, scale);
  const workerTasks = new Set<Promise<unknown>>();
  const failedStrips: Strip[] = [];

  const loadBlock = async ({ pixelRect, region }: Strip): Promise<Block> => {
    await encoder.waitForCapacity();
    const blockRect = {
      ...pixelRect,
      x: region.x * scale,
      y: region.y * scale,
    };
    return {
      ...(await loader.loadContent(region)),
      scale,
      pixelRect: blockRect,
      tileRects: [blockRect],
    };
  };
  const drawBitmaps = (bitmaps: ImageBitmap[], { pixelRect }: Strip) =>
    bitmaps.forEach(bitmap => encoder.drawBitmap(bitmap, pixelRect.y));

  const drawOnMainThread = async (strip: Strip) =>
    drawBitmaps(await rasterizeOnMainThread([await loadBlock(strip)]), strip);

  const sendToWorker = async (strip: Strip) => {
    const task = rasterizeInWorker([await loadBlock(strip)])
      .then(
        bitmaps => drawBitmaps(bitmaps, strip),
        () => failedStrips.push(strip),
      )
      .finally(() => workerTasks.delete(task));
    workerTasks.add(task);
    // The request must be posted before the main thread starts its next strip.
    await yieldToEventLoop();
  };

  const drawStrip = (index: number) => {
    const laterStripCount = strips.length - 1 - index;
    const usesWorker =
      failedStrips.length === 0 &&
      workerTasks.size < Math.min(MAX_WORKER_STRIP_COUNT, laterStripCount);
    return (usesWorker ? sendToWorker : drawOnMainThread)(
      strips[index] as Strip,
    );
  };

  try {
    await runSteps(strips.length, drawStrip, options);
    await Promise.all(workerTasks);
    for (const strip of failedStrips) {
      await drawOnMainThread(strip);
    }
    return await encoder.encodeImage();
  } finally {
    encoder.dispose();
    loader.dispose();
  }
}
