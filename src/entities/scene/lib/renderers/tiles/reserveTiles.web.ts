import { countWindowTiles, OPAQUE_OVERLAP, TILE_SIZE } from './tileMetrics.web';
import { opaqueTilePool } from './tilePool.web';

/** Keeps each frame short enough for typing and scrolling. */
const TILE_COUNT_PER_FRAME = 4;

/** Chromium skips a canvas that is off screen or fully transparent. */
const RESERVATION_STYLE =
  'position:fixed;top:0;width:1px;height:1px;opacity:0.01;pointer-events:none';

/** The first callback precedes the commit of its own frame. */
const waitForCommit = () =>
  new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );

/**
 * Fills the pool with one window of canvases whose shared memory is allocated.
 * Chromium allocates it when it composites a bitmap, and recycles it when it
 * composites the next one.
 */
export async function reserveTiles(): Promise<void> {
  const size = TILE_SIZE + OPAQUE_OVERLAP;
  const pixels = new ImageData(size, size);
  const tiles = Array.from({ length: countWindowTiles() }, () =>
    opaqueTilePool.acquireTile(),
  );
  while (tiles.length > 0) {
    const batch = tiles.splice(0, TILE_COUNT_PER_FRAME);
    for (const { canvas, context } of batch) {
      canvas.style.cssText = RESERVATION_STYLE;
      context.transferFromImageBitmap(await createImageBitmap(pixels));
    }
    document.body.append(...batch.map(({ canvas }) => canvas));
    await waitForCommit();
    batch.forEach(({ context }) => context.transferFromImageBitmap(null));
    await waitForCommit();
    batch.forEach(tile => opaqueTilePool.releaseTile(tile));
  }
}
