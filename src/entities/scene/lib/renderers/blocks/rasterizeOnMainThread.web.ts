import { createRequestEncoder } from './createRequestEncoder';
import { executeRequest } from './executeRequest.web';
import type { Block } from './types';

/** A pixel ratio above 2 indicates a phone, which is slower. */
const MAX_PIXEL_COUNT = devicePixelRatio > 2 ? 700_000 : 2_000_000;
const MAX_DRAWABLE_COUNT = 64;

const encodeRequest = createRequestEncoder();

/** Whether `blocks` take at most about the frame by which the worker's tiles would be later. */
export function fitsMainThread(blocks: Block[]): boolean {
  let pixelCount = 0;
  let drawableCount = 0;
  for (const { pixelRect, drawables } of blocks) {
    pixelCount += pixelRect.width * pixelRect.height;
    drawableCount += drawables.length;
  }
  return pixelCount <= MAX_PIXEL_COUNT && drawableCount <= MAX_DRAWABLE_COUNT;
}

/** Resolves to the tiles of all `blocks`, in order. */
export async function rasterizeOnMainThread(
  blocks: Block[],
): Promise<ImageBitmap[]> {
  const results = encodeRequest(blocks).map(readRequest =>
    executeRequest(readRequest()),
  );
  return (await Promise.all(results)).flat();
}
