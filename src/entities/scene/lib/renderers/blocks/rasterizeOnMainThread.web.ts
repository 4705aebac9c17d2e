import { createRequestEncoder } from './createRequestEncoder';
import { executeRequest } from './executeRequest.web';
import type { Block } from './types';

const encodeRequest = createRequestEncoder();

/** Resolves to the tiles of all `blocks`, in order. */
export function rasterizeOnMainThread(blocks: Block[]): Promise<ImageBitmap[]> {
  return executeRequest(encodeRequest(blocks));
}
